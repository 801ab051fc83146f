import { countNear, dateField, shiftDate, type Expense, type LocalDate } from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form';
import { CountOrder } from '@/components/money/count-order';
import { useFormat } from '@/hooks/language/use-format';
import { expenseTime } from '@/services/money/bookings';
import { useBalances } from '@/stores/records';
import { useToday } from '@/stores/session';
import type { ExpenseForm } from './expense-form';

interface DateFieldsProps {
  form: ExpenseForm;
  /** The one that is being edited. */
  expense: Expense | undefined;
}

/** The date, and the question that it raises if the account has been counted since. */
export function DateFields({
  form: { control, setValue },
  expense,
}: DateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const balances = useBalances();
  const [typed, paidFrom] = useWatch({ control, name: ['date', 'paidFrom'] });
  const date = dateField.safeParse(typed).data ?? today;
  const isPlacedAnew = date !== expense?.date || paidFrom !== expense.paidFrom;
  const count = isPlacedAnew
    ? countNear(balances, [paidFrom], date, format.utcOffsetMinutes)
    : undefined;

  // An expense has no time of its own, so only a later date can put it after the count.
  const standsAfter = (day: LocalDate, countedAt: string): boolean =>
    (!expense && day >= today) ||
    expenseTime({ ...expense, date: day }, format.utcOffsetMinutes) >= countedAt;

  function dateAfter(countedAt: string): void {
    const day = format.dayOf(countedAt);
    setValue('date', standsAfter(day, countedAt) ? day : shiftDate(day, 1), { shouldDirty: true });
  }

  return (
    <>
      <DateField control={control} name="date" label={t('expenses.date')} />
      {count && !standsAfter(date, count.countedAt) && (
        <CountOrder
          count={count}
          isAfter={false}
          onChange={(isAfter) => isAfter && dateAfter(count.countedAt)}
        />
      )}
    </>
  );
}
