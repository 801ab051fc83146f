import type { LocalDate } from '@cashier/core';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip, ChipGroup, DateInput, FieldFrame, SwitchRow, type Option } from '@/components/ui';
import { useBoundField, type BoundProps } from './use-zod-form';

interface LabelledProps<Values extends FieldValues, Output> extends BoundProps<Values, Output> {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  className?: string;
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  disabled,
  ...frame
}: LabelledProps<Values, Output> & {
  options: readonly Option<string | number | null>[];
  disabled?: boolean;
}): ReactElement {
  const { value, onChange, error } = useBoundField({ control, name });
  return (
    <FieldFrame error={error} {...frame}>
      <ChipGroup label={frame.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: LabelledProps<Values, Output> & { disabled?: boolean }): ReactElement {
  const { value, onChange, error } = useBoundField({ control, name });
  return (
    <FieldFrame hideLabel label={props.label} error={error}>
      <SwitchRow value={Boolean(value)} onChange={onChange} {...props} />
    </FieldFrame>
  );
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: LabelledProps<Values, Output> & { min?: LocalDate; max?: LocalDate }): ReactElement {
  const { value, onChange, error } = useBoundField({ control, name });
  return <DateInput value={value ?? ''} onChange={onChange} error={error} {...props} />;
}
