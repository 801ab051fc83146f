import {
  NO_MONEY,
  postingsOf,
  RuleError,
  savedAccountFields,
  savedContactFields,
  type MoneyCount,
  type MoneyMove,
} from '@cashier/core';
import type { ChangeItem } from '../outbox/item';
import type { Draft } from '../records/draft';
import type { Effects } from '../records/effect';
import { cancelRefund } from '../refunds/effects';
import { shiftDebts } from './debts';

type MoneyKind = 'contact.save' | 'account.save' | 'money.move' | 'money.count' | 'money.cancel';

function cancel(draft: Draft, id: string, cancelReason: string | null): void {
  const [move, count] = [draft.get('moneyMoves', id), draft.get('moneyCounts', id)];
  if (count && !count.cancelled)
    draft.put('moneyCounts', { ...count, cancelled: true, cancelReason });
  if (!move || move.cancelled) return;
  shiftDebts(draft, postingsOf('moneyMove', move), -1);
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
  if (replaced?.cancelled) throw new RuleError('already_corrected', 'replaces');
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
  },

  'money.move'(item, { draft }) {
    const { id, from, to, amount, fee, note, dueDate } = item.payload;
    // A pull may have brought the move that another tab has just sent.
    if (draft.get('moneyMoves', id)) return;
    const rest = { fee: fee ?? NO_MONEY, note: note ?? '', dueDate: dueDate ?? null };
    const move = { ...begin(draft, 'moneyMoves', item), from, to, amount, ...rest };
    draft.put('moneyMoves', move);
    shiftDebts(draft, postingsOf('moneyMove', move), 1, move.dueDate);
  },

  'money.count'(item, { draft }) {
    const { id, accountId, counted, asLoss } = item.payload;
    if (draft.get('moneyCounts', id)) return;
    const found = { accountId, counted, asLoss: Boolean(asLoss), difference: null };
    draft.put('moneyCounts', { ...begin(draft, 'moneyCounts', item), ...found });
  },

  'money.cancel'({ payload: { id, reason } }, { draft }) {
    cancel(draft, id, reason);
    cancelRefund(draft, id, reason);
  },
};
