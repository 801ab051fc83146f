// JavaScript, since Node starts a thread from its file as it stands.
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

/** @type {{ file: string, pragmas: string[] }} */
const { file, pragmas } = workerData;
const connection = new Sqlite(file, { fileMustExist: true });
for (const pragma of pragmas) connection.pragma(pragma);

/** @type {LRUCache<string, Sqlite.Statement>} */
const statements = new LRUCache({ max: 100, memoMethod: (sql) => connection.prepare(sql) });

/** @param {{ sql: string, parameters: unknown[] }} order */
function answerTo({ sql, parameters }) {
  try {
    const statement = statements.memo(sql);
    if (!statement.reader) {
      statement.run(parameters);
      return {};
    }
    const rows = statement.raw().all(parameters);
    return rows.length > 0 ? { rows, names: statement.columns().map(({ name }) => name) } : {};
  } catch (error) {
    // An error loses its code on the way between threads.
    const { message, code } = /** @type {Error & { code?: string }} */ (error);
    return { failure: { message, code } };
  }
}

parentPort?.on('message', (order) => {
  if (order !== 'close') return parentPort?.postMessage(answerTo(order));
  connection.close();
  parentPort?.close();
});
