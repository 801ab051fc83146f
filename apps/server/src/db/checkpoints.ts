import type Sqlite from 'better-sqlite3';
import type { SqliteThread } from './sqlite-thread';

/** SQLite's own threshold. */
const PAGES_TO_COPY = 1000;
/**
 * The log starts again only when all of it is copied, which writes without a pause never allow.
 * At this length the writer copies the last of it itself.
 */
const MOST_PAGES_IN_LOG = 12_000;

/**
 * Copies the write-ahead log into the database on another thread. Left to SQLite, a sale does that
 * inside its commit and takes four times as long. A commit is on disk either way.
 */
export class Checkpoints {
  private copying: Promise<unknown> | undefined;
  private isLong = false;
  private readonly measureLog: Sqlite.Statement<[], { log: number; checkpointed: number }>;

  constructor(
    writer: Sqlite.Database,
    private readonly thread: SqliteThread,
  ) {
    writer.pragma(`wal_autocheckpoint = ${MOST_PAGES_IN_LOG}`);
    this.measureLog = writer.prepare('pragma wal_checkpoint(NOOP)');
  }

  /** Between two transactions of the writer. */
  startIfDue(): void {
    const { log = 0, checkpointed = 0 } = this.measureLog.get() ?? {};
    this.isLong = log > MOST_PAGES_IN_LOG / 3;
    if (log - checkpointed >= PAGES_TO_COPY) void this.copy();
  }

  /**
   * For a writer that can wait, so that no sale finds the log at its full length. What its own
   * snapshot still reads cannot be copied.
   */
  async letLogRestart(snapshot: Promise<unknown>): Promise<void> {
    if (this.isLong) await Promise.all([snapshot, this.copying]);
    if (this.isLong) await this.copy();
    this.isLong = false;
  }

  /** Ends the thread once it has finished. The next checkpoint starts another. */
  async stop(): Promise<void> {
    this.isLong = false;
    await this.copying;
    await this.thread.stop();
  }

  /** On a full disk the log keeps everything, and the next commit tries again. */
  private copy(): Promise<unknown> {
    const once = (): Promise<unknown> => this.thread.run('pragma wal_checkpoint(PASSIVE)');
    // The few pages that are written during the first would keep the log from starting again.
    this.copying ??= Promise.allSettled([once(), once()]).finally(() => (this.copying = undefined));
    return this.copying;
  }
}
