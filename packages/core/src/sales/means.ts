import { placeOfPayment } from '../books/trade-postings';
import type { MoneyAccount } from '../money/records';
import { goesToAccount } from './payments';
import type { Payment, PaymentMethod, Sale } from './records';
import type { Means } from './tender';

const usualAccountOf = (method: PaymentMethod): string =>
  placeOfPayment({ method, accountId: null }, null);

/** Where a payment by this method can go: its usual account, and then those that offer it. */
export function meansFor(
  method: PaymentMethod,
  accounts: readonly MoneyAccount[],
): [Means, ...Means[]] {
  if (!goesToAccount(method)) return [{ method }];
  const by = ({ id, feePct }: MoneyAccount): Means => ({ method, account: { id, feePct } });
  const usual = accounts.find(({ id }) => id === usualAccountOf(method));
  // The bank's fee for cards is not taken off a transfer.
  const hasFee = usual && usual.feePct > 0 && (usual.method ?? method) === method;
  const others = accounts.filter(
    (each) => each !== usual && each.method === method && !each.archived,
  );
  return [hasFee ? by(usual) : { method }, ...others.map(by)];
}

export const accountIdOf = ({ method, account }: Means): string =>
  account?.id ?? usualAccountOf(method);

/** Undefined for a payment that went to its method's usual place. */
export function otherAccountOf({
  method,
  accountId,
}: Pick<Payment, 'method' | 'accountId'>): string | undefined {
  return accountId && accountId !== usualAccountOf(method) ? accountId : undefined;
}

/** The means that a payment was made by, at its account's fee of today. */
export function meansOf(
  { method, accountId }: Pick<Payment, 'method' | 'accountId'>,
  accounts: readonly MoneyAccount[],
): Means {
  const other = accounts.find(({ id }) => id === otherAccountOf({ method, accountId }));
  return other
    ? { method, account: { id: other.id, feePct: other.feePct } }
    : meansFor(method, accounts)[0];
}

export function mainMeansOf(
  { payments, paymentMethod: method }: Pick<Sale, 'payments' | 'paymentMethod'>,
  accounts: readonly MoneyAccount[],
): Means {
  const accountId = payments.find((payment) => payment.method === method)?.accountId ?? null;
  return meansOf({ method, accountId }, accounts);
}
