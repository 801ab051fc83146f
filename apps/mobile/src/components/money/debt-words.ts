import { negateMoney, type ContactKind, type Money } from '@cashier/core';
import type { TFunction } from 'i18next';
import type { Format } from '@/language/format';

type DebtSide = 'open' | 'ahead' | 'settled';

export const sideOfDebt = (balance: Money): DebtSide =>
  balance === 0 ? 'settled' : balance > 0 ? 'open' : 'ahead';

export const sizeOf = (amount: Money): Money => (amount < 0 ? negateMoney(amount) : amount);

/** `Owes Rp25,000`, `Deposit Rp200,000`, `You owe Rp90,000` and so on. */
export function describeDebt(
  kind: ContactKind,
  balance: Money,
  format: Format,
  t: TFunction,
): string {
  const words = t(`money.debts.${kind}.${sideOfDebt(balance)}`);
  return balance === 0 ? words : `${words} ${format.money(sizeOf(balance))}`;
}
