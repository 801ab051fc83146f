import { paymentsOf, type Payment } from '@cashier/core';
import type { SaleRow } from './tables';

export function storedPayments(
  sale: Pick<SaleRow, 'paymentMethod' | 'total'> & Partial<Pick<SaleRow, 'payments'>>,
): Payment[] {
  const { paymentMethod, total, payments } = sale;
  return payments ? (JSON.parse(payments) as Payment[]) : paymentsOf({ paymentMethod, total });
}

/** Null for a sale that was paid in full, by one method, into that method's usual account. */
export function paymentsToStore(payments: readonly Payment[]): string | null {
  const isPlain = ({ method, accountId, fee }: Payment) =>
    method !== 'credit' && !accountId && !fee;
  return payments.length === 1 && payments.every(isPlain) ? null : JSON.stringify(payments);
}
