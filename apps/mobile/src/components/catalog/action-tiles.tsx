import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Text, TintedIcon, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

interface ActionTile {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** Equal buttons, each an icon over its name. A phone has room for four in a row. */
export function ActionTiles({ tiles }: { tiles: (ActionTile | false)[] }): ReactElement | null {
  const shown = tiles.filter((tile) => tile !== false);
  if (shown.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {shown.map(({ label, icon, tone, onPress }) => (
        <Card
          key={label}
          flush
          onPress={onPress}
          className={clsx('flex-1', shown.length > 4 && 'min-w-[30%] md:min-w-0')}
        >
          <View className="items-center gap-1.5 px-1 py-2.5">
            <TintedIcon name={icon} tone={tone} size={36} />
            <Text
              variant="caption"
              weight="semibold"
              tone="second"
              maxFontSizeMultiplier={1.2}
              className="text-center"
            >
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}
