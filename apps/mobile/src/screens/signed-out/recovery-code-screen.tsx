import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '@/components/auth/auth-page';
import { CodeBox } from '@/components/auth/code-box';
import { Banner, Button } from '@/components/ui';
import { dismissRecoveryCode } from '@/stores/session';

export function RecoveryCodeScreen({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthPage title={t('auth.recoveryCode.title')} message={t('auth.recoveryCode.message')}>
      <CodeBox code={code} testID="recovery-code" />
      <Banner tone="warn" message={t('auth.recoveryCode.warning')} />
      <Button label={t('auth.recoveryCode.saved')} onPress={dismissRecoveryCode} />
    </AuthPage>
  );
}
