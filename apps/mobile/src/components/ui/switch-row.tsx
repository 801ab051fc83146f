import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { haptics } from '@/services/haptics';
import { Pressable } from './pressable';
import { Text } from './text';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  className?: string;
}

/** The whole row is the switch, so that it is one large target with one name. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
  className,
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        haptics.select();
        onChange(!value);
      }}
      className={clsx(
        'min-h-11 flex-row items-center gap-4 active:opacity-70',
        disabled && 'opacity-50',
        className,
      )}
    >
      <View className="flex-1">
        <Text weight="medium">{label}</Text>
        {hint ? (
          <Text variant="small" tone="faint">
            {hint}
          </Text>
        ) : null}
      </View>
      <View
        className={clsx(
          'w-12 rounded-full p-0.5',
          value ? 'items-end bg-primary-ink' : 'items-start bg-line-strong',
        )}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Pressable>
  );
}
