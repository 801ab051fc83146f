import { negateMoney, type Sale } from '@cashier/core';
import type { ReactElement } from 'react';
import { SendBadge } from '@/components/sync/send-badge';
import { Badge, ListRow, RowGroup } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useQuickTranslation } from '@/hooks/language/use-language';
import { useAppNavigation } from '@/navigation/hooks';

export function SaleRefunds({ sale }: { sale: Sale }): ReactElement | null {
  const t = useQuickTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  if (sale.refunds.length === 0) return null;
  return (
    <RowGroup title={t('sales.refund.list')}>
      {sale.refunds.map(({ id, reason, createdAt, amount, cancelled }) => (
        <ListRow
          key={id}
          testID="refund-row"
          icon="return-down-back-outline"
          tone={cancelled ? 'neutral' : 'warn'}
          title={reason}
          subtitle={format.dateTime(createdAt, 'short')}
          value={format.money(negateMoney(amount))}
          valueTone={cancelled ? 'faint' : 'main'}
          trailing={
            cancelled ? (
              <Badge tone="bad" label={t('sales.refund.cancelled')} />
            ) : (
              <SendBadge of={id} />
            )
          }
          onPress={() => navigation.navigate('RefundDetail', { saleId: sale.id, refundId: id })}
        />
      ))}
    </RowGroup>
  );
}
