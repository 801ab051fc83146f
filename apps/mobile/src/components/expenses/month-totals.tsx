import {
  expenseCategoryKey,
  expenseCategoryName,
  groupBy,
  totalOf,
  type Expense,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider, FigureRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';

interface MonthTotalsProps {
  expenses: readonly Expense[];
  isPartial: boolean;
}

export function MonthTotals({ expenses, isPartial }: MonthTotalsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const keyed = expenses.map((expense) => ({
    ...expense,
    key: expenseCategoryKey(expense.category),
  }));
  const categories = [...groupBy(keyed, 'key')]
    .map(([key, rows]) => ({
      key,
      category: rows[0]?.category ?? key,
      amount: totalOf(rows, 'amount'),
    }))
    .sort((a, b) => b.amount - a.amount);
  return (
    <Card testID="month-totals">
      <View>
        <Text variant="small" weight="medium" tone="second">
          {t(isPartial ? 'expenses.partial.total' : 'expenses.total')}
        </Text>
        <Text tabular variant="figure" testID="month-total">
          {format.money(totalOf(expenses, 'amount'))}
        </Text>
      </View>
      <Divider />
      <View className="gap-2">
        {categories.map(({ key, category, amount }) => (
          <FigureRow
            key={key}
            label={expenseCategoryName(category, format.language)}
            value={format.money(amount)}
          />
        ))}
      </View>
    </Card>
  );
}
