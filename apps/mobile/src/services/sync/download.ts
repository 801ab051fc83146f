import {
  localDateAt,
  TABLE_NAMES,
  type LocalDate,
  type PullRequest,
  type SealedCopy,
  type UtcOffsetMinutes,
} from '@cashier/core';
import type { DeviceData } from '../device-data';
import { emptyRows, putRow, type Rows } from '../records/tables';
import type { SignIn } from '../auth/sign-ins';
import type { Timekeeper } from './timekeeper';

interface Pages {
  signInId: string;
  byPin: boolean | undefined;
  /** The cache's cursor when the first page was asked for. */
  since: string | null;
  cursor: string | null;
  /** The rows are everything, and replace the cache. */
  isReset: boolean;
  rows: Rows;
}

export interface Download extends Pages {
  utcOffsetMinutes: UtcOffsetMinutes;
  /** By the earlier of the two clocks, since records are dropped by it. */
  now: number;
  today: LocalDate;
  /** Those of the items asked about that the rows include. */
  accepted: ReadonlySet<string>;
  copies: SealedCopy[];
}

/**
 * Gathers every page of a pull, so that no screen sees a recipe without its ingredients. The
 * pages so far outlast a failure, so a weak signal still gets to the last.
 */
export function createDownloader(
  device: DeviceData,
  time: Timekeeper,
): (signIn: SignIn, outbox: Omit<PullRequest, 'since'>) => Promise<Download> {
  const { signIns, cache, installation } = device;
  let kept: Pages | undefined;

  return async (signIn, outbox) => {
    const since = cache.head().cursor;
    let pages =
      kept?.signInId === signIn.id && kept.byPin === signIn.byPin && kept.since === since
        ? kept
        : {
            signInId: signIn.id,
            byPin: signIn.byPin,
            since,
            cursor: since,
            isReset: since === null,
            rows: emptyRows(),
          };
    for (;;) {
      const page = await signIns.apiOf(signIn).pull(pages.cursor, outbox);
      const { changes, cursor, serverTime } = page;
      const utcOffsetMinutes = page.utcOffsetSpans ?? page.utcOffsetMinutes;
      if (page.reset) pages = { ...pages, isReset: true, rows: emptyRows() };
      for (const table of TABLE_NAMES) {
        for (const row of changes[table]) putRow(pages.rows, table, row);
      }
      pages = { ...pages, cursor };
      kept = page.hasMore ? pages : undefined;
      await time.hear(serverTime);
      if (page.hasMore) continue;
      const now = Math.min(Date.parse(serverTime), installation.now());
      const today = localDateAt(now, utcOffsetMinutes);
      return {
        ...pages,
        utcOffsetMinutes,
        now,
        today,
        accepted: new Set(page.accepted),
        copies: page.copies,
      };
    }
  };
}
