import { NO_MONEY } from '@cashier/core';
import type { Effects } from '../records/effect';

export const expenseEffects: Effects<'expense.save' | 'expense.delete'> = {
  'expense.save'({ payload, businessId, memberId }, { draft }) {
    const current = draft.get('expenses', payload.id);
    const note = payload.note ?? current?.note ?? '';
    const leftOut = payload.leftOut ?? current?.leftOut ?? NO_MONEY;
    const saved = { ...current, ...payload, note, leftOut };
    draft.put('expenses', { businessId, memberId, deleted: false, ...saved });
  },

  'expense.delete'({ payload }, { draft }) {
    const expense = draft.get('expenses', payload.id);
    if (expense) draft.put('expenses', { ...expense, deleted: true });
  },
};
