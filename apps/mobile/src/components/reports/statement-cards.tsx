import { figureFor, type Report, type Term } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, FigureRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { APART_TERMS, BRIDGE_LINES, isProfit, PROFIT_TERMS, statementLines } from './statement';
import { useOpenFigure } from './use-open-figure';

function StatementRows({
  report,
  terms,
}: {
  report: Report;
  terms: readonly Term[];
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openFigure = useOpenFigure(report);
  return (
    <View>
      {statementLines(report, terms).map(({ term, amount, isTotal, margin }) => (
        <View key={term} className={isTotal ? '-mx-2 rounded-sm bg-sunken px-2 py-1' : undefined}>
          <FigureRow
            testID={`line-${term}`}
            label={t(`reports.terms.${term}.name`)}
            note={
              margin === null ? undefined : t('reports.margin', { percent: format.percent(margin) })
            }
            value={format.money(amount)}
            strong={isTotal}
            tone={isProfit(term) && amount !== 0 ? (amount < 0 ? 'bad' : 'good') : 'main'}
            onPress={() => openFigure(figureFor(term))}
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
      <StatementRows report={report} terms={PROFIT_TERMS} />
      <View className="pt-1">
        <Text variant="caption" tone="faint">
          {t('reports.profit.apart')}
        </Text>
        <StatementRows report={report} terms={APART_TERMS} />
      </View>
    </Card>
  );
}

export function StockCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      testID="stock-bridge"
      title={t('reports.stock.title')}
      subtitle={t('reports.stock.hint')}
      icon="cube-outline"
      iconTone="accent"
    >
      <StatementRows report={report} terms={BRIDGE_LINES} />
    </Card>
  );
}
