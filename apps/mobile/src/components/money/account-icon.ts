import type { MoneyAccount } from '@cashier/core';
import type { IconName } from '@/components/ui';

const ICONS: Partial<Record<string, IconName>> = {
  cash: 'cash-outline',
  bank: 'business-outline',
  transfer: 'business-outline',
  card: 'card-outline',
  ewallet: 'qr-code-outline',
};

export function accountIcon({ id, method }: Pick<MoneyAccount, 'id' | 'method'>): IconName {
  return ICONS[id] ?? ICONS[method ?? ''] ?? 'wallet-outline';
}
