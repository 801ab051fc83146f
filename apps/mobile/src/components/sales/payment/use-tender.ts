import {
  dateField,
  leftToPay,
  NO_MONEY,
  parseMoney,
  settle,
  tenderFor,
  type Contact,
  type Means,
  type Money,
  type PaidPart,
  type Parsed,
  type ProblemCode,
  type Settlement,
  type Tender,
} from '@cashier/core';
import { useState } from 'react';
import { useFormat } from '@/hooks/language/use-format';
import { useContact } from '@/stores/records';
import { useCash, type Cash } from './use-cash';

interface Choices {
  parts: readonly PaidPart[];
  rest: Means;
  customerId?: string;
  /** As typed. Undefined for none. */
  dueDate?: string;
  /** What a customer who buys on credit pays now, as typed, and how. */
  paidNow: string;
  paidNowBy: Means;
}

export interface Paying extends Choices {
  change(choices: Partial<Choices>): void;
  chooseCustomer(customer: Pick<Contact, 'id' | 'owes'>): void;
  customer: Contact | undefined;
  cash: Cash;
  /** After the set parts, and rounded where it is paid in cash. */
  due: Money;
  problems: { paidNow?: ProblemCode; dueDate?: ProblemCode };
  /** Undefined while something is missing or cannot be read. */
  outcome: (Settlement & { tender: Tender }) | undefined;
}

const IN_CASH: Choices = {
  parts: [],
  rest: { method: 'cash' },
  paidNow: '',
  paidNowBy: { method: 'cash' },
};

/** How a total is being paid. No debt falls due before `day`, the day of the sale. */
export function useTender(
  bill: { total: Money; cashStep: Money },
  day: string,
  start?: Partial<Choices>,
): Paying {
  const { currency, language } = useFormat();
  const [choices, setChoices] = useState<Choices>({ ...IN_CASH, ...start });
  const { parts, rest, customerId, dueDate } = choices;
  const { due } = settle(bill, { parts, rest });
  const cash = useCash(due);
  const customer = useContact(customerId);
  const isOnCredit = rest.method === 'credit';

  const typed = isOnCredit ? choices.paidNow.trim() : '';
  const paidNow: Parsed<Money> = typed
    ? parseMoney(typed, currency, language)
    : { ok: true, value: NO_MONEY };
  const problems: Paying['problems'] = {};
  if (!paidNow.ok) problems.paidNow = paidNow.problem;
  else if (paidNow.value > leftToPay(bill.total, parts)) problems.paidNow = 'more_than_due';
  if (isOnCredit && dueDate !== undefined) {
    if (!dateField.safeParse(dueDate).success) problems.dueDate = 'invalid_date';
    else if (dueDate < day) problems.dueDate = 'due_date_past';
  }

  function tenderOf(): Tender | undefined {
    if (!paidNow.ok || problems.paidNow || problems.dueDate) return undefined;
    if (isOnCredit) {
      const now = paidNow.value > 0 ? [{ ...choices.paidNowBy, amount: paidNow.value }] : [];
      return customerId ? { parts: [...parts, ...now], rest, customerId, dueDate } : undefined;
    }
    const usesDeposit = parts.some(({ method }) => method === 'credit');
    const tender = { parts, rest, customerId: usesDeposit ? customerId : undefined };
    if (rest.method !== 'cash') return tender;
    return cash.tendered.ok ? { ...tender, cash: cash.tendered.value } : undefined;
  }

  function change(changed: Partial<Choices>): void {
    setChoices({ ...choices, ...changed });
    // What was entered as cash was for another amount, and may now be one of the parts.
    if (changed.parts) cash.pick();
  }

  const tender = tenderOf();
  return {
    ...choices,
    change,
    chooseCustomer: (chosen) =>
      change({ ...tenderFor(chosen, bill.total, parts), customerId: chosen.id }),
    customer,
    cash,
    due,
    problems,
    outcome: tender && { ...settle(bill, tender), tender },
  };
}
