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
export type SoldRow = Omit<LineFigures, 'line'> &
  Record<About | 'item' | 'unit', string> & { qty: Quantity; unitPrice: Money; amount: Money };

const sold = columnsOf<SoldRow>();

export const SOLD_COLUMNS = [
  sold.date('date', 'date'),
  sold.text('time', 'time'),
  sold.text('number', 'saleNumber'),
  sold.text('cashier', 'cashier'),
  sold.text('payment', 'payment'),
  sold.text('status', 'status'),
  sold.text('item', 'item'),
  sold.quantity('qty', 'qty'),
  sold.money('unitPrice', 'unitPrice', 'unit price'),
  sold.money('amount', 'lineAmount'),
  sold.money('discounts', 'discounts', 'discount'),
  sold.money('sales', 'sales'),
  sold.money('tax', 'tax'),
  sold.money('collected', 'collected'),
  sold.money('cogs', 'cogs'),
  sold.money('voided', 'voided'),
  sold.text('reason', 'reason', 'void reason'),
  sold.text('unit', 'unit'),
  sold.money('service', 'service'),
  sold.money('rounding', 'rounding'),
  sold.text('customer', 'customer'),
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
