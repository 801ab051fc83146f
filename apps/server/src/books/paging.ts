import { shiftDate, type LocalDate, type Page } from '@cashier/core';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { dayStart } from '../business/time-zone';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { DAWN_OF_TIME, END_OF_TIME } from './counters';

export const PAGE_SIZE = 50;

/** Sales and moves stand in order of time, then of arrival. */
export type Place = [createdAt: number, arrival: number];

/** From `start` up to, and not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

const placeSchema = z.tuple([z.int(), z.int()]);

export function dayEnd(date: LocalDate, timeZone: string): number {
  return dayStart(shiftDate(date, 1), timeZone);
}

export function spanOf({ from, to }: { from?: LocalDate; to?: LocalDate }, timeZone: string): Span {
  return {
    start: from ? dayStart(from, timeZone) : DAWN_OF_TIME,
    end: to ? dayEnd(to, timeZone) : END_OF_TIME,
  };
}

/** The rows of `table` that are left for a newest-first list, as one range of an index. */
export function leftInSpan(table: string, span: Span, cursor?: string): RawBuilder<boolean> {
  const place = cursor ? decodeCursor(placeSchema, cursor) : undefined;
  // A replaced stock record has a negative arrival.
  const end = [span.end, Number.MIN_SAFE_INTEGER];
  const [before, arrival] = place && place[0] < span.end ? place : end;
  const time = sql.id(table, 'createdAt');
  return sql`${time} >= ${span.start}
    and (${time}, ${sql.id(table, 'arrival')}) < (${before}, ${arrival})`;
}

export function cursorAfter(row?: { createdAt: number; arrival: number }): string | null {
  return row ? encodeCursor([row.createdAt, row.arrival] satisfies Place) : null;
}

/** The last row of a page that was read with one row to spare, if there is more. */
export function lastBeforeMore<Row>(rows: readonly Row[]): Row | undefined {
  return rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
}

const RANKED_PAGE_SIZE = 500;
const rankSchema = z.tuple([z.int(), z.string()]);

/** A page of items in order of an amount, the highest first. */
export function rankedPage<Item extends { id: string }>(
  items: readonly Item[],
  amountOf: (item: Item) => number,
  cursor: string | undefined,
): Page<Item> {
  const [amount, id] = cursor ? decodeCursor(rankSchema, cursor) : [Infinity, ''];
  const left = items
    .filter((item) => amountOf(item) < amount || (amountOf(item) === amount && item.id > id))
    .sort((a, b) => amountOf(b) - amountOf(a) || (a.id < b.id ? -1 : 1));
  const last = left.length > RANKED_PAGE_SIZE ? left[RANKED_PAGE_SIZE - 1] : undefined;
  return {
    items: left.slice(0, RANKED_PAGE_SIZE),
    next: last ? encodeCursor([amountOf(last), last.id]) : null,
  };
}
