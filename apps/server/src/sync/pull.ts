import {
  API_VERSION,
  byTable,
  can,
  changesSchema,
  RECENT_DAYS,
  shiftDate,
  SYNCED_TABLES,
  TABLE_NAMES,
  visibleRow,
  type Changes,
  type Member,
  type PullReply,
  type PullRequest,
} from '@cashier/core';
import { z } from 'zod';
import { offsetSpansOf } from '../business/offset-spans';
import { findBusiness, toBusiness } from '../business/records';
import { dayAt, dayStart, utcOffsetAt } from '../business/time-zone';
import type { Db } from '../db/database';
import { toIso } from '../db/values';
import { rereadMember } from '../http/access';
import { encodeCursor, readCursor } from '../http/cursor';
import { Refusal } from '../http/refusal';
import { marksOf } from '../changes/change-counter';
import { findLastChanges } from '../changes/last-changes';
import type { Position, PullWindow } from '../changes/pull-source';
import { acceptedAmong } from './accepted-items';
import { copiesOf } from './recent-copies';
import { SOURCES } from './sources';

const sourceName = changesSchema.keyof();
type Positions = Partial<Record<keyof Changes, Position>>;

/**
 * A pull goes in rounds, each over the changes up to the counter at its start. A record that
 * changes between two pages moves past `upTo`, and so comes in the next round.
 */
const cursorSchema = z.object({
  viewer: z.string(),
  upTo: z.int(),
  mark: z.int(),
  /** The day on which changes were last read. Their week was cut by it. */
  day: z.string().optional(),
  /** Present in the middle of a round: where it began, and the sources that have more. */
  round: z
    .object({ since: z.int(), after: z.partialRecord(sourceName, z.tuple([z.int(), z.string()])) })
    .optional(),
});
type Cursor = z.infer<typeof cursorSchema>;

/** A change of any of these changes which records a device should hold. */
function viewerOf({ id, role }: Member, timeZone: string): string {
  return `${id} ${role} ${timeZone}`;
}

/** A cursor holds only for its viewer, in the history that it came from, and by a right clock. */
function holds(cursor: Cursor, viewer: string, today: string, marks: Map<number, number>): boolean {
  const isOurs = cursor.viewer === viewer && cursor.mark === marks.get(cursor.upTo);
  return isOurs && (cursor.day ?? today) <= today;
}

async function readPage(
  window: Omit<PullWindow, 'after' | 'recent' | 'lastChanges'>,
  positions: Positions | undefined,
): Promise<{ changes: Changes; after: Positions }> {
  const changes = byTable<Changes>(() => []);
  const after: Positions = {};
  const { db, business, member, now, since, upTo } = window;
  if (since === upTo) return { changes, after };

  const date = shiftDate(dayAt(now, business.timeZone), 1 - RECENT_DAYS);
  const recent = { date, at: dayStart(date, business.timeZone) };
  const [lastChanges] = await findLastChanges(db, { businessId: business.id });
  for (const name of TABLE_NAMES) {
    if (positions && !positions[name]) continue;
    if (!can(member.role, SYNCED_TABLES[name].seenBy)) continue;
    const asked = {
      db,
      business,
      member,
      now,
      since,
      upTo,
      recent,
      lastChanges,
      after: positions?.[name],
    };
    const { records, next } = await SOURCES[name](asked);
    const seen = records.flatMap((record) => visibleRow(name, record, member) ?? []);
    (changes[name] as unknown[]) = seen;
    if (next) after[name] = next;
  }
  return { changes, after };
}

/** `db` must be one snapshot. The member is read again in it, so that role and records agree. */
export async function pull(
  db: Db,
  caller: Member,
  { since: sentCursor, sent = [], unsent = [] }: PullRequest,
  now: number,
): Promise<PullReply> {
  const member = await rereadMember(db, caller);
  const row = await findBusiness(db, member.businessId);
  if (!row) throw new Refusal('forbidden');

  const viewer = viewerOf(member, row.timeZone);
  const today = dayAt(now, row.timeZone);
  const claimed = sentCursor ? readCursor(cursorSchema, sentCursor) : undefined;
  const marks = await marksOf(db, row.id, [row.changeSeq, claimed?.upTo ?? row.changeSeq]);
  const cursor = claimed && holds(claimed, viewer, today, marks) ? claimed : undefined;
  const since = cursor?.round?.since ?? cursor?.upTo ?? 0;
  const upTo = cursor?.round ? cursor.upTo : row.changeSeq;
  const window = { db, business: toBusiness(row), member, now, since, upTo };
  const { changes, after } = await readPage(window, cursor?.round?.after);

  const round = Object.keys(after).length > 0 ? { since, after } : undefined;
  const mark = marks.get(upTo);
  const hasMore = round !== undefined || upTo < row.changeSeq;
  const arrived = await acceptedAmong(db, row.id, hasMore ? [] : unsent);
  const confirmed = await acceptedAmong(db, row.id, hasMore ? [] : sent);
  return {
    cursor: encodeCursor({ viewer, upTo, mark, round, day: since === upTo ? cursor?.day : today }),
    hasMore,
    reset: sentCursor !== undefined && !cursor,
    apiVersion: API_VERSION,
    serverTime: toIso(now),
    utcOffsetMinutes: utcOffsetAt(now, row.timeZone),
    utcOffsetSpans: offsetSpansOf(row, now),
    changes,
    accepted: [...arrived, ...confirmed].map(({ id }) => id),
    copies: await copiesOf(db, row.id, arrived),
  };
}
