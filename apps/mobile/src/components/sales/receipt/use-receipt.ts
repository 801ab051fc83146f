import type { Sale } from '@cashier/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';
import { receiptOf, type Receipt } from '@/services/receipt/receipt';
import { useMember } from '@/stores/records';
import { useBusiness } from '@/stores/session';

export function useReceipt(sale: Sale, mark?: 'reprint'): Receipt {
  const { t } = useTranslation();
  const format = useFormat();
  const business = useBusiness();
  const cashier = useMember(sale.memberId)?.displayName ?? '';
  return receiptOf(sale, { business, cashier, mark, format, t });
}
