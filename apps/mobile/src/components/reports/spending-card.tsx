import { expenseRowKey, expenseRowName, type Report } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAppNavigation } from '@/navigation/hooks';
import { RankedBars } from './ranked-bars';
import { useOpenFigure } from './use-open-figure';

export function SpendingCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const openFigure = useOpenFigure(report);
  const rows = report.expenseBreakdown.map(({ amount, ...row }) => ({
    id: expenseRowKey(row),
    label: expenseRowName(row, format.language),
    score: amount,
    value: format.money(amount),
    onPress: () => openFigure({ of: 'expenses', term: 'expenses', row }),
  }));
  return (
    <Card
      testID="spending"
      title={t('reports.spending.title')}
      icon="wallet-outline"
      iconTone="warn"
    >
      {rows.length > 0 ? (
        <RankedBars rows={rows} color="warn" />
      ) : (
        <Text variant="small" tone="second">
          {t('reports.spending.none')}
        </Text>
      )}
      <Button
        variant="tinted"
        size="small"
        icon="create-outline"
        label={t('reports.spending.open')}
        onPress={() => navigation.navigate('Expenses', { month: report.to })}
      />
    </Card>
  );
}
