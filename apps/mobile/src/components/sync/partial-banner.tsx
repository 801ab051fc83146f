import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';

interface PartialBannerProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

/** Over a list that has only what the device holds, since the server could not be asked. */
export function PartialBanner({ onRetry, ...words }: PartialBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warn"
      icon="cloud-offline-outline"
      action={{ label: t('common.retry'), onPress: onRetry }}
      {...words}
    />
  );
}
