import { deleteAccountBody } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField, useSubmit, useZodForm } from '@/components/form';
import { Banner, Dialog, ListRow, toast } from '@/components/ui';
import { useOwnUnsent } from '@/stores/own-unsent';
import { deleteAccount } from '@/stores/session';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="bad"
        title={t('deletion.title')}
        subtitle={t('deletion.account.help')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <DeleteAccountDialog onClose={() => setAsking(false)} />}
    </>
  );
}

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const count = useOwnUnsent('all');
  const form = useZodForm(deleteAccountBody, { password: '' });
  const { submit, busy, error } = useSubmit(form, async (body) => {
    await deleteAccount(body);
    toast(t('deletion.account.done'));
  });
  return (
    <Dialog
      visible
      tone="bad"
      icon="trash-outline"
      title={t('deletion.account.title')}
      message={t('deletion.account.message')}
      action={{ label: t('deletion.account.confirm'), busy, onPress: submit }}
      onClose={onClose}
    >
      {count > 0 && <Banner tone="warn" message={t('deletion.account.unsent', { count })} />}
      <PasswordField control={form.control} name="password" label={t('auth.password')} />
      {error && <Banner tone="bad" message={error} />}
    </Dialog>
  );
}
