import { expenseCategoryName, type Expense } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SendBadge } from '@/components/sync/send-badge';
import { ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAppNavigation } from '@/navigation/hooks';
import { categoryIcon } from './category-icon';

export function ExpenseRow({ expense }: { expense: Expense }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={categoryIcon(expense.category)}
      tone="warn"
      title={expenseCategoryName(expense.category, format.language)}
      value={format.money(expense.amount)}
      trailing={<SendBadge of={expense.id} />}
      onPress={() => navigation.navigate('ExpenseForm', { expense })}
    >
      <Text variant="small" tone="faint" numberOfLines={2}>
        {[format.date(expense.date, 'short'), expense.note].filter(Boolean).join(' · ')}
      </Text>
      {expense.covers && (
        <Text variant="small" tone="faint">
          {t(`expenses.covers.note.${expense.covers}`)}
        </Text>
      )}
    </ListRow>
  );
}
