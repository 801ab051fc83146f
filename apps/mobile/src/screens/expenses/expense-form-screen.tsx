import {
  addMoney,
  NO_MONEY,
  subtractMoney,
  type ExpenseFields,
  type LocalDate,
} from '@cashier/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { CategoryFields } from '@/components/expenses/category-fields';
import { expenseFormSchema } from '@/components/expenses/expense-form';
import { ExtraCostsCard } from '@/components/expenses/extra-costs-card';
import { DateField, MoneyField, TextField, useZodForm } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { Button, Card, confirm, toast } from '@/components/ui';
import { useMemberName } from '@/hooks/business/use-member-name';
import { describeError } from '@/language/describe-error';
import type { DetailProps } from '@/navigation/types';
import { changedFields } from '@/services/records/changed-fields';
import { newId, submit } from '@/stores/outbox';
import { today, useReadOnly } from '@/stores/session';

export function ExpenseFormScreen({ route, navigation }: DetailProps<'ExpenseForm'>): ReactElement {
  const { t } = useTranslation();
  const nameOf = useMemberName();
  const isReadOnly = useReadOnly();
  const expense = route.params?.expense;
  const seen = expense && { expenses: [expense] };
  const [id] = useState(() => expense?.id ?? newId());
  const form = useZodForm(expenseFormSchema, {
    date: expense?.date ?? today(),
    category: expense?.category ?? '',
    amount: expense ? addMoney(expense.amount, expense.leftOut) : null,
    note: expense?.note ?? '',
    leftOut: expense?.leftOut || null,
    mostLeftOut: expense?.leftOut ?? NO_MONEY,
  });
  const { control } = form;
  const [isRemoved, setRemoved] = useState(false);

  // Leaving waits for the render in which the form has no changes left to ask about.
  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);

  /** The list goes to the month of what was saved, so that it is seen there. */
  function leave(month: LocalDate): void {
    if (navigation.getState().routes.at(-2)?.name === 'Expenses')
      navigation.popTo('Expenses', { month });
    else navigation.goBack();
  }

  async function save(fields: z.output<typeof expenseFormSchema>): Promise<void> {
    const { date, category, note } = fields;
    const leftOut = fields.leftOut ?? NO_MONEY;
    const amount = subtractMoney(fields.amount, leftOut);
    const patch = changedFields<ExpenseFields>(expense, { date, category, amount, leftOut, note });
    await submit('expense.save', { id, ...patch }, seen);
    toast(t('expenses.saved'));
    leave(date);
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      tone: 'bad',
      icon: 'trash-outline',
      title: t('expenses.remove.title'),
      message: t('expenses.remove.message'),
      confirmLabel: t('common.delete'),
    });
    if (!isSure) return;
    try {
      await submit('expense.delete', { id }, seen);
    } catch (error) {
      return toast(describeError(error, t), 'bad');
    }
    toast(t('expenses.remove.done'));
    form.reset();
    setRemoved(true);
  }

  return (
    <FormScreen
      title={t(expense ? 'expenses.edit' : 'expenses.add')}
      subtitle={expense && t('expenses.recordedBy', { name: nameOf(expense.memberId) })}
      form={form}
      onSubmit={save}
      submitDisabled={isReadOnly}
    >
      <Card>
        <MoneyField control={control} name="amount" label={t('expenses.amount')} />
        <CategoryFields control={control} />
      </Card>
      <ExtraCostsCard form={form} id={id} />
      <Card>
        <DateField control={control} name="date" label={t('expenses.date')} />
        <TextField multiline control={control} name="note" label={t('expenses.note')} />
      </Card>
      {expense && (
        <Button
          variant="dangerTinted"
          icon="trash-outline"
          label={t('expenses.remove.action')}
          disabled={isReadOnly}
          onPress={remove}
        />
      )}
    </FormScreen>
  );
}
