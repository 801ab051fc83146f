import type { ReactElement } from 'react';
import { FONTS } from '@/constants/theme';
import type { DateInputProps } from './date-input';
import { fieldBoxClass, FieldFrame } from './field-frame';

export function DateInput({ value, onChange, min, max, ...frame }: DateInputProps): ReactElement {
  return (
    <FieldFrame {...frame}>
      <input
        type="date"
        aria-label={frame.label}
        aria-invalid={Boolean(frame.error)}
        value={value}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        className={`${fieldBoxClass(frame)} box-border w-full min-w-0 border-solid text-base text-ink outline-none focus:border-primary-ink`}
        style={{ fontFamily: FONTS.regular }}
      />
    </FieldFrame>
  );
}
