import {
  apartStatement,
  profitDoubt,
  profitStatement,
  stockStatement,
  type Report,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { StatementRows } from './statement-rows';

export function ProfitCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      testID="profit"
      title={t('reports.profit.title')}
      subtitle={t('reports.profit.hint')}
      icon="document-text-outline"
    >
      <StatementRows
        period={report}
        lines={profitStatement(report).lines}
        isInDoubt={Boolean(profitDoubt(report))}
      />
      <View className="pt-1">
        <Text variant="caption" tone="faint">
          {t('reports.names.apart')}
        </Text>
        <StatementRows period={report} lines={apartStatement(report).lines} />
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
      <StatementRows period={report} lines={stockStatement(report).lines} />
    </Card>
  );
}
