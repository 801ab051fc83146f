import { randomUUID } from 'node:crypto';
import { expenseCategoryKey } from '@cashier/core';
import { expect, it } from 'vitest';
import { bookkeeper } from '../testing/bookkeeper';
import { testServer } from '../testing/server';
import { openShop } from '../testing/shop';
import { STORED_ANSWERS, storedClient, storedServer } from '../testing/stored-shop';

const newShop = async () => bookkeeper(await openShop(await testServer()));

it('moves an edited expense to its new date, on every device', async () => {
  const shop = await newShop();
  const fields = { date: '2026-01-15', category: 'Gas', amount: 100 };
  const id = await shop.record('expense.save', { ...fields, note: 'Tabung' });
  const { cursor } = await shop.client.pullFrom();
  await shop.record('expense.save', { ...fields, id, date: '2025-12-31', amount: 250 });
  expect((await shop.report('2026-01-01', '2026-01-31')).expenses).toBe(0);
  expect((await shop.report('2025-12-31')).expenses).toBe(250);
  expect((await shop.client.pullFrom(cursor)).changes.expenses).toMatchObject([
    { id, date: '2025-12-31', note: 'Tabung' },
  ]);
});

it('keeps a deleted expense out of the books, even if an offline edit follows', async () => {
  const shop = await newShop();
  const id = await shop.spend(100);
  await shop.record('expense.delete', { id });
  await shop.record('expense.save', { id, date: '2026-01-15', category: 'Gas', amount: 5 });
  expect(await shop.report()).toMatchObject({ expenses: 0, expenseBreakdown: [] });
  expect(await shop.list('/expenses')).toEqual([]);
  expect((await shop.client.pull()).expenses).toMatchObject([{ id, deleted: true }]);
  await expect(shop.record('expense.delete', { id: randomUUID() })).rejects.toThrow(
    'unknown_expense',
  );
});

it('files one category together however it is typed, and pages through it', async () => {
  const shop = await newShop();
  for (let time = 0; time < 18; time++) {
    for (const category of ['Sewa', ' SEWA ', 'rent']) await shop.spend(10, category);
  }
  await shop.spend(7, 'Gas');
  expect((await shop.report()).expenseBreakdown).toEqual([
    { category: 'Sewa', amount: 540 },
    { category: 'Gas', amount: 7 },
  ]);
  expect(new Set((await shop.list('/expenses?category=sewa')).map(({ id }) => id)).size).toBe(54);
});

it('takes what 0.1.0 left out of an expense as a part that covers extra costs', async () => {
  const shop = await newShop();
  const fields = { date: '2026-01-15', category: 'Gaji', amount: 800, leftOut: 200 };
  const id = await shop.record('expense.save', fields);
  await shop.record('expense.save', { ...fields, id, note: 'Minggu 2' });
  await shop.record('expense.save', { ...fields, leftOut: 0 });
  expect(await shop.list('/expenses')).toMatchObject([
    { amount: 800, covers: null },
    { id, amount: 1_000, covers: 'extra' },
  ]);
});

it('turns what a stored expense left out into one that covers extra costs', async () => {
  const owner = storedClient(await storedServer(), 'owner');
  const stored = STORED_ANSWERS.stored.expenses.filter(({ leftOut }) => leftOut > 0);
  const covering = (await bookkeeper(owner).list('/expenses')).filter(({ covers }) => covers);
  expect(stored).not.toEqual([]);
  expect(covering).toMatchObject(
    stored.map(({ id, amount, leftOut }) => ({
      id,
      amount: amount + leftOut,
      covers: 'extra',
      paidFrom: 'owner',
    })),
  );
  expect((await owner.pull()).coversAnswers).toContainEqual(
    expect.objectContaining({ id: expenseCategoryKey(stored[0].category), covers: 'extra' }),
  );
});
