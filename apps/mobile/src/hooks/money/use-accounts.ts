import {
  allMoneyAccounts,
  moneyAccountName,
  NO_MONEY,
  type MoneyAccount,
  type PlaceBalance,
} from '@cashier/core';
import { useLanguage } from '@/hooks/language/use-language';
import { useBalances, useSavedAccounts } from '@/stores/records';
import { useBusiness } from '@/stores/session';

export interface ShownAccount extends MoneyAccount, PlaceBalance {
  /** Its name, or a standard account's usual one. */
  label: string;
}

/** Archived ones too. A cashier's device has no balances, and gets 0. */
export function useAccounts(): ShownAccount[] {
  const language = useLanguage();
  const balances = useBalances();
  return allMoneyAccounts(useSavedAccounts(), useBusiness().id).map((account) => ({
    ...account,
    balance: NO_MONEY,
    countedAt: null,
    ...balances.find(({ id }) => id === account.id),
    label: moneyAccountName(account, language),
  }));
}

export const useHasCountedMoney = (): boolean =>
  useBalances().some(({ countedAt }) => countedAt !== null);
