import {
  dateField,
  monthOf,
  overlapsExtraCosts,
  subtractMoney,
  toMoney,
  type Period,
} from '@cashier/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MoneyField } from '@/components/form';
import { Banner, Card, FigureRow, SwitchRow, Text } from '@/components/ui';
import { useExtraCostsLeft } from '@/hooks/expenses/use-expenses';
import { useFormat } from '@/hooks/language/use-format';
import type { ExpenseForm } from './expense-form';

interface ExtraCostsProps {
  form: ExpenseForm;
  /** The expense that the form saves. */
  id: string;
}

function Offer({ form, id, month }: ExtraCostsProps & { month: Period }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, setValue } = form;
  const [amount, leftOut] = useWatch({ control, name: ['amount', 'leftOut'] });
  const [saved] = useState(form.formState.defaultValues);
  const savedLeftOut = monthOf(saved?.date ?? month.from).from === month.from ? saved?.leftOut : 0;
  const [isLeavingOut, setLeavingOut] = useState(Boolean(savedLeftOut && leftOut));
  const { remaining, isUnknown } = useExtraCostsLeft(month, id);
  const most = toMoney(Math.max(remaining, savedLeftOut ?? 0));
  useEffect(() => setValue('mostLeftOut', most), [setValue, most]);
  // Nothing stays left out of an expense whose category or month has changed.
  useEffect(() => () => setValue('leftOut', null, { shouldValidate: true }), [setValue]);

  if (most === 0 && !isLeavingOut) {
    return isUnknown ? <Banner tone="neutral" message={t('expenses.extra.unknown')} /> : null;
  }

  function toggle(on: boolean): void {
    setLeavingOut(on);
    setValue('leftOut', on ? most : null, { shouldDirty: true, shouldValidate: !on });
  }

  return (
    <Card
      edge="warn"
      testID="extra-costs"
      title={t('expenses.extra.title', { amount: format.money(most) })}
    >
      <Text variant="small" tone="second">
        {t('expenses.extra.message', { month: format.date(month.from, 'month') })}
      </Text>
      <SwitchRow label={t('expenses.extra.leaveOut')} value={isLeavingOut} onChange={toggle} />
      {isLeavingOut && (
        <MoneyField
          control={control}
          name="leftOut"
          label={t('expenses.extra.amount')}
          hint={t('expenses.extra.hint')}
        />
      )}
      {amount && leftOut && leftOut < amount ? (
        <FigureRow
          strong
          label={t('expenses.extra.recorded')}
          value={format.money(subtractMoney(toMoney(amount), toMoney(leftOut)))}
        />
      ) : null}
    </Card>
  );
}

/** Keeps labour and packaging that are in the products' costs from being counted a second time. */
export function ExtraCostsCard({ form, id }: ExtraCostsProps): ReactElement | null {
  const [category, date] = useWatch({ control: form.control, name: ['category', 'date'] });
  if (!overlapsExtraCosts(category) || !dateField.safeParse(date).success) return null;
  const month = monthOf(date);
  return <Offer key={month.from} form={form} id={id} month={month} />;
}
