import {
  NO_MONEY,
  RuleError,
  savedAccountFields,
  savedContactFields,
  shiftIdAfter,
  sumFigures,
  type MoneyCount,
  type MoneyMove,
  type PlaceBalance,
} from '@cashier/core';
import type { ChangeItem } from '../outbox/item';
import type { Draft } from '../records/draft';
import type { Effects } from '../records/effect';
import { cancelRefund } from '../refunds/effects';
import { book, heldCounts } from './book';
import { countBooking, moveBooking } from './bookings';

type MoneyKind = 'contact.save' | 'account.save' | 'money.move' | 'money.count' | 'money.cancel';

/** A new account has no balance yet, and nor has a device that was updated while offline. */
function openBalance(draft: Draft, id: string, businessId: string): PlaceBalance {
  const held = draft.get('balances', id) ?? { id, businessId, balance: NO_MONEY, countedAt: null };
  draft.put('balances', held);
  return held;
}

/** The device may not hold the count before one that is cancelled. The next pull tells. */
function noteLatestCount(draft: Draft, { accountId, at }: MoneyCount): void {
  const held = draft.get('balances', accountId);
  if (!held || (held.countedAt ?? '') > at) return;
  draft.put('balances', { ...held, countedAt: heldCounts(draft, accountId).at(-1)?.at ?? null });
}

function cancel(draft: Draft, id: string, cancelReason: string | null): void {
  const [move, count] = [draft.get('moneyMoves', id), draft.get('moneyCounts', id)];
  if (count && !count.cancelled) {
    draft.put('moneyCounts', { ...count, cancelled: true, cancelReason });
    book(draft, countBooking(count), -1);
    noteLatestCount(draft, count);
  }
  if (!move || move.cancelled) return;
  book(draft, moveBooking(move), -1);
  draft.put('moneyMoves', { ...move, cancelled: true, cancelReason });
}

/** Cancels the record that the item replaces, and answers the fields that every money record has. */
function begin(
  draft: Draft,
  table: 'moneyMoves' | 'moneyCounts',
  {
    payload,
    businessId,
    memberId,
    createdAt,
  }: ChangeItem<'money.move'> | ChangeItem<'money.count'>,
): Pick<MoneyMove, keyof MoneyMove & keyof MoneyCount> {
  const { id, replaces = null } = payload;
  const replaced = replaces ? draft.get(table, replaces) : undefined;
  if (replaced?.cancelled) throw new RuleError('already_cancelled', 'replaces');
  if (replaced) cancel(draft, replaced.id, null);
  const at = new Date(payload.at ?? replaced?.at ?? createdAt).toISOString();
  return { id, businessId, memberId, at, replaces, cancelled: false, cancelReason: null };
}

export const moneyEffects: Effects<MoneyKind> = {
  'contact.save'({ payload, businessId }, { draft }) {
    const current = draft.get('contacts', payload.id);
    const first = { id: payload.id, businessId, owes: NO_MONEY, due: [] };
    draft.put('contacts', { ...first, ...current, ...savedContactFields(current, payload) });
  },

  'account.save'({ payload, businessId }, { draft }) {
    const fields = savedAccountFields(draft.get('accounts', payload.id), payload);
    draft.put('accounts', { id: payload.id, businessId, ...fields });
    openBalance(draft, payload.id, businessId);
  },

  'money.move'(item, { draft }) {
    const { id, from, to, amount, fee, note, dueDate } = item.payload;
    // A pull may have brought the move that another tab has just sent.
    if (draft.get('moneyMoves', id)) return;
    const rest = { fee: fee ?? NO_MONEY, note: note ?? '', dueDate: dueDate ?? null };
    const shiftId = shiftIdAfter(
      item.payload,
      draft.get('moneyMoves', item.payload.replaces ?? ''),
    );
    const move = { ...begin(draft, 'moneyMoves', item), from, to, amount, shiftId, ...rest };
    draft.put('moneyMoves', move);
    book(draft, moveBooking(move), 1);
  },

  'money.count'(item, { draft }) {
    const { id, accountId, counted, asLoss, replaces } = item.payload;
    if (draft.get('moneyCounts', id)) return;
    const replaced = draft.get('moneyCounts', replaces ?? '');
    const { balance, countedAt } = openBalance(draft, accountId, item.businessId);
    const held = replaced ? replaced.counted - (replaced.difference ?? 0) : balance;
    const [difference, isFirst] = [sumFigures(counted, -held), replaced?.isFirst ?? !countedAt];
    const found = { accountId, counted, asLoss: Boolean(asLoss), isFirst, difference };
    const count = { ...begin(draft, 'moneyCounts', item), ...found };
    draft.put('moneyCounts', count);
    book(draft, countBooking(count), 1);
    noteLatestCount(draft, count);
  },

  'money.cancel'({ payload: { id, reason } }, { draft }) {
    cancel(draft, id, reason);
    cancelRefund(draft, id, reason);
  },
};
