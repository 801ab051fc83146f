import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Box } from './box';
import { Icon } from './icon';
import { Radio } from './radio';
import { Text } from './text';

interface RadioListProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  /** A note says what the answer leads to. */
  options: readonly { value: Value; label: string; note?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The answers to a question, where they are too long for chips. */
export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Radio
            key={String(option.value)}
            isChosen={isChosen}
            onChoose={() => onChange(option.value)}
            className={clsx(
              'min-h-12 flex-row items-center gap-3 rounded border px-3 py-2 active:opacity-70',
              isChosen ? 'border-primary-ink bg-primary-tint' : 'border-line',
            )}
          >
            <Icon
              name={isChosen ? 'radio-button-on' : 'radio-button-off'}
              color={isChosen ? 'primary-ink' : 'ink-faint'}
            />
            <Box className="flex-1">
              <Text variant="small" weight="semibold">
                {option.label}
              </Text>
              {option.note ? (
                <Text variant="caption" weight="regular" tone="second">
                  {option.note}
                </Text>
              ) : null}
            </Box>
          </Radio>
        );
      })}
    </View>
  );
}
