import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBanner } from '@/components/ui';

export function ReworkBanner({ progress }: { progress: number | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (progress === undefined) return null;
  return (
    <ProgressBanner
      testID="rework"
      title={t('reports.rework.title')}
      message={t('reports.rework.message')}
      progress={progress}
    />
  );
}
