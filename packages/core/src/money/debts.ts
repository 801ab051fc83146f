import { compareText } from '../collections/compare-text';
import { sumsBy } from '../books/totals';
import { addMoney, negateMoney, NO_MONEY, totalOf, toMoney, type Money } from '../numbers/money';
import type { LocalDate } from '../time/periods';
import type { ContactKind } from './places';
import type { Contact, DebtStanding, Due } from './records';

/** A debit balance as a debt: a customer owes the shop, and the shop owes the others. */
export function asDebt(kind: ContactKind, debit: Money): Money {
  return kind === 'customer' ? debit : negateMoney(debit);
}

/** One change of a debt: positive when it grows. */
export interface DebtChange {
  recordId: string;
  amount: Money;
  dueDate: LocalDate | null;
  /** The sale that a refund is set against. */
  settles: string | null;
}

function byDueDate(debts: readonly Due[]): Due[] {
  return [...sumsBy(debts, ({ dueDate }) => dueDate)]
    .map(([dueDate, amount]) => ({ dueDate, amount }))
    .sort((a, b) => compareText(a.dueDate, b.dueDate));
}

/**
 * Payments settle the oldest debts, so a balance is made of the newest. Answers its parts that have
 * a due date, and how much of it these changes do not reach back to.
 */
export function duesOf(
  balance: Money,
  newestFirst: readonly DebtChange[],
): { dues: Due[]; unexplained: number } {
  const refunded = sumsBy(newestFirst, ({ settles }) => settles);
  const open: Due[] = [];
  let left = Math.max(balance, 0);
  for (const { recordId, amount, dueDate } of newestFirst) {
    const unpaid = Math.min(left, amount + (refunded.get(recordId) ?? 0));
    if (unpaid <= 0) continue;
    left -= unpaid;
    if (dueDate) open.push({ dueDate, amount: toMoney(unpaid) });
  }
  return { dues: byDueDate(open), unexplained: left };
}

/** A debt is overdue from the day after its due date. */
export function overdueOn(date: LocalDate, dues: readonly Due[]): Money {
  return totalOf(
    dues.filter(({ dueDate }) => dueDate < date),
    'amount',
  );
}

const NO_DEBT: DebtStanding = { balance: NO_MONEY, due: [] };

/** Positive on its usual side. */
export function debtOf(contact: Contact, kind: ContactKind): DebtStanding {
  if (kind === 'customer') return { balance: contact.owes, due: contact.due };
  return contact.owed?.[kind] ?? NO_DEBT;
}

/**
 * A contact after a change that the server has not seen. A device does not know how old each debt
 * is, so what is paid comes off those without a due date, and then off the earliest due.
 */
export function withDebtChange(
  contact: Contact,
  kind: ContactKind,
  { amount, dueDate }: Pick<DebtChange, 'amount' | 'dueDate'>,
): Contact {
  const before = debtOf(contact, kind);
  const balance = addMoney(before.balance, amount);
  // A record that is taken back takes its own due date with it.
  const dated = byDueDate([...before.due, ...(dueDate ? [{ dueDate, amount }] : [])]);
  const changes = dated.reverse().map((due) => ({ ...due, recordId: '', settles: null }));
  const due = duesOf(balance, changes).dues;
  if (kind === 'customer') return { ...contact, owes: balance, due };
  return { ...contact, owed: { ...contact.owed, [kind]: { balance, due } } };
}

/** The longest overdue first, then what falls due next, then the largest, and the settled last. */
export function byUrgencyOfDebt(a: DebtStanding, b: DebtStanding): number {
  const firstDue = ({ due }: DebtStanding): string => due[0]?.dueDate ?? 'never';
  return (
    Number(a.balance === 0) - Number(b.balance === 0) ||
    compareText(firstDue(a), firstDue(b)) ||
    b.balance - a.balance
  );
}
