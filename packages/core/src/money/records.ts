import { z } from 'zod';
import { can } from '../business/roles';
import { everyRow, syncedTable } from '../changes/synced-table';
import { moneyFigure } from '../input/fields';
import { PAYMENT_METHODS } from '../sales/records';
import { localDateAt } from '../time/periods';
import { CONTACT_KINDS, placeKindOf } from './places';

const text = z.string();

const dues = z.array(z.object({ dueDate: text, amount: moneyFigure }));
const standing = z.object({ balance: moneyFigure, due: dues });

const contactSchema = z.object({
  id: text,
  businessId: text,
  name: text,
  phone: text,
  /** The list that offers them. Any contact can have any place. */
  kind: z.enum(CONTACT_KINDS),
  archived: z.boolean(),
  /** As a customer. Below zero, it is their deposit. */
  owes: moneyFigure,
  /** The parts of `owes` that have a due date, the earliest first. */
  due: dues,
  /** What the shop owes them, in each way that is not 0. */
  owed: z.object({ supplier: standing.optional(), lender: standing.optional() }).optional(),
});

/** What a money account holds, or under the id `tax` the sales tax, which is below 0 while owed. */
const placeBalanceSchema = z.object({
  id: text,
  businessId: text,
  balance: moneyFigure,
  /** Its latest count. */
  countedAt: text.nullable(),
});

/** An added money account, or a standard one whose name or fee was changed. */
const moneyAccountSchema = z.object({
  id: text,
  businessId: text,
  /** Empty for a standard account that keeps its usual name. */
  name: text,
  /** The payment method that offers it at the till. */
  method: z.enum(PAYMENT_METHODS).nullable(),
  feePct: z.number(),
  archived: z.boolean(),
});

const moneyRecordSchema = z.object({
  id: text,
  businessId: text,
  memberId: text,
  /** When it stands in the books. */
  at: text,
  replaces: text.nullable(),
  /** A record that another replaces is cancelled too, with no reason. */
  cancelled: z.boolean(),
  cancelReason: text.nullable(),
});

export const moneyMoveSchema = moneyRecordSchema.extend({
  from: text,
  to: text,
  amount: moneyFigure,
  fee: moneyFigure,
  note: text,
  dueDate: text.nullable(),
  shiftId: text.nullish(),
});

export const moneyCountSchema = moneyRecordSchema.extend({
  accountId: text,
  counted: moneyFigure,
  asLoss: z.boolean(),
  /** No count of the account stands before it, so what it found is the opening balance. */
  isFirst: z.boolean(),
  /** What was counted, less what the books held. Null where that is not known yet. */
  difference: moneyFigure.nullable(),
});

export type Contact = z.infer<typeof contactSchema>;
export type Due = Contact['due'][number];
export type DebtStanding = z.infer<typeof standing>;
export type PlaceBalance = z.infer<typeof placeBalanceSchema>;
export type MoneyAccount = z.infer<typeof moneyAccountSchema>;
export type MoneyMove = z.infer<typeof moneyMoveSchema>;
export type MoneyCount = z.infer<typeof moneyCountSchema>;

/** A customer pays an instalment or a deposit: a move that any cashier may make. */
export function isCollection({ from, to }: Pick<MoneyMove, 'from' | 'to'>): boolean {
  return placeKindOf(from) === 'customer' && placeKindOf(to) === 'money';
}

export const contactTable = syncedTable(contactSchema, {
  seenBy: 'seeShop',
  seesRow: ({ kind }, { role }) => kind === 'customer' || can(role, 'seeBooks'),
  dayOf: null,
  fields: {
    id: 'seeShop',
    businessId: 'seeShop',
    name: 'seeShop',
    phone: 'seeShop',
    kind: 'seeShop',
    archived: 'seeShop',
    owes: 'seeShop',
    due: { dueDate: 'seeShop', amount: 'seeShop' },
    owed: 'seeBooks',
  },
});

export const balanceTable = syncedTable(placeBalanceSchema, {
  seenBy: 'seeBooks',
  seesRow: everyRow,
  dayOf: null,
  fields: { id: 'seeBooks', businessId: 'seeBooks', balance: 'seeBooks', countedAt: 'seeBooks' },
});

export const moneyAccountTable = syncedTable(moneyAccountSchema, {
  seenBy: 'seeShop',
  seesRow: everyRow,
  dayOf: null,
  fields: {
    id: 'seeShop',
    businessId: 'seeShop',
    name: 'seeShop',
    method: 'seeShop',
    feePct: 'seeShop',
    archived: 'seeShop',
  },
});

export const moneyMoveTable = syncedTable(moneyMoveSchema, {
  seenBy: 'seeShop',
  seesRow: (move, { id, role }) =>
    can(role, 'seeBooks') || (move.memberId === id && isCollection(move)),
  dayOf: ({ at }, utcOffsetMinutes) => localDateAt(at, utcOffsetMinutes),
  fields: {
    id: 'seeShop',
    businessId: 'seeShop',
    memberId: 'seeShop',
    at: 'seeShop',
    replaces: 'seeShop',
    cancelled: 'seeShop',
    cancelReason: 'seeShop',
    from: 'seeShop',
    to: 'seeShop',
    amount: 'seeShop',
    fee: 'seeShop',
    note: 'seeShop',
    dueDate: 'seeShop',
    shiftId: 'seeShop',
  },
});

export const moneyCountTable = syncedTable(moneyCountSchema, {
  seenBy: 'seeBooks',
  seesRow: everyRow,
  dayOf: ({ at }, utcOffsetMinutes) => localDateAt(at, utcOffsetMinutes),
  fields: {
    id: 'seeBooks',
    businessId: 'seeBooks',
    memberId: 'seeBooks',
    at: 'seeBooks',
    replaces: 'seeBooks',
    cancelled: 'seeBooks',
    cancelReason: 'seeBooks',
    accountId: 'seeBooks',
    counted: 'seeBooks',
    asLoss: 'seeBooks',
    isFirst: 'seeBooks',
    difference: 'seeBooks',
  },
});
