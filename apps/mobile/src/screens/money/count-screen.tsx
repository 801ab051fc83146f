import { accountField, DRAWER, moneyField, NO_MONEY, sumFigures } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField, MoneyField, useBoundField, useZodForm } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { AccountChips } from '@/components/money/account-chips';
import { Banner, Card, FigureRow, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAccounts } from '@/hooks/money/use-accounts';
import type { DetailProps } from '@/navigation/types';
import { newId, submit } from '@/stores/outbox';
import { useIsAnyShiftOpen } from '@/stores/shifts';

const schema = z.object({
  accountId: accountField,
  counted: moneyField,
  cause: z.enum(['owner', 'loss']),
});

export function CountScreen({ route, navigation }: DetailProps<'MoneyCount'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { replaces } = route.params;
  const [id] = useState(newId);
  const form = useZodForm(schema, {
    accountId: replaces?.accountId ?? route.params.accountId ?? 'cash',
    counted: replaces?.counted ?? null,
    cause: replaces?.asLoss ? 'loss' : 'owner',
  });
  const { control } = form;
  const chosen = useBoundField({ control, name: 'accountId' });
  const [counted, cause] = useWatch({ control, name: ['counted', 'cause'] });
  const account = useAccounts().find((each) => each.id === chosen.value);
  const held = replaces
    ? sumFigures(replaces.counted, -(replaces.difference ?? 0))
    : (account?.balance ?? NO_MONEY);
  const difference = counted === null ? undefined : sumFigures(counted, -held);
  const isInUse = useIsAnyShiftOpen() && chosen.value === DRAWER && !replaces;
  const isFirst = replaces ? replaces.isFirst : !account?.countedAt;
  const side = (difference ?? 0) < 0 ? 'short' : 'over';

  async function save({ cause: found, ...fields }: z.output<typeof schema>): Promise<void> {
    const count = { id, ...fields, asLoss: found === 'loss', replaces: replaces?.id };
    await submit('money.count', count, replaces && { moneyCounts: [replaces] });
    toast(
      t('money.count.saved', { account: account?.label, amount: format.money(fields.counted) }),
    );
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('money.acts.count.title')}
      subtitle={replaces && `${t('money.record.correcting')} · ${account?.label}`}
      form={form}
      submitDisabled={isInUse}
      onSubmit={save}
    >
      <Card>
        {!replaces && (
          <AccountChips
            label={t('money.count.account')}
            value={String(chosen.value)}
            onChange={chosen.onChange}
          />
        )}
        {isInUse && <Banner tone="warn" message={t('shifts.noCount')} />}
        <MoneyField
          editable={!isInUse}
          control={control}
          name="counted"
          label={t(replaces ? 'money.count.counted' : 'money.count.now')}
        />
        <FigureRow label={t('money.count.books')} value={format.money(held)} />
        {difference !== undefined && !isFirst && (
          <FigureRow
            strong
            testID="difference"
            label={t('money.count.difference')}
            value={format.money(difference)}
            tone={difference < 0 ? 'bad' : 'good'}
          />
        )}
        {isFirst && <Banner message={t('money.count.first')} />}
      </Card>
      {!isFirst && Boolean(difference) && (
        <Card>
          <ChoiceField
            control={control}
            name="cause"
            label={t(`money.count.${side}.question`)}
            hint={t(`money.count.${side}.${cause}Means`)}
            options={schema.shape.cause.options.map((value) => ({
              value,
              label: t(`money.count.${side}.${value}`),
            }))}
          />
        </Card>
      )}
    </FormScreen>
  );
}
