import { pinField, refusedAs, RuleError } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PasswordField, useZodForm } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { PinField } from '@/components/pins/pin-field';
import { Button, Card, Text, toast } from '@/components/ui';
import { useAction } from '@/hooks/ui/use-action';
import type { DetailProps } from '@/navigation/types';
import { removePin, setPin, usePinHolders } from '@/stores/pins';
import { useCan, useMe } from '@/stores/session';

const pinForm = z
  .object({ pin: pinField, again: z.string().trim(), password: z.string() })
  .refine(({ pin, again }) => pin === again, { ...refusedAs('pins_differ'), path: ['again'] });

export function PinScreen({ navigation }: DetailProps<'Pin'>): ReactElement {
  const { t } = useTranslation();
  const { id } = useMe();
  const isManager = useCan('voidSale');
  const hasPin = usePinHolders().some(({ memberId }) => memberId === id);
  const form = useZodForm(pinForm, { pin: '', again: '', password: '' });
  const { control } = form;
  const { run, busy } = useAction();

  async function save({ pin, password }: z.output<typeof pinForm>): Promise<void> {
    if (isManager && !password) throw new RuleError('required', 'password');
    await setPin(pin, password);
    toast(t('common.saved'));
    navigation.goBack();
  }

  async function remove(): Promise<void> {
    await removePin();
    toast(t('pins.own.removed'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('pins.own.title')} form={form} onSubmit={save}>
      <Card>
        <Text variant="small" tone="second">
          {t(isManager ? 'pins.own.forManager' : 'pins.own.forCashier')}
        </Text>
        <PinField control={control} name="pin" label={t('pins.own.new')} />
        <PinField control={control} name="again" label={t('pins.own.again')} />
        {isManager && (
          <PasswordField control={control} name="password" label={t('auth.password')} />
        )}
      </Card>
      {hasPin && (
        <Button
          variant="dangerTinted"
          label={t('pins.own.remove')}
          busy={busy}
          onPress={() => run(remove)}
        />
      )}
    </FormScreen>
  );
}
