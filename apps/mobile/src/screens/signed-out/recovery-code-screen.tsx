import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountPage } from '@/components/account/account-page';
import { Banner, Button, Text, toast } from '@/components/ui';
import { dismissRecoveryCode } from '@/stores/session';

export function RecoveryCodeScreen({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  async function copy(): Promise<void> {
    if (await setStringAsync(code)) toast(t('common.copied'));
    else toast(t('account.recoveryCode.copyFailed'), 'warn');
  }
  return (
    <AccountPage
      title={t('account.recoveryCode.title')}
      message={t('account.recoveryCode.message')}
    >
      <View className="rounded border border-dashed border-line-strong bg-page px-3 py-5">
        <Text
          selectable
          tabular
          testID="recovery-code"
          variant="heading"
          weight="bold"
          className="text-center"
        >
          {code}
        </Text>
      </View>
      <Button variant="tinted" icon="copy-outline" label={t('common.copy')} onPress={copy} />
      <Banner tone="warn" message={t('account.recoveryCode.warning')} />
      <Button label={t('account.recoveryCode.saved')} onPress={dismissRecoveryCode} />
    </AccountPage>
  );
}
