import {
  asDebt,
  compareText,
  isContactKind,
  placeKindOf,
  placeOf,
  recordOfPlace,
  sumFigures,
  withDebtChange,
  type Money,
  type MoneyCount,
  type Place,
} from '@cashier/core';
import type { Draft } from '../records/draft';
import type { Booking } from './bookings';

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

/** Changes the balances and debts by a record; a sign of -1 takes the record back. */
export function book(
  draft: Draft,
  { postings, at, dueDate }: Pick<Booking, 'postings' | 'at' | 'dueDate'>,
  sign: 1 | -1,
): void {
  for (const posting of postings) {
    const place = placeOf(posting.account);
    if (!place) continue;
    const [kind, amount] = [placeKindOf(place), sumFigures(sign * posting.amount)];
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
