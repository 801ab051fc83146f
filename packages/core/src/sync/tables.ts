import { z } from 'zod';
import { attendanceTable } from '../attendance/records';
import { businessTable, memberTable } from '../business/records';
import { can } from '../business/roles';
import { bundleTable, categoryTable, productTable } from '../catalog/records';
import type { SyncedTable, Viewer } from '../changes/synced-table';
import { coversAnswerTable, expenseTable } from '../expenses/records';
import {
  balanceTable,
  contactTable,
  moneyAccountTable,
  moneyCountTable,
  moneyMoveTable,
} from '../money/records';
import { saleTable } from '../sales/records';
import { shiftTable } from '../shifts/records';
import { stockRecordTable } from '../stock/records';

const TABLES = {
  businesses: businessTable,
  members: memberTable,
  categories: categoryTable,
  products: productTable,
  bundles: bundleTable,
  contacts: contactTable,
  accounts: moneyAccountTable,
  balances: balanceTable,
  sales: saleTable,
  stockRecords: stockRecordTable,
  expenses: expenseTable,
  coversAnswers: coversAnswerTable,
  moneyMoves: moneyMoveTable,
  moneyCounts: moneyCountTable,
  shifts: shiftTable,
  attendance: attendanceTable,
};

export type TableName = keyof typeof TABLES;
export type Row<Name extends TableName = TableName> = z.output<(typeof TABLES)[Name]['schema']>;
export type Changes = { [Name in TableName]: Row<Name>[] };

/** Every table that devices pull. */
export const SYNCED_TABLES: { [Name in TableName]: SyncedTable<Row<Name>> } = TABLES;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export function byTable<Tables extends Record<TableName, unknown>>(
  make: (name: TableName) => unknown,
): Tables {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, make(name)])) as Tables;
}

export const changesSchema = z.object(
  byTable<{ [Name in TableName]: z.ZodType<Row<Name>[]> }>((name) => z.array(TABLES[name].schema)),
);

/** The row as this member may see it, or undefined if it is not theirs to see. */
export function visibleRow<Name extends TableName>(
  name: Name,
  row: Row<Name>,
  viewer: Viewer,
): Row<Name> | undefined {
  const table = SYNCED_TABLES[name];
  const isSeen = can(viewer.role, table.seenBy) && table.seesRow(row, viewer);
  return isSeen ? table.fieldsFor(viewer.role, row) : undefined;
}
