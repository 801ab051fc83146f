import { z } from 'zod';
import { listOf, moneyField, refusedAs } from '../input/fields';
import { LIMITS } from '../input/limits';
import { RuleError } from '../input/problems';
import { accountField } from '../money/places';
import { NO_MONEY, totalOf, type Money } from '../numbers/money';
import { PAYMENT_METHODS, type Payment, type PaymentMethod } from './records';

const paymentField = z.object({
  method: z.enum(PAYMENT_METHODS),
  amount: moneyField,
  accountId: accountField.nullish(),
  fee: moneyField.nullish(),
});

export const paymentsField = listOf(paymentField, LIMITS.salePayments, 'too_many_payments').refine(
  (payments) => payments.length > 0,
  refusedAs('required'),
);

export type SentPayment = z.output<typeof paymentField>;

/** Cash goes to the drawer and credit to the customer, so neither has an account or a fee. */
export const goesToAccount = (method: PaymentMethod): boolean =>
  method !== 'cash' && method !== 'credit';

/** A sale without `payments` has one, of its total. */
export function paymentsOf(sale: {
  payments?: readonly SentPayment[] | null;
  paymentMethod: PaymentMethod;
  total: Money;
}): Payment[] {
  const sent = sale.payments ?? [{ method: sale.paymentMethod, amount: sale.total }];
  return sent.map(({ method, amount, accountId, fee }) => {
    return { method, amount, accountId: accountId ?? null, fee: fee ?? NO_MONEY };
  });
}

/** The method of the largest payment, and of the earlier one on a tie. There is at least one. */
export function mainMethod(payments: readonly SentPayment[]): PaymentMethod {
  return payments.reduce((main, next) => (next.amount > main.amount ? next : main)).method;
}

export function paidBy(method: PaymentMethod, payments: readonly SentPayment[]): Money {
  return totalOf(
    payments.filter((payment) => payment.method === method),
    'amount',
  );
}

/** Throws the `RuleError` for payments that cannot be those of this sale. */
export function checkPayments(
  payments: readonly SentPayment[],
  sale: { total: Money; customerId?: string | null },
): void {
  payments.forEach(({ method, amount, accountId, fee }, index) => {
    if (!goesToAccount(method) && (accountId || fee)) {
      const field = accountId ? 'accountId' : 'fee';
      throw new RuleError('no_account_or_fee', `payments.${index}.${field}`);
    }
    if (fee && fee > amount) throw new RuleError('fee_above_payment', `payments.${index}.fee`);
    if (method === 'credit' && !sale.customerId) {
      throw new RuleError('customer_needed', 'customerId');
    }
  });
  if (totalOf(payments, 'amount') !== sale.total) {
    throw new RuleError('payments_differ', 'payments');
  }
}
