import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/constants/theme';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export const TONE_ICONS: Readonly<Record<Tone, IconName>> = {
  primary: 'information-circle',
  accent: 'information-circle',
  neutral: 'information-circle',
  good: 'checkmark-circle',
  warn: 'warning',
  bad: 'alert-circle',
};

interface BannerProps {
  message?: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
  className?: string;
  testID?: string;
  children?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon,
  action,
  className,
  testID,
  children,
}: BannerProps): ReactElement {
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      testID={testID}
      className={clsx('flex-row gap-2.5 rounded p-3', TONES[tone].tint, className)}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={TONES[tone].ink} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="small" weight="semibold" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="small">{message}</Text> : null}
        {children}
        {action && (
          <Button
            alignsLeft
            variant="plain"
            size="small"
            className="-mb-2.5 -ml-3 -mt-1 self-start"
            {...action}
          />
        )}
      </View>
    </View>
  );
}
