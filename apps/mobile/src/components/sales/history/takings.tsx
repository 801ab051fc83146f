import { negateMoney, standingRefunds, totalOf, type Sale } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';

export function Takings({ sales }: { sales: readonly Sale[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const standing = sales.filter(({ status }) => status !== 'voided');
  const refunded = totalOf(standing.flatMap(standingRefunds), 'amount');
  return (
    <View className="rounded bg-primary-tint px-4 py-3">
      <FigureRow
        strong
        testID="takings"
        label={t(
          standing.length < sales.length ? 'sales.history.withoutVoids' : 'sales.history.summary',
          {
            count: standing.length,
          },
        )}
        value={format.money(totalOf(standing, 'total'))}
      />
      {refunded > 0 && (
        <FigureRow
          label={t('sales.history.refunded')}
          value={format.money(negateMoney(refunded))}
        />
      )}
    </View>
  );
}
