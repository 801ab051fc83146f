import {
  changesSchema,
  type Changes,
  type LocalDate,
  type Product,
  type Sale,
} from '@cashier/core';

export type TableName = keyof Changes;
export type Row<Name extends TableName = TableName> = Changes[Name][number];
export type Rows = { [Name in TableName]: Map<string, Row<Name>> };
export type RowRef = readonly [table: TableName, key: string];

export const TABLE_NAMES = changesSchema.keyof().options;

/** The tables that the till can open without. */
export const HISTORY_TABLES: readonly TableName[] = ['sales', 'expenses', 'attendance'];

export function byTable<Tables extends Record<TableName, unknown>>(make: () => unknown): Tables {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, make()])) as Tables;
}

export const emptyRows = (): Rows => byTable<Rows>(() => new Map());

export function attendanceKey(memberId: string, date: LocalDate): string {
  return `${memberId}/${date}`;
}

/** A member's day has no id until the server gives it one. */
export function keyOf(row: { id: string } | Row): string {
  return 'clockIn' in row ? attendanceKey(row.memberId, row.date) : row.id;
}

export function putRow(rows: Rows, table: TableName, row: Row): void {
  (rows[table] as Map<string, Row>).set(keyOf(row), row);
}

export function refsOf(rows: Rows): RowRef[] {
  return TABLE_NAMES.flatMap((table) => [...rows[table].keys()].map((key): RowRef => [table, key]));
}

export function productWithoutCosts(product: Product): Product {
  const { purchaseCost, avgCost, extraCostPerUnit, ...rest } = product;
  return rest;
}

export function saleWithoutCosts({ cogs, lines, ...sale }: Sale): Sale {
  return { ...sale, lines: lines.map(({ lineCost, ...line }) => line) };
}
