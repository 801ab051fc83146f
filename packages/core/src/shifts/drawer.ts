import type { Account } from '../books/accounts';
import type { Place } from '../money/places';

// What belongs to a shift's drawer, and what a cashier may do with it.

export const DRAWER: Place = 'cash';
export const DRAWER_ACCOUNT: Account = 'money:cash';

export interface InShift {
  shiftId?: string | null;
}

/** An edit or a correction stays in the shift of the record before it, unless it says otherwise. */
export function shiftIdAfter({ shiftId }: InShift, before: InShift | undefined): string | null {
  return shiftId === undefined ? (before?.shiftId ?? null) : shiftId;
}

/** The owner takes cash from a shift's drawer, or adds to it. */
export function isDrawerMove({ from, to, shiftId }: InShift & { from: Place; to: Place }): boolean {
  return Boolean(shiftId) && [DRAWER, 'owner'].every((place) => place === from || place === to);
}

type Terms = 'paidFrom' | 'months' | 'equipment' | 'endedOn' | 'covers' | 'leftOut';

/** A plain expense that was paid from a shift's drawer. */
export function isDrawerExpense(expense: InShift & Partial<Record<Terms, unknown>>): boolean {
  const { shiftId, paidFrom, months, equipment, endedOn, covers, leftOut } = expense;
  const isPlain = !months && !equipment && !endedOn && !covers && !leftOut;
  return Boolean(shiftId) && paidFrom === DRAWER && isPlain;
}

/** An expense from the drawer is of the day on which it was entered, also once that is put right. */
export function onDayOfEntry<
  Expense extends Parameters<typeof isDrawerExpense>[0] & { date?: string },
>(expense: Expense, days: { was: string; is: string }): Expense {
  return isDrawerExpense(expense) && expense.date === days.was
    ? { ...expense, date: days.is }
    : expense;
}
