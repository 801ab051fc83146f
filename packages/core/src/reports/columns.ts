import { sharePercent, type Money } from '../numbers/money';
import type { Quantity } from '../numbers/quantity';
import type { LocalDate } from '../time/periods';
import type { ReportName } from './names';
import type { ItemSales, ItemStock, Report } from './schemas';
import { itemAmount, type SaleFigure } from './tracing';

// The tables of a report, column by column, as the screen, the PDF and the exports show them.

interface CellValues {
  text: string;
  date: LocalDate | null;
  count: number | null;
  quantity: Quantity;
  money: Money;
  percent: number | null;
}

/** A value with its kind, which tells each writer how to show it. */
export type Cell = {
  [Kind in keyof CellValues]: { kind: Kind; value: CellValues[Kind] };
}[keyof CellValues];

export interface Column<Row> {
  name: ReportName;
  /** Its heading in a CSV file, which programs read, so it is the same in every language. */
  heading: string;
  cellOf(row: Row): Cell;
}

export function column<Row, Kind extends keyof CellValues>(
  name: ReportName,
  heading: string,
  kind: Kind,
  valueOf: (row: Row) => CellValues[Kind],
): Column<Row> {
  return { name, heading, cellOf: (row) => ({ kind, value: valueOf(row) }) as Cell };
}

type Sold = Pick<ItemSales, 'sales' | 'cogs'>;
const profitOf = (item: Sold): Money => itemAmount(item, 'grossProfit');

export const ITEM_COLUMNS = {
  name: column('item', 'item', 'text', ({ name }: ItemSales) => name),
  qty: column('qty', 'qty', 'quantity', ({ qty }: ItemSales) => qty),
  sales: column('sales', 'sales', 'money', ({ sales }: Sold) => sales),
  cogs: column('itemCost', 'cogs', 'money', ({ cogs }: Sold) => cogs),
  grossProfit: column('itemProfit', 'gross profit', 'money', profitOf),
};

export const ITEM_MARGIN = column('margin', 'margin', 'percent', (item: Sold) =>
  sharePercent(profitOf(item), item.sales),
);

type Held = ItemStock & { date: LocalDate };

export const STOCK_COLUMNS = {
  date: column('date', 'date', 'date', ({ date }: Held) => date),
  name: column('item', 'item', 'text', ({ name }: Held) => name),
  qty: column('qty', 'qty', 'quantity', ({ qty }: Held) => qty),
  avgCost: column('avgCost', 'average cost', 'money', ({ avgCost }: Held) => avgCost),
  value: column('stockValue', 'value', 'money', ({ value }: Held) => value),
};

type Seller = Report['cashiers'][number];

/** Each with the member's figure that it opens. */
export const CASHIER_COLUMNS: (Column<Seller> & Pick<SaleFigure, 'term' | 'paymentMethod'>)[] = [
  { ...column('sales', 'sales', 'money', ({ sales }: Seller) => sales), term: 'sales' },
  {
    ...column('cashTaken', 'cash', 'money', ({ cash }: Seller) => cash),
    term: 'collected',
    paymentMethod: 'cash',
  },
  {
    ...column('discounts', 'discounts', 'money', ({ discounts }: Seller) => discounts),
    term: 'discounts',
  },
  {
    ...column('voided', 'voided', 'count', ({ voidedCount }: Seller) => voidedCount),
    term: 'voided',
  },
];
