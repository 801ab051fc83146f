import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useOutOfDateCounts } from '@/stores/out-of-date';

export function OutOfDateBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { key } = useRoute();
  const isOutOfDate = useOutOfDateCounts((counts) => key in counts);
  if (!isOutOfDate) return null;
  return (
    <Banner
      testID="out-of-date"
      icon="cloud-offline-outline"
      message={t('common.outOfDate')}
      className="mt-3"
    />
  );
}
