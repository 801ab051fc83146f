import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Dialog, DialogRow } from '@/components/ui';
import { useAction } from '@/hooks/ui/use-action';
import { useOwnUnsent } from '@/stores/own-unsent';
import { usePinHolders } from '@/stores/pins';
import { signOut, useSession } from '@/stores/session';
import { syncNow, useIsCutOff, useUnsentCount } from '@/stores/sync';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const isCutOff = useIsCutOff();
  const held = useOwnUnsent('needingPassword');
  const count = useUnsentCount() - held;
  const hasPins = usePinHolders().length > 0;
  const { run, busy } = useAction();
  useEffect(() => void syncNow(), []);

  return (
    <Dialog
      visible
      icon="log-out-outline"
      tone={isCutOff || count + held > 0 ? 'warn' : 'primary'}
      title={t('settings.signOut.title')}
      message={t(hasPins ? 'pins.signOut' : 'settings.signOut.plain')}
      action={{ label: t('auth.signOut'), busy, onPress: () => run(signOut) }}
      onClose={onClose}
    >
      {isCutOff && !hasPins && <Banner tone="warn" message={t('settings.signOut.offline')} />}
      {held > 0 && <Banner tone="warn" message={t('settings.signOut.held', { count: held })} />}
      {count > 0 && <Banner tone="warn" message={t('settings.signOut.unsent', { count })} />}
    </Dialog>
  );
}

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const identity = useSession(({ user }) => user?.identity);
  return (
    <DialogRow icon="log-out-outline" tone="neutral" title={t('auth.signOut')} subtitle={identity}>
      {(onClose) => <SignOutDialog onClose={onClose} />}
    </DialogRow>
  );
}
