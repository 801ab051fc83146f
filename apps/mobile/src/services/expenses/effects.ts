import {
  coversAnswerIn,
  expenseCategoryKey,
  savedExpenseFields,
  shiftIdAfter,
} from '@cashier/core';
import { book } from '../money/book';
import { expenseBooking } from '../money/bookings';
import type { Effects } from '../records/effect';

export const expenseEffects: Effects<'expense.save' | 'expense.delete'> = {
  'expense.save'({ payload, businessId, memberId, createdAt }, { draft, utcOffsetMinutes }) {
    const current = draft.get('expenses', payload.id);
    const first = { id: payload.id, businessId, memberId, deleted: false, leftOut: 0 as const };
    const fields = {
      ...savedExpenseFields(current, payload),
      shiftId: shiftIdAfter(payload, current),
    };
    const saved = {
      ...(current ?? { ...first, enteredAt: payload.enteredAt ?? createdAt }),
      ...fields,
    };
    draft.put('expenses', saved);
    if (current) book(draft, expenseBooking(current, utcOffsetMinutes), -1);
    book(draft, expenseBooking(saved, utcOffsetMinutes), 1);
    const covers = coversAnswerIn(payload);
    if (covers === undefined) return;
    draft.put('coversAnswers', { id: expenseCategoryKey(fields.category), businessId, covers });
  },

  'expense.delete'({ payload }, { draft, utcOffsetMinutes }) {
    const expense = draft.get('expenses', payload.id);
    if (!expense) return;
    draft.put('expenses', { ...expense, deleted: true });
    book(draft, expenseBooking(expense, utcOffsetMinutes), -1);
  },
};
