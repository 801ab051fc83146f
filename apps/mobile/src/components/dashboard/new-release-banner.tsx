import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { restartApp, useHasNewRelease } from '@/stores/release';

export function NewReleaseBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (!useHasNewRelease()) return null;
  return (
    <Banner
      icon="sparkles"
      message={t('home.newRelease.message')}
      action={{ label: t('home.newRelease.update'), onPress: restartApp }}
    />
  );
}
