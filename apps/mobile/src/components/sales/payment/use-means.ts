import {
  accountIdOf,
  meansFor,
  moneyAccountName,
  otherAccountOf,
  type Means,
  type PaymentMethod,
} from '@cashier/core';
import { useLanguage, useQuickTranslation } from '@/hooks/language/use-language';
import { useSavedAccounts } from '@/stores/records';

interface MeansOnOffer {
  of(method: PaymentMethod): Means[];
  usual(method: PaymentMethod): Means;
  /** The method, or the account where that is not the method's usual one. */
  nameOf(means: Means): string;
}

export const isSameMeans = (a: Means, b: Means): boolean =>
  a.method === b.method && accountIdOf(a) === accountIdOf(b);

export function useMeans(): MeansOnOffer {
  const t = useQuickTranslation();
  const language = useLanguage();
  const accounts = useSavedAccounts();
  return {
    of: (method) => meansFor(method, accounts),
    usual: (method) => meansFor(method, accounts)[0],
    nameOf({ method, account }) {
      const id = otherAccountOf({ method, accountId: account?.id ?? null });
      const other = accounts.find((each) => each.id === id);
      return other ? moneyAccountName(other, language) : t(`common.paymentMethods.${method}`);
    },
  };
}
