import { moneyAccountName, otherAccountOf } from '@cashier/core';
import { useFormat } from '@/hooks/language/use-format';
import { useQuickTranslation } from '@/hooks/language/use-language';
import type { ReceiptContext } from '@/services/sales/receipt/receipt';
import { useContact, useMember, useSavedAccounts } from '@/stores/records';
import { useBusiness } from '@/stores/session';

export function useReceiptContext(memberId: string, customerId: string | null): ReceiptContext {
  const t = useQuickTranslation();
  const format = useFormat();
  const accounts = useSavedAccounts();
  return {
    business: useBusiness(),
    cashier: useMember(memberId)?.displayName ?? '',
    customer: useContact(customerId),
    accountNameOf(payment) {
      const account = accounts.find(({ id }) => id === otherAccountOf(payment));
      return account && moneyAccountName(account, format.language);
    },
    format,
    t,
  };
}
