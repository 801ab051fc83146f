import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ProgressBar } from '@/components/ui';

export function ReworkBanner({ progress }: { progress: number | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (progress === undefined) return null;
  const title = t('reports.rework.title');
  return (
    <Banner testID="rework" icon="sync" title={title} message={t('reports.rework.message')}>
      <ProgressBar label={title} progress={progress} />
    </Banner>
  );
}
