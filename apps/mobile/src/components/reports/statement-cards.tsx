import {
  apartStatement,
  isProfit,
  profitStatement,
  stockStatement,
  type Period,
  type Report,
  type Statement,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, FigureRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useOpenFigure } from './use-open-figure';

function StatementRows({
  period,
  statement,
}: {
  period: Period;
  statement: Statement;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openFigure = useOpenFigure(period);
  return (
    <View>
      {statement.lines.map(({ term, amount, isTotal, margin, figure }) => (
        <View key={term} className={isTotal ? '-mx-2 rounded-sm bg-sunken px-2 py-1' : undefined}>
          <FigureRow
            testID={`line-${term}`}
            label={t(`reports.names.${term}`)}
            note={
              margin === null ? undefined : t('reports.margin', { percent: format.percent(margin) })
            }
            value={format.money(amount)}
            strong={isTotal}
            tone={isProfit(term) && amount !== 0 ? (amount < 0 ? 'bad' : 'good') : 'main'}
            onPress={() => openFigure(figure)}
          />
        </View>
      ))}
    </View>
  );
}

export function ProfitCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      testID="profit"
      title={t('reports.profit.title')}
      subtitle={t('reports.profit.hint')}
      icon="document-text-outline"
    >
      <StatementRows period={report} statement={profitStatement(report)} />
      <View className="pt-1">
        <Text variant="caption" tone="faint">
          {t('reports.names.apart')}
        </Text>
        <StatementRows period={report} statement={apartStatement(report)} />
      </View>
    </Card>
  );
}

export function StockCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      testID="stock-bridge"
      title={t('reports.names.stockBridge')}
      subtitle={t('reports.stock.hint')}
      icon="cube-outline"
      iconTone="accent"
    >
      <StatementRows period={report} statement={stockStatement(report)} />
    </Card>
  );
}
