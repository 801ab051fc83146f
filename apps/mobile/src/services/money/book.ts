import {
  asDebt,
  compareText,
  DRAWER_ACCOUNT,
  isContactKind,
  placeKindOf,
  placeOf,
  recordOfPlace,
  sumFigures,
  withDebtChange,
  withExpected,
  type Money,
  type MoneyCount,
  type Place,
  type Shift,
} from '@cashier/core';
import type { Draft } from '../records/draft';
import { shiftBooking, type Booking } from './bookings';

/** The counts of an account that stand and that the device holds, oldest first. */
export function heldCounts(draft: Draft, accountId: string): MoneyCount[] {
  return draft
    .all('moneyCounts')
    .filter((count) => count.accountId === accountId && !count.cancelled)
    .sort((a, b) => compareText(a.at, b.at));
}

function shiftBalance(draft: Draft, place: Place, amount: Money, at: string): void {
  const held = draft.get('balances', place);
  if (!held) return;
  if (held.countedAt === null || held.countedAt <= at) {
    return draft.put('balances', { ...held, balance: sumFigures(held.balance, amount) });
  }
  // A count is final: what stands before it changes what it found, and not the balance.
  const next = heldCounts(draft, place).find((count) => count.at > at);
  if (next) {
    draft.put('moneyCounts', { ...next, difference: sumFigures(next.difference ?? 0, -amount) });
  }
}

/** Stores a changed shift, with the change in its difference. */
export function bookShift(draft: Draft, before: Shift, after: Shift): void {
  draft.put('shifts', after);
  book(draft, shiftBooking(before), -1);
  book(draft, shiftBooking(after), 1);
}

/** A cashier's device is not told what a drawer should hold. */
function addToDrawer(draft: Draft, shiftId: string, amount: Money): void {
  const shift = draft.get('shifts', shiftId);
  if (shift?.expected === undefined) return;
  bookShift(draft, shift, withExpected(shift, sumFigures(shift.expected, amount)));
}

/** Changes the balances and debts by a record; a sign of -1 takes the record back. */
export function book(
  draft: Draft,
  { postings, at, dueDate, shiftId }: Pick<Booking, 'postings' | 'at' | 'dueDate' | 'shiftId'>,
  sign: 1 | -1,
): void {
  for (const posting of postings) {
    const place = placeOf(posting.account);
    if (!place) continue;
    const [kind, amount] = [placeKindOf(place), sumFigures(sign * posting.amount)];
    if (shiftId && posting.account === DRAWER_ACCOUNT) addToDrawer(draft, shiftId, amount);
    if (!isContactKind(kind)) {
      shiftBalance(draft, place, amount, at);
      continue;
    }
    const contact = draft.get('contacts', recordOfPlace(place) ?? '');
    const change = {
      amount: asDebt(kind, amount),
      dueDate: asDebt(kind, posting.amount) > 0 ? dueDate : null,
    };
    if (contact) draft.put('contacts', withDebtChange(contact, kind, change));
  }
}
