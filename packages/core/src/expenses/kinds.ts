import { z } from 'zod';
import { itemKind, itsId, noRecord, noRecords } from '../changes/kind';
import {
  dateField,
  idField,
  moneyField,
  nameField,
  noteField,
  positiveMoneyField,
} from '../input/fields';

const expensePayload = z.object({
  id: idField,
  date: dateField,
  category: nameField,
  amount: positiveMoneyField,
  leftOut: moneyField.optional(),
  note: noteField.optional(),
});

export const expenseKinds = {
  'expense.save': itemKind(expensePayload, {
    needs: 'recordExpenses',
    changes: itsId,
    refersTo: noRecords,
    undoes: noRecord,
    posts: ['expense'],
  }),
  'expense.delete': itemKind(z.object({ id: idField }), {
    needs: 'recordExpenses',
    changes: itsId,
    refersTo: noRecords,
    undoes: itsId,
    posts: ['expense'],
  }),
};
