import { z } from 'zod';
import { itemKind, itsId, keepsMeaning, noRecord, noRecords } from '../changes/kind';
import { idField, moneyField, noteField } from '../input/fields';

const openPayload = z.object({ id: idField, float: moneyField, deviceId: idField.nullish() });
const closePayload = z.object({ id: idField, counted: moneyField, note: noteField.nullish() });

export const shiftKinds = {
  'shift.open': itemKind(openPayload, {
    needs: 'runShift',
    changes: itsId,
    refersTo: noRecords,
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: [],
  }),
  'shift.float': itemKind(openPayload.omit({ deviceId: true }), {
    needs: 'manageShifts',
    changes: itsId,
    refersTo: noRecords,
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: ['shift'],
  }),
  'shift.close': itemKind(closePayload, {
    needs: 'runShift',
    changes: itsId,
    refersTo: noRecords,
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: ['shift'],
  }),
};
