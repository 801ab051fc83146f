import { PIN_LENGTH } from '@cashier/core';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/components/form/text-fields';

export function PinField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      secureTextEntry
      icon="keypad-outline"
      inputMode="numeric"
      autoComplete="off"
      maxLength={PIN_LENGTH}
      {...props}
    />
  );
}
