import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountDialog } from '@/components/deletion/delete-account-row';
import { Button } from '@/components/ui';
import { useAction } from '@/hooks/ui/use-action';
import { signOut } from '@/stores/session';

/** The ways out for a user who has no shop to open, and so no Settings. */
export function AccountLinks(): ReactElement {
  const { t } = useTranslation();
  const { run } = useAction();
  const [isDeleting, setDeleting] = useState(false);
  return (
    <>
      <Button
        variant="quiet"
        size="small"
        icon="log-out-outline"
        label={t('auth.signOut')}
        onPress={() => run(signOut)}
      />
      <Button
        variant="quiet"
        size="small"
        icon="trash-outline"
        label={t('deletion.title')}
        onPress={() => setDeleting(true)}
      />
      {isDeleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </>
  );
}
