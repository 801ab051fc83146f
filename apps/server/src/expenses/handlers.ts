import { isDeepStrictEqual } from 'node:util';
import {
  coversAnswerIn,
  expenseCategoryKey,
  expenseFields,
  expenseParts,
  isDrawerExpense,
  RuleError,
  savedExpenseFields,
  shiftIdAfter,
  type ExpenseFields,
} from '@cashier/core';
import { nextArrival, repost } from '../books/change-books';
import { postExpense } from '../books/post-rows';
import { dayAt } from '../business/time-zone';
import type { Handlers, Item, Push } from '../changes/push-context';
import { findsById } from '../db/find-by-id';
import { prepared } from '../db/prepared';
import { insertOrReplace } from '../db/upsert';
import { toFlag } from '../db/values';
import { Refusal } from '../http/refusal';
import { checkPlace } from '../money/places';
import { isHeldToOwnDrawer, requireOwnShift } from '../shifts/own-drawer';
import { findExpenses, toExpense } from './records';
import type { ExpenseRow } from './tables';

const findSpelling = prepared((db, p: { businessId: string; id: string; categoryKey: string }) =>
  db
    .selectFrom('expenses')
    .select('category')
    .where('businessId', '=', p.businessId)
    .where('categoryKey', '=', p.categoryKey)
    .where('id', '<>', p.id)
    .where('deleted', '=', 0)
    .orderBy('date', 'desc')
    .limit(1),
);

const writeExpenses = insertOrReplace(
  'expenses',
  ['id'],
  [
    ...expenseFields.keyof().options,
    'categoryKey',
    'lastPartOn',
    'shiftId',
    'deleted',
    'changeSeq',
  ],
);
const findAnswers = findsById('coversAnswers');
const writeAnswers = insertOrReplace('coversAnswers', ['id'], ['covers', 'changeSeq']);

async function storeExpense(
  push: Push,
  current: ExpenseRow | undefined,
  saved: ExpenseRow,
): Promise<void> {
  await writeExpenses(push.db, [saved]);
  await repost(push, postExpense, current, saved);
}

/** A cashier adds an expense of today to their own shift, and edits none. False for a repeat. */
async function checkCashiers(
  push: Push,
  { payload, createdAt }: Item<'expense.save'>,
  { date, amount, note }: ExpenseFields,
  current: ExpenseRow | undefined,
): Promise<boolean> {
  const sent = { date, amount, note, shiftId: payload.shiftId, memberId: push.member.id };
  if (current && isDeepStrictEqual(current, { ...current, ...sent })) return false;
  if (current || date !== dayAt(createdAt, push.business.timeZone)) throw new Refusal('forbidden');
  await requireOwnShift(push, payload, createdAt);
  return true;
}

async function saveExpense(push: Push, item: Item<'expense.save'>): Promise<void> {
  const { payload, createdAt } = item;
  const { db, business, member, changeSeq } = push;
  const key = { businessId: business.id, id: payload.id };
  const [current] = await findExpenses(db, business.id, [payload.id]);
  const fields = savedExpenseFields(current && toExpense(current), payload);
  const isCashiers = isHeldToOwnDrawer(push);
  if (isCashiers && !(await checkCashiers(push, item, fields, current))) return;
  await checkPlace(push, payload.paidFrom, 'paidFrom');
  const categoryKey = expenseCategoryKey(fields.category);
  // "Sewa" and "sewa" are one category, spelt as it is already in use.
  const [inUse] = await findSpelling(db, { ...key, categoryKey });
  // Nobody is asked at the drawer what an expense covers, so the category's answer holds.
  const isUnasked = !current && isDrawerExpense(payload) && payload.covers === undefined;
  const [answer] = await findAnswers(db, business.id, isUnasked ? [categoryKey] : []);
  const first = current ?? {
    arrival: await nextArrival(push),
    enteredAt: payload.enteredAt ? Math.min(Date.parse(payload.enteredAt), createdAt) : createdAt,
    memberId: member.id,
    deleted: 0,
  };
  await storeExpense(push, current, {
    ...first,
    ...key,
    ...fields,
    category: inUse?.category ?? fields.category,
    categoryKey,
    covers: answer?.covers ?? fields.covers,
    shiftId: shiftIdAfter(payload, current),
    equipment: toFlag(fields.equipment),
    lastPartOn: (fields.months && expenseParts(fields).at(-1)?.day) || null,
    changeSeq,
  });
  const covers = coversAnswerIn(payload);
  if (covers !== undefined && !isCashiers)
    await writeAnswers(db, [{ ...key, id: categoryKey, covers, changeSeq }]);
}

async function deleteExpense(push: Push, { payload }: Item<'expense.delete'>): Promise<void> {
  const [current] = await findExpenses(push.db, push.business.id, [payload.id]);
  if (!current) throw new RuleError('unknown_expense', 'id');
  await storeExpense(push, current, { ...current, deleted: 1, changeSeq: push.changeSeq });
}

export const expenseHandlers = {
  'expense.save': { applyOne: saveExpense },
  'expense.delete': { applyOne: deleteExpense },
} satisfies Handlers;
