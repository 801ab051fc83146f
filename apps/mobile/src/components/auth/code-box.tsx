import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text, toast } from '@/components/ui';

/** A code that is shown once, with a button that copies it. */
export function CodeBox({ code, testID }: { code: string; testID: string }): ReactElement {
  const { t } = useTranslation();
  async function copy(): Promise<void> {
    if (await setStringAsync(code)) toast(t('common.copied'));
    else toast(t('auth.recoveryCode.copyFailed'), 'warn');
  }
  return (
    <>
      <View className="rounded border border-dashed border-line-strong bg-page px-1 py-5">
        <Text
          selectable
          tabular
          testID={testID}
          variant="heading"
          weight="bold"
          className="text-center"
        >
          {code}
        </Text>
      </View>
      <Button variant="tinted" icon="copy-outline" label={t('common.copy')} onPress={copy} />
    </>
  );
}
