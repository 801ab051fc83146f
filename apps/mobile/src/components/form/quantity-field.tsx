import {
  doubtAbout,
  NUMBER_MARKS,
  parseQuantity,
  thousandthOf,
  toMicros,
  type Parsed,
  type Quantity,
  type QuantityDoubt,
} from '@cashier/core';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Box, Button, Chip, ChipRow, Input, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { NumberFieldProps } from './number-fields';
import { useTypedNumber } from './use-typed-number';

interface QuestionProps extends QuantityDoubt {
  unit: string;
  onAnswer: (qty: Quantity) => void;
}

function Question({ kind, answers, unit, onAnswer }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const { language, quantity } = useFormat();
  return (
    <Box aria-live="polite" className="rounded bg-warn-tint px-3 pb-1 pt-2">
      <Text variant="small" weight="medium">
        {t(`common.doubt.${kind}`)}
      </Text>
      <ChipRow wrap>
        {answers.map((answer) => {
          // With its thousands mark, an answer would read two ways itself.
          const qty =
            `${quantity(answer).replaceAll(NUMBER_MARKS[language].group, '')} ${unit}`.trim();
          const label = answers.length > 1 ? qty : t('common.doubt.yes', { qty });
          return <Chip key={answer} label={label} onPress={() => onAnswer(answer)} />;
        })}
      </ChipRow>
    </Box>
  );
}

type QuantityFieldProps<Values extends FieldValues, Output> = NumberFieldProps<Values, Output> & {
  unit?: string;
  /** Part of a piece is unusual here, as in a sale or a delivery, and is asked about. */
  comesWhole?: boolean;
};

/**
 * The value is always in `unit`. For kg and litres a button switches the typing to g and ml. Text
 * that is likely a slip holds the form back until a question under the field is answered.
 */
export function QuantityField<Values extends FieldValues, Output>({
  control,
  name,
  emptyIsZero,
  unit = '',
  comesWhole,
  className,
  ...props
}: QuantityFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { language, quantity } = useFormat();
  const smallUnit = thousandthOf(unit);
  const [smallChosenFor, setSmallChosenFor] = useState<string>();
  const isSmall = smallUnit !== undefined && smallChosenFor === unit;

  function doubtOf(text: string): QuantityDoubt | undefined {
    const parsed = parseQuantity(text, language);
    return parsed.ok ? doubtAbout(text, parsed.value, { unit, comesWhole }) : undefined;
  }

  function read(text: string, inSmall = isSmall): Parsed<number> {
    if (!inSmall && doubtOf(text)) return { ok: false, problem: 'quantity_in_doubt' };
    return parseQuantity(text, language, inSmall);
  }

  const write = (value: number): string =>
    quantity((isSmall ? toMicros(value as Quantity) / 1000 : value) as Quantity);
  const { input, problem, reread } = useTypedNumber(
    { control, name },
    { read, write },
    emptyIsZero,
  );
  const doubt = problem === 'quantity_in_doubt' ? doubtOf(input.value ?? '') : undefined;

  const [shown, other] = isSmall ? [smallUnit, unit] : [unit, smallUnit];
  const unitSwitch = smallUnit && (
    <Button
      variant="plain"
      size="small"
      icon="swap-vertical"
      label={shown}
      aria-label={t('common.switchUnit', { unit: shown, other })}
      onPress={() => {
        setSmallChosenFor(isSmall ? undefined : unit);
        reread((text) => read(text, !isSmall));
      }}
    />
  );
  return (
    <Box className={clsx('gap-1.5', className)}>
      <Input
        inputMode="decimal"
        suffix={smallUnit ? undefined : unit}
        trailing={unitSwitch}
        {...input}
        {...props}
      />
      {doubt && (
        <Question
          {...doubt}
          unit={unit}
          onAnswer={(value) => reread(() => ({ ok: true, value }))}
        />
      )}
    </Box>
  );
}
