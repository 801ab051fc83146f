import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from './icon';
import { Radio } from './radio';
import { Text } from './text';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row rounded bg-line/60 px-1', className)}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Radio
            key={String(option.value)}
            isChosen={isChosen}
            onChoose={() => onChange(option.value)}
            className={clsx(
              'min-h-11 min-w-11 grow py-1 active:opacity-70',
              option.label.includes(' ') && 'shrink',
            )}
          >
            <View
              className={clsx(
                'grow justify-center rounded-sm',
                options.length > 2 ? 'px-1' : 'px-2',
                isChosen ? 'bg-card' : 'bg-transparent',
              )}
            >
              <Text
                variant="small"
                weight="semibold"
                tone={isChosen ? 'primary' : 'second'}
                maxFontSizeMultiplier={1.3}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Radio>
        );
      })}
    </View>
  );
}
