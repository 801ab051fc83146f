import { expenseCategoryKey, RuleError, savedExpenseFields } from '@cashier/core';
import { loadCounters, saveCounters } from '../books/counters';
import { Rollups } from '../books/rollups';
import { insertOrReplace } from '../db/upsert';
import { prepared } from '../db/prepared';
import type { Handlers, Item, Push } from '../changes/push-context';
import type { ExpenseRow } from './tables';

const findExpense = prepared((db, p: { businessId: string; id: string }) =>
  db
    .selectFrom('expenses')
    .selectAll()
    .where('businessId', '=', p.businessId)
    .where('id', '=', p.id),
);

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
  ['date', 'category', 'categoryKey', 'amount', 'leftOut', 'note', 'deleted', 'changeSeq'],
);

async function storeExpense(
  { db, business, changeSeq }: Push,
  current: ExpenseRow | undefined,
  saved: Omit<ExpenseRow, 'arrival' | 'changeSeq'>,
): Promise<void> {
  const counters = await loadCounters(db, business.id);
  const row = { ...saved, arrival: current?.arrival ?? ++counters.arrivals, changeSeq };
  const rollups = new Rollups(counters, business.timeZone);
  if (current) rollups.addExpense(current, -1);
  rollups.addExpense(row);
  await writeExpenses(db, [row]);
  await rollups.write(db);
  await saveCounters(db, counters);
}

async function saveExpense(push: Push, { payload }: Item<'expense.save'>): Promise<void> {
  const key = { businessId: push.business.id, id: payload.id };
  const [current] = await findExpense(push.db, key);
  const fields = savedExpenseFields(current, payload);
  const categoryKey = expenseCategoryKey(fields.category);
  // "Sewa" and "sewa" are one category, spelt as it is already in use.
  const [inUse] = await findSpelling(push.db, { ...key, categoryKey });
  await storeExpense(push, current, {
    ...key,
    ...fields,
    category: inUse?.category ?? fields.category,
    categoryKey,
    memberId: current?.memberId ?? push.member.id,
    deleted: current?.deleted ?? 0,
  });
}

async function deleteExpense(push: Push, { payload }: Item<'expense.delete'>): Promise<void> {
  const [current] = await findExpense(push.db, { businessId: push.business.id, id: payload.id });
  if (!current) throw new RuleError('unknown_expense', 'id');
  await storeExpense(push, current, { ...current, deleted: 1 });
}

export const expenseHandlers = {
  'expense.save': { applyOne: saveExpense },
  'expense.delete': { applyOne: deleteExpense },
} satisfies Handlers;
