import { toLocalDate, type LocalDate } from '@cashier/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useFormat } from '@/hooks/language/use-format';
import { today } from '@/stores/session';
import { fieldBoxClass, FieldFrame, type FieldFrameProps } from './field-frame';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

export interface DateInputProps extends FieldFrameProps {
  value: LocalDate;
  /** In a browser the date is typed, so it may be empty or outside `min` and `max`. */
  onChange: (date: LocalDate) => void;
  min?: LocalDate;
  max?: LocalDate;
}

export function DateInput({ value, onChange, min, max, ...frame }: DateInputProps): ReactElement {
  const format = useFormat();
  const picker = {
    value: parseISO(value || today()),
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
    onValueChange: (_: unknown, date: Date) => onChange(toLocalDate(date)),
  };
  return (
    <FieldFrame {...frame}>
      {Platform.OS === 'ios' ? (
        <View className="min-h-12 flex-row items-center">
          <DateTimePicker
            {...picker}
            display="compact"
            locale={format.language}
            accessibilityLabel={frame.label}
          />
        </View>
      ) : (
        <Pressable
          aria-label={frame.label}
          aria-valuetext={value && format.date(value)}
          onPress={() => DateTimePickerAndroid.open(picker)}
          className={`${fieldBoxClass(frame)} active:opacity-70`}
        >
          <Text className="flex-1">{value && format.date(value)}</Text>
          <Icon name="calendar-outline" />
        </Pressable>
      )}
    </FieldFrame>
  );
}
