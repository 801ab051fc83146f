import {
  currencyDigits,
  currencySymbol,
  parseMoney,
  parsePercent,
  type Money,
  type Quantity,
} from '@cashier/core';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Input } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { TextFieldProps } from './text-fields';
import { useTypedNumber, type Notation } from './use-typed-number';

export type NumberFieldProps<Values extends FieldValues, Output> = TextFieldProps<
  Values,
  Output
> & {
  /** An empty field is 0 and not null. */
  emptyIsZero?: boolean;
};

export function MoneyField<Values extends FieldValues, Output>({
  control,
  name,
  emptyIsZero,
  ...props
}: NumberFieldProps<Values, Output>): ReactElement {
  const { currency, language, amount } = useFormat();
  const notation: Notation = {
    read: (text) => parseMoney(text, currency, language),
    write: (value) => amount(value as Money),
  };
  const { input } = useTypedNumber({ control, name }, notation, emptyIsZero);
  const inputMode = currencyDigits(currency) === 0 ? 'numeric' : 'decimal';
  return <Input inputMode={inputMode} prefix={currencySymbol(currency)} {...input} {...props} />;
}

export function PercentField<Values extends FieldValues, Output>({
  control,
  name,
  emptyIsZero,
  ...props
}: NumberFieldProps<Values, Output>): ReactElement {
  const { language, quantity } = useFormat();
  const notation: Notation = {
    read: (text) => parsePercent(text, language),
    write: (value) => quantity(value as Quantity),
  };
  const { input } = useTypedNumber({ control, name }, notation, emptyIsZero);
  return <Input inputMode="decimal" suffix="%" {...input} {...props} />;
}
