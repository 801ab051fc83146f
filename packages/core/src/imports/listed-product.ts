import { nameField } from '../input/fields';
import { LIMITS } from '../input/limits';
import { toProblemCode, type ProblemCode } from '../input/problems';
import { currencyDigits } from '../numbers/currency';
import { toMoney, type Money } from '../numbers/money';
import { fromMicros, MICROS_PER_UNIT, type Quantity } from '../numbers/quantity';
import { divideRounded } from '../numbers/rounding';
import type { SheetCell } from './columns';
import type { FigureReader } from './figures';
import { noteOn, type ImportField, type ImportNote } from './schemas';

/** What one row says of a product. An empty cell says nothing. */
export interface ListedProduct {
  row: number;
  name: string;
  /** Null for an open price. */
  price: Money | null;
  cost?: { purchaseCost: Money; perQty: Quantity };
  stockQty?: Quantity;
  lowStockAt?: Quantity;
  unit?: string;
  category?: string;
  sku?: string;
  barcode?: string;
  id?: string;
  trackStock?: boolean;
  sellable?: boolean;
}

export interface ListRow {
  row: number;
  name: string;
  cellOf(field: ImportField): SheetCell;
}

export interface RowContext {
  currency: string;
  figures: FigureReader;
  headings: Partial<Record<ImportField, string>>;
  notes: ImportNote[];
}

/** How finely a cost is kept, in places of a minor unit. */
export const COST_PLACES = 4;

const OPEN_PRICE = /^(variable|variabel|open|bebas)$/i;
const NOTHING = /^([-–—]+|n\/?a|null)?$/i;
const YES = /^(y|ya|yes|true|benar|1)$/i;
const NO = /^(n|no|t|tidak|false|salah|0)$/i;
const SHORTENED_CODE = /^\d([.,]\d+)?e\+?\d+$/i;

export function textOf(cell: SheetCell): string {
  return cell === '' ? '' : String(cell).replace(/\s+/g, ' ').trim();
}

/** A cost with a fraction is kept whole, as the cost of 10, 100 or more units. */
function costOf(minorMillionths: bigint): NonNullable<ListedProduct['cost']> {
  let perQty = 10n ** BigInt(COST_PLACES);
  let amount = divideRounded(minorMillionths * perQty, MICROS_PER_UNIT);
  while (perQty > 1n && (amount % 10n === 0n || amount > LIMITS.amount)) {
    [amount, perQty] = [divideRounded(amount, 10n), perQty / 10n];
  }
  return { purchaseCost: toMoney(amount), perQty: Number(perQty) as Quantity };
}

/** The product, or undefined for a row that is skipped. Either way it adds the row's notes. */
export function readListedProduct(source: ListRow, context: RowContext): ListedProduct | undefined {
  const { row, name, cellOf } = source;
  const { currency, figures, headings, notes } = context;
  const given = (field: ImportField): string => textOf(cellOf(field)).replace(NOTHING, '');

  function note(code: ProblemCode, field: ImportField, skipped = false): undefined {
    const values = { text: given(field).slice(0, LIMITS.nameLength) };
    const about = { row, name: name.slice(0, LIMITS.nameLength) };
    notes.push(noteOn(about, code, { heading: headings[field], values, skipped }));
  }

  function minorMillionths(field: ImportField): bigint | ProblemCode {
    const major = figures.read({ row, cell: cellOf(field), isMoney: true });
    if (major === undefined) return given(field) ? 'not_a_number' : 'required';
    const minor = major * 10n ** BigInt(currencyDigits(currency));
    if (minor < 0n) return 'negative';
    return minor / MICROS_PER_UNIT >= LIMITS.amount ? 'amount_too_large' : minor;
  }

  function price(): Money | null | undefined {
    if (OPEN_PRICE.test(given('price'))) return null;
    const exact = minorMillionths('price');
    if (typeof exact === 'string') return note(exact, 'price', true);
    const rounded = toMoney(divideRounded(exact, MICROS_PER_UNIT));
    if (exact % MICROS_PER_UNIT === 0n) return rounded;
    // 12.5 rupiah is 12.500 that a spreadsheet took for a decimal.
    if (rounded < 100 && currencyDigits(currency) === 0)
      return note('too_many_decimals', 'price', true);
    note('price_rounded', 'price');
    return rounded;
  }

  function cost(): ListedProduct['cost'] {
    const exact = minorMillionths('purchaseCost');
    if (exact === 'required' || exact === 0n) return undefined;
    return typeof exact === 'string' ? note('cell_left_out', 'purchaseCost') : costOf(exact);
  }

  function quantity(field: ImportField): Quantity | undefined {
    if (!given(field)) return undefined;
    const micros = figures.read({ row, cell: cellOf(field), isMoney: false });
    if (micros === undefined || micros / MICROS_PER_UNIT >= LIMITS.quantity)
      return note('cell_left_out', field);
    if (micros >= 0n) return fromMicros(micros);
    return note(field === 'stockQty' ? 'stock_below_zero' : 'cell_left_out', field);
  }

  function text(field: ImportField): string | undefined {
    const words = given(field);
    if (!words) return undefined;
    return nameField.safeParse(words).data ?? note('cell_left_out', field);
  }

  function code(field: ImportField): string | undefined {
    const cell = cellOf(field);
    const isShortened =
      typeof cell === 'number'
        ? cell >= 1e15
        : SHORTENED_CODE.test(given(field)) && /[.,+]/.test(cell);
    if (isShortened) return note('code_ruined', field);
    // The ways in which people keep a spreadsheet from taking a code for a number.
    return text(field)?.replace(/^'(\d+)$|^="(.*)"$/, '$1$2') || undefined;
  }

  function flag(field: ImportField): boolean | undefined {
    if (YES.test(given(field))) return true;
    if (NO.test(given(field))) return false;
    return given(field) ? note('cell_left_out', field) : undefined;
  }

  const nameProblem = nameField.safeParse(name).error?.issues[0];
  if (nameProblem) return note(toProblemCode(nameProblem.message), 'name', true);
  const listedPrice = price();
  if (listedPrice === undefined) return undefined;
  return {
    row,
    name,
    price: listedPrice,
    cost: cost(),
    stockQty: quantity('stockQty'),
    lowStockAt: quantity('lowStockAt'),
    unit: text('unit'),
    category: text('category'),
    sku: code('sku'),
    barcode: code('barcode'),
    id: given('id').toLowerCase() || undefined,
    trackStock: flag('trackStock'),
    sellable: flag('sellable'),
  };
}
