import {
  actOf,
  actRulesOf,
  besideCount,
  countNear,
  dateField,
  isContactKind,
  MONEY_ACTS,
  moneyMoveFields,
  NO_MONEY,
  noonOn,
  placeKindOf,
  postingsOf,
  RuleError,
  toMoney,
  type ActRules,
  type MoneyAct,
  type MoneyMove,
  type NamedAct,
  type NearCount,
  type Place,
  type PlaceKind,
} from '@cashier/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useZodForm, type ZodForm } from '@/components/form';
import { toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { moveBooking } from '@/services/money/bookings';
import { outcomeFor } from '@/services/money/outcome';
import { rememberPaidFrom, usualPaidFrom } from '@/stores/money-habits';
import { newId, submit } from '@/stores/outbox';
import { records, useBalances, useContacts } from '@/stores/records';
import { now, today } from '@/stores/session';

const schema = moneyMoveFields.extend({ date: dateField, isAfterCount: z.boolean().nullable() });

/** A new act, which may start on an account or a person; or the move that is being corrected. */
export type MoveSubject = { act: NamedAct; place?: Place } | { replaces: MoneyMove };

export interface MoveForm {
  form: ZodForm<typeof schema>;
  act: MoneyAct;
  rules: ActRules;
  /** How each of its two places stands without the move, and with it. */
  outcomes: (NonNullable<ReturnType<typeof outcomeFor>> & { place: Place })[];
  /** A count that the date leaves in doubt, and the side of it that the move now stands on. */
  count: (NearCount & { isAfter: boolean }) | undefined;
  save: (values: z.output<typeof schema>) => Promise<void>;
}

function usualPlace(kinds: readonly PlaceKind[], isSource: boolean): Place {
  const [kind = 'money'] = kinds;
  if (kind !== 'money') return isContactKind(kind) ? '' : kind;
  return isSource && kinds.includes('owner') ? usualPaidFrom() : 'cash';
}

function firstEnds({ from, to }: ActRules, given?: Place): Pick<MoneyMove, 'from' | 'to'> {
  const ends = { from: usualPlace(from, true), to: usualPlace(to, false) };
  if (given) ends[from.includes(placeKindOf(given)) ? 'from' : 'to'] = given;
  return ends.from === ends.to ? { ...ends, to: 'bank' } : ends;
}

export function useMoveForm(subject: MoveSubject): MoveForm {
  'use no memo'; // The outcome is read from the records, which the two hooks below only watch.
  const { t } = useTranslation();
  const format = useFormat();
  const balances = useBalances();
  useContacts();
  const [id] = useState(newId);
  const replaced = 'replaces' in subject ? subject.replaces : undefined;
  const act = 'replaces' in subject ? actOf(subject.replaces) : subject.act;
  const rules = 'replaces' in subject ? actRulesOf(subject.replaces) : MONEY_ACTS[subject.act];
  const { from, to } = replaced ?? firstEnds(rules, 'place' in subject ? subject.place : undefined);
  const [firstDate] = useState(() => (replaced ? format.dayOf(replaced.at) : today()));
  const form = useZodForm(schema, {
    ...{ from, to, date: firstDate, isAfterCount: null },
    amount: replaced?.amount ?? null,
    fee: replaced?.fee ?? NO_MONEY,
    note: replaced?.note ?? '',
    dueDate: replaced?.dueDate ?? null,
  });
  const typed = useWatch({ control: form.control });
  const ends = { from: typed.from ?? '', to: typed.to ?? '' };

  // With its date left alone a move stands now, or where the one that it corrects stood.
  const date = dateField.safeParse(typed.date).data ?? firstDate;
  const present = new Date(now()).toISOString();
  const onDate = date < today() ? noonOn(date, format.utcOffsetMinutes) : present;
  const near =
    date === firstDate
      ? undefined
      : countNear(balances, Object.values(ends), date, format.utcOffsetMinutes);
  const count = near && { ...near, isAfter: typed.isAfterCount ?? onDate >= near.countedAt };
  const side = count?.isAfter ? 'after' : 'before';
  const placed = count ? besideCount(Date.parse(onDate), side, count.countedAt) : onDate;
  const at = date === firstDate ? undefined : new Date(placed).toISOString();

  const figures = { amount: toMoney(typed.amount ?? 0), fee: toMoney(typed.fee ?? 0) };
  const postings = postingsOf('moneyMove', { ...ends, ...figures, cancelled: false });
  const change = { postings, at: at ?? replaced?.at ?? present, dueDate: null };
  const outcomes = [...new Set(Object.values(ends))].flatMap((place) => {
    const outcome = outcomeFor(records, place, {
      change,
      replaced: replaced && moveBooking(replaced),
    });
    return outcome ? [{ place, ...outcome }] : [];
  });

  async function save({
    date: day,
    isAfterCount: _side,
    ...fields
  }: z.output<typeof schema>): Promise<void> {
    if (day > today()) throw new RuleError('in_the_future', 'date');
    if (rules.writesOff && outcomes.some(({ after }) => after < 0)) {
      throw new RuleError('more_than_owed', 'amount');
    }
    await submit(
      'money.move',
      { id, ...fields, at, replaces: replaced?.id },
      replaced && { moneyMoves: [replaced] },
    );
    if (rules.from.length > 1) rememberPaidFrom(fields.from);
    toast(
      t('money.move.saved', {
        act: t(`money.acts.${act}.name`),
        amount: format.money(fields.amount),
      }),
    );
  }

  return { form, act, rules, outcomes, count, save };
}
