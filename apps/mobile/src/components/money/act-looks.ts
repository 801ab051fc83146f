import type { ContactKind, MoneyAct, NamedAct } from '@cashier/core';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

export interface Look {
  icon: IconName;
  tone: Tone;
}

const PAID: Look = { icon: 'checkmark-done-outline', tone: 'good' };
const OLD_DEBT: Look = { icon: 'time-outline', tone: 'neutral' };
const WRITTEN_OFF: Look = { icon: 'heart-dislike-outline', tone: 'neutral' };

export const ACT_LOOKS: Record<MoneyAct | 'count' | 'expense', Look> = {
  count: { icon: 'calculator-outline', tone: 'primary' },
  expense: { icon: 'wallet-outline', tone: 'warn' },
  transfer: { icon: 'swap-horizontal-outline', tone: 'primary' },
  putIn: { icon: 'enter-outline', tone: 'good' },
  takeHome: { icon: 'home-outline', tone: 'warn' },
  income: { icon: 'sparkles-outline', tone: 'good' },
  payTax: { icon: 'document-text-outline', tone: 'warn' },
  collect: { icon: 'cash-outline', tone: 'good' },
  payOut: { icon: 'exit-outline', tone: 'warn' },
  oldCustomerDebt: OLD_DEBT,
  giveUp: WRITTEN_OFF,
  paySupplier: PAID,
  supplierPaysBack: { icon: 'return-down-back-outline', tone: 'primary' },
  oldSupplierDebt: OLD_DEBT,
  billForgiven: { icon: 'gift-outline', tone: 'neutral' },
  borrow: { icon: 'download-outline', tone: 'accent' },
  repay: { ...PAID, tone: 'accent' },
  oldLoan: OLD_DEBT,
  loanForgiven: { icon: 'gift-outline', tone: 'neutral' },
  other: { icon: 'swap-horizontal-outline', tone: 'neutral' },
};

/** For each kind of debt: how it is paid, how one from before is entered, and the rest. */
export const DEBT_ACTS = {
  customer: { pay: 'collect', old: 'oldCustomerDebt', back: 'payOut', writeOff: 'giveUp' },
  supplier: {
    pay: 'paySupplier',
    old: 'oldSupplierDebt',
    back: 'supplierPaysBack',
    writeOff: 'billForgiven',
  },
  lender: { pay: 'repay', old: 'oldLoan', back: 'borrow', writeOff: 'loanForgiven' },
} as const satisfies Record<ContactKind, Record<string, NamedAct>>;
