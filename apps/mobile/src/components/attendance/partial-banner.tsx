import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';

export function PartialBanner({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warn"
      message={t('attendance.partial')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
