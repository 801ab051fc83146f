import {
  doubtAbout,
  isThousandth,
  multiplyQuantity,
  NUMBER_MARKS,
  parseQuantity,
  previewOf,
  asQuantityOf,
  splitTypedUnit,
  stockUnit,
  typingUnits,
  type Parsed,
  type Quantity,
  type QuantityDoubt,
  type TypingUnit,
} from '@cashier/core';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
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

function inStockUnits({ unitSize }: TypingUnit, qty: Quantity): Parsed<number> {
  const value = previewOf(() => multiplyQuantity(qty, unitSize));
  return value === undefined ? { ok: false, problem: 'quantity_too_large' } : { ok: true, value };
}

type QuantityFieldProps<Values extends FieldValues, Output> = NumberFieldProps<Values, Output> & {
  unit?: string;
  packs?: readonly TypingUnit[];
  /** For a form that keeps the unit being typed in. Null is `unit` itself. */
  typedIn?: TypingUnit | null;
  onTypedIn?: (typedIn: TypingUnit | null) => void;
  /** Part of a piece is unusual here, as in a sale or a delivery, and is asked about. */
  comesWhole?: boolean;
};

/**
 * The value is always in `unit`. A button switches the typing to a pack, or between kg and g,
 * litres and ml, and so does a unit typed after the figure. Text that is likely a slip holds the
 * form back until a question under the field is answered.
 */
export function QuantityField<Values extends FieldValues, Output>({
  control,
  name,
  emptyIsZero,
  unit = '',
  packs,
  typedIn,
  onTypedIn,
  comesWhole,
  className,
  hint,
  ...props
}: QuantityFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { language, quantity } = useFormat();
  const [chosen, setChosen] = useState<{ of: string; typedIn: TypingUnit | null }>();
  const other = onTypedIn ? typedIn : chosen?.of === unit ? chosen.typedIn : null;
  const shown = other ?? stockUnit(unit);
  const units = typingUnits(unit, packs);
  const next = units[units.findIndex((each) => each.name === shown.name) + 1];
  const stockQty: Quantity | null = useWatch({ control, name });

  function doubtOf(text: string, typed: TypingUnit): QuantityDoubt | undefined {
    const parsed = parseQuantity(text, language);
    return parsed.ok ? doubtAbout(text, parsed.value, { unit: typed.name, comesWhole }) : undefined;
  }

  function read(entered: string, unlessNamed = shown): Parsed<number> {
    const { figure: text, named: typed = unlessNamed } = splitTypedUnit(entered, units);
    if (isThousandth(typed)) return parseQuantity(text, language, true);
    if (doubtOf(text, typed)) return { ok: false, problem: 'quantity_in_doubt' };
    const parsed = parseQuantity(text, language);
    return parsed.ok ? inStockUnits(typed, parsed.value) : parsed;
  }

  const write = (value: number): string => quantity(asQuantityOf(shown, value as Quantity));
  const { input, problem, reread } = useTypedNumber(
    { control, name },
    { read, write },
    emptyIsZero,
  );
  const { figure, named: meant = shown } = splitTypedUnit(input.value ?? '', units);
  const doubt = problem === 'quantity_in_doubt' ? doubtOf(figure, meant) : undefined;

  function typeIn(typed: TypingUnit | null): void {
    setChosen({ of: unit, typedIn: typed });
    onTypedIn?.(typed);
  }

  // The switch follows, since a cost beside the field may be for one of its unit.
  function enter(text: string): void {
    const { named } = splitTypedUnit(text, units);
    if (named && named.name !== shown.name) typeIn(named.name === unit ? null : named);
    input.onChangeText?.(text);
  }

  function switchUnit(): void {
    typeIn(next ?? null);
    reread((text) => read(text, next ?? stockUnit(unit)));
  }

  const unitSwitch = (other || next) && (
    <Button
      variant="plain"
      size="small"
      icon="swap-vertical"
      label={shown.name}
      aria-label={t('common.switchUnit', { unit: shown.name, other: next?.name ?? unit })}
      onPress={switchUnit}
      className="max-w-32"
    />
  );
  return (
    <Box className={clsx('gap-1.5', className)}>
      <Input
        inputMode="decimal"
        suffix={unitSwitch ? undefined : unit}
        trailing={unitSwitch}
        hint={other && stockQty ? `= ${quantity(stockQty, unit)}` : hint}
        {...input}
        onChangeText={enter}
        {...props}
      />
      {doubt && (
        <Question
          {...doubt}
          unit={meant.name}
          onAnswer={(value) => reread(() => inStockUnits(meant, value))}
        />
      )}
    </Box>
  );
}
