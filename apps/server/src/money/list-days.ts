import {
  sumsBy,
  type Account,
  type Business,
  type ListedPosting,
  type Page,
  type PostingsQuery,
} from '@cashier/core';
import { z } from 'zod';
import { PAGE_SIZE } from '../books/paging';
import { loadTotals } from '../books/read-totals';
import { dayAt, dayStart } from '../business/time-zone';
import type { Db } from '../db/database';
import { toIso } from '../db/values';
import { decodeCursor, encodeCursor } from '../http/cursor';

const EARLIEST_DATE = '1900-01-01';

/** Each day's sum, newest first, for accounts that no one record posts to. */
export async function listDays(
  db: Db,
  { id, timeZone }: Business,
  accounts: readonly Account[],
  { from = EARLIEST_DATE, to, cursor }: PostingsQuery,
  now: number,
): Promise<Page<ListedPosting>> {
  const last = cursor ? decodeCursor(z.iso.date(), cursor) : (to ?? dayAt(now, timeZone));
  const totals = await loadTotals(db, id, { from, to: last }, 'dailyUnrecorded');
  const own = totals.filter(({ account }) => accounts.includes(account));
  const days = [...sumsBy(own, ({ day }) => day)].filter(([, amount]) => amount !== 0).reverse();
  const [nextDay] = days[PAGE_SIZE] ?? [];
  return {
    items: days.slice(0, PAGE_SIZE).map(([day, amount]) => {
      const at = toIso(dayStart(day, timeZone));
      return {
        recordId: day,
        kind: 'day',
        at,
        amount,
        balanceAfter: null,
        other: '',
        dueDate: null,
      };
    }),
    next: nextDay ? encodeCursor(nextDay) : null,
  };
}
