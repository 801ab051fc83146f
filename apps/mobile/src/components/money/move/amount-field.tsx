import {
  debtOf,
  isContactKind,
  negateMoney,
  overdueOn,
  placeKindOf,
  recordOfPlace,
  sumFigures,
  type Money,
  type MoneyAct,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MoneyField } from '@/components/form';
import { Box, Chip, ChipRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useContact } from '@/stores/records';
import { useToday } from '@/stores/session';
import type { MoveForm } from './use-move-form';

const LESSEN_A_DEBT: readonly MoneyAct[] = [
  'collect',
  'giveUp',
  'paySupplier',
  'billForgiven',
  'repay',
  'loanForgiven',
];
const LESSEN_WHAT_IS_AHEAD: readonly MoneyAct[] = ['payOut', 'supplierPaysBack', 'payTax'];

/** The amount, with all that is owed and its overdue part each a tap away. */
export function AmountField({
  move,
  onSubmit,
}: {
  move: MoveForm;
  onSubmit?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { form, act, outcomes } = move;
  const [amount, fee] = useWatch({ control: form.control, name: ['amount', 'fee'] });
  const debt = outcomes.find(({ place }) => placeKindOf(place) !== 'money');
  const kind = placeKindOf(debt?.place ?? '');
  const contact = useContact(recordOfPlace(debt?.place));

  const offers: [label: string, amount: Money][] = [];
  if (debt && LESSEN_WHAT_IS_AHEAD.includes(act))
    offers.push([t('money.move.all'), negateMoney(debt.before)]);
  if (debt && contact && isContactKind(kind) && LESSEN_A_DEBT.includes(act)) {
    const overdue = overdueOn(today, debtOf(contact, kind).due);
    // What the shop pays must also hold the interest or fee, which never reaches the debt.
    const withFee = (part: Money): Money =>
      part > 0 && kind !== 'customer' ? sumFigures(part, fee ?? 0) : part;
    offers.push([t('money.move.all'), withFee(debt.before)]);
    if (overdue < debt.before) offers.push([t('money.due.overdue'), withFee(overdue)]);
  }
  const shown = offers.filter(([, offered]) => offered > 0);
  return (
    <Box className="gap-1">
      <MoneyField
        control={form.control}
        name="amount"
        label={t(act === 'repay' ? 'money.move.amountWithInterest' : 'money.move.amount')}
        onSubmitEditing={onSubmit}
      />
      {shown.length > 0 && (
        <ChipRow wrap>
          {shown.map(([label, offered]) => (
            <Chip
              key={label}
              label={label}
              note={format.money(offered)}
              selected={amount === offered}
              onPress={() =>
                form.setValue('amount', offered, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ChipRow>
      )}
    </Box>
  );
}
