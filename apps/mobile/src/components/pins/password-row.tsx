import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordDialog } from '@/components/auth/password-dialog';
import { DialogRow } from '@/components/ui';
import { signIn, useSession } from '@/stores/session';

/** For a member at the till by PIN: the way to all that their role allows. */
export function PasswordRow(): ReactElement {
  const { t } = useTranslation();
  const identity = useSession(({ user }) => user?.identity ?? '');
  const [title, help] = [t('pins.password.title'), t('pins.password.help')];
  return (
    <DialogRow icon="key-outline" title={title} subtitle={help}>
      {(onClose) => (
        <PasswordDialog
          icon="key-outline"
          title={title}
          message={identity}
          confirmLabel={t('auth.signIn.submit')}
          onConfirm={({ password }) => signIn({ identity, password })}
          onClose={onClose}
        />
      )}
    </DialogRow>
  );
}
