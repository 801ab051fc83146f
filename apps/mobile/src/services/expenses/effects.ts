import { coversAnswerIn, expenseCategoryKey, savedExpenseFields } from '@cashier/core';
import type { Effects } from '../records/effect';

export const expenseEffects: Effects<'expense.save' | 'expense.delete'> = {
  'expense.save'({ payload, businessId, memberId }, { draft }) {
    const current = draft.get('expenses', payload.id);
    const first = { id: payload.id, businessId, memberId, deleted: false };
    const fields = savedExpenseFields(current, payload);
    draft.put('expenses', { ...first, ...current, ...fields });
    const covers = coversAnswerIn(payload);
    if (covers === undefined) return;
    draft.put('coversAnswers', { id: expenseCategoryKey(fields.category), businessId, covers });
  },

  'expense.delete'({ payload }, { draft }) {
    const expense = draft.get('expenses', payload.id);
    if (expense) draft.put('expenses', { ...expense, deleted: true });
  },
};
