import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';

export function AllClear(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="checkmark-done-outline"
      tone="good"
      title={t('checks.none.title')}
      message={t('checks.none.message')}
    />
  );
}
