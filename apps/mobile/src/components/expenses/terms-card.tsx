import { readyCategoryOf, type Expense } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PaidFromField } from '@/components/money/paid-from-field';
import { Card, Divider, Folded } from '@/components/ui';
import { useHasCountedMoney } from '@/hooks/money/use-accounts';
import type { ExpenseForm } from './expense-form';
import { SpreadFields } from './spread-fields';

interface TermsCardProps {
  form: ExpenseForm;
  /** The one that is being edited. */
  expense: Expense | undefined;
}

/** When an expense counts, and what paid it. For a shop that keeps no money accounts it is one row. */
export function TermsCard({ form, expense }: TermsCardProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const [category, date, months, paidFrom] = useWatch({
    control,
    name: ['category', 'date', 'months', 'paidFrom'],
  });
  const hasCounted = useHasCountedMoney();
  const [isPlain] = useState(!hasCounted && paidFrom === 'owner' && months === null);
  const isEquipment = readyCategoryOf(category) === 'equipment';
  return (
    <Card>
      <Folded hideTitleWhenOpen title={t('expenses.terms')} isForcedOpen={!isPlain || isEquipment}>
        <SpreadFields
          form={form}
          canEnd={Boolean(expense?.months)}
          isOpen={isPlain || isEquipment}
        />
        <Divider />
        <PaidFromField isOpen control={control} day={date} offersOpening={months !== null} />
      </Folded>
    </Card>
  );
}
