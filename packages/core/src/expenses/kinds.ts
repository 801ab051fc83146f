import { z } from 'zod';
import { itemKind, itsId, keepsMeaning, noRecord, noRecords } from '../changes/kind';
import { idField } from '../input/fields';
import { recordOfPlace } from '../money/places';
import { isDrawerExpense } from '../shifts/drawer';
import { expensePayload } from './saves';

export const expenseKinds = {
  'expense.save': itemKind(expensePayload, {
    needs: {
      of: (expense) =>
        isDrawerExpense(expense) && !expense.enteredAt ? 'runShift' : 'recordExpenses',
    },
    changes: itsId,
    refersTo: (expense) => [
      recordOfPlace(expense.paidFrom),
      isDrawerExpense(expense) ? expense.shiftId : null,
    ],
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: ['expense'],
  }),
  'expense.delete': itemKind(z.object({ id: idField }), {
    needs: 'recordExpenses',
    changes: itsId,
    refersTo: noRecords,
    undoes: itsId,
    redefines: keepsMeaning,
    paid: false,
    posts: ['expense'],
  }),
};
