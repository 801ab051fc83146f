import { barcodeKey } from '../catalog/barcodes';
import type { ProductFields } from '../catalog/payloads';
import { savedProductFields } from '../catalog/saves';
import { SINCE_THE_START } from '../catalog/versions';
import { LIMITS } from '../input/limits';
import { RuleError, type ProblemCode } from '../input/problems';
import { divideMoney } from '../numbers/money';
import type { Quantity } from '../numbers/quantity';
import type { Payload } from '../sync/kinds';
import type { ListedProduct } from './listed-product';
import { matchProducts, wordKey, type KnownProduct } from './matching';
import type { ProductList, Stepwise } from './product-list';
import { patchOf } from './product-patch';
import { noteOn, type ImportResult } from './schemas';

/** What one row does: a new category, the product's changed fields, and its opening stock. */
export interface RowChanges {
  category?: Payload<'category.save'>;
  product?: Payload<'product.save'>;
  openingStock?: { productId: string; countedQty: Quantity };
}

export interface KnownCatalog {
  products: readonly KnownProduct[];
  categories: readonly { id: string; name: string; sortOrder: number }[];
}

export interface ImportPlan {
  changes: RowChanges[];
  outcome: Omit<ImportResult, 'columns' | 'headings'>;
}

const SAMPLE_ROWS = 5;

const UNIQUE: [ProblemCode, (product: Partial<ProductFields>) => string | null | undefined][] = [
  ['name_shared', ({ name }) => name && `name ${wordKey(name)}`],
  ['sku_shared', ({ sku }) => sku && `sku ${wordKey(sku)}`],
  ['barcode_shared', ({ barcode }) => barcode && `barcode ${barcodeKey(barcode)}`],
];

/** A list gives only a first stock: importing it again must not undo the sales made since. */
function openingQtyOf(
  { stockQty }: ListedProduct,
  saved: ProductFields,
  known?: KnownProduct,
): Quantity | undefined {
  if (!stockQty || !saved.trackStock || known?.hasReceived) return undefined;
  const value = (stockQty * saved.purchaseCost) / saved.perQty + stockQty * saved.extraCostPerUnit;
  if (value >= LIMITS.amount) throw new RuleError('amount_too_large');
  return stockQty;
}

/** Works out all that an import will do, and refuses here each row that a save would refuse. */
export function* planImport(
  list: ProductList,
  catalog: KnownCatalog,
  newId: () => string,
): Stepwise<ImportPlan> {
  const matches = yield* matchProducts(list.products, catalog.products);
  const notes = [...list.notes];
  const counts = { created: 0, updated: 0, unchanged: 0, withoutCost: 0 };
  const changes: RowChanges[] = [];
  const sample: ImportResult['sample'] = [];
  const categoryIds = new Map(catalog.categories.map(({ id, name }) => [wordKey(name), id]));
  const categoryKeys = new Map(catalog.categories.map(({ id, name }) => [id, wordKey(name)]));
  let sortOrder = catalog.categories.reduce((last, each) => Math.max(last, each.sortOrder), 0);
  const inUse = new Set<string | null | undefined>();
  for (const product of catalog.products) {
    if (!product.archived) for (const [, keyOf] of UNIQUE) inUse.add(keyOf(product));
    yield;
  }

  function planRow(row: ListedProduct, match: KnownProduct | undefined): void {
    // A stand-in gives the new product its id, and so its sales.
    const known = match?.isStandIn ? undefined : match;
    const note = (code: ProblemCode): void => void notes.push(noteOn(row, code));
    const categoryKey = wordKey(row.category ?? '');
    const movesCategory = categoryKey && categoryKey !== categoryKeys.get(known?.categoryId ?? '');
    const categoryId = movesCategory ? (categoryIds.get(categoryKey) ?? newId()) : undefined;
    const patch = patchOf(row, categoryId, known);
    if (patch.unit && known?.hasMoves) {
      delete patch.unit;
      note('unit_fixed');
    }
    const saved = savedProductFields(known, patch);
    const countedQty = openingQtyOf(row, saved, known);

    if (known?.archived) note('stays_archived');
    if (known?.hasReceived && (row.stockQty ?? known.stockQty) !== known.stockQty)
      note('stock_kept');
    if (patch.price === 0 && !saved.openPrice && saved.sellable) note('price_is_zero');
    for (const [code, keyOf] of UNIQUE) {
      const key = keyOf(patch);
      if (key && inUse.has(key) && key !== (known && keyOf(known))) note(code);
      inUse.add(key);
    }
    const isEdited = Object.keys(patch).length > 0;
    if (!isEdited && !countedQty) return void counts.unchanged++;

    counts[known ? 'updated' : 'created']++;
    if (!known && !row.cost) counts.withoutCost++;
    const id = match?.id ?? newId();
    const change: RowChanges = {};
    if (categoryId && row.category && !categoryIds.has(categoryKey)) {
      categoryIds.set(categoryKey, categoryId);
      change.category = { id: categoryId, name: row.category, sortOrder: ++sortOrder };
    }
    const isFirstCost = known?.purchaseCost === 0 && patch.purchaseCost !== undefined;
    if (isEdited)
      change.product = { id, ...patch, ...(isFirstCost && { costsFrom: SINCE_THE_START }) };
    if (countedQty) change.openingStock = { productId: id, countedQty };
    changes.push(change);
    if (sample.length === SAMPLE_ROWS) return;
    const cost = row.cost ? divideMoney(row.cost.purchaseCost, row.cost.perQty) : null;
    const { name, unit } = saved;
    sample.push({ row: row.row, name, unit, price: row.price, cost, stockQty: countedQty ?? null });
  }

  for (const row of list.products) {
    try {
      planRow(row, matches.get(row));
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      notes.push(noteOn(row, error.code, { skipped: true, values: error.values }));
    }
    yield;
  }
  notes.sort((a, b) => a.row - b.row);
  const skipped = notes.filter((note) => note.skipped).length;
  return { changes, outcome: { ...counts, skipped, notes, sample } };
}
