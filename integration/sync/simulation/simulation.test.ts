import { TABLE_NAMES, weekEnding } from '@cashier/core';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { keyOf } from '@/services/records/tables';
import { idsOf, salesInBooks } from '../support/shop';
import { disturbNetwork, MISHAPS, step } from './mishaps';
import { World } from './world';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 25);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const STEPS = 150;

const totals = new Map<string, number>();
const count = (name: string, more: number) => totals.set(name, (totals.get(name) ?? 0) + more);

/** The faults stop, and each member signs in at their till until nothing is left to send. */
async function calmDown(world: World): Promise<void> {
  for (const echo of world.echoes.splice(0)) await echo();
  for (let round = 0; round < 3; round++) {
    for (const till of world.tills) {
      const { phone } = till;
      phone.network.heal();
      phone.disk.beforeWrite = undefined;
      if (!phone.isAlive) await phone.restart();
      for (const user of till.staff) {
        await phone.sync();
        if (phone.session.member?.id !== user.member.id) await phone.signIn(user);
        if (till.unconfirmed) await world.sell(till);
        for (const { id, refused } of phone.unsent) if (refused) await phone.app.sync.retry(id);
        await phone.sync();
      }
    }
  }
}

async function expectEachSaleOnce(world: World): Promise<void> {
  const books = await salesInBooks(world.owner);
  expect(idsOf(books)).toEqual([...world.confirmed.keys()].sort());
  expect(new Set(books.map(({ number }) => number)).size).toBe(books.length);
  for (const sale of books) {
    const { cart, number, memberId } = world.confirmed.get(sale.id)!;
    expect(sale).toMatchObject({ number, memberId, total: cart.total });
  }

  const { from, to } = weekEnding('2026-01-17');
  const report = await world.owner.get(`/reports?from=${from}&to=${to}`);
  const completed = books.filter(({ status }) => status === 'completed');
  expect(report.collected).toBe(completed.reduce((sum, { total }) => sum + total, 0));

  // A restored backup loses the deliveries made since.
  if (world.wasRestored) return;
  expect(idsOf(books.filter(({ status }) => status === 'voided'))).toEqual(
    [...world.voided].sort(),
  );
  const { products } = await world.owner.pull();
  expect(products.find(({ id }) => id === world.teaId)?.stockQty).toBe(world.teaLeft());
}

async function expectTillsEqualServer(world: World): Promise<void> {
  const byKey = (rows: readonly any[]) => Object.fromEntries(rows.map((row) => [keyOf(row), row]));
  for (const { phone, staff } of world.tills) {
    const server = await staff.at(-1)!.pull();
    for (const from of ['memory', 'storage']) {
      if (from === 'storage') await phone.restart();
      for (const table of TABLE_NAMES) {
        expect(byKey(phone.records[table].list()), `${table} in ${from}`).toEqual(
          byKey(server[table]),
        );
      }
      expect(phone.disk.keys('outbox/')).toEqual([]);
    }
  }
}

test.each(Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index))(
  'seed %d: each confirmed sale is in the books once, and each till equals the server',
  async (seed) => {
    const world = new World(seed);
    await world.open();
    onTestFinished(() => world.server.close());
    for (const till of world.tills) disturbNetwork(world, till);
    for (let taken = 0; taken < STEPS; taken++) await step(world);
    await calmDown(world);

    await expectEachSaleOnce(world);
    await expectTillsEqualServer(world);
    count('confirmed sales', world.confirmed.size);
    world.faults.forEach((times, name) => count(name, times));
  },
);

test.skipIf(SEEDS < 20)('the seeds meet every kind of mishap', () => {
  expect([...totals.keys()]).toEqual(expect.arrayContaining(MISHAPS));
});

afterAll(() => {
  if (process.env.SIMULATION_SEEDS) console.table(Object.fromEntries(totals));
});
