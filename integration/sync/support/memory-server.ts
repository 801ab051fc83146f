import Sqlite from 'better-sqlite3';
import { buildApp } from '../../../apps/server/src/app';
import { NO_ACCESS, readAccess } from '../../../apps/server/src/backup/access';
import { settleRestore } from '../../../apps/server/src/backup/finish-restore';
import { transactOn, type Database } from '../../../apps/server/src/db/database';
import { migrate } from '../../../apps/server/src/db/migrate';
import { withShortcut } from '../../../apps/server/src/db/shortcuts';
import { withCachedStatements } from '../../../apps/server/src/db/sqlite-statements';
import { TestServer } from '../../../apps/server/src/testing/server';

const NO_FOLDER = { dataDir: '', remove: async () => undefined };

/** The real routes and handlers on a database that exists only in memory. */
export class MemoryServer extends TestServer {
  private connection!: Sqlite.Database;

  constructor() {
    super(NO_FOLDER, {});
  }

  override async start(backup?: Buffer): Promise<void> {
    this.connection = new Sqlite(backup ?? ':memory:');
    const { db, shortcut } = withCachedStatements(this.connection);
    const inTransaction: Database['write'] = (work) =>
      db.connection().execute((held) => transactOn(withShortcut(held, shortcut), 'begin', work));
    this.database = {
      engine: 'sqlite',
      db,
      lookUp: (work) => work(db),
      read: inTransaction,
      readAside: inTransaction,
      readBriefly: inTransaction,
      write: inTransaction,
      writeWithOthers: inTransaction,
      pause: async () => undefined,
      scrub: async () => undefined,
      close: () => db.destroy(),
    };
    await migrate(this.database);
    this.app = await buildApp({
      database: this.database,
      clock: this.clock,
      log: { level: 'error' },
    });
    await this.app.ready();
  }

  backUp(): Buffer {
    return this.connection.serialize();
  }

  /** As the restore command does it, with the replaced database readable or not, or by hand. */
  async restore(
    backup: Buffer,
    how: 'readable' | 'unreadable' | 'by hand' = 'by hand',
  ): Promise<void> {
    const kept = how === 'readable' ? await this.database.read(readAccess) : NO_ACCESS;
    await this.stop();
    await this.start(backup);
    if (how === 'by hand') return;
    await this.database.write((db) => settleRestore(db, { restoredAt: this.now, kept }));
  }
}

export async function startMemoryServer(): Promise<MemoryServer> {
  const server = new MemoryServer();
  await server.start();
  return server;
}
