import { CompiledQuery, type Kysely } from 'kysely';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';
export type Work<T> = (db: Db) => Promise<T>;

export interface Database {
  readonly engine: Engine;
  /** For a single statement. Inside `read` or `write`, use the `Db` that they pass. */
  readonly db: Db;
  /** For one statement that only reads, and does not wait for a transaction to end. */
  lookUp<T>(work: Work<T>): Promise<T>;
  /** Every query of `work` sees one snapshot. It may take long, and holds up no writer. */
  read<T>(work: Work<T>): Promise<T>;
  /** As `read`, for long statements. SQLite runs them on another thread, one snapshot at a time. */
  readAside<T>(work: Work<T>): Promise<T>;
  /** As `read`, for work that never gives way. It may hold up the writers. */
  readBriefly<T>(work: Work<T>): Promise<T>;
  /**
   * One transaction, which is on disk when this resolves. `isSmall` says that what it changes
   * fits in memory, where SQLite can undo it faster.
   */
  write<T>(work: Work<T>, isSmall?: boolean): Promise<T>;
  /**
   * As a small `write`, but it may share its commit with others, and then may have to run twice.
   * No other waits for work that `isLong`, unless that had begun already.
   */
  writeWithOthers<T>(work: Work<T>, isLong?: boolean): Promise<T>;
  /** Long work waits for this between two writes, so that requests get their turn. */
  pause(): Promise<void>;
  /** Rewrites the files so that deleted rows cannot be read from them. Throws if they are busy. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}

export async function execute(db: Db, statement: string): Promise<void> {
  await db.executeQuery(CompiledQuery.raw(statement));
}

/** Kysely's own transactions cannot begin as `immediate`, which a second SQLite process needs. */
export async function transactOn<T>(held: Db, begin: string, work: Work<T>): Promise<T> {
  await execute(held, begin);
  try {
    const result = await work(held);
    await execute(held, 'commit');
    return result;
  } catch (error) {
    // After a full disk or a lost connection there is no transaction left to roll back.
    await execute(held, 'rollback').catch(() => undefined);
    throw error;
  }
}
