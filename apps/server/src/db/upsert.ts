import { sql, type RawBuilder } from 'kysely';
import type { Db } from './database';
import { bulkInsert } from './prepared';
import type { Tables } from './tables';

type Table = {
  [Name in keyof Tables]: Tables[Name] extends { businessId: string } ? Name : never;
}[keyof Tables];
type Column<Name extends Table> = keyof Tables[Name] & string;
type Writer<Name extends Table> = (db: Db, rows: Tables[Name][]) => Promise<void>;

function upsert<Name extends Table>(
  table: Name,
  key: readonly Column<Name>[],
  columns: readonly Column<Name>[],
  valueOf: (column: string) => RawBuilder<unknown>,
): Writer<Name> {
  const updates = Object.fromEntries(columns.map((column) => [column, valueOf(column)]));
  return bulkInsert(table as Table, (query) =>
    query.onConflict((conflict) =>
      conflict.columns(['businessId', ...key] as 'businessId'[]).doUpdateSet(updates),
    ),
  );
}

/** Inserts rows; where the key exists, replaces `columns`. */
export function insertOrReplace<Name extends Table>(
  table: Name,
  key: readonly Column<Name>[],
  columns: readonly Column<Name>[],
): Writer<Name> {
  return upsert(table, key, columns, (column) => sql.ref(`excluded.${column}`));
}

/** Inserts rows; where the key exists, adds to `columns`. */
export function insertOrAdd<Name extends Table>(
  table: Name,
  key: readonly Column<Name>[],
  columns: readonly Column<Name>[],
): Writer<Name> {
  const sum = (column: string) => sql`${sql.id(table, column)} + ${sql.id('excluded', column)}`;
  return upsert(table, key, columns, sum);
}
