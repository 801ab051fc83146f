import { shiftDate, type Sale } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListRow, SectionTitle, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useAppNavigation } from '@/navigation/hooks';
import { useToday } from '@/stores/session';
import { METHOD_ICONS } from '../payment/method-picker';
import { SaleStatus } from '../sale-status';

const NAMES_SHOWN = 5;

/** The first sale of each day carries that day's heading. */
export function SaleRow({ sale, above }: { sale: Sale; above: Sale | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const nameOf = useMemberName();
  const navigation = useAppNavigation();
  const day = format.dayOf(sale.createdAt);
  const dayNames = { [today]: t('common.today'), [shiftDate(today, -1)]: t('common.yesterday') };
  const isVoided = sale.status === 'voided';

  return (
    <View className="gap-2">
      {(!above || format.dayOf(above.createdAt) !== day) && (
        <View className={above ? 'pt-3' : undefined}>
          <SectionTitle>{dayNames[day] ?? format.date(day, 'full')}</SectionTitle>
        </View>
      )}
      <Card flush>
        <ListRow
          testID="sale-row"
          icon={METHOD_ICONS[sale.paymentMethod]}
          tone={isVoided ? 'neutral' : 'primary'}
          title={sale.number}
          value={format.money(sale.total)}
          valueTone={isVoided ? 'faint' : 'main'}
          trailing={<SaleStatus id={sale.id} status={sale.status} />}
          onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
        >
          <Text variant="caption" weight="regular" tone="second" numberOfLines={1}>
            {sale.lines
              .slice(0, NAMES_SHOWN)
              .map(({ name }) => name)
              .join(', ')}
          </Text>
          <Text variant="caption" weight="regular" tone="faint" numberOfLines={1}>
            {`${format.time(sale.createdAt)} · ${nameOf(sale.memberId)}`}
          </Text>
        </ListRow>
      </Card>
    </View>
  );
}
