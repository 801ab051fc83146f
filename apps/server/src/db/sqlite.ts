import Sqlite from 'better-sqlite3';
import { execute, transact, type Database, type Db, type Work } from './database';
import { withCachedStatements } from './sqlite-statements';

const IDLE_READERS = 2;
const PAGE_CACHE_KIB = 8192;

function connect(file: string): Sqlite.Database {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  // A WAL file reopens as NORMAL, which can lose commits in a power cut.
  connection.pragma('synchronous = FULL');
  // On macOS a plain fsync stops at the drive's cache.
  connection.pragma('fullfsync = ON');
  // Overwrites what is deleted, such as an employee's selfies.
  connection.pragma('secure_delete = ON');
  connection.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  return connection;
}

/** One connection writes. Each snapshot borrows another, which WAL lets run beside it. */
export function openSqlite(file: string): Database {
  const writer = connect(file);
  const db = withCachedStatements(writer);
  const idleReaders: Db[] = [];

  function openReader(): Db {
    const reader = connect(file);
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

  /** A savepoint keeps a copy of each page that changes, in a temporary file unless told so. */
  function writeSmall<T>(work: Work<T>): Promise<T> {
    return db.connection().execute(async (held) => {
      writer.exec('pragma temp_store = MEMORY');
      try {
        return await transact(held, 'begin immediate', work);
      } finally {
        writer.exec('pragma temp_store = FILE');
      }
    });
  }

  function scrub(): Promise<void> {
    return db.connection().execute(async (held) => {
      await execute(held, 'vacuum');
      const busy = writer.pragma('wal_checkpoint(TRUNCATE)', { simple: true });
      if (busy) throw new Error('A reader still holds the write-ahead log.');
    });
  }

  async function close(): Promise<void> {
    await Promise.all(idleReaders.splice(0).map((reader) => reader.destroy()));
    // Waits for a transaction that is under way.
    await db.connection().execute(async () => writer.close());
  }

  return {
    engine: 'sqlite',
    db,
    read,
    write: (work, isSmall) => (isSmall ? writeSmall(work) : transact(db, 'begin immediate', work)),
    scrub,
    close,
  };
}
