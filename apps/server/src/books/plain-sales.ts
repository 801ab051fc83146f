import {
  accountOf,
  PAYMENT_METHODS,
  placeOfPayment,
  type Account,
  type Money,
} from '@cashier/core';
import { sql, type RawBuilder } from 'kysely';

// A sale that was paid in full into the usual account has no posting rows. It is read as it is.

/** The plain sales that post to an account, as one range of an index, and what each posts. */
export interface PlainSales {
  condition: RawBuilder<boolean>;
  amount: RawBuilder<Money>;
}

const IS_PLAIN = sql`"payments" is null and "voidedAt" is null`;

export function plainSalesOf(accounts: readonly Account[]): PlainSales[] {
  const paid = PAYMENT_METHODS.filter((method) =>
    accounts.includes(accountOf(placeOfPayment({ method, accountId: null }, null), 'to')),
  ).map((method) => ({
    condition: sql<boolean>`"paymentMethod" = ${method} and "total" <> 0 and ${IS_PLAIN}`,
    amount: sql<Money>`"total"`,
  }));
  const taxed = { condition: sql<boolean>`"tax" <> 0 and ${IS_PLAIN}`, amount: sql<Money>`-"tax"` };
  return accounts.includes('tax') ? [...paid, taxed] : paid;
}
