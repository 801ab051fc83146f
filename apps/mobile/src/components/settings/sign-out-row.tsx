import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Dialog, ListRow } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { signOut, useSession } from '@/stores/session';
import { useSync, useUnsentCount } from '@/stores/sync';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const identity = useSession(({ user }) => user?.identity);
  const isCutOff = useSync(({ online, reachable }) => !online || !reachable);
  const count = useUnsentCount();
  const [isAsking, setAsking] = useState(false);
  const { run, busy } = useAction();
  return (
    <>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title={t('account.signOut')}
        subtitle={identity}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={isAsking}
        icon="log-out-outline"
        tone={isCutOff || count > 0 ? 'warn' : 'primary'}
        title={t('people.settings.signOut.title')}
        message={t('people.settings.signOut.plain')}
        action={{ label: t('account.signOut'), busy, onPress: () => run(signOut) }}
        onClose={() => setAsking(false)}
      >
        {isCutOff && <Banner tone="warn" message={t('people.settings.signOut.offline')} />}
        {count > 0 && (
          <Banner tone="warn" message={t('people.settings.signOut.unsent', { count })} />
        )}
      </Dialog>
    </>
  );
}
