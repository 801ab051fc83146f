import { nameField } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField, useSubmit, useZodForm } from '@/components/form';
import { Banner, Dialog, ListRow, RowGroup } from '@/components/ui';
import { setServerAddress, useSession } from '@/stores/session';

const addressForm = z.object({ serverAddress: nameField });

/** Shows which server this phone talks to, and changes it. */
export function ServerSetting(): ReactElement {
  const { t } = useTranslation();
  const address = useSession((session) => session.serverAddress);
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="server-outline"
          tone={address ? 'neutral' : 'warn'}
          title={t('auth.server.title')}
          subtitle={address || t('auth.server.unset')}
          onPress={() => setEditing(true)}
        />
      </RowGroup>
      {isEditing && <AddressDialog address={address ?? ''} onClose={() => setEditing(false)} />}
    </>
  );
}

function AddressDialog({
  address,
  onClose,
}: {
  address: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(addressForm, { serverAddress: address });
  const { submit, busy, error } = useSubmit(form, async ({ serverAddress }) => {
    await setServerAddress(serverAddress);
    onClose();
  });
  return (
    <Dialog
      visible
      icon="server-outline"
      title={t('auth.server.title')}
      message={t('auth.server.message')}
      action={{ label: t('common.save'), busy, onPress: submit }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="serverAddress"
        label={t('auth.server.address')}
        hint={t('auth.server.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      {error && <Banner tone="bad" message={error} />}
    </Dialog>
  );
}
