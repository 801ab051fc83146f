import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text, type TextTone } from './text';

const VARIANTS = {
  primary: { frame: 'bg-primary-ink', text: 'onFill', icon: 'on-fill' },
  good: { frame: 'bg-good-ink', text: 'onFill', icon: 'on-fill' },
  danger: { frame: 'bg-bad-ink', text: 'onFill', icon: 'on-fill' },
  tinted: { frame: 'bg-primary-tint', text: 'primary', icon: 'primary-ink' },
  dangerTinted: { frame: 'bg-bad-tint', text: 'bad', icon: 'bad-ink' },
  outline: { frame: 'border border-line-strong', text: 'main', icon: 'ink-second' },
  plain: { frame: '', text: 'primary', icon: 'primary-ink' },
  quiet: { frame: '', text: 'second', icon: 'ink-second' },
  onGradient: { frame: 'bg-white/20', text: 'onFill', icon: 'on-fill' },
  onCamera: { frame: 'bg-black/60', text: 'white', icon: 'white' },
} as const satisfies Record<string, { frame: string; text: TextTone; icon: ColorName | 'white' }>;

const SIZES = {
  small: 'min-h-11 min-w-11 px-3',
  medium: 'min-h-12 px-4',
  large: 'min-h-14 px-5',
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface PressProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export interface ButtonProps extends PressProps {
  icon?: IconName;
  size?: keyof typeof SIZES;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** For one that lines up with the text above it, also when its label wraps. */
  alignsLeft?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'medium',
  busy,
  alignsLeft,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const look = VARIANTS[variant];
  return (
    <Pressable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded py-2 active:opacity-70',
        SIZES[size],
        look.frame,
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {busy ? (
        <ActivityIndicator
          aria-hidden
          color={look.icon === 'white' ? look.icon : colors[look.icon]}
        />
      ) : (
        icon && <Icon name={icon} color={look.icon} size={size === 'small' ? 18 : 20} />
      )}
      <Text
        variant={size === 'small' ? 'small' : 'body'}
        weight="semibold"
        tone={look.text}
        className={alignsLeft ? 'shrink text-left' : 'shrink text-center'}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends PressProps {
  icon: IconName;
  round?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon,
  variant = 'quiet',
  round,
  disabled,
  className,
  testID,
}: IconButtonProps): ReactElement {
  const look = VARIANTS[variant];
  return (
    <Pressable
      aria-label={label}
      testID={testID}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'h-11 w-11 items-center justify-center active:opacity-70',
        round ? 'rounded-full' : 'rounded',
        look.frame,
        disabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size={22} color={look.icon} />
    </Pressable>
  );
}
