import { clsx } from 'clsx';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FONTS } from '@/constants/theme';
import { useFormat } from '@/hooks/language/use-format';
import type { DateInputProps } from './date-input';
import { fieldBoxClass, FieldFrame } from './field-frame';
import { Icon } from './icon';
import { Text } from './text';

/** A browser orders day and month by its own language, so its input shows only while typed in. */
export function DateInput({ value, onChange, min, max, ...frame }: DateInputProps): ReactElement {
  const format = useFormat();
  const [isFocused, setIsFocused] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const box = fieldBoxClass({ ...frame, isFocused });
  return (
    <FieldFrame {...frame}>
      <View>
        <View aria-hidden className={box}>
          <Text className="flex-1">{isValid(parseISO(value)) ? format.date(value) : ''}</Text>
          <Icon name="calendar-outline" />
        </View>
        <input
          type="date"
          aria-label={frame.label}
          aria-invalid={Boolean(frame.error)}
          value={value}
          min={min}
          max={max}
          onChange={(event) => onChange(event.target.value)}
          onClick={(event) => isTyping || event.currentTarget.showPicker()}
          onKeyDown={() => setIsTyping(true)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            setIsTyping(false);
          }}
          className={clsx(
            box,
            'absolute inset-0 box-border w-full min-w-0 border-solid text-base text-ink outline-none',
            !isTyping && 'cursor-pointer opacity-0',
          )}
          style={{ fontFamily: FONTS.regular }}
        />
      </View>
    </FieldFrame>
  );
}
