import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';
import { useOpenShift } from '@/stores/shifts';

/** In the till's header, while a shift is open there. */
export function DrawerButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!useOpenShift()) return null;
  return (
    <IconButton
      variant="onGradient"
      icon="cash-outline"
      label={t('shifts.title')}
      onPress={() => navigation.navigate('Drawer')}
    />
  );
}
