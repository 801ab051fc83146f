import {
  compareText,
  NO_MONEY,
  placeOf,
  sumFigures,
  sumWhere,
  type ListedPosting,
  type Money,
  type Place,
  type Sale,
  type UtcOffsetMinutes,
} from '@cashier/core';
import type { Overlay } from '../records/overlay';
import type { Records } from '../records/view';
import {
  countBooking,
  deliveryBooking,
  expenseBooking,
  moveBooking,
  refundBooking,
  saleBooking,
  shiftBooking,
  type Booking,
} from './bookings';

/** One record in the history of an account or a debt. A debit is positive. */
export type Entry = Omit<ListedPosting, 'other'>;

export interface OnDevice {
  records: Records;
  overlay: Overlay;
  utcOffsetMinutes: UtcOffsetMinutes;
}

/** Sales are many, so only the wanted ones are worked. */
export function heldBookings(
  { records, utcOffsetMinutes }: OnDevice,
  isWanted: (sale: Sale) => boolean,
): Booking[] {
  const sales = records.sales.list().filter(isWanted);
  return [
    ...sales.flatMap((sale) => [
      saleBooking(sale),
      ...sale.refunds.map((refund) => refundBooking(sale, refund)),
    ]),
    ...records.expenses.list().map((expense) => expenseBooking(expense, utcOffsetMinutes)),
    ...records.stockRecords.list().flatMap((record) => {
      const booking = deliveryBooking(record);
      if (!booking) return [];
      return record.cancelledAt ? { ...booking, postings: [] } : booking;
    }),
    ...records.moneyMoves.list().map(moveBooking),
    ...records.moneyCounts.list().map(countBooking),
    ...records.shifts.list().map(shiftBooking),
  ];
}

function entryIn(place: Place, { postings, ...about }: Booking): Entry[] {
  const isOwn = ({ account }: Booking['postings'][number]): boolean => placeOf(account) === place;
  // A count that found nothing amiss posts nothing, and is still part of the story.
  const isItsCount = about.count?.accountId === place && !about.count.cancelled;
  if (!isItsCount && !postings.some(isOwn)) return [];
  return [{ ...about, amount: sumWhere(postings, isOwn), balanceAfter: null }];
}

/** Works the balances again from the oldest entry on, since unsent ones may stand anywhere. */
function withBalances(oldestFirst: readonly Entry[], start: Money): Entry[] {
  let balance = start;
  return oldestFirst.map((entry) => {
    const amount = entry.count ? sumFigures(entry.count.counted, -balance) : entry.amount;
    balance = sumFigures(balance, amount);
    return { ...entry, amount, balanceAfter: balance };
  });
}

const byTime = (a: Entry, b: Entry): number => compareText(a.at, b.at);

/**
 * A place's entries, newest first: the server's pages so far, with the device's own records in
 * their place. Without the server's, they are only what the device holds, and have no balances.
 */
export function entriesOf(
  place: Place,
  onDevice: OnDevice,
  read: { items: readonly ListedPosting[]; hasMore: boolean } | undefined,
): Entry[] {
  const isUnsent = ({ id }: { id: string }): boolean => onDevice.overlay.stateOf(id) !== undefined;
  const bookings = heldBookings(
    onDevice,
    (sale) => !read || isUnsent(sale) || sale.refunds.some(isUnsent),
  );
  const own = bookings.flatMap((booking) => entryIn(place, booking));
  if (!read) return own.sort(byTime).reverse();

  const held = new Set(bookings.map(({ recordId }) => recordId));
  const ownById = new Map(own.map((entry) => [entry.recordId, entry]));
  const listed = [...read.items].reverse().flatMap((entry): Entry[] | Entry => {
    if (held.has(entry.recordId)) return ownById.get(entry.recordId) ?? [];
    // What has an unsent change and is not held has been deleted or cancelled here.
    return onDevice.overlay.stateOf(entry.recordId) === 'unsent' ? [] : entry;
  });
  const oldest = read.hasMore ? read.items.at(-1) : undefined;
  const known = new Set(read.items.map(({ recordId }) => recordId));
  const added = own.filter(({ recordId, at }) => !known.has(recordId) && at > (oldest?.at ?? ''));
  const start = oldest ? sumFigures(oldest.balanceAfter ?? 0, -oldest.amount) : NO_MONEY;
  return withBalances([...listed, ...added].sort(byTime), start).reverse();
}
