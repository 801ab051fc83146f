import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chart, useMeasuredWidth } from '@/components/charts/chart';
import { rankBar } from '@/components/charts/geometry';
import { Pressable, Text } from '@/components/ui';
import type { ColorName } from '@/constants/theme';

interface RankedRow {
  id: string;
  label: string;
  score: number;
  value: string;
  onPress: () => void;
}

export function RankedBars({
  rows,
  color,
}: {
  rows: readonly RankedRow[];
  color: ColorName;
}): ReactElement {
  const [width, onLayout] = useMeasuredWidth();
  const scores = rows.map(({ score }) => score);
  return (
    <View onLayout={onLayout}>
      {rows.map(({ id, label, score, value, onPress }) => (
        <Pressable
          key={id}
          onPress={onPress}
          className="min-h-11 justify-center gap-1 py-1.5 active:opacity-70"
        >
          <View className="flex-row items-end gap-3">
            <Text variant="small" numberOfLines={2} className="flex-1">
              {label}
            </Text>
            <Text tabular variant="small" weight="semibold" tone={score < 0 ? 'bad' : 'main'}>
              {value}
            </Text>
          </View>
          <Chart drawing={rankBar(score, scores, width, color)} />
        </Pressable>
      ))}
    </View>
  );
}
