import { setImmediate } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { Checkpoints } from './checkpoints';
import { execute, transactOn, type Database, type Work } from './database';
import { SharedCommits } from './shared-commits';
import { withShortcut } from './shortcuts';
import { queriesOn, SqliteThread } from './sqlite-thread';
import { withCachedStatements, type Connection } from './sqlite-statements';

const IDLE_READERS = 2;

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

// A negative size is in KiB.
const WRITER_PRAGMAS = [...PRAGMAS, 'cache_size = -24576'];
const READER_PRAGMAS = [...PRAGMAS, 'cache_size = -8192', 'query_only = ON'];
const THREAD_PRAGMAS = [...PRAGMAS, 'cache_size = -2048'];

function connect(file: string, pragmas: readonly string[]): Sqlite.Database {
  const connection = new Sqlite(file);
  for (const pragma of pragmas) connection.pragma(pragma);
  return connection;
}

function snapshotOn<T>({ db, shortcut }: Connection, work: Work<T>): Promise<T> {
  return db.connection().execute((held) => transactOn(withShortcut(held, shortcut), 'begin', work));
}

/** One connection writes. Each snapshot borrows another, which WAL lets run beside it. */
export function openSqlite(file: string): Database {
  const writer = connect(file, WRITER_PRAGMAS);
  const checkpoints = new Checkpoints(writer, new SqliteThread(file, THREAD_PRAGMAS));
  const { db, shortcut } = withCachedStatements(writer);
  const idleReaders: Connection[] = [];
  const readingThread = new SqliteThread(file, [...THREAD_PRAGMAS, 'query_only = ON']);
  const aside = queriesOn(readingThread);
  let latestAside: Promise<unknown> = Promise.resolve();
  let tempStore: 'FILE' | 'MEMORY' = 'FILE';

  async function read<T>(work: Work<T>): Promise<T> {
    const reader = idleReaders.pop() ?? withCachedStatements(connect(file, READER_PRAGMAS));
    try {
      return await snapshotOn(reader, work);
    } finally {
      if (writer.open && idleReaders.length < IDLE_READERS) idleReaders.push(reader);
      else await reader.db.destroy();
    }
  }

  function readAside<T>(work: Work<T>): Promise<T> {
    const result = latestAside.then(() => transactOn(aside, 'begin', work));
    latestAside = result.catch(() => undefined);
    return result;
  }

  /** SQLite copies the pages that it may have to put back, to a temporary file unless told so. */
  function keepCopiesIn(place: typeof tempStore): void {
    if (place !== tempStore) writer.exec(`pragma temp_store = ${(tempStore = place)}`);
  }

  function write<T>(work: Work<T>, isSmall = false): Promise<T> {
    return db.connection().execute(async (held) => {
      keepCopiesIn(isSmall ? 'MEMORY' : 'FILE');
      const result = await transactOn(withShortcut(held, shortcut), 'begin immediate', work);
      checkpoints.startIfDue();
      return result;
    });
  }

  const shared = new SharedCommits((work) => write(work, true));

  async function pause(): Promise<void> {
    // SQLite answers without ever waiting, so nothing else would run.
    await Promise.all([setImmediate(), checkpoints.letLogRestart(latestAside)]);
    await shared.settled();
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
    await Promise.all(idleReaders.splice(0).map((reader) => reader.db.destroy()));
    await Promise.all([shared.settled(), latestAside]);
    await readingThread.stop();
    // Waits for a transaction that is under way.
    await db.connection().execute(async () => {
      await checkpoints.stop();
      writer.close();
    });
  }

  return {
    engine: 'sqlite',
    db,
    lookUp: (work) => (writer.inTransaction ? read(work) : work(db)),
    read,
    readAside,
    // Every commit empties the other connections' caches.
    readBriefly: (work) => snapshotOn({ db, shortcut }, work),
    write,
    // A handle for each, since a push's share of rework is counted by its handle.
    writeWithOthers: (work, isLong = false) =>
      shared.write((held) => work(withShortcut(held, shortcut)), isLong),
    pause,
    scrub,
    close,
  };
}
