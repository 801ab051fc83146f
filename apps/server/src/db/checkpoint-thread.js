// JavaScript, since Node starts a thread from its file as it stands.
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

/** @type {{ file: string, pragmas: string[] }} */
const { file, pragmas } = workerData;
const connection = new Sqlite(file, { fileMustExist: true });
for (const pragma of pragmas) connection.pragma(pragma);

parentPort?.on('message', (/** @type {'copy' | 'close'} */ order) => {
  if (order === 'close') {
    connection.close();
    parentPort?.close();
    return;
  }
  connection.pragma('wal_checkpoint(PASSIVE)');
  // The few pages that were written meanwhile would keep the log from starting again.
  connection.pragma('wal_checkpoint(PASSIVE)');
  parentPort?.postMessage('copied');
});
