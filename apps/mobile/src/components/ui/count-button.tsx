import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { TONES, type Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/language/use-format';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface CountButtonProps {
  icon: IconName;
  /** Left out at 0. */
  count: number;
  label: string;
  /** With one it is a white disc, and stands out from the header's other buttons. */
  tone?: Tone;
  onPress: () => void;
  testID?: string;
}

/** For the header. The count is under the icon, so it is no wider than an `IconButton`. */
export function CountButton({
  icon,
  count,
  label,
  tone,
  ...props
}: CountButtonProps): ReactElement {
  const format = useFormat();
  return (
    <Pressable
      {...props}
      aria-label={label}
      className={clsx(
        'h-11 min-w-11 items-center justify-center px-1 active:opacity-70',
        tone ? 'rounded-full bg-card' : 'rounded bg-white/20',
      )}
    >
      <Icon name={icon} size={count > 0 ? 18 : 20} color={tone ? TONES[tone].ink : 'on-fill'} />
      {count > 0 && (
        <Text
          tabular
          variant="caption"
          weight="bold"
          tone={tone ?? 'onFill'}
          maxFontSizeMultiplier={1.2}
        >
          {format.count(count)}
        </Text>
      )}
    </Pressable>
  );
}
