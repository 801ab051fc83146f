import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { describeError } from '@/language/describe-error';
import { Button, type ButtonProps } from './button';
import { TintedIcon, type IconName } from './icon';
import { Text } from './text';

interface StateProps {
  /** Smaller, for inside a card. */
  compact?: boolean;
}

interface EmptyStateProps extends StateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  compact,
}: EmptyStateProps): ReactElement {
  return (
    <View
      className={clsx(
        'w-full max-w-narrow items-center gap-1 self-center',
        compact ? 'py-4' : 'px-4 py-12',
      )}
    >
      <TintedIcon round name={icon} tone={tone} size={compact ? 48 : 72} />
      <Text
        variant={compact ? 'body' : 'heading'}
        weight="semibold"
        className="mt-3 max-w-full text-center"
      >
        {title}
      </Text>
      {message ? (
        <Text variant="small" tone="second" className="max-w-full text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-4" {...action} />}
    </View>
  );
}

/** In place of the whole app. It scrolls, so that large text cannot push its button out of reach. */
export function FailedScreen(props: EmptyStateProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center">
      <EmptyState {...props} />
    </ScrollView>
  );
}

export function LoadingState({ compact }: StateProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className={clsx('items-center', compact ? 'py-6' : 'py-16')}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size={compact ? 'small' : 'large'}
        color={colors.primary}
      />
    </View>
  );
}

interface RetryStateProps extends StateProps {
  error: unknown;
  onRetry: () => void;
}

export function RetryState({ error, onRetry, compact }: RetryStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      compact={compact}
      icon="cloud-offline-outline"
      tone="warn"
      title={t('common.loadFailed')}
      message={describeError(error, t)}
      action={{ label: t('common.retry'), icon: 'refresh', variant: 'tinted', onPress: onRetry }}
    />
  );
}
