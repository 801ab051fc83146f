import { z } from 'zod';
import { itemKind, itsId, keepsMeaning, noRecord, noRecords } from '../changes/kind';
import { idField } from '../input/fields';
import { expenseFields } from './saves';

export const expenseKinds = {
  'expense.save': itemKind(expenseFields.partial().extend({ id: idField }), {
    needs: 'recordExpenses',
    changes: itsId,
    refersTo: noRecords,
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
