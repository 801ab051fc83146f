import type { Quantity } from '../numbers/quantity';
import { besideCount, type SideOfCount } from '../time/beside-count';
import { localDateAt, shiftDate, startOfLocalDate, type LocalDate } from '../time/periods';
import type { UtcOffsetMinutes } from '../time/utc-offset';
import type { LastCount, StockRecordKind } from './records';

const DAY_MS = 86_400_000;
const SURPLUS_REMEMBERED_MS = 31 * DAY_MS;
/** Some of a delivery may have been sold unrecorded, or lost, by the time it was counted. */
const SURPLUS_SLACK = 1.25;

interface Dating {
  kind: StockRecordKind;
  date: LocalDate;
  today: LocalDate;
  utcOffsetMinutes: UtcOffsetMinutes;
  /** When the record stands that this one corrects. */
  correctedAt?: string;
}

/**
 * Where a record of that day stands; undefined is now. Goods move at the start of an earlier day,
 * and a count is taken at its end.
 */
export function timeOfEntry(dating: Dating): number | undefined {
  const { kind, date, today, utcOffsetMinutes, correctedAt } = dating;
  if (correctedAt && localDateAt(correctedAt, utcOffsetMinutes) === date) {
    return Date.parse(correctedAt);
  }
  if (date >= today) return undefined;
  const startOf = (day: LocalDate): number => Date.parse(startOfLocalDate(day, utcOffsetMinutes));
  return kind === 'stock.adjust' ? startOf(shiftDate(date, 1)) - 1 : startOf(date);
}

/** A count of stock or of money that a record may have come before. */
export interface KnownCount extends Partial<LastCount> {
  at: string;
  name: string;
  /** What the record brings of the counted product. */
  delivered?: Quantity;
}

/** The two times that a record can have, one on each side of the counts in doubt. */
export interface OrderDoubt {
  /** The earliest first. */
  counts: KnownCount[];
  times: Record<SideOfCount, number | undefined>;
  asDated: SideOfCount;
}

function explainsSurplus({ at, change, isOpening, delivered }: KnownCount, time: number): boolean {
  if (!change || !delivered || isOpening) return false;
  return delivered <= change * SURPLUS_SLACK && time - Date.parse(at) < SURPLUS_REMEMBERED_MS;
}

/** A count is final, so it matters which came first: the record, or a count that is near it. */
export function doubtAboutOrder(
  at: number | undefined,
  now: number,
  known: readonly KnownCount[],
): OrderDoubt | undefined {
  const timeOf = (count: KnownCount): number => Date.parse(count.at);
  const inOrder = [...known].sort((a, b) => timeOf(a) - timeOf(b));
  const last = inOrder.at(-1);
  if (last && at !== undefined && timeOf(last) > at) {
    const times = { before: at, after: besideCount(at, 'after', last.at) };
    return { counts: inOrder.filter((count) => timeOf(count) > at), times, asDated: 'before' };
  }
  const counts = inOrder.filter((count) => explainsSurplus(count, at ?? now));
  if (!counts[0]) return undefined;
  const before = besideCount(at ?? now, 'before', counts[0].at);
  return { counts, times: { before, after: at }, asDated: 'after' };
}
