import { toLocalDate, type LocalDate } from '@cashier/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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

function nearestToToday(min?: LocalDate, max?: LocalDate): LocalDate {
  const day = today();
  if (min && day < min) return min;
  return max && day > max ? max : day;
}

export function DateInput({ value, onChange, min, max, ...frame }: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shown = value || nearestToToday(min, max);
  const picker = {
    value: parseISO(shown),
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
    onValueChange: (_: unknown, date: Date) => onChange(toLocalDate(date)),
  };
  // iOS's picker cannot be empty, and reports nothing when the day that it shows is chosen.
  const start = (): void =>
    Platform.OS === 'ios' ? onChange(shown) : DateTimePickerAndroid.open(picker);
  return (
    <FieldFrame {...frame}>
      {Platform.OS === 'ios' && value ? (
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
          onPress={start}
          className={`${fieldBoxClass(frame)} active:opacity-70`}
        >
          <Text className="flex-1" tone={value ? 'main' : 'faint'}>
            {value ? format.date(value) : t('common.chooseDate')}
          </Text>
          <Icon name="calendar-outline" />
        </Pressable>
      )}
    </FieldFrame>
  );
}
