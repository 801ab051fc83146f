import { sharePercent, type Report } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chart } from '@/components/charts/chart';
import { METHOD_COLORS, paymentRing } from '@/components/charts/report-charts';
import { Card, Divider, FigureRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { LegendRow } from './legend-row';
import { useOpenFigure } from './use-open-figure';

const RING_SIZE = 148;

export function PaymentsCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openFigure = useOpenFigure(report);
  return (
    <Card
      testID="payments"
      title={t('reports.payments.title')}
      subtitle={t('reports.names.withTax')}
      icon="card-outline"
      iconTone="good"
    >
      <View className="self-center">
        <Chart drawing={paymentRing(report, RING_SIZE)} />
        <View className="absolute inset-0 items-center justify-center">
          <Text tabular variant="title" maxFontSizeMultiplier={1.2}>
            {format.count(report.count)}
          </Text>
          <Text variant="caption" tone="faint" maxFontSizeMultiplier={1.2}>
            {t('reports.payments.sales', { count: report.count })}
          </Text>
        </View>
      </View>
      <View>
        {report.paymentBreakdown.map(({ method, count, amount }) => (
          <LegendRow
            key={method}
            color={METHOD_COLORS[method]}
            label={t(`common.paymentMethods.${method}`)}
            note={`${format.percent(sharePercent(amount, report.collected) ?? 0)} · ${t('reports.saleCount', { count })}`}
            value={format.money(amount)}
            onPress={() => openFigure({ of: 'sales', term: 'collected', paymentMethod: method })}
          />
        ))}
        <Divider />
        <FigureRow
          strong
          label={t('reports.names.collected')}
          value={format.money(report.collected)}
          onPress={() => openFigure({ of: 'sales', term: 'collected' })}
        />
        {report.refunds.count > 0 && (
          <FigureRow
            label={t('reports.payments.afterRefunds', { count: report.refunds.count })}
            value={format.money(report.refunds.amount)}
            tone="faint"
            onPress={() => openFigure({ of: 'sales', term: 'refunds' })}
          />
        )}
      </View>
    </Card>
  );
}
