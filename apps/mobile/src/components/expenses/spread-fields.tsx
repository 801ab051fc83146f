import { expenseFields, expenseParts, type Expense } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, QuantityField } from '@/components/form';
import { Banner, Chip, ChipGroup, Folded, SwitchRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useToday } from '@/stores/session';
import type { ExpenseForm } from './expense-form';

const USUAL_MONTHS = { once: null, spread: 12, equipment: 48 } as const;
type Way = keyof typeof USUAL_MONTHS;

const partsFields = expenseFields.pick({ date: true, amount: true, months: true, endedOn: true });

export const wayOf = ({ months, equipment }: Pick<Expense, 'months' | 'equipment'>): Way =>
  equipment ? 'equipment' : months === null ? 'once' : 'spread';

function PartsPreview({ control }: Pick<ExpenseForm, 'control'>): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { data } = partsFields.safeParse(useWatch({ control }));
  const parts = data?.months ? expenseParts(data) : [];
  const [first, last] = [parts[0], parts.at(-1)];
  if (!first || !last) return null;
  const hasEnded = last.day === data?.endedOn;
  const message = hasEnded
    ? t('expenses.spread.rest', { amount: format.money(last.amount), date: format.date(last.day) })
    : t('expenses.spread.parts', {
        amount: format.money(first.amount),
        from: format.date(first.day, 'month'),
        to: format.date(last.day, 'month'),
      });
  return <Banner testID="parts" icon="calendar-outline" message={message} />;
}

interface SpreadFieldsProps {
  form: ExpenseForm;
  /** It has been saved before, and so may have come to an end. */
  canEnd: boolean;
  isOpen: boolean;
}

/** Whether an expense counts at once, or month by month. */
export function SpreadFields({
  form: { control, setValue, getValues },
  canEnd,
  isOpen,
}: SpreadFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [date, endedOn] = useWatch({ control, name: ['date', 'endedOn'] });
  const [way, setWay] = useState(() => wayOf(getValues()));
  const edited = { shouldDirty: true };

  function choose(chosen: Way): void {
    if (chosen === way) return;
    setWay(chosen);
    setValue('months', USUAL_MONTHS[chosen], edited);
    setValue('equipment', chosen === 'equipment', edited);
    if (chosen === 'once') setValue('endedOn', null, edited);
  }

  const title = t('expenses.spread.title');
  return (
    <Folded
      title={title}
      summary={t('expenses.spread.once')}
      isForcedOpen={isOpen || way !== 'once'}
    >
      <ChipGroup label={title}>
        {(Object.keys(USUAL_MONTHS) as Way[]).map((each) => (
          <Chip
            key={each}
            role="radio"
            label={t(`expenses.spread.${each}`)}
            selected={each === way}
            onPress={() => choose(each)}
          />
        ))}
      </ChipGroup>
      {way !== 'once' && (
        <>
          <QuantityField
            control={control}
            name="months"
            label={t(`expenses.spread.${way}Months`)}
            unit={t('expenses.spread.months')}
          />
          {canEnd && (
            <SwitchRow
              label={t(`expenses.spread.${way}Ended`)}
              value={endedOn !== null}
              onChange={(hasEnded) => setValue('endedOn', hasEnded ? today : null, edited)}
            />
          )}
          {endedOn !== null && (
            <DateField
              control={control}
              name="endedOn"
              label={t('expenses.spread.endedOn')}
              min={date}
            />
          )}
          <PartsPreview control={control} />
        </>
      )}
    </Folded>
  );
}
