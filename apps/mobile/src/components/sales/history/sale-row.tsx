import { standingRefunds, type Sale } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useAppNavigation } from '@/navigation/hooks';
import { useContact, useMembers } from '@/stores/records';
import { METHOD_ICONS } from '../payment/method-picker';
import { SaleStatus } from '../sale-status';

const NAMES_SHOWN = 5;

export function SaleRow({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useMemberName();
  const navigation = useAppNavigation();
  const customer = useContact(sale.customerId);
  const hasTeam = useMembers().length > 1;
  const time = format.time(sale.createdAt);
  const isVoided = sale.status === 'voided';
  const isRefunded = sale.status === 'completed' && standingRefunds(sale).length > 0;

  return (
    <Card flush>
      <ListRow
        testID="sale-row"
        icon={METHOD_ICONS[sale.paymentMethod]}
        tone={isVoided ? 'neutral' : 'primary'}
        title={customer ? `${sale.number} · ${customer.name}` : sale.number}
        value={format.money(sale.total)}
        valueTone={isVoided ? 'faint' : 'main'}
        trailing={
          isRefunded ? (
            <Badge tone="warn" icon="return-down-back" label={t('sales.refund.badge')} />
          ) : (
            <SaleStatus id={sale.id} status={sale.status} />
          )
        }
        onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
      >
        <Text variant="caption" weight="regular" tone="second" numberOfLines={1}>
          {sale.lines
            .filter(({ parentId }) => !parentId)
            .slice(0, NAMES_SHOWN)
            .map(({ name }) => name)
            .join(', ')}
        </Text>
        <Text variant="caption" weight="regular" tone="faint" numberOfLines={1}>
          {hasTeam ? `${time} · ${nameOf(sale.memberId)}` : time}
        </Text>
      </ListRow>
    </Card>
  );
}
