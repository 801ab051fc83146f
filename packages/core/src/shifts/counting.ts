import { compareText } from '../collections/compare-text';
import { sumFigures, type Money } from '../numbers/money';
import type { Shift, ShiftCount } from './records';

/** A shift as it stands with this much expected in its drawer. */
export function withExpected(shift: Shift, expected: Money): Shift {
  const difference = shift.counted === null ? null : sumFigures(shift.counted, -expected);
  return { ...shift, expected, difference };
}

/** The count that the books go by: the last of a manager's, or else the cashier's own. */
export function standingCount({ counts }: Pick<Shift, 'counts'>): ShiftCount | undefined {
  return counts.filter(({ byManager }) => byManager).at(-1) ?? counts[0];
}

/** The shift closes at its earliest count, whichever arrives first. A repeat adds nothing. */
export function withCount(shift: Shift, sent: ShiftCount): Shift {
  const count = compareText(sent.at, shift.openedAt) < 0 ? { ...sent, at: shift.openedAt } : sent;
  const isLike = (other: ShiftCount | undefined): boolean =>
    other?.memberId === count.memberId &&
    other.counted === count.counted &&
    other.note === count.note;
  if (isLike(standingCount(shift))) return shift;
  if (!count.byManager && shift.counts.some(isLike)) return shift;

  const others = shift.counts.filter((other) => !isLike(other) || other.at !== count.at);
  const counts = [...others, count];
  const [closedAt = null] = counts.map(({ at }) => at).sort(compareText);
  const counted = {
    ...shift,
    counts,
    closedAt,
    counted: (standingCount({ counts }) ?? count).counted,
  };
  return shift.expected === undefined ? counted : withExpected(counted, shift.expected);
}

/**
 * Whether it is a member's own to work in at a time. Their own count ends that. A manager's does
 * not, since it may have been entered elsewhere while their device was offline.
 */
export function isOwnShiftAt(shift: Shift, memberId: string, at: string): boolean {
  const hasCounted = (count: ShiftCount): boolean =>
    count.memberId === memberId && compareText(count.at, at) <= 0;
  return shift.memberId === memberId && !shift.counts.some(hasCounted);
}

/** A cashier counts their own drawer, once. */
export function isOwnFirstCount(shift: Shift, memberId: string): boolean {
  return shift.memberId === memberId && shift.counts.every((count) => count.memberId !== memberId);
}

/** The shift that a device's records go into: the last that was opened on it, until it closes. */
export function openShiftOn(deviceId: string, shifts: readonly Shift[]): Shift | undefined {
  let last: Shift | undefined;
  for (const shift of shifts) {
    if (shift.deviceId === deviceId && (!last || shift.openedAt >= last.openedAt)) last = shift;
  }
  return last?.closedAt === null ? last : undefined;
}
