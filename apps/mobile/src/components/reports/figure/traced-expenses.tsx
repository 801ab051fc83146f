import { expenseCategoryName, type ExpenseFigure } from '@cashier/core';
import type { ReactElement } from 'react';
import { ExpenseRow } from '@/components/expenses/expense-row';
import { useLanguage } from '@/hooks/language/use-language';
import { useServerList } from '@/hooks/sync/use-server';
import { useOverlay } from '@/stores/overlay';
import { TracedList } from './traced-list';
import type { TracedProps } from './traced-props';

export function TracedExpenses({
  figure: { term, category },
  period,
  amount,
}: TracedProps<ExpenseFigure>): ReactElement {
  const language = useLanguage();
  const query = { ...period, category };
  const records = useServerList(['expenses', query], (api, cursor) =>
    api.expenses({ ...query, cursor }),
  );
  // The rows stay those of the server's figure, and each opens with this device's edits.
  const edited = new Map(
    useOverlay()
      .over('expenses', records.items)
      .map((row) => [row.id, row]),
  );
  return (
    <TracedList
      term={term}
      period={period}
      scope={category && expenseCategoryName(category, language)}
      amount={amount}
      records={records}
      partOf={(expense) => expense.amount}
      renderRow={(expense) => <ExpenseRow expense={edited.get(expense.id) ?? expense} />}
    />
  );
}
