import {
  DRAWER,
  expenseCategoryName,
  negateMoney,
  noteField,
  positiveMoneyField,
  READY_CATEGORIES,
  refusedAs,
} from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField, MoneyField, TextField, useZodForm } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { useShiftName } from '@/components/shifts/shift-row';
import { Banner, Card, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { DetailProps } from '@/navigation/types';
import { newId, submit } from '@/stores/outbox';
import { now, today } from '@/stores/session';
import { noteSlip } from '@/stores/shifts';

const CATEGORIES = [
  'other',
  'packaging',
  'transport',
  'utilities',
  'phone',
  'repairs',
  'wages',
] as const;

const schema = z
  .object({
    act: z.enum(['spent', 'taken', 'added']),
    amount: positiveMoneyField,
    category: z.enum(CATEGORIES),
    note: noteField,
  })
  .refine(({ act, note }) => act !== 'spent' || note !== '', {
    ...refusedAs('required'),
    path: ['note'],
  });

export function DrawerCashScreen({ route, navigation }: DetailProps<'DrawerCash'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { shift, way } = route.params;
  const { id: shiftId, closedAt } = shift;
  const [id] = useState(newId);
  const form = useZodForm(schema, {
    act: way === 'in' ? 'added' : 'spent',
    amount: null,
    category: 'other',
    note: '',
  });
  const { control } = form;
  const isSpent = useWatch({ control, name: 'act' }) === 'spent';
  const categoryName = (category: keyof typeof READY_CATEGORIES): string =>
    expenseCategoryName(READY_CATEGORIES[category].en, format.language);

  async function save({ act, amount, category, note }: z.output<typeof schema>): Promise<void> {
    const entry = { id, amount, note, shiftId };
    const seen = { shifts: [shift] };
    if (act === 'spent') {
      const date = closedAt ? format.dayOf(closedAt) : today();
      await submit(
        'expense.save',
        { ...entry, date, category: categoryName(category), paidFrom: DRAWER, enteredAt: closedAt },
        seen,
      );
    } else {
      const ends = act === 'taken' ? { from: DRAWER, to: 'owner' } : { from: 'owner', to: DRAWER };
      await submit('money.move', { ...entry, ...ends, at: closedAt }, seen);
    }
    const label = act === 'spent' ? note : t(`shifts.cash.${act}`);
    const change = way === 'in' ? amount : negateMoney(amount);
    noteSlip({ id, shiftId, at: new Date(now()).toISOString(), label, amount: change });
    toast(`${t(`shifts.cash.${way}`)}: ${format.money(amount)}`);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(`shifts.cash.${way}`)}
      subtitle={useShiftName(shift)}
      form={form}
      onSubmit={save}
    >
      {closedAt && <Banner tone="warn" message={t('shifts.cash.afterClose')} />}
      <Card>
        {way === 'out' && (
          <ChoiceField
            control={control}
            name="act"
            label={t('shifts.cash.why')}
            options={(['spent', 'taken'] as const).map((value) => ({
              value,
              label: t(`shifts.cash.${value}`),
            }))}
          />
        )}
        <MoneyField control={control} name="amount" label={t('shifts.cash.amount')} />
        <TextField
          control={control}
          name="note"
          label={t(isSpent ? 'shifts.cash.whatFor' : 'shifts.note')}
          placeholder={isSpent ? t('shifts.cash.example') : undefined}
        />
        {isSpent && (
          <ChoiceField
            control={control}
            name="category"
            label={t('expenses.category')}
            options={CATEGORIES.map((value) => ({ value, label: categoryName(value) }))}
          />
        )}
      </Card>
      {way === 'in' && <Banner tone="neutral" message={t('shifts.cash.inHint')} />}
    </FormScreen>
  );
}
