import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordDialog } from '@/components/auth/password-dialog';
import { ListRow } from '@/components/ui';
import { signIn, useSession } from '@/stores/session';

/** For a member at the till by PIN: the way to all that their role allows. */
export function PasswordRow(): ReactElement {
  const { t } = useTranslation();
  const identity = useSession(({ user }) => user?.identity ?? '');
  const [isAsking, setAsking] = useState(false);
  const [title, help] = [t('pins.password.title'), t('pins.password.help')];
  return (
    <>
      <ListRow icon="key-outline" title={title} subtitle={help} onPress={() => setAsking(true)} />
      {isAsking && (
        <PasswordDialog
          icon="key-outline"
          title={title}
          message={identity}
          confirmLabel={t('auth.signIn.submit')}
          onConfirm={({ password }) => signIn({ identity, password })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
