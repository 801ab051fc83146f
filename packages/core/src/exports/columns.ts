import type { LineFigures } from '../books/line-figures';
import type { Expense } from '../expenses/records';
import type { Debt } from '../money/queries';
import type { MoneyMove } from '../money/records';
import type { Money } from '../numbers/money';
import type { Quantity } from '../numbers/quantity';
import { column, type Column } from '../reports/columns';
import type { ReportName } from '../reports/names';

// The lists of records in the exports. In their rows, ids and codes have already become words.

type FieldsOf<Row, Value> = {
  [Field in keyof Row]: Row[Field] extends Value ? Field : never;
}[keyof Row];

/** Makes the columns that show one field of a row. */
function columnsOf<Row>() {
  const of =
    <Kind extends Parameters<typeof column>[2], Value>(kind: Kind) =>
    (field: FieldsOf<Row, Value>, name: ReportName, heading = String(field)): Column<Row> =>
      column(name, heading, kind, (row: Row) => row[field] as never);
  return {
    text: of<'text', string>('text'),
    date: of<'date', string | null>('date'),
    count: of<'count', number | null>('count'),
    quantity: of<'quantity', Quantity>('quantity'),
    money: of<'money', Money>('money'),
  };
}

type About = 'date' | 'time' | 'number' | 'cashier' | 'payment' | 'status' | 'reason' | 'customer';

/** A line of a sale, or with every figure negative a line of a refund. */
export interface SoldRow {
  about: Record<About, string>;
  figures: LineFigures;
  qty: Quantity;
  amount: Money;
}

const about = (field: About, name: ReportName, heading: string = field): Column<SoldRow> =>
  column(name, heading, 'text', (row: SoldRow) => row.about[field]);
const figure = (
  name: Exclude<keyof LineFigures, 'line'> & ReportName,
  heading: string = name,
): Column<SoldRow> => column(name, heading, 'money', (row: SoldRow) => row.figures[name]);

export const SOLD_COLUMNS: Column<SoldRow>[] = [
  column('date', 'date', 'date', (row: SoldRow) => row.about.date),
  about('time', 'time'),
  about('number', 'saleNumber'),
  about('cashier', 'cashier'),
  about('payment', 'payment'),
  about('status', 'status'),
  column('item', 'item', 'text', (row: SoldRow) => row.figures.line.name),
  column('qty', 'qty', 'quantity', (row: SoldRow) => row.qty),
  column('unitPrice', 'unit price', 'money', (row: SoldRow) => row.figures.line.unitPrice),
  column('lineAmount', 'amount', 'money', (row: SoldRow) => row.amount),
  figure('discounts', 'discount'),
  figure('sales'),
  figure('tax'),
  figure('collected'),
  figure('cogs'),
  figure('voided'),
  about('reason', 'reason', 'void reason'),
  column('unit', 'unit', 'text', (row: SoldRow) => row.figures.line.unit ?? ''),
  figure('service'),
  figure('rounding'),
  about('customer', 'customer'),
];

const spent = columnsOf<Expense>();

export const EXPENSE_COLUMNS = [
  spent.date('date', 'date'),
  spent.text('category', 'category'),
  spent.money('amount', 'amount'),
  spent.text('note', 'note'),
  spent.text('paidFrom', 'paidFrom', 'paid from'),
  spent.date('dueDate', 'dueDate', 'due date'),
  spent.count('months', 'months'),
];

export type PurchaseRow = Record<'date' | 'name', string> & { qty: Quantity; amount: Money };

const bought = columnsOf<PurchaseRow>();

export const PURCHASE_COLUMNS = [
  bought.date('date', 'date'),
  bought.text('name', 'item'),
  bought.quantity('qty', 'qty'),
  bought.money('amount', 'stockValue'),
];

const moved = columnsOf<MoneyMove & { date: string }>();

export const MONEY_MOVE_COLUMNS = [
  moved.date('date', 'date'),
  moved.text('from', 'movedFrom'),
  moved.text('to', 'movedTo'),
  moved.money('amount', 'amount'),
  moved.money('fee', 'fee'),
  moved.date('dueDate', 'dueDate'),
  moved.text('note', 'note'),
];

const owed = columnsOf<Debt & { kind: string }>();

export const DEBT_COLUMNS = [
  owed.text('name', 'contact'),
  owed.text('kind', 'debtKind'),
  owed.money('balance', 'debtBalance'),
  owed.money('overdue', 'overdue'),
  owed.date('dueDate', 'dueDate'),
];
