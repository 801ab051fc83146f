import {
  addMoney,
  negateMoney,
  NO_MONEY,
  percentOf,
  subtractMoney,
  totalOf,
  type Money,
} from '../numbers/money';
import type { LocalDate } from '../time/periods';
import { paidBy } from './payments';
import { cashRounding, changeDue } from './pricing';
import type { Payment, PaymentMethod } from './records';

export interface Means {
  method: PaymentMethod;
  account?: { id: string; feePct: number };
}

export type PaidPart = Means & { amount: Money };

/** How a bill is paid: any number of set parts, and then one means for the rest. */
export interface Tender {
  parts?: readonly PaidPart[];
  rest: Means;
  /** Handed over for a rest in cash. Without it, the exact amount. */
  cash?: Money;
  customerId?: string;
  dueDate?: LocalDate;
}

export interface Settlement {
  /** What is left to pay after the set parts, rounded if it is paid in cash. */
  due: Money;
  rounding: Money;
  total: Money;
  payments: Payment[];
  tendered: Money;
  /** Negative while the cash is short. */
  change: Money;
}

/** One payment for each method and account, in the order of their first use. */
function merged(parts: readonly PaidPart[]): Payment[] {
  const byMeans = new Map<string, PaidPart>();
  for (const part of parts) {
    const key = `${part.method} ${part.account?.id}`;
    const amount = addMoney(byMeans.get(key)?.amount ?? NO_MONEY, part.amount);
    byMeans.set(key, { ...part, amount });
  }
  return [...byMeans.values()].map(({ method, amount, account }) => {
    const fee = percentOf(amount, account?.feePct ?? 0);
    return { method, amount, accountId: account?.id ?? null, fee };
  });
}

/** The set parts come to no more than the bill's total. */
export function settle(bill: { total: Money; cashStep: Money }, tender: Tender): Settlement {
  const { parts = [], rest, cash } = tender;
  const paid = totalOf(parts, 'amount');
  const left = leftToPay(bill.total, parts);
  const isInCash = rest.method === 'cash' && left > 0;
  const rounding = isInCash
    ? cashRounding(addMoney(paidBy('cash', parts), left), bill.cashStep)
    : NO_MONEY;
  const total = addMoney(bill.total, rounding);
  const last = { ...rest, amount: addMoney(left, rounding) };
  // Rounding down can take the total below the cash that was already handed over.
  const due = last.amount > 0 ? last.amount : NO_MONEY;
  const tendered = addMoney(paid, rest.method === 'cash' ? (cash ?? due) : due);
  const isCovered = left === 0 && parts.length > 0 && tendered === paid;
  const payments = merged(isCovered ? parts : [...parts, last]);
  return { due, rounding, total, payments, tendered, change: changeDue(total, tendered) };
}

export const leftToPay = (total: Money, parts: readonly PaidPart[]): Money =>
  subtractMoney(total, totalOf(parts, 'amount'));

/**
 * What to propose once the customer is known. A deposit that is less than is left pays its part,
 * and they pay the rest now; else the rest goes on their account.
 */
export function tenderFor(
  customer: { owes: Money },
  total: Money,
  parts: readonly PaidPart[],
): Required<Pick<Tender, 'parts' | 'rest'>> {
  const own = parts.filter(({ method }) => method !== 'credit');
  const deposit = negateMoney(customer.owes);
  if (deposit <= 0 || deposit >= leftToPay(total, own))
    return { parts: own, rest: { method: 'credit' } };
  return { parts: [...own, { method: 'credit', amount: deposit }], rest: { method: 'cash' } };
}
