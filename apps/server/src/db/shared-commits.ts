import { setImmediate } from 'node:timers/promises';
import type { Work } from './database';

/** The first of them waits no longer than this for the others. */
const MOST_MS = 20;

interface Waiting {
  work: Work<unknown>;
  isLong: boolean;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Runs the writes that arrive together in one transaction, so that they wait for the disk once. */
export class SharedCommits {
  private readonly waiting: Waiting[] = [];
  private latest: Promise<unknown> = Promise.resolve();

  constructor(private readonly transact: <T>(work: Work<T>) => Promise<T>) {}

  /** Long work takes others along at its end, but never joins them. */
  write<T>(work: Work<T>, isLong: boolean): Promise<T> {
    const result = new Promise<T>((resolve, reject) =>
      this.waiting.push({ work, isLong, resolve, reject }),
    );
    // By then every request that has reached the process has had its turn.
    this.latest = Promise.all([this.latest, setImmediate()]).then(() => this.commitSome());
    return result;
  }

  /** Resolves once the writes that wait now are over. */
  async settled(): Promise<void> {
    await this.latest;
  }

  private async commitSome(): Promise<void> {
    const taken = this.waiting.splice(0, 1);
    if (taken.length === 0) return;
    try {
      const results: unknown[] = [];
      await this.transact(async (db) => {
        let end: number | undefined;
        for (const { work } of taken) {
          results.push(await work(db));
          end ??= performance.now() + MOST_MS;
          const next = this.waiting.findIndex(({ isLong }) => !isLong);
          if (next >= 0 && performance.now() < end) taken.push(...this.waiting.splice(next, 1));
        }
      });
      taken.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      // Nothing was stored. Alone, each fails only by its own fault.
      for (const { work, resolve, reject } of taken) {
        if (taken.length === 1) reject(error);
        else await this.transact(work).then(resolve, reject);
      }
    }
  }
}
