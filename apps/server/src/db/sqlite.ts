import { setImmediate } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { Checkpoints } from './checkpoints';
import { execute, transact, transactOn, type Database, type Db, type Work } from './database';
import { withCachedStatements } from './sqlite-statements';

const IDLE_READERS = 2;
const READER_CACHE_KIB = 8192;
const WRITER_CACHE_KIB = 24_576;

const PRAGMAS = [
  'journal_mode = WAL',
  // A WAL file reopens as NORMAL, which can lose commits in a power cut.
  'synchronous = FULL',
  // On macOS a plain fsync stops at the drive's cache.
  'fullfsync = ON',
  // Overwrites what is deleted, such as an employee's selfies.
  'secure_delete = ON',
  // Or the log would stay as large as the largest transaction, such as an upgrade.
  `journal_size_limit = ${64 * 1024 * 1024}`,
];

function connect(file: string, cacheKib: number): Sqlite.Database {
  const connection = new Sqlite(file);
  for (const pragma of [...PRAGMAS, `cache_size = -${cacheKib}`]) connection.pragma(pragma);
  return connection;
}

/** One connection writes. Each snapshot borrows another, which WAL lets run beside it. */
export function openSqlite(file: string): Database {
  const writer = connect(file, WRITER_CACHE_KIB);
  const checkpoints = new Checkpoints(writer, PRAGMAS);
  const db = withCachedStatements(writer);
  const idleReaders: Db[] = [];
  let tempStore: 'FILE' | 'MEMORY' = 'FILE';

  function openReader(): Db {
    const reader = connect(file, READER_CACHE_KIB);
    reader.pragma('query_only = ON');
    return withCachedStatements(reader);
  }

  async function read<T>(work: Work<T>): Promise<T> {
    const reader = idleReaders.pop() ?? openReader();
    try {
      return await transact(reader, 'begin', work);
    } finally {
      if (writer.open && idleReaders.length < IDLE_READERS) idleReaders.push(reader);
      else await reader.destroy();
    }
  }

  /** SQLite copies the pages that it may have to put back, to a temporary file unless told so. */
  function keepCopiesIn(place: typeof tempStore): void {
    if (place !== tempStore) writer.exec(`pragma temp_store = ${(tempStore = place)}`);
  }

  function write<T>(work: Work<T>, isSmall = false): Promise<T> {
    return db.connection().execute(async (held) => {
      keepCopiesIn(isSmall ? 'MEMORY' : 'FILE');
      const result = await transactOn(held, 'begin immediate', work);
      checkpoints.startIfDue();
      return result;
    });
  }

  function scrub(): Promise<void> {
    return db.connection().execute(async (held) => {
      await checkpoints.stop();
      keepCopiesIn('FILE');
      await execute(held, 'vacuum');
      const busy = writer.pragma('wal_checkpoint(TRUNCATE)', { simple: true });
      if (busy) throw new Error('A reader still holds the write-ahead log.');
    });
  }

  async function close(): Promise<void> {
    await Promise.all(idleReaders.splice(0).map((reader) => reader.destroy()));
    // Waits for a transaction that is under way.
    await db.connection().execute(async () => {
      await checkpoints.stop();
      writer.close();
    });
  }

  return {
    engine: 'sqlite',
    db,
    read,
    write,
    // SQLite answers without ever waiting, so nothing else would run.
    pause: async () => void (await Promise.all([setImmediate(), checkpoints.letLogRestart()])),
    scrub,
    close,
  };
}
