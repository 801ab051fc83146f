import { monthOf } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountedInProfit } from '@/components/expenses/counted-in-profit';
import { ExpenseRow } from '@/components/expenses/expense-row';
import { MonthTotals } from '@/components/expenses/month-totals';
import { Screen } from '@/components/layout';
import { MonthStepper } from '@/components/reports/stepper';
import { PartialBanner } from '@/components/sync/partial-banner';
import { Button, Card, EmptyState, List } from '@/components/ui';
import { useMonthExpenses } from '@/hooks/expenses/use-expenses';
import type { DetailProps } from '@/navigation/types';
import { useReadOnly, useToday } from '@/stores/session';

export function ExpensesScreen({ route, navigation }: DetailProps<'Expenses'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isReadOnly = useReadOnly();
  const month = monthOf(route.params?.month ?? today);
  const { expenses, isPending, isPartial, refetch } = useMonthExpenses(month);

  const header = (
    <>
      <MonthStepper month={month} onChange={({ from }) => navigation.setParams({ month: from })} />
      {isPartial && (
        <PartialBanner
          title={t('expenses.partial.title')}
          message={t('expenses.partial.message')}
          onRetry={refetch}
        />
      )}
      {expenses.length > 0 && !isPending && (
        <MonthTotals expenses={expenses} isPartial={isPartial} />
      )}
      <CountedInProfit month={month} expenses={expenses} />
    </>
  );
  return (
    <Screen
      title={t('expenses.title')}
      footer={
        <Button
          icon="add"
          label={t('expenses.add')}
          disabled={isReadOnly}
          onPress={() => navigation.navigate('ExpenseForm')}
        />
      }
    >
      <List
        items={expenses}
        keyOf={({ id }) => id}
        header={header}
        renderItem={(expense) => (
          <Card flush>
            <ExpenseRow expense={expense} />
          </Card>
        )}
        empty={
          !isPartial && (
            <EmptyState
              icon="wallet-outline"
              tone="warn"
              title={t('expenses.empty.title')}
              message={t('expenses.empty.message')}
            />
          )
        }
        loading={isPending}
        onRefresh={refetch}
      />
    </Screen>
  );
}
