import type { Sale } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollScreen } from '@/components/layout';
import { SaleActions } from '@/components/sales/history/sale-actions';
import { SaleProfitCard } from '@/components/sales/history/sale-profit-card';
import { SaleReceipt, SaleReceiptButtons } from '@/components/sales/receipt/sale-receipt';
import { SaleRefunds } from '@/components/sales/refund/sale-refunds';
import { SaleStatus, STATUS_LOOKS } from '@/components/sales/sale-status';
import { Card, LoadingState, RetryState, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useAnySale } from '@/hooks/sales/use-sale-history';
import type { DetailProps } from '@/navigation/types';
import { useSendState } from '@/stores/overlay';
import { useCan } from '@/stores/session';

function SaleDetail({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useMemberName();
  const seesBooks = useCan('seeBooks');
  const { status, voidedAt, voidedBy } = sale;
  const isRefused = useSendState(sale.id) === 'refused';
  const isUnsent = status === 'pending_sync';
  const note =
    voidedAt && voidedBy
      ? t('sales.detail.voidedBy', { name: nameOf(voidedBy), time: format.dateTime(voidedAt) })
      : isUnsent && !isRefused && t('sales.detail.pending');

  return (
    <>
      <Card edge={STATUS_LOOKS[status].tone}>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text tabular variant="figure">
            {format.money(sale.total)}
          </Text>
          <SaleStatus id={sale.id} status={status} />
        </View>
        {note ? (
          <Text variant="small" tone="second">
            {note}
          </Text>
        ) : null}
        {isRefused && (
          <Text variant="small" tone="bad">
            {t(isUnsent ? 'sales.detail.refused' : 'sales.detail.changeRefused')}
          </Text>
        )}
      </Card>
      <SaleRefunds sale={sale} />
      <SaleReceipt sale={sale} />
      {seesBooks && <SaleProfitCard sale={sale} />}
      <SaleActions sale={sale} />
    </>
  );
}

export function SaleDetailScreen({ route }: DetailProps<'SaleDetail'>): ReactElement {
  const { t } = useTranslation();
  const { sale, error, retry } = useAnySale(route.params.saleId);
  return (
    <ScrollScreen
      title={sale ? t('sales.detail.title', { number: sale.number }) : t('sales.detail.loading')}
      footer={sale && <SaleReceiptButtons sale={sale} />}
    >
      {sale && <SaleDetail sale={sale} />}
      {!sale && (error ? <RetryState error={error} onRetry={retry} /> : <LoadingState />)}
    </ScrollScreen>
  );
}
