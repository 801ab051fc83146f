import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountLinks } from '@/components/auth/account-links';
import { AuthPage } from '@/components/auth/auth-page';
import { Banner, Button } from '@/components/ui';
import type { NoBusinessParams } from '@/navigation/types';
import { useOwnUnsent } from '@/stores/own-unsent';
import { useSession } from '@/stores/session';

export function DeactivatedScreen({
  navigation,
}: NativeStackScreenProps<NoBusinessParams, 'Deactivated'>): ReactElement {
  const { t } = useTranslation();
  const count = useOwnUnsent('all');
  const state = useSession(({ unconfirmed }) => (unconfirmed ? 'unconfirmed' : 'deactivated'));
  return (
    <AuthPage
      title={t(`auth.${state}.title`)}
      message={t(`auth.${state}.message`)}
      links={<AccountLinks />}
    >
      {count > 0 && <Banner tone="warn" message={t('auth.deactivated.unsent', { count })} />}
      {state === 'deactivated' && (
        <>
          <Button
            icon="ticket-outline"
            label={t('auth.deactivated.toJoin')}
            onPress={() => navigation.navigate('Join')}
          />
          <Button
            variant="tinted"
            icon="storefront-outline"
            label={t('auth.deactivated.toCreate')}
            onPress={() => navigation.navigate('CreateBusiness')}
          />
        </>
      )}
    </AuthPage>
  );
}
