import {
  coverableCosts,
  COVERS,
  expenseCategoryKey,
  likelyCovers,
  type Covers,
  type Expense,
} from '@cashier/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/form';
import { Banner, Card } from '@/components/ui';
import { useCoversAnswer, useProducts } from '@/stores/records';
import type { ExpenseForm } from './expense-form';

interface CoversProps {
  form: ExpenseForm;
  /** The one that is being edited. */
  expense: Expense | undefined;
}

/** Keeps what is in the products' costs from counting twice. It asks once for each category. */
export function CoversCard({
  form: { control, setValue },
  expense,
}: CoversProps): ReactElement | null {
  const { t } = useTranslation();
  const category = useWatch({ control, name: 'category' });
  const key = expenseCategoryKey(category);
  const remembered = useCoversAnswer(key);
  const coverable = coverableCosts(useProducts());
  const [changing, setChanging] = useState<string>();

  const answer = expense && expenseCategoryKey(expense.category) === key ? expense : remembered;
  const isRelevant =
    key !== '' && (coverable.length > 0 || Boolean(answer?.covers ?? expense?.covers));
  const proposed = answer ? answer.covers : likelyCovers(category, coverable);
  useEffect(
    () => setValue('covers', isRelevant ? proposed : undefined),
    [setValue, isRelevant, proposed, key],
  );
  if (!isRelevant) return null;

  if (answer && changing !== key) {
    const change = { label: t('expenses.covers.change'), onPress: () => setChanging(key) };
    return (
      <Banner
        tone="neutral"
        message={t(`expenses.covers.note.${proposed ?? 'none'}`)}
        action={change}
      />
    );
  }
  const offered: (Covers | null)[] = [
    null,
    ...COVERS.filter((each) => each === proposed || coverable.includes(each)),
  ];
  return (
    <Card testID="covers">
      <ChoiceField
        control={control}
        name="covers"
        label={t('expenses.covers.question')}
        hint={t('expenses.covers.hint')}
        options={offered.map((value) => ({
          value,
          label: t(`expenses.covers.${value ?? 'none'}`),
        }))}
      />
    </Card>
  );
}
