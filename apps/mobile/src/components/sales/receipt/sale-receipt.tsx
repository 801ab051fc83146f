import type { Sale } from '@cashier/core';
import type { ReactElement } from 'react';
import { receiptOf } from '@/services/sales/receipt/sale-receipt';
import { ReceiptButtons } from './receipt-buttons';
import { ReceiptPaper } from './receipt-paper';
import { useReceiptContext } from './use-receipt-context';

export function SaleReceipt({ sale, mostLines }: { sale: Sale; mostLines?: number }): ReactElement {
  const context = useReceiptContext(sale.memberId, sale.customerId);
  return <ReceiptPaper receipt={receiptOf(sale, context)} mostLines={mostLines} />;
}

export function SaleReceiptButtons({ sale, isNew }: { sale: Sale; isNew?: boolean }): ReactElement {
  const context = useReceiptContext(sale.memberId, sale.customerId);
  return (
    <ReceiptButtons isNew={isNew} receiptWith={(mark) => receiptOf(sale, { ...context, mark })} />
  );
}
