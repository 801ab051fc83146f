import { negateMoney, type Money } from '@cashier/core';
import type { TFunction } from 'i18next';
import type { Format } from '@/language/format';

/** `Owes Rp25,000`, `Deposit Rp200,000` or `Owes nothing`. */
export function describeBalance(owes: Money, format: Format, t: TFunction): string {
  if (owes === 0) return t('sales.credit.clear');
  if (owes > 0) return t('sales.credit.owes', { amount: format.money(owes) });
  return t('sales.credit.deposit', { amount: format.money(negateMoney(owes)) });
}
