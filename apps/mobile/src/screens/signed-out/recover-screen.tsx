import { LIMITS, recoverBody } from '@cashier/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountPage } from '@/components/account/account-page';
import { IdentityField } from '@/components/account/identity-field';
import { PasswordField, TextField, useSubmit, useZodForm } from '@/components/form';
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
    <AccountPage
      title={t('account.recover.title')}
      message={t('account.recover.message')}
      onBack={navigation.goBack}
    >
      <IdentityField
        control={form.control}
        name="identity"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('recoveryCode')}
      />
      <TextField
        control={form.control}
        name="recoveryCode"
        label={t('account.recover.code')}
        hint={t('account.recover.codeHint')}
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.recover.password')}
        hint={t('account.passwordHint', { length: LIMITS.passwordMinLength })}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {error && <Banner tone="bad" message={error} />}
      <Button label={t('account.recover.submit')} busy={busy} onPress={submit} className="mt-1" />
    </AccountPage>
  );
}
