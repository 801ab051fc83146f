import { joinBody } from '@cashier/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '@/components/auth/auth-page';
import { TextField, useSubmit, useZodForm } from '@/components/form';
import { Banner, Button } from '@/components/ui';
import type { NoBusinessParams } from '@/navigation/types';
import { join, useSession } from '@/stores/session';

export function JoinScreen({
  navigation,
}: NativeStackScreenProps<NoBusinessParams, 'Join'>): ReactElement {
  const { t } = useTranslation();
  const identity = useSession(({ user }) => user?.identity ?? '');
  const form = useZodForm(joinBody, { code: '' });
  const { submit, busy, error } = useSubmit(form, join);
  return (
    <AuthPage
      title={t('auth.join.title')}
      message={t('auth.join.message', { identity })}
      onBack={navigation.goBack}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('auth.join.code')}
        icon="ticket-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {error && <Banner tone="bad" message={error} />}
      <Button label={t('auth.join.submit')} busy={busy} onPress={submit} className="mt-1" />
    </AuthPage>
  );
}
