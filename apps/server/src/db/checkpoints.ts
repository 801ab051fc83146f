import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type Sqlite from 'better-sqlite3';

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
  private thread: Worker | undefined;
  private copying: Promise<unknown> | undefined;
  private pagesInLog = 0;
  private readonly measureLog: Sqlite.Statement<[], { log: number; checkpointed: number }>;

  constructor(
    private readonly writer: Sqlite.Database,
    private readonly pragmas: readonly string[],
  ) {
    writer.pragma(`wal_autocheckpoint = ${MOST_PAGES_IN_LOG}`);
    this.measureLog = writer.prepare('pragma wal_checkpoint(NOOP)');
  }

  /** Between two transactions of the writer. */
  startIfDue(): void {
    const { log = 0, checkpointed = 0 } = this.measureLog.get() ?? {};
    this.pagesInLog = log;
    if (this.copying || log - checkpointed < PAGES_TO_COPY) return;
    const workerData = { file: this.writer.name, pragmas: this.pragmas };
    this.thread ??= new Worker(new URL('checkpoint-thread.js', import.meta.url), {
      workerData,
      execArgv: [],
    });
    this.thread.postMessage('copy');
    this.copying = once(this.thread, 'message')
      // A full disk ends the thread. The log keeps everything, and the next commit tries again.
      .catch(() => (this.thread = undefined))
      .finally(() => (this.copying = undefined));
  }

  /** For a writer that can wait, so that no sale finds the log at its full length. */
  async letLogRestart(): Promise<void> {
    if (this.pagesInLog > MOST_PAGES_IN_LOG / 3) await this.copying;
  }

  /** Ends the thread once it has finished. The next checkpoint starts another. */
  async stop(): Promise<void> {
    await this.copying;
    const { thread } = this;
    if (!thread) return;
    this.thread = undefined;
    thread.postMessage('close');
    await once(thread, 'exit');
  }
}
