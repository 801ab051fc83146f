import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { confirm } from '@/components/ui';

export function askToDiscard(t: TFunction): Promise<boolean> {
  return confirm({
    tone: 'bad',
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
  });
}

/** Asks before a screen with unsaved changes is left, unless it is the save that leaves it. */
export function useDiscardGuard(
  hasChanges: boolean,
  isSaving: () => boolean,
  ask: (t: TFunction) => Promise<boolean> = askToDiscard,
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaving() || (await ask(t))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return;
    const askFirst = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [hasChanges]);
}
