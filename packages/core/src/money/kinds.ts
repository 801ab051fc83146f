import { z } from 'zod';
import type { Permission } from '../business/roles';
import { itemKind, itsId, keepsMeaning, noRecord, noRecords, undoPayload } from '../changes/kind';
import {
  dateField,
  idField,
  instantField,
  moneyField,
  noteField,
  positiveMoneyField,
  refusedAs,
} from '../input/fields';
import { isDrawerMove } from '../shifts/drawer';
import { accountField, placeField, recordOfPlace } from './places';
import { isCollection } from './records';
import { contactFields, moneyAccountFields } from './saves';

const recordFields = { id: idField, at: instantField.nullish(), replaces: idField.nullish() };

export const moneyMoveFields = z.object({
  from: placeField,
  to: placeField.refine((place) => place !== 'income', refusedAs('invalid_place')),
  amount: positiveMoneyField,
  /** Taken off what arrives. */
  fee: moneyField.nullish(),
  note: noteField.nullish(),
  dueDate: dateField.nullish(),
});

const movePayload = moneyMoveFields
  .extend({ ...recordFields, shiftId: idField.nullish() })
  .refine(({ from, to }) => from !== to, { ...refusedAs('same_place'), path: ['to'] })
  .refine(({ amount, fee }) => (fee ?? 0) <= amount, {
    ...refusedAs('fee_above_payment'),
    path: ['fee'],
  });

const countPayload = z.object({
  ...recordFields,
  accountId: accountField,
  counted: moneyField,
  asLoss: z.boolean().nullish(),
});

function neededToMove(move: z.output<typeof movePayload>, createdAt?: string): Permission {
  const isDated = Boolean(move.at) && Date.parse(move.at ?? '') !== Date.parse(createdAt ?? '');
  if (isDated || move.replaces || move.fee) return 'recordMoney';
  if (isCollection(move)) return 'collectDebts';
  return isDrawerMove(move) ? 'runShift' : 'recordMoney';
}

export const moneyKinds = {
  'contact.save': itemKind(contactFields.partial().extend({ id: idField }), {
    needs: {
      of: ({ kind = 'customer', archived }) =>
        kind === 'customer' && !archived ? 'collectDebts' : 'recordMoney',
    },
    changes: itsId,
    refersTo: noRecords,
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: [],
  }),
  'account.save': itemKind(moneyAccountFields.partial().extend({ id: accountField }), {
    needs: 'editMoneyAccounts',
    changes: itsId,
    refersTo: noRecords,
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: [],
  }),
  'money.move': itemKind(movePayload, {
    needs: { of: neededToMove },
    changes: itsId,
    refersTo: (move) => [
      recordOfPlace(move.from),
      recordOfPlace(move.to),
      move.replaces,
      isDrawerMove(move) ? move.shiftId : null,
    ],
    undoes: ({ replaces }) => replaces,
    redefines: keepsMeaning,
    paid: false,
    posts: ['moneyMove'],
  }),
  'money.count': itemKind(countPayload, {
    needs: 'recordMoney',
    changes: itsId,
    refersTo: ({ accountId, replaces }) => [recordOfPlace(accountId), replaces],
    undoes: ({ replaces }) => replaces,
    redefines: keepsMeaning,
    paid: false,
    posts: ['moneyCount'],
  }),
  'money.cancel': itemKind(undoPayload, {
    needs: 'recordMoney',
    changes: itsId,
    refersTo: noRecords,
    undoes: itsId,
    redefines: keepsMeaning,
    paid: false,
    posts: ['moneyMove', 'moneyCount', 'refund'],
  }),
};
