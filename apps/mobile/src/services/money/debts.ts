import {
  familyOf,
  memberOfFamily,
  NO_MONEY,
  postingsOf,
  sumFigures,
  withDebtChange,
  type LocalDate,
  type Posting,
  type Sale,
} from '@cashier/core';
import type { Draft } from '../records/draft';

/** Changes what customers owe by a record's postings; a sign of -1 takes the record back. */
export function shiftDebts(
  draft: Draft,
  postings: readonly Posting[],
  sign: 1 | -1,
  dueDate: LocalDate | null = null,
): void {
  for (const { account, amount } of postings) {
    const customer =
      familyOf(account) === 'customer' && draft.get('contacts', memberOfFamily(account));
    if (customer)
      draft.put('contacts', withDebtChange(customer, sumFigures(sign * amount), dueDate));
  }
}

export function shiftDebtsBySale(draft: Draft, sale: Sale, sign: 1 | -1): void {
  if (!sale.customerId) return;
  const costs = { cogs: NO_MONEY, costCorrection: NO_MONEY, extraCost: NO_MONEY };
  const postings = postingsOf('sale', { ...sale, ...costs, isVoided: sale.status === 'voided' });
  shiftDebts(draft, postings, sign, sale.dueDate);
}
