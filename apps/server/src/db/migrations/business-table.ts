import { sql, type CreateTableBuilder, type Kysely } from 'kysely';
import type { Engine } from '../database';

type ColumnType = 'text' | 'bigint' | 'numeric' | 'double precision' | 'binary';

/** A trailing `?` allows null. */
export type Columns = Record<string, ColumnType | `${ColumnType}?`>;

interface TableOptions {
  /** SQLite stores rows in key order unless this is set, which suits large rows better. */
  rowid?: boolean;
}

// Text sorts by its bytes on both engines.
const ENGINE_TYPES: Record<Engine, Record<string, string>> = {
  sqlite: { binary: 'blob' },
  postgres: { binary: 'bytea', text: 'text collate "C"' },
};

export async function plainTable(
  db: Kysely<unknown>,
  engine: Engine,
  name: string,
  key: string[],
  columns: Columns,
  { rowid = false }: TableOptions = {},
): Promise<void> {
  let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const [column, declared] of Object.entries(columns)) {
    const type = declared.replace('?', '');
    table = table.addColumn(column, sql.raw(ENGINE_TYPES[engine][type] ?? type), (definition) =>
      declared.endsWith('?') ? definition : definition.notNull(),
    );
  }
  table = table.addPrimaryKeyConstraint(`${name}Key`, key);
  if (engine === 'sqlite' && !rowid) table = table.modifyEnd(sql`without rowid`);
  await table.execute();
}

/** A table of one business's rows. The purge finds such tables by their `businessId`. */
export function businessTable(
  db: Kysely<unknown>,
  engine: Engine,
  name: string,
  key: string[],
  columns: Columns,
  options?: TableOptions,
): Promise<void> {
  const owned: Columns = { businessId: 'text', ...columns };
  return plainTable(db, engine, name, ['businessId', ...key], owned, options);
}
