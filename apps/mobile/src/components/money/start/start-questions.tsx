import { contactPlace, DRAWER } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { MoneyField, useZodForm } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { Banner, Button, Card, Text, toast } from '@/components/ui';
import { useAccounts } from '@/hooks/money/use-accounts';
import { askToDiscard } from '@/hooks/ui/use-discard-guard';
import { useMoneyHabits } from '@/stores/money-habits';
import { newId, submit } from '@/stores/outbox';
import { useIsAnyShiftOpen } from '@/stores/shifts';
import { OldDebts } from './old-debts';
import { startSchema } from './start-schema';

/** What the shop has and owes on the day that its books begin. */
export function StartQuestions({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const all = useAccounts();
  const isDrawerInUse = useIsAnyShiftOpen();
  const [accounts] = useState(() =>
    all
      .filter(({ id, archived }) => !archived && !(isDrawerInUse && id === DRAWER))
      .map(({ id, label }) => ({ accountId: id, label, recordId: newId() })),
  );
  const form = useZodForm(startSchema, {
    accounts: accounts.map(({ accountId, recordId }) => ({ accountId, recordId, counted: null })),
    debts: [],
  });
  const { isDirty } = form.formState;

  async function save(answers: z.output<typeof startSchema>): Promise<void> {
    for (const { recordId, kind, contactId, amount, dueDate } of answers.debts) {
      const place = contactPlace(kind, contactId);
      const ends =
        kind === 'customer' ? { from: 'opening', to: place } : { from: place, to: 'opening' };
      await submit('money.move', { id: recordId, ...ends, amount, dueDate });
    }
    const counts = answers.accounts.flatMap(({ recordId: id, accountId, counted }) =>
      counted === null ? [] : [{ id, accountId, counted }],
    );
    for (const count of counts) await submit('money.count', count);
    if (counts.some(({ accountId }) => accountId === 'cash'))
      useMoneyHabits.setState({ paidFrom: 'cash' });
    if (counts.length + answers.debts.length > 0) toast(t('common.saved'));
    onDone();
  }

  async function skip(): Promise<void> {
    if (!isDirty || (await askToDiscard(t))) onDone();
  }

  return (
    <FormScreen
      title={t('money.start.title')}
      form={form}
      onSubmit={save}
      footer={<Button variant="quiet" size="small" label={t('money.start.skip')} onPress={skip} />}
    >
      <Text tone="second">{t('money.start.intro')}</Text>
      <Card title={t('money.start.accounts')} icon="wallet-outline">
        {accounts.map(({ accountId, label }, index) => (
          <MoneyField
            key={accountId}
            control={form.control}
            name={`accounts.${index}.counted`}
            label={label}
          />
        ))}
        {isDrawerInUse && <Banner tone="neutral" message={t('shifts.noCount')} />}
      </Card>
      <OldDebts control={form.control} />
      <Banner tone="neutral" message={t('money.start.rest')} />
    </FormScreen>
  );
}
