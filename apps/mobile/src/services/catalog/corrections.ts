import {
  COST_FIELDS,
  entryOfRecord,
  productsOf,
  SINCE_THE_START,
  type Bundle,
  type Product,
  type Sale,
} from '@cashier/core';
import isEqual from 'fast-deep-equal';
import type { Draft } from '../records/draft';
import { startingCostOf } from '../stock/changes';
import { averageFields, shiftStock, stockBookOf } from '../stock/effects';
import { stockOf } from '../stock/history';
import { takesOfLines, type Catalog } from './lookups';

// What a device can show of a cost or recipe that an unsent save corrects. The server works out
// the rest: older sales, batches, and every sale's cost.

const TAKE_FIELDS = ['trackStock', 'recipe', 'perQty', 'items'];

/** When each field of an item's cost last changed, after a save. */
export function editTimes<Item extends Product | Bundle>(
  before: Item | undefined,
  after: Item,
  at: string,
): Record<string, string> {
  const changed = [...COST_FIELDS, 'items'].filter(
    (field) => before && !isEqual(before[field as keyof Item], after[field as keyof Item]),
  );
  const edits = Object.fromEntries(changed.map((field) => [field, at]));
  const times = Object.entries({ ...before?.costsEditedAt, ...edits });
  return Object.fromEntries(times.filter(([, time]) => time !== SINCE_THE_START));
}

/** Has the week's sales take what the corrected recipe or bundle says, and not what they took. */
export function retakeSales(draft: Draft, before: Product | Bundle, costsFrom: string): void {
  const corrected = stockBookOf(draft);
  const asSold: Catalog = {
    product: (id) => (id === before.id && 'recipe' in before ? before : corrected.product(id)),
    bundle: (id) => (id === before.id && 'items' in before ? before : corrected.bundle(id)),
  };
  const edits = TAKE_FIELDS.flatMap((field) => before.costsEditedAt?.[field] ?? []);
  const since = Math.max(...[costsFrom, ...edits].map((time) => Date.parse(time)));

  function shift({ lines, createdAt }: Sale, catalog: Catalog, way: 'out' | 'back'): void {
    const takes = [...takesOfLines(catalog, lines)].filter(([id]) => {
      const { trackStock, lastCount } = corrected.product(id) ?? {};
      return trackStock && !(lastCount && Date.parse(lastCount.at) > Date.parse(createdAt));
    });
    shiftStock(draft, new Map(takes), way);
  }

  for (const sale of corrected.sales()) {
    if (sale.status === 'voided' || Date.parse(sale.createdAt) < since) continue;
    if (isEqual([...takesOfLines(asSold, sale.lines)], [...takesOfLines(corrected, sale.lines)]))
      continue;
    shift(sale, asSold, 'back');
    shift(sale, corrected, 'out');
  }
}

/** Opening stock is valued at the catalogue's cost, until a delivery joins it. */
export function revalued(
  draft: Draft,
  before: Product,
  saved: Product,
  costsFrom?: string,
): Product {
  const { product, stockRecords } = stockBookOf(draft);
  const { lastCount } = before;
  const { average } = stockOf(before);
  if (!lastCount || average !== startingCostOf(before, product)) return saved;
  const isOnlyOpening = (): boolean => {
    const own = stockRecords().filter(
      (record) => !record.cancelledAt && productsOf(entryOfRecord(record)).includes(saved.id),
    );
    return own.length === 1 && own[0]?.kind === 'stock.adjust' && Boolean(lastCount.isOpening);
  };
  const reachesOpening = costsFrom && Date.parse(costsFrom) <= Date.parse(lastCount.at);
  if (average !== 0 && !(reachesOpening && isOnlyOpening())) return saved;
  return { ...saved, ...averageFields(startingCostOf(saved, product)) };
}
