import { isStandardAccount, moneyAccountFields } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ChoiceField, PercentField, TextField, useZodForm } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { ArchiveButton } from '@/components/money/archive-button';
import { Card, toast } from '@/components/ui';
import { useAccounts } from '@/hooks/money/use-accounts';
import type { DetailProps } from '@/navigation/types';
import { changedFields } from '@/services/records/changed-fields';
import { newId, submit } from '@/stores/outbox';

const schema = moneyAccountFields.omit({ archived: true });
type Fields = z.output<typeof schema>;

// Cash from a sale always goes to the till's own account.
const METHODS = ['transfer', 'ewallet', 'card'] as const;

export function AccountFormScreen({
  route,
  navigation,
}: DetailProps<'MoneyAccountForm'>): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(() => route.params?.accountId ?? newId());
  const account = useAccounts().find((each) => each.id === route.params?.accountId);
  const [opened] = useState(
    () =>
      account &&
      ({ name: account.label, method: account.method, feePct: account.feePct } as Fields),
  );
  const form = useZodForm(schema, opened ?? { name: '', method: null, feePct: 0 });
  const { control } = form;
  const isStandard = isStandardAccount(id);
  const [method, feePct] = useWatch({ control, name: ['method', 'feePct'] });
  const methodOptions = METHODS.map((value) => ({
    value,
    label: t(`common.paymentMethods.${value}`),
  }));

  async function save(fields: Fields): Promise<void> {
    await submit('account.save', { id, ...changedFields(opened, fields) });
    toast(t('common.saved'));
    if (opened) navigation.goBack();
    else navigation.replace('MoneyAccount', { accountId: id });
  }

  return (
    <FormScreen
      title={t(opened ? 'money.account.edit' : 'money.account.add')}
      form={form}
      onSubmit={save}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('money.account.name')}
          placeholder={t('money.account.example')}
          autoCapitalize="words"
        />
        {!isStandard && (
          <ChoiceField
            control={control}
            name="method"
            label={t('money.account.method')}
            hint={t('money.account.methodHint')}
            options={[{ value: null, label: t('money.account.noMethod') }, ...methodOptions]}
          />
        )}
        {(isStandard ? id !== 'cash' : method !== null) && (
          <PercentField
            emptyIsZero
            control={control}
            name="feePct"
            label={t('money.account.fee')}
            hint={t('money.account.feeHint')}
          />
        )}
        {id === 'bank' && Boolean(feePct) && (
          <ChoiceField
            control={control}
            name="method"
            label={t('money.account.feeOn')}
            options={[
              { value: null, label: t('common.all') },
              ...methodOptions.filter(({ value }) => value !== 'ewallet'),
            ]}
          />
        )}
      </Card>
      {account && !isStandard && <ArchiveButton kind="account.save" record={account} />}
    </FormScreen>
  );
}
