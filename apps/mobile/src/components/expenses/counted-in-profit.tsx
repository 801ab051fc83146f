import { totalOf, type Expense, type Period } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenFigure } from '@/components/reports/use-open-figure';
import { Card, FigureRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useReport } from '@/hooks/reports/use-report';
import { useOverlay } from '@/stores/overlay';

interface CountedInProfitProps {
  month: Period;
  /** Those that are dated in the month. */
  expenses: readonly Expense[];
}

/** The report's figure where it is not the list's total, as with spread expenses and fees. */
export function CountedInProfit({ month, expenses }: CountedInProfitProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const openFigure = useOpenFigure(month);
  const { stateOf } = useOverlay();
  const { fetched, isOutOfDate } = useReport(month, { quiet: true });
  const counted = fetched?.report.expenses;
  const isBehind = isOutOfDate || expenses.some(({ id }) => stateOf(id));
  if (counted === undefined || isBehind || counted === totalOf(expenses, 'amount')) return null;
  return (
    <Card flush testID="counted-in-profit" className="px-4 pb-3 pt-1">
      <FigureRow
        label={t('expenses.inProfit.label')}
        value={format.money(counted)}
        onPress={() => openFigure({ of: 'expenses', term: 'expenses' })}
      />
      <Text variant="caption" weight="regular" tone="faint">
        {t('expenses.inProfit.note')}
      </Text>
    </Card>
  );
}
