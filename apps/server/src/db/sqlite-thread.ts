import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import {
  DummyDriver,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
} from 'kysely';
import type { Db } from './database';
import { rowMaker } from './row-maker';

interface Answer {
  /** Lists of values, which cross between threads faster than objects. */
  rows?: unknown[];
  names?: string[];
  failure?: { message: string; code?: string };
}

/** A connection on a thread of its own, which starts with its first statement. */
export class SqliteThread {
  private worker: Worker | undefined;
  /** Statements are answered in the order in which they were sent. */
  private readonly unanswered: ((answer: Answer) => void)[] = [];

  constructor(
    private readonly file: string,
    private readonly pragmas: readonly string[],
  ) {}

  async run(sql: string, parameters: readonly unknown[] = []): Promise<unknown[]> {
    const worker = (this.worker ??= this.start());
    worker.postMessage({ sql, parameters });
    const answer = new Promise<Answer>((take) => this.unanswered.push(take));
    const { rows = [], names = [], failure } = await answer;
    if (failure) throw Object.assign(new Error(failure.message), { code: failure.code });
    return rows.map(rowMaker(names));
  }

  /** Ends the thread after the statements that it has been sent. The next one starts another. */
  async stop(): Promise<void> {
    if (!this.worker) return;
    this.worker.postMessage('close');
    await once(this.worker, 'exit').catch(() => undefined);
  }

  private start(): Worker {
    const workerData = { file: this.file, pragmas: this.pragmas };
    const worker = new Worker(new URL('thread-main.js', import.meta.url), {
      workerData,
      execArgv: [],
      resourceLimits: { maxYoungGenerationSizeMb: 2 },
    });
    let failure: Answer['failure'] = { message: "SQLite's thread has ended." };
    worker.on('message', (answer: Answer) => this.unanswered.shift()?.(answer));
    worker.on('error', (error: Error) => (failure = error));
    worker.on('exit', () => {
      this.worker = undefined;
      for (const take of this.unanswered.splice(0)) take({ failure });
    });
    return worker;
  }
}

/** Queries that are asked together reach the thread together, and keep it busy without a pause. */
export function queriesOn(thread: SqliteThread): Db {
  const connection: DatabaseConnection = {
    executeQuery: async ({ sql, parameters }) => ({
      rows: (await thread.run(sql, parameters)) as never[],
    }),
    streamQuery() {
      throw new Error("SQLite's thread answers a query whole.");
    },
  };
  class ThreadDriver extends DummyDriver {
    override acquireConnection = async (): Promise<DatabaseConnection> => connection;
  }
  return new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => new ThreadDriver(),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
