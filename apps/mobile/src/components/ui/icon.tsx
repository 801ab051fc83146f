import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Ionicons } from '@/constants/icons';
import { TONES, type ColorName, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { BareText } from './bare-text';
import { Box } from './box';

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
    <BareText
      aria-hidden
      allowFontScaling={false}
      fontFamily={Ionicons.getFontFamily()}
      fontSize={size}
      color={color === 'white' ? color : colors[color]}
      className="web:select-none web:leading-[normal]"
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </BareText>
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
    <Box
      className={clsx(
        'items-center justify-center',
        TONES[tone].tint,
        round ? 'rounded-full' : 'rounded',
      )}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={size / 2} color={TONES[tone].ink} />
    </Box>
  );
}
