import { setImmediate } from 'node:timers/promises';
import type { Db } from './database';

/** A request waits for the rest of a turn, and for the statement that is under way. */
export const TURN_MS = 2;

/** Lets other requests in between statements. SQLite answers without ever waiting, so none would. */
export function givingWayBetweenStatements(db: Db): Db {
  let turnEnd = performance.now() + TURN_MS;
  return db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (performance.now() < turnEnd) return result;
      await setImmediate();
      turnEnd = performance.now() + TURN_MS;
      return result;
    },
  });
}
