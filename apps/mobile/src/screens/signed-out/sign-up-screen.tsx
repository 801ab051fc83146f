import { LIMITS, signUpBody } from '@cashier/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '@/components/auth/auth-page';
import { IdentityField } from '@/components/auth/identity-field';
import { focusField, PasswordField, TextField, useSubmit, useZodForm } from '@/components/form';
import { Banner, Button } from '@/components/ui';
import type { SignedOutParams } from '@/navigation/types';
import { signUp } from '@/stores/session';

export function SignUpScreen({
  navigation,
}: NativeStackScreenProps<SignedOutParams, 'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(signUpBody, { displayName: '', identity: '', password: '' });
  const { submit, busy, error } = useSubmit(form, signUp);
  return (
    <AuthPage
      title={t('auth.signUp.title')}
      message={t('auth.signUp.message')}
      onBack={navigation.goBack}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('auth.signUp.name')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => focusField(form.control, 'identity')}
      />
      <IdentityField
        control={form.control}
        name="identity"
        enterKeyHint="next"
        onSubmitEditing={() => focusField(form.control, 'password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', { length: LIMITS.passwordMinLength })}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {error && <Banner tone="bad" message={error} />}
      <Button label={t('auth.signUp.submit')} busy={busy} onPress={submit} className="mt-1" />
    </AuthPage>
  );
}
