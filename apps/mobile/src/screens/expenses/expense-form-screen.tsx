import { placeKindOf, RuleError, type LocalDate } from '@cashier/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { CategoryFields } from '@/components/expenses/category-fields';
import { CoversCard } from '@/components/expenses/covers-card';
import { DateFields } from '@/components/expenses/date-fields';
import { expenseFormSchema } from '@/components/expenses/expense-form';
import { TermsCard } from '@/components/expenses/terms-card';
import { MoneyField, TextField, useZodForm } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { Button, Card, confirm, toast } from '@/components/ui';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useFormat } from '@/hooks/language/use-format';
import { describeError } from '@/language/describe-error';
import type { DetailProps } from '@/navigation/types';
import { changedFields } from '@/services/records/changed-fields';
import { rememberPaidFrom, usualPaidFrom } from '@/stores/money-habits';
import { newId, submit } from '@/stores/outbox';
import { useOverlay } from '@/stores/overlay';
import { today, useReadOnly } from '@/stores/session';

export function ExpenseFormScreen({ route, navigation }: DetailProps<'ExpenseForm'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useMemberName();
  const isReadOnly = useReadOnly();
  const { over } = useOverlay();
  // A report hands over the server's record, which lacks this device's unsent edits.
  const [expense] = useState(() => {
    const given = route.params?.expense;
    return given && (over('expenses', [given]).find(({ id }) => id === given.id) ?? given);
  });
  const seen = expense && { expenses: [expense] };
  const [id] = useState(() => expense?.id ?? newId());
  const form = useZodForm(expenseFormSchema, {
    date: expense?.date ?? today(),
    category: expense?.category ?? '',
    amount: expense?.amount ?? null,
    note: expense?.note ?? '',
    covers: expense?.covers,
    paidFrom: expense?.paidFrom ?? usualPaidFrom(),
    dueDate: expense?.dueDate ?? null,
    months: expense?.months ?? null,
    equipment: expense?.equipment ?? false,
    endedOn: expense?.endedOn ?? null,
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

  const confirmFuture = (day: LocalDate): Promise<boolean> =>
    confirm({
      tone: 'warn',
      title: t('catalog.doubts.title'),
      message: t('expenses.future', { date: format.date(day, 'long') }),
      confirmLabel: t('catalog.doubts.confirm'),
      cancelLabel: t('catalog.doubts.change'),
    });

  async function save(fields: z.output<typeof expenseFormSchema>): Promise<void> {
    const patch = changedFields<typeof fields>(expense, fields);
    // An account would hold less than is in it until that day.
    const leavesLater = fields.date > today() && placeKindOf(fields.paidFrom) === 'money';
    if (leavesLater && (patch.date ?? patch.paidFrom))
      throw new RuleError('paid_in_future', 'date');
    if (patch.date && patch.date > today() && !(await confirmFuture(patch.date))) return;
    await submit('expense.save', { id, ...patch }, seen);
    if (!expense) rememberPaidFrom(fields.paidFrom);
    toast(t('expenses.saved'));
    leave(fields.date);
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
      title={t(expense ? 'expenses.edit' : 'expenses.new')}
      subtitle={expense && t('expenses.recordedBy', { name: nameOf(expense.memberId) })}
      form={form}
      onSubmit={save}
      submitDisabled={isReadOnly}
    >
      <Card>
        <MoneyField control={control} name="amount" label={t('expenses.amount')} />
        <CategoryFields control={control} />
      </Card>
      <CoversCard form={form} expense={expense} />
      <TermsCard form={form} expense={expense} />
      <Card>
        <DateFields form={form} expense={expense} />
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
