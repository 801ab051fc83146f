import type { Report, SaleFigure } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider, FigureRow, Text, Thumbnail } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useOpenFigure } from './use-open-figure';

export function CashiersCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useMemberName();
  const openFigure = useOpenFigure(report);
  return (
    <Card testID="cashiers" title={t('reports.cashiers.title')} icon="people-outline">
      {report.cashiers.map(({ memberId, count, sales, cash, discounts, voidedCount }) => {
        const open = (figure: Pick<SaleFigure, 'term' | 'paymentMethod'>) => (): void =>
          openFigure({ of: 'sales', memberId, ...figure });
        return (
          <View key={memberId}>
            <Divider />
            <View className="flex-row items-center gap-2 pt-3">
              <Thumbnail round size={32} name={nameOf(memberId)} />
              <Text weight="semibold" numberOfLines={2} className="flex-1">
                {nameOf(memberId)}
              </Text>
              <Text variant="caption" tone="faint">
                {t('reports.saleCount', { count, number: format.count(count) })}
              </Text>
            </View>
            <FigureRow
              label={t('reports.terms.sales.name')}
              value={format.money(sales)}
              onPress={open({ term: 'sales' })}
            />
            <FigureRow
              label={t('reports.cashiers.cash')}
              value={format.money(cash)}
              onPress={open({ term: 'collected', paymentMethod: 'cash' })}
            />
            <FigureRow
              label={t('reports.terms.discounts.name')}
              value={format.money(discounts)}
              onPress={open({ term: 'discounts' })}
            />
            <FigureRow
              label={t('reports.terms.voided.name')}
              value={format.count(voidedCount)}
              tone={voidedCount > 0 ? 'warn' : 'main'}
              onPress={open({ term: 'voided' })}
            />
          </View>
        );
      })}
    </Card>
  );
}
