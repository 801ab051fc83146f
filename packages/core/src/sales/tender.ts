import {
  addMoney,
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
  const left = subtractMoney(bill.total, paid);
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
