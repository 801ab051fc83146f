import Ionicons from '@expo/vector-icons/Ionicons';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type ColorName, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName | 'white';
}

/** Always decoration: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'ink-second' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color === 'white' ? color : colors[color]}
    />
  );
}

interface TintedIconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function TintedIcon({
  name,
  tone = 'primary',
  size = 40,
  round,
}: TintedIconProps): ReactElement {
  return (
    <View
      className={clsx(
        'items-center justify-center',
        TONES[tone].tint,
        round ? 'rounded-full' : 'rounded',
      )}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={size / 2} color={TONES[tone].ink} />
    </View>
  );
}
