import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useCheckGroups } from '@/hooks/checks/use-checks';
import { useAppNavigation } from '@/navigation/hooks';

/** Shows until the owner has marked the restore as seen. */
export function RestoredBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const wasRestored = useCheckGroups().items.some(({ kind }) => kind === 'restored');
  if (!wasRestored) return null;
  return (
    <Banner
      tone="warn"
      message={t('checks.kinds.restored.title', { count: 1 })}
      action={{ label: t('sync.seeRestore'), onPress: () => navigation.navigate('Checks') }}
    />
  );
}
