import {
  goesToAccount,
  positiveMoneyField,
  RuleError,
  type Money,
  type PaidPart,
} from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MoneyField, useFocusOnOpen, useSubmit, useZodForm } from '@/components/form';
import { Button, Sheet, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { MeansChips, PAID_NOW_METHODS } from './means-chips';
import { useMeans } from './use-means';
import type { Paying } from './use-tender';

const schema = z.object({ amount: positiveMoneyField });

interface SplitSheetProps {
  paying: Paying;
  left: Money;
  onClose: () => void;
}

/** Takes one part of the total. Payment then asks for the rest. */
export function SplitSheet({ paying, left, onClose }: SplitSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { usual } = useMeans();
  const { rest, cash } = paying;
  // Cash that falls short is most likely the first part.
  const handed = rest.method === 'cash' && cash.tendered.ok ? cash.tendered.value : paying.due;
  const shortCash = handed < paying.due ? handed : null;
  const isRestLikely = shortCash !== null || goesToAccount(rest.method);
  const [means, setMeans] = useState(isRestLikely ? rest : usual('ewallet'));
  const form = useZodForm(schema, { amount: shortCash });
  useFocusOnOpen(form.setFocus, 'amount');
  const { submit } = useSubmit(form, ({ amount }) => {
    if (amount > left) throw new RuleError('more_than_due', 'amount');
    const part: PaidPart = { ...means, amount };
    const next =
      rest.method === means.method ? usual(means.method === 'cash' ? 'ewallet' : 'cash') : rest;
    paying.change(
      amount === left
        ? { rest: means, parts: paying.parts }
        : { parts: [...paying.parts, part], rest: next },
    );
    onClose();
  });
  return (
    <Sheet
      visible
      title={t('sales.split.title')}
      footer={<Button size="large" label={t('sales.split.add')} onPress={submit} />}
      onClose={onClose}
    >
      <Text variant="small" tone="second">
        {t('sales.split.message', { total: format.money(left) })}
      </Text>
      <MeansChips
        label={t('sales.split.by')}
        methods={PAID_NOW_METHODS}
        value={means}
        onChange={setMeans}
      />
      <MoneyField
        control={form.control}
        name="amount"
        label={t('sales.split.amount')}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
