import Sqlite from 'better-sqlite3';
import { vi } from 'vitest';
import { sqliteFile, type Storage } from '../db/open';
import { SqliteThread } from '../db/sqlite-thread';

export interface Plan {
  sql: string;
  /** The lines of `explain query plan`. */
  steps: string[];
}

/** How SQLite carries out each statement that `work` causes. */
export async function plansOf({ dataDir }: Storage, work: () => Promise<unknown>): Promise<Plan[]> {
  const connection = new Sqlite(sqliteFile(dataDir), { readonly: true });
  const statement = Object.getPrototypeOf(connection.prepare('select 1'));
  const spies = ['all', 'run', 'iterate'].map((method) => vi.spyOn(statement, method));
  const aside = vi.spyOn(SqliteThread.prototype, 'run');
  const asked = new Map<string, unknown[]>();
  try {
    await work();
    for (const { mock } of spies) {
      mock.calls.forEach((values, call) =>
        asked.set((mock.contexts[call] as Sqlite.Statement).source, values),
      );
    }
    for (const [sql, parameters = []] of aside.mock.calls) asked.set(sql, [parameters]);
  } finally {
    for (const spy of [...spies, aside]) spy.mockRestore();
  }
  const plans = [...asked]
    .filter(([sql]) => /^\s*(select|with|insert|update|delete)/i.test(sql))
    .map(([sql, values]) => {
      const rows = connection.prepare(`explain query plan ${sql}`).all(...values);
      return { sql, steps: rows.map((row) => (row as { detail: string }).detail) };
    });
  connection.close();
  return plans;
}
