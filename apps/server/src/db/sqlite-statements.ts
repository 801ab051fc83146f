import type Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from './database';
import { rowMaker, type RowMaker } from './row-maker';
import type { Shortcut } from './shortcuts';

const CACHED_STATEMENTS = 500;
const CHANGES_A_TABLE = /^\s*(alter|drop)\b/i;

function withPlainRows(statement: Sqlite.Statement): SqliteStatement {
  let made: { width: number; row: RowMaker } | undefined;
  function toRow(values: unknown): object {
    const width = (values as unknown[]).length;
    if (made?.width !== width)
      made = { width, row: rowMaker(statement.columns().map(({ name }) => name)) };
    return made.row(values);
  }
  statement.raw();
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

export interface Connection {
  /** Its statements take turns with those who hold the connection. */
  db: Db;
  shortcut: Shortcut;
}

export function withCachedStatements(connection: Sqlite.Database): Connection {
  const statements = new LRUCache<string, SqliteStatement>({
    max: CACHED_STATEMENTS,
    memoMethod(sql) {
      const statement = connection.prepare(sql);
      return statement.reader ? withPlainRows(statement) : statement;
    },
  });
  function prepare(sql: string): SqliteStatement {
    const cached = statements.get(sql);
    if (cached) return cached;
    if (!CHANGES_A_TABLE.test(sql)) return statements.memo(sql);
    // The columns of a `select *` may have other names from now on.
    statements.clear();
    return connection.prepare(sql);
  }
  function shortcut(sql: string, parameters: readonly unknown[]): unknown[] {
    const statement = prepare(sql);
    if (statement.reader) return statement.all(parameters);
    statement.run(parameters);
    return [];
  }
  const database = { prepare, close: () => connection.close() };
  return { db: new Kysely({ dialect: new SqliteDialect({ database }) }), shortcut };
}
