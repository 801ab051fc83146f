import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/language/use-format';
import { Banner } from './banner';
import { Text } from './text';

interface ProgressBannerProps {
  title: string;
  message?: string;
  /** From 0 to 1. */
  progress: number;
  testID?: string;
}

export function ProgressBanner({ progress, ...banner }: ProgressBannerProps): ReactElement {
  const format = useFormat();
  const percent = Math.floor(progress * 100);
  return (
    <Banner icon="sync" {...banner}>
      <View className="flex-row items-center gap-3 pt-1.5">
        <View
          role="progressbar"
          aria-label={banner.title}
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
