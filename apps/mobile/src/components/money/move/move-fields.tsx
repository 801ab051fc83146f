import { isContactKind } from '@cashier/core';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, MoneyField, TextField, useBoundField } from '@/components/form';
import { Folded } from '@/components/ui';
import { useCan, useToday } from '@/stores/session';
import { CountOrder } from '../count-order';
import { DueDateInput } from '../due-date-input';
import { AmountField } from './amount-field';
import { EndField } from './end-field';
import { OutcomeRows } from './outcome-rows';
import type { MoveForm } from './use-move-form';

interface MoveFieldsProps {
  move: MoveForm;
  /** The person is named elsewhere, and is not asked for. */
  hasPerson?: boolean;
  onSubmit?: () => void;
}

export function MoveFields({ move, hasPerson, onSubmit }: MoveFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isManager = useCan('recordMoney');
  const { form, act, rules, count, outcomes } = move;
  const { control } = form;
  const dueDate = useBoundField({ control, name: 'dueDate' });
  const [amount, date, fee, note] = useWatch({ control, name: ['amount', 'date', 'fee', 'note'] });
  const { errors } = useFormState({ control });
  const ends = (['from', 'to'] as const).map((name) => ({
    name,
    isPerson: isContactKind(rules[name][0]),
  }));
  const fieldsOf = (people: boolean): ReactElement[] =>
    ends
      .filter(({ isPerson }) => isPerson === people)
      .map(({ name }) => <EndField key={name} move={move} name={name} />);

  const feeKind = isManager ? rules.fee : undefined;
  const feeField = feeKind && (
    <MoneyField
      emptyIsZero
      control={control}
      name="fee"
      label={t(`money.move.${feeKind}`)}
      hint={t(`money.move.${feeKind}Hint`)}
    />
  );
  const noteField = <TextField control={control} name="note" label={t('money.move.note')} />;
  const leadsWithFee = act === 'repay' || act === 'transfer';
  const leadsWithNote = act === 'income';
  const isUnusual =
    date !== today || (!leadsWithNote && Boolean(note)) || (!leadsWithFee && Boolean(fee));
  return (
    <>
      {!hasPerson && fieldsOf(true)}
      <AmountField move={move} onSubmit={onSubmit} />
      {act === 'repay' && feeField}
      {fieldsOf(false)}
      {act === 'transfer' && feeField}
      {leadsWithNote && noteField}
      {rules.fallsDue && (
        <DueDateInput
          day={today}
          value={dueDate.value as string | null}
          error={dueDate.error}
          onChange={dueDate.onChange}
        />
      )}
      <Folded
        hideTitleWhenOpen
        title={t('money.move.more')}
        summary={t(isManager ? 'money.move.dateAndNote' : 'money.move.noteAlone')}
        isForcedOpen={isUnusual || Boolean(errors.date)}
      >
        {isManager && (
          <DateField control={control} name="date" label={t('money.move.date')} max={today} />
        )}
        {count && (
          <CountOrder
            count={count}
            isAfter={count.isAfter}
            onChange={(isAfter) => form.setValue('isAfterCount', isAfter)}
          />
        )}
        {!leadsWithFee && feeField}
        {!leadsWithNote && noteField}
      </Folded>
      <OutcomeRows outcomes={outcomes} hasAmount={Boolean(amount)} />
    </>
  );
}
