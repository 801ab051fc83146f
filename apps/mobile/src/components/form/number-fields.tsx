import {
  currencyDigits,
  currencySymbol,
  parseMoney,
  parsePercent,
  parseQuantity,
  toMicros,
  thousandthOf,
  type Money,
  type Quantity,
} from '@cashier/core';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Input } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { TextFieldProps } from './text-fields';
import { useTypedNumber, type Notation } from './use-typed-number';

type NumberFieldProps<Values extends FieldValues, Output> = TextFieldProps<Values, Output> & {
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

/** The value is always in `unit`. For kg and litres a button switches the typing to g and ml. */
export function QuantityField<Values extends FieldValues, Output>({
  control,
  name,
  emptyIsZero,
  unit = '',
  ...props
}: NumberFieldProps<Values, Output> & { unit?: string }): ReactElement {
  const { t } = useTranslation();
  const { language, quantity } = useFormat();
  const smallUnit = thousandthOf(unit);
  const [smallChosenFor, setSmallChosenFor] = useState<string>();
  const isSmall = smallUnit !== undefined && smallChosenFor === unit;
  const notation: Notation = {
    read: (text) => parseQuantity(text, language, isSmall),
    write: (value) => quantity((isSmall ? toMicros(value as Quantity) / 1000 : value) as Quantity),
  };
  const { input, reread } = useTypedNumber({ control, name }, notation, emptyIsZero);
  if (smallUnit === undefined)
    return <Input inputMode="decimal" suffix={unit} {...input} {...props} />;

  const [shown, other] = isSmall ? [smallUnit, unit] : [unit, smallUnit];
  const switchUnit = (): void => {
    setSmallChosenFor(isSmall ? undefined : unit);
    reread((text) => parseQuantity(text, language, !isSmall));
  };
  return (
    <Input
      inputMode="decimal"
      trailing={
        <Button
          variant="plain"
          size="small"
          icon="swap-vertical"
          label={shown}
          aria-label={t('common.switchUnit', { unit: shown, other })}
          onPress={switchUnit}
        />
      }
      {...input}
      {...props}
    />
  );
}
