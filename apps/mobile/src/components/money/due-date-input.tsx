import { shiftDate, type LocalDate } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, DateInput, FieldFrame } from '@/components/ui';

const TERMS_IN_DAYS = [7, 14, 30];

interface DueDateInputProps {
  /** The day that the terms run from. */
  day: LocalDate;
  value: LocalDate | null | undefined;
  onChange: (dueDate: LocalDate | null) => void;
  /** The earliest that the calendar offers. An old debt has none: it may be overdue already. */
  min?: LocalDate;
  error?: string;
}

export function DueDateInput({
  day,
  value = null,
  onChange,
  ...input
}: DueDateInputProps): ReactElement {
  const { t } = useTranslation();
  const label = t('money.due.label');
  const isOther = value !== null && TERMS_IN_DAYS.every((days) => value !== shiftDate(day, days));
  return (
    <FieldFrame label={label} className="gap-0">
      <ChipRow wrap>
        <Chip
          label={t('money.due.none')}
          selected={value === null}
          onPress={() => onChange(null)}
        />
        {TERMS_IN_DAYS.map((days) => (
          <Chip
            key={days}
            label={t('money.due.days', { days })}
            selected={value === shiftDate(day, days)}
            onPress={() => onChange(shiftDate(day, days))}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={t('money.due.other')}
          selected={isOther}
          onPress={() => isOther || onChange(day)}
        />
      </ChipRow>
      {value !== null && (
        <DateInput hideLabel label={label} value={value} onChange={onChange} {...input} />
      )}
    </FieldFrame>
  );
}
