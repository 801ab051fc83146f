import { signInBody } from '@cashier/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '@/components/auth/auth-page';
import { IdentityField } from '@/components/auth/identity-field';
import { ServerSetting } from '@/components/auth/server-setting';
import { focusField, PasswordField, useSubmit, useZodForm } from '@/components/form';
import { PinSignIn } from '@/components/pins/pin-sign-in';
import { WaitingBanner } from '@/components/sync/others-items';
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
    <AuthPage
      title={t('common.appName')}
      message={t('auth.signIn.message')}
      links={
        <>
          <Button
            variant="tinted"
            label={t('auth.signIn.toSignUp')}
            onPress={() => navigation.navigate('SignUp')}
          />
          {canSetServerAddress && <ServerSetting />}
        </>
      }
    >
      {expired && <Banner tone="warn" message={t('auth.signIn.expired')} />}
      <WaitingBanner />
      <PinSignIn />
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
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {error && <Banner tone="bad" message={error} />}
      <Button label={t('auth.signIn.submit')} busy={busy} onPress={submit} className="mt-1" />
      <Button
        variant="plain"
        size="small"
        label={t('auth.signIn.toRecover')}
        onPress={() => navigation.navigate('Recover')}
        className="-my-1.5"
      />
    </AuthPage>
  );
}
