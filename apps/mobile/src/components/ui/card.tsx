import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { Box } from './box';
import { TintedIcon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface CardProps {
  title?: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** At the right of the title. */
  action?: ReactNode;
  /** A coloured left edge that marks a state. */
  edge?: Tone;
  /** No padding or gaps, for rows and pictures that reach the card's edges. */
  flush?: boolean;
  onPress?: () => void;
  className?: string;
  testID?: string;
  children?: ReactNode;
}

export function Card({
  title,
  subtitle,
  icon,
  iconTone,
  action,
  edge,
  flush,
  onPress,
  className,
  testID,
  children,
}: CardProps): ReactElement {
  const { colors, cardShadow } = useTheme();
  const Frame = onPress ? Pressable : Box;
  return (
    <Frame
      {...(onPress && { onPress })}
      testID={testID}
      className={clsx(
        'overflow-hidden rounded bg-card',
        edge && 'relative',
        !flush && 'gap-3 p-4',
        onPress && 'active:opacity-70',
        className,
      )}
      style={{ boxShadow: cardShadow }}
    >
      {title !== undefined && (
        <Box className={clsx('flex-row items-center gap-3', flush && 'px-4 pb-2 pt-4')}>
          {icon && <TintedIcon name={icon} tone={iconTone} size={36} />}
          <Box className="flex-1">
            <Text headingLevel={2} weight="semibold">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" tone="faint">
                {subtitle}
              </Text>
            ) : null}
          </Box>
          {action}
        </Box>
      )}
      {children}
      {edge && (
        <Box
          className="absolute bottom-0 left-0 top-0 w-1"
          style={{ backgroundColor: colors[TONES[edge].bright] }}
        />
      )}
    </Frame>
  );
}
