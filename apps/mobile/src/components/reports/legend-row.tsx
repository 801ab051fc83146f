import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { FigureRow } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

/** A figure with the colour that it has in the chart above. */
export function LegendRow({
  color,
  ...row
}: ComponentProps<typeof FigureRow> & { color: ColorName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="h-3 w-3 rounded-full" style={{ backgroundColor: colors[color] }} />
      <View className="flex-1">
        <FigureRow {...row} />
      </View>
    </View>
  );
}
