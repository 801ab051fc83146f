import type Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from './database';

const CACHED_STATEMENTS = 500;
const CHANGES_A_TABLE = /^\s*(alter|drop)\b/i;

/** better-sqlite3 takes longer to make an object of a row than SQLite takes to find it. */
function withPlainRows(statement: Sqlite.Statement): SqliteStatement {
  let names: string[] = [];
  function toRow(values: unknown): object {
    const row: Record<string, unknown> = {};
    const columns = values as unknown[];
    if (columns.length !== names.length) names = statement.columns().map(({ name }) => name);
    names.forEach((name, index) => (row[name] = columns[index]));
    return row;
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

export function withCachedStatements(connection: Sqlite.Database): Db {
  const statements = new LRUCache<string, SqliteStatement>({
    max: CACHED_STATEMENTS,
    memoMethod(sql) {
      const statement = connection.prepare(sql);
      return statement.reader ? withPlainRows(statement) : statement;
    },
  });
  function prepare(sql: string): SqliteStatement {
    if (!CHANGES_A_TABLE.test(sql)) return statements.memo(sql);
    // The columns of a `select *` may have other names from now on.
    statements.clear();
    return connection.prepare(sql);
  }
  const database = { prepare, close: () => connection.close() };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}
