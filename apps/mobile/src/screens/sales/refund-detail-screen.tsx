import type { Refund, Sale } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonDialog } from '@/components/form';
import { ScrollScreen } from '@/components/layout';
import { ReceiptButtons } from '@/components/sales/receipt/receipt-buttons';
import { ReceiptPaper } from '@/components/sales/receipt/receipt-paper';
import { useReceiptContext } from '@/components/sales/receipt/use-receipt-context';
import { SendBadge } from '@/components/sync/send-badge';
import { Banner, Button, EmptyState, LoadingState, RetryState } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAnySale } from '@/hooks/sales/use-sale-history';
import type { DetailProps } from '@/navigation/types';
import type { Receipt } from '@/services/sales/receipt/receipt';
import { refundReceiptOf } from '@/services/sales/receipt/refund-receipt';
import { submit } from '@/stores/outbox';
import { useSendState } from '@/stores/overlay';
import { useCan, useReadOnly } from '@/stores/session';

interface RefundProps {
  sale: Sale;
  refund: Refund;
}

function CancelButton({ sale, refund: { id, amount } }: RefundProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="dangerTinted"
        icon="ban-outline"
        label={t('sales.refund.cancel')}
        disabled={useReadOnly()}
        onPress={() => setAsking(true)}
      />
      <ReasonDialog
        visible={isAsking}
        icon="ban-outline"
        title={t('sales.refund.cancelTitle')}
        message={t('sales.refund.cancelMessage', { amount: format.money(amount) })}
        confirmLabel={t('sales.refund.cancelConfirm')}
        closeLabel={t('sales.void.keep')}
        onConfirm={(reason) => submit('money.cancel', { id, reason }, { sales: [sale] })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

function RefundDetail({ sale, refund, isNew }: RefundProps & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const context = useReceiptContext(refund.memberId, sale.customerId);
  const mayCancel = useCan('recordMoney');
  const receiptWith = (mark?: 'reprint'): Receipt =>
    refundReceiptOf(sale, refund, { ...context, mark });
  return (
    <ScrollScreen
      width="narrow"
      title={t('sales.refund.title')}
      subtitle={sale.number}
      footer={<ReceiptButtons isNew={isNew} receiptWith={receiptWith} />}
    >
      <SendBadge of={refund.id} />
      {refund.cancelled && (
        <Banner
          tone="bad"
          title={t('sales.refund.cancelled')}
          message={refund.cancelReason ?? undefined}
        />
      )}
      <ReceiptPaper receipt={receiptWith()} />
      {mayCancel && !refund.cancelled && <CancelButton sale={sale} refund={refund} />}
    </ScrollScreen>
  );
}

export function RefundDetailScreen({ route }: DetailProps<'RefundDetail'>): ReactElement {
  const { t } = useTranslation();
  const { saleId, refundId, isNew } = route.params;
  const { sale, error, retry } = useAnySale(saleId);
  const refund = sale?.refunds.find(({ id }) => id === refundId);
  const isRefused = useSendState(refundId) === 'refused';
  if (sale && refund) return <RefundDetail sale={sale} refund={refund} isNew={isNew} />;
  return (
    <ScrollScreen title={t('sales.refund.title')}>
      {isRefused && (
        <EmptyState
          icon="alert-circle-outline"
          tone="bad"
          title={t('sales.refund.refused')}
          message={t('sales.refund.refusedHint')}
        />
      )}
      {!isRefused && (error ? <RetryState error={error} onRetry={retry} /> : <LoadingState />)}
    </ScrollScreen>
  );
}
