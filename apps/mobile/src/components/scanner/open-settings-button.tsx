import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/ui';

/** A phone that has been refused the camera stops asking. No page can open a browser's settings. */
export function OpenSettingsButton(): ReactElement | null {
  const { t } = useTranslation();
  if (Platform.OS === 'web') return null;
  return (
    <Button
      variant="tinted"
      size="small"
      icon="settings-outline"
      label={t('scanner.openSettings')}
      onPress={() => Linking.openSettings()}
    />
  );
}
