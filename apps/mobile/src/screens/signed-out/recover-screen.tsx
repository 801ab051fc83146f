import { LIMITS, recoverBody } from '@cashier/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '@/components/auth/auth-page';
import { IdentityField } from '@/components/auth/identity-field';
import { focusField, PasswordField, TextField, useSubmit, useZodForm } from '@/components/form';
import { Banner, Button } from '@/components/ui';
import type { SignedOutParams } from '@/navigation/types';
import { recover } from '@/stores/session';

export function RecoverScreen({
  navigation,
}: NativeStackScreenProps<SignedOutParams, 'Recover'>): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(recoverBody, { identity: '', recoveryCode: '', password: '' });
  const { submit, busy, error } = useSubmit(form, recover);
  return (
    <AuthPage
      title={t('auth.recover.title')}
      message={t('auth.recover.message')}
      onBack={navigation.goBack}
    >
      <IdentityField
        control={form.control}
        name="identity"
        enterKeyHint="next"
        onSubmitEditing={() => focusField(form.control, 'recoveryCode')}
      />
      <TextField
        control={form.control}
        name="recoveryCode"
        label={t('auth.recover.code')}
        hint={t('auth.recover.codeHint')}
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => focusField(form.control, 'password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.recover.password')}
        hint={t('auth.passwordHint', { length: LIMITS.passwordMinLength })}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {error && <Banner tone="bad" message={error} />}
      <Button label={t('auth.recover.submit')} busy={busy} onPress={submit} className="mt-1" />
    </AuthPage>
  );
}
