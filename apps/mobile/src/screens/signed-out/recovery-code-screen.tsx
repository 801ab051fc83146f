import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountPage } from '@/components/account/account-page';
import { CodeBox } from '@/components/account/code-box';
import { Banner, Button } from '@/components/ui';
import { dismissRecoveryCode } from '@/stores/session';

export function RecoveryCodeScreen({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountPage
      title={t('account.recoveryCode.title')}
      message={t('account.recoveryCode.message')}
    >
      <CodeBox code={code} testID="recovery-code" />
      <Banner tone="warn" message={t('account.recoveryCode.warning')} />
      <Button label={t('account.recoveryCode.saved')} onPress={dismissRecoveryCode} />
    </AccountPage>
  );
}
