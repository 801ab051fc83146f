import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { salesInBooks } from '../support/shop';
import { calmDown } from './calm';
import {
  expectDatesKnownOrListed,
  expectEachSaleOnce,
  expectEveryChange,
  expectTillsEqualServer,
} from './expectations';
import { disturbNetwork, MISHAPS, step } from './mishaps';
import { setPins } from './pins';
import { expectEachShift } from './shifts';
import { World } from './world';

// A seed signs in some fifty times, which at Argon2's real cost would be half of its work.
vi.mock('@node-rs/argon2', async (original) => {
  const argon2 = await original<typeof import('@node-rs/argon2')>();
  const hash = (password: string) => argon2.hash(password, { memoryCost: 8, timeCost: 1 });
  return { ...argon2, hash };
});

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 25);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const STEPS = 150;

const totals = new Map<string, number>();
const count = (name: string, more: number) => totals.set(name, (totals.get(name) ?? 0) + more);

test.each(Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index))(
  'seed %d: all that was confirmed is in the books once, and each till equals the server',
  async (seed) => {
    const world = new World(seed);
    await world.open();
    onTestFinished(() => world.server.close());
    if (seed % 2 === 1) await setPins(world);
    for (const till of world.tills) disturbNetwork(world, till);
    for (let taken = 0; taken < STEPS; taken++) await step(world);
    await calmDown(world);

    const books = await salesInBooks(world.owner);
    expectEachSaleOnce(world, books);
    await expectDatesKnownOrListed(world, books);
    await expectEachShift(world);
    await expectEveryChange(world);
    await expectTillsEqualServer(world);
    count('confirmed sales', world.confirmed.size);
    count('other confirmed changes', world.changes.length);
    world.faults.forEach((times, name) => count(name, times));
  },
);

test.skipIf(SEEDS < 20)('the seeds meet every kind of mishap', () => {
  expect([...totals.keys()]).toEqual(expect.arrayContaining(MISHAPS));
});

afterAll(() => {
  if (process.env.SIMULATION_SEEDS) console.table(Object.fromEntries(totals));
});
