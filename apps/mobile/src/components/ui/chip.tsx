import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { haptics } from '@/services/haptics';
import { KeepInSight } from './chip-row';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

export interface ChipProps {
  label: string;
  /** After the label, and never cut: a price, say. */
  note?: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  /** `radio` for one choice of a radio group. */
  role?: 'button' | 'radio';
  /** Where the label makes sense only beside its neighbours. */
  'aria-label'?: string;
}

export function Chip({
  label,
  note,
  onPress,
  selected,
  icon,
  disabled,
  role = 'button',
  'aria-label': spoken,
}: ChipProps): ReactElement {
  const state = role === 'radio' ? { 'aria-checked': selected } : { 'aria-pressed': selected };
  return (
    <Pressable
      role={role}
      {...state}
      aria-label={spoken}
      disabled={disabled}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      className={clsx(
        'min-h-11 min-w-11 max-w-64 justify-center py-1 active:opacity-70',
        disabled && 'opacity-50',
      )}
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-lg border px-3.5 py-1',
          selected ? 'border-primary-ink bg-primary-ink' : 'border-line bg-card',
        )}
      >
        {icon && <Icon name={icon} size={16} color={selected ? 'on-fill' : 'ink-second'} />}
        <Text
          variant="small"
          weight="medium"
          tone={selected ? 'onFill' : 'second'}
          numberOfLines={2}
          className="shrink"
        >
          {label}
        </Text>
        {note ? (
          <Text tabular variant="caption" tone={selected ? 'onFill' : 'faint'}>
            {note}
          </Text>
        ) : null}
        {selected && <KeepInSight />}
      </View>
    </Pressable>
  );
}
