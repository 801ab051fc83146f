import {
  compareText,
  DEBT_COLUMNS,
  EXPENSE_COLUMNS,
  ITEM_COLUMNS,
  MONEY_MOVE_COLUMNS,
  placeKindOf,
  PURCHASE_COLUMNS,
  rankItems,
  SOLD_COLUMNS,
  STOCK_COLUMNS,
  type Cell,
  type Column,
  type ContactKind,
} from '@cashier/core';
import { dayAt } from '../business/time-zone';
import { listExpenses } from '../expenses/list-expenses';
import { listDebts } from '../money/list-debts';
import { listMoneyRecords } from '../money/list-records';
import { toMoneyMove } from '../money/records';
import { loadItemSales } from '../reports/item-sales';
import { loadStockOnHand, withNames } from '../reports/stock-on-hand';
import { listMoves } from '../stock/list-moves';
import { soldPages } from './sales-export';
import { loadWords, pagesOf, type Pages } from './scope';

/** A list of records, as a CSV file and a sheet of the workbook both show it. */
export interface Table {
  columns: readonly Pick<Column<never>, 'name' | 'heading'>[];
  pages: Pages<Cell[]>;
}

function table<Row>(columns: readonly Column<Row>[], pages: Pages<Row>): Table {
  return {
    columns,
    async *pages(scope) {
      for await (const rows of pages(scope))
        yield rows.map((row) => columns.map(({ cellOf }) => cellOf(row)));
    },
  };
}

export const soldTable = table(SOLD_COLUMNS, soldPages);

export const itemTable = table(
  Object.values(ITEM_COLUMNS),
  async function* ({ database, business, period }) {
    const items = await database.read((db) => loadItemSales(db, business, period));
    yield rankItems(items, ({ sales }) => sales);
  },
);

export const stockTable = table(
  Object.values(STOCK_COLUMNS),
  async function* ({ database, business, period }) {
    const stock = await database.read((db) => loadStockOnHand(db, business, period.to));
    yield stock
      .sort((a, b) => compareText(a.name, b.name))
      .map((held) => ({ ...held, date: period.to }));
  },
);

export const expenseTable = table(EXPENSE_COLUMNS, async function* (scope) {
  const words = await loadWords(scope);
  for await (const page of pagesOf(scope, (db, query) =>
    listExpenses(db, scope.business.id, query),
  )) {
    yield page.map((expense) => ({
      ...expense,
      category: words.category(expense.category),
      paidFrom: words.place(expense.paidFrom),
    }));
  }
});

export const purchaseTable = table(PURCHASE_COLUMNS, (scope) =>
  pagesOf(scope, async (db, query) => {
    const { business } = scope;
    const { items, next } = await listMoves(db, business, { ...query, term: 'purchases' });
    const bought = items.map(({ productId: id, createdAt, qty, bookedValue: amount }) => {
      return { id, date: dayAt(Date.parse(createdAt), business.timeZone), qty, amount };
    });
    return { items: await withNames(db, business.id, bought), next };
  }),
);

export const moneyMoveTable = table(MONEY_MOVE_COLUMNS, async function* (scope) {
  const { business } = scope;
  const words = await loadWords(scope);
  for await (const page of pagesOf(scope, (db, query) =>
    listMoneyRecords(db, business, 'moneyMoves', query, toMoneyMove),
  )) {
    yield page
      .filter(({ cancelled }) => !cancelled)
      .map((move) => {
        const date = dayAt(Date.parse(move.at), business.timeZone);
        return { ...move, date, from: words.place(move.from), to: words.place(move.to) };
      });
  }
});

export const debtTable = table(DEBT_COLUMNS, async function* (scope) {
  const words = await loadWords(scope);
  for await (const page of pagesOf(scope, (db, { to, cursor }) =>
    listDebts(db, scope.business, to, cursor),
  )) {
    yield page.map((debt) => ({
      ...debt,
      kind: words.code(placeKindOf(debt.place) as ContactKind),
    }));
  }
});
