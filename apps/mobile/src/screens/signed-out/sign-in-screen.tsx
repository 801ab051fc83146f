import { signInBody } from '@cashier/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountPage } from '@/components/account/account-page';
import { IdentityField } from '@/components/account/identity-field';
import { ServerSetting } from '@/components/account/server-setting';
import { PasswordField, useSubmit, useZodForm } from '@/components/form';
import { Banner, Button } from '@/components/ui';
import type { SignedOutParams } from '@/navigation/types';
import { canSetServerAddress, signIn, useSession } from '@/stores/session';

export function SignInScreen({
  navigation,
}: NativeStackScreenProps<SignedOutParams, 'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const expired = useSession((session) => session.expired);
  const form = useZodForm(signInBody, { identity: '', password: '' });
  const { submit, busy, error } = useSubmit(form, signIn);
  return (
    <AccountPage
      title={t('common.appName')}
      message={t('account.signIn.message')}
      links={
        <>
          <Button
            variant="tinted"
            label={t('account.signIn.toSignUp')}
            onPress={() => navigation.navigate('SignUp')}
          />
          {canSetServerAddress && <ServerSetting />}
        </>
      }
    >
      {expired && <Banner tone="warn" message={t('account.signIn.expired')} />}
      <IdentityField
        control={form.control}
        name="identity"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password')}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {error && <Banner tone="bad" message={error} />}
      <Button label={t('account.signIn.submit')} busy={busy} onPress={submit} className="mt-1" />
      <Button
        variant="plain"
        size="small"
        label={t('account.signIn.toRecover')}
        onPress={() => navigation.navigate('Recover')}
        className="-my-1.5"
      />
    </AccountPage>
  );
}
