import type { Sale } from '@cashier/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/language/use-format';
import { receiptOf, type Receipt } from '@/services/sales/receipt/receipt';
import { useMember } from '@/stores/records';
import { useBusiness } from '@/stores/session';

/** Words the receipts of one cashier's sales. */
export function useReceiptOf(memberId: string): (sale: Sale, mark?: 'reprint') => Receipt {
  const { t } = useTranslation();
  const format = useFormat();
  const business = useBusiness();
  const cashier = useMember(memberId)?.displayName ?? '';
  return (sale, mark) => receiptOf(sale, { business, cashier, mark, format, t });
}
