import { expenseCategoryName, isContactKind, placeKindOf, type Expense } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SendBadge } from '@/components/sync/send-badge';
import { ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { usePlaceName } from '@/hooks/money/use-place-name';
import { useAppNavigation } from '@/navigation/hooks';
import { categoryIcon } from './category-icon';
import { wayOf } from './spread-fields';

export function ExpenseRow({ expense }: { expense: Expense }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { paidFrom, months, endedOn } = expense;
  const payer = usePlaceName()(paidFrom);
  const paid = isContactKind(placeKindOf(paidFrom))
    ? t('expenses.billedBy', { name: payer })
    : payer;
  const way = wayOf(expense);
  const terms = [
    way !== 'once' && t(`expenses.spread.${way}Note`, { months }),
    endedOn && t('expenses.spread.endedNote', { date: format.date(endedOn) }),
  ].filter(Boolean);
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
        {[format.date(expense.date, 'short'), paidFrom !== 'owner' && paid, expense.note]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      {terms.length > 0 && (
        <Text variant="small" tone="faint">
          {terms.join(' · ')}
        </Text>
      )}
      {expense.covers && (
        <Text variant="small" tone="faint">
          {t(`expenses.covers.note.${expense.covers}`)}
        </Text>
      )}
    </ListRow>
  );
}
