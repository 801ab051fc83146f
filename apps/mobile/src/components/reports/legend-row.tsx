import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { FigureRow, Text } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

function Dot({ color }: { color: ColorName }): ReactElement {
  const { colors } = useTheme();
  return <View className="h-3 w-3 rounded-full" style={{ backgroundColor: colors[color] }} />;
}

export function Legend({
  keys,
}: {
  keys: readonly { color: ColorName; label: string }[];
}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4">
      {keys.map(({ color, label }) => (
        <View key={label} className="flex-row items-center gap-2">
          <Dot color={color} />
          <Text variant="small" tone="second">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A figure with the colour that it has in the chart above. */
export function LegendRow({
  color,
  ...row
}: ComponentProps<typeof FigureRow> & { color: ColorName }): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Dot color={color} />
      <View className="flex-1">
        <FigureRow {...row} />
      </View>
    </View>
  );
}
