import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';

export function ReworkBanner({ progress }: { progress: number | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (progress === undefined) return null;
  const percent = Math.floor(progress * 100);
  const title = t('reports.rework.title');
  return (
    <Banner testID="rework" icon="sync" title={title} message={t('reports.rework.message')}>
      <View className="flex-row items-center gap-3 pt-1.5">
        <View
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="h-2 flex-1 overflow-hidden rounded-full bg-card"
        >
          <View className="h-2 rounded-full bg-primary-ink" style={{ width: `${percent}%` }} />
        </View>
        <Text tabular variant="small" weight="semibold" tone="primary">
          {format.percent(percent)}
        </Text>
      </View>
    </Banner>
  );
}
