import { CASHIER_COLUMNS, type Report } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider, FigureRow, Text, Thumbnail } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useOpenFigure } from './use-open-figure';
import { writeCell } from './write-cell';

export function CashiersCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useMemberName();
  const openFigure = useOpenFigure(report);
  return (
    <Card testID="cashiers" title={t('reports.cashiers.title')} icon="people-outline">
      {report.cashiers.map((seller) => {
        const { memberId, count, voidedCount } = seller;
        return (
          <View key={memberId}>
            <Divider />
            <View className="flex-row items-center gap-2 pt-3">
              <Thumbnail round size={32} name={nameOf(memberId)} />
              <Text weight="semibold" numberOfLines={2} className="flex-1">
                {nameOf(memberId)}
              </Text>
              <Text variant="caption" tone="faint">
                {t('reports.saleCount', { count })}
              </Text>
            </View>
            {CASHIER_COLUMNS.map(({ name, cellOf, term, paymentMethod }) => (
              <FigureRow
                key={name}
                label={t(`reports.names.${name}`)}
                value={writeCell(cellOf(seller), format)}
                tone={term === 'voided' && voidedCount > 0 ? 'warn' : 'main'}
                onPress={() => openFigure({ of: 'sales', memberId, term, paymentMethod })}
              />
            ))}
          </View>
        );
      })}
    </Card>
  );
}
