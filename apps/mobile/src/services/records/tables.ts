import {
  attendanceKey,
  byTable,
  SYNCED_TABLES,
  TABLE_NAMES,
  type Row,
  type TableName,
} from '@cashier/core';

export type Rows = { [Name in TableName]: Map<string, Row<Name>> };
export type RowRef = readonly [table: TableName, key: string];

/** The tables that the till can open without. The first sale must know the open shift. */
export const HISTORY_TABLES = TABLE_NAMES.filter(
  (name) => SYNCED_TABLES[name].dayOf !== null && name !== 'shifts',
);

export const emptyRows = (): Rows => byTable<Rows>(() => new Map());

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
