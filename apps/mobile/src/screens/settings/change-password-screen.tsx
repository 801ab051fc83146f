import { changePasswordBody, LIMITS } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { focusField, PasswordField, useZodForm } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { Card, Text, toast } from '@/components/ui';
import type { DetailProps } from '@/navigation/types';
import type { ChangePasswordBody } from '@/services/api/api';
import { blamePassword } from '@/services/auth/wrong-password';
import { changePassword } from '@/stores/session';

export function ChangePasswordScreen({ navigation }: DetailProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(changePasswordBody, { password: '', newPassword: '' });

  async function save(body: ChangePasswordBody): Promise<void> {
    await changePassword(body).catch(blamePassword);
    toast(t('settings.password.done'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('settings.password.title')} form={form} onSubmit={save}>
      <Card>
        <PasswordField
          control={form.control}
          name="password"
          label={t('settings.password.current')}
          enterKeyHint="next"
          onSubmitEditing={() => focusField(form.control, 'newPassword')}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('auth.recover.password')}
          hint={t('auth.passwordHint', { length: LIMITS.passwordMinLength })}
          autoComplete="new-password"
        />
        <Text variant="small" tone="second">
          {t('settings.password.others')}
        </Text>
      </Card>
    </FormScreen>
  );
}
