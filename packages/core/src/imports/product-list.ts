import { LIMITS } from '../input/limits';
import { RuleError } from '../input/problems';
import { headingsByField, type Layout, type SheetCell, type SheetRows } from './columns';
import { createFigureReader } from './figures';
import { readListedProduct, textOf, type ListedProduct, type ListRow } from './listed-product';
import { noteOn, type DecimalMark, type ImportField, type ImportNote } from './schemas';

/** Long work that yields after each small step, so that its caller can give way to other work. */
export type Stepwise<Result> = Generator<void, Result>;

export interface ProductList {
  products: ListedProduct[];
  notes: ImportNote[];
}

const TOTAL = /^((grand|sub) ?)?(total|jumlah)( (total|semua|keseluruhan|stok|barang))? ?:?$/i;
const FIGURES = { price: true, purchaseCost: true, stockQty: false, lowStockAt: false } as const;
/** What a till's export gives only on the first row of a product with variants. */
const SHARED_BY_VARIANTS: readonly ImportField[] = ['name', 'category', 'unit', 'trackStock'];

type Cells = readonly SheetCell[];

const widthOf = (cells: Cells): number => cells.findLastIndex((cell) => textOf(cell) !== '') + 1;

const UNIT_AFTER = {
  stockQty: /^(.*\d)\s*(\p{L}+)\.?$/u,
  price: /^(.*\d)\s*\/\s*(\p{L}+)$/u,
  purchaseCost: /^(.*\d)\s*\/\s*(\p{L}+)$/u,
};

/** `12 kg` and `14.000/kg` give the row's unit. A figure in another unit is left to be noted. */
function withUnitsApart(cellOf: ListRow['cellOf']): ListRow['cellOf'] {
  const parted: Partial<Record<ImportField, string>> = {};
  for (const [field, pattern] of Object.entries(UNIT_AFTER)) {
    const [, figure, unit = ''] =
      pattern.exec(textOf(cellOf(field as ImportField)).slice(0, 100)) ?? [];
    if (!figure) continue;
    const rowUnit = textOf(cellOf('unit')) || parted.unit || unit;
    if (rowUnit.toLowerCase() === unit.toLowerCase())
      Object.assign(parted, { [field]: figure, unit: rowUnit });
  }
  return (field) => parted[field] ?? cellOf(field);
}

function* listRows(rows: SheetRows, layout: Layout): Generator<ListRow & { cells: Cells }> {
  const { columns, headings, headerRow, furtherVariants } = layout;
  function at(cells: Cells, field: ImportField): SheetCell {
    const column = columns[field];
    return column === undefined ? '' : (cells[column] ?? '');
  }
  let named: Cells = [];
  for (let index = headerRow + 1; index < rows.length; index++) {
    const cells = rows[index] ?? [];
    const ownName = textOf(at(cells, 'name'));
    const isHeader =
      ownName === at(headings, 'name') && textOf(at(cells, 'price')) === at(headings, 'price');
    const hasCode = [at(cells, 'id'), at(cells, 'sku'), at(cells, 'barcode')].some(Boolean);
    const isTotal = ownName
      ? TOTAL.test(ownName) && !hasCode
      : cells.some((cell) => TOTAL.test(textOf(cell)));
    if (widthOf(cells) === 0 || isHeader || isTotal) continue;

    const variants = [at(cells, 'variant'), ...furtherVariants.map((each) => cells[each] ?? '')]
      .map(textOf)
      .filter((each) => each !== '' && each !== '-');
    if (ownName) named = cells;
    const first = variants.length > 0 ? named : cells;
    const cellOf = (field: ImportField): SheetCell =>
      at(cells, field) === '' && SHARED_BY_VARIANTS.includes(field)
        ? at(first, field)
        : at(cells, field);
    const name = textOf(at(first, 'name'));
    yield {
      row: index + 1,
      name: name && [name, ...variants].join(' '),
      cellOf: withUnitsApart(cellOf),
      cells,
    };
  }
}

/** `isDelimited`: the rows are a text file's, in which a stray separator shifts the cells after it. */
export function* readProductList(
  rows: SheetRows,
  layout: Layout,
  {
    currency,
    decimalMark,
    isDelimited,
  }: { currency: string; decimalMark?: DecimalMark; isDelimited: boolean },
): Stepwise<ProductList> {
  const figures = createFigureReader(currency, decimalMark);
  let count = 0;
  for (const { row, cellOf } of listRows(rows, layout)) {
    if (++count > LIMITS.importRows) throw new RuleError('too_many_rows', 'file');
    for (const [field, isMoney] of Object.entries(FIGURES)) {
      figures.learn({ row, cell: cellOf(field as ImportField), isMoney });
    }
    yield;
  }

  const list: ProductList = { products: [], notes: [] };
  const context = { currency, figures, headings: headingsByField(layout), notes: list.notes };
  for (const source of listRows(rows, layout)) {
    if (isDelimited && widthOf(source.cells) > layout.headings.length) {
      list.notes.push(noteOn(source, 'row_too_wide', { skipped: true }));
    } else {
      const product = readListedProduct(source, context);
      if (product) list.products.push(product);
    }
    yield;
  }
  return list;
}
