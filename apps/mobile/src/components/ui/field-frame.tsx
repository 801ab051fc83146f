import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

export interface FieldFrameProps {
  label: string;
  /** Only screen readers get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  className,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <View className={clsx('gap-1.5', className)}>
      {!hideLabel && (
        <Text variant="small" weight="medium" tone="second">
          {label}
        </Text>
      )}
      {children}
      {error ? <FieldError>{error}</FieldError> : null}
      {hint && !error ? (
        <Text variant="caption" weight="regular" tone="faint">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ children }: { children: string }): ReactElement {
  return (
    <Text role="alert" variant="small" tone="bad">
      {children}
    </Text>
  );
}

export function fieldBoxClass(state: {
  error?: string;
  isFocused?: boolean;
  disabled?: boolean;
}): string {
  return clsx(
    'min-h-12 flex-row items-center gap-2 rounded border px-3',
    state.disabled ? 'bg-sunken' : 'bg-page',
    state.error ? 'border-bad-ink' : state.isFocused ? 'border-primary-ink' : 'border-line-strong',
  );
}
