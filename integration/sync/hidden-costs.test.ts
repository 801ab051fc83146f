import { randomUUID } from 'node:crypto';
import { tillTokenOf } from '@cashier/core';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { reviewableItems } from '@/services/sync/status';
import { readable } from '../../apps/server/src/testing/readable';
import { dropConnection } from './support/fake-network';
import type { Phone } from './support/phone';
import { BOSS, sharedTill } from './support/shared-till';
import { HOUR, openShop, shopWithPhone } from './support/shop';

test.each(['the cashier', 'the owner'])(
  'the PIN of %s reaches no cost and no full token',
  async (who) => {
    const { phone, server, owner, tea, toAni } = await sharedTill();
    await phone.sell(tea);
    await phone.app.submit('expense.save', {
      id: randomUUID(),
      date: '2026-01-15',
      category: 'Rahasia',
      amount: 1,
    });
    await phone.sync();
    const stored = async () => readable(JSON.stringify(await phone.app.ports.storage.entries('')));
    const SECRETS = /cost\\"|CostPer|cogs|payNote|Rahasia/i;
    expect(await stored()).toMatch(SECRETS);

    async function expectOnlyTheTill() {
      expect(await stored()).not.toMatch(SECRETS);
      expect(
        JSON.stringify([phone.records.products.list(), phone.records.sales.list()]),
      ).not.toMatch(/cost|cogs/i);
      const tokens = [...phone.tokens].filter(([key]) => key.startsWith('tokens.'));
      const all = tokens.flatMap(([, text]) => text.match(/eyJ[\w.-]+/g) ?? []);
      expect(all).toHaveLength(4);
      expect(all.map(tillTokenOf)).toEqual(all);
      await expect(phone.app.submit('product.save', { id: tea.id, price: 1 })).rejects.toThrow();
      await expect(phone.app.pins.set('0000', owner.password)).rejects.toThrow();
    }

    phone.network.offline = true;
    await (who === 'the owner' ? phone.app.takeOver(owner.member.id, BOSS) : toAni());
    await expectOnlyTheTill();

    phone.network.offline = false;
    server.advance(2 * HOUR);
    await phone.restart();
    await phone.sync();
    await expectOnlyTheTill();
    const { signIns } = phone.app;
    const api = signIns.apiOf(signIns.signInOf(owner.member.id)!);
    expect(readable(JSON.stringify(await api.pull(null)))).not.toMatch(
      /cost"|CostPer|cogs|payNote/i,
    );
    const period = { from: '2026-01-01', to: '2026-01-31' } as never;
    for (const asking of [
      () => api.report(period),
      () => api.stockMoves({}),
      () => api.devices(),
      () => api.lockKey(),
      () => api.enrol({ deviceId: randomUUID(), key: randomUUID() }),
    ]) {
      await expect(asking()).rejects.toMatchObject({ status: 403 });
    }

    await phone.signIn(owner);
    expect(phone.records.products.get(tea.id)?.purchaseCost).toBe(6000);
  },
);

test("an owner's unsent delivery stays unseen behind their PIN, and goes with the password", async () => {
  const { phone, owner, tea } = await sharedTill();
  phone.network.offline = true;
  await phone.app.submit('stock.in', {
    id: randomUUID(),
    productId: tea.id,
    qty: 5,
    unitCost: 7000,
  });
  await phone.app.takeOver(owner.member.id, BOSS);
  phone.network.offline = false;
  await phone.sync();
  expect(reviewableItems(phone.app)).toEqual([]);
  expect(JSON.stringify(phone.records.products.list())).not.toMatch(/cost/i);
  expect(phone.unsent).toMatchObject([{ attempts: 0 }]);
  await phone.signIn(owner);
  expect(phone.unsent).toEqual([]);
});

/** Every secret figure and word of it has 7777 or "Rahasia" in it. */
async function keepBooks({ app }: Phone, tea: { id: string }, cashierId: string) {
  const [cake, supplierId] = [{ id: randomUUID(), name: 'Kue', price: 9000 }, randomUUID()];
  const record = (kind, fields) => app.submit(kind, { id: randomUUID(), ...fields });
  const outcome = [{ productId: tea.id, qtyChange: -1, average: 7777, hasReceived: true }];
  await record('product.save', { ...cake, purchaseCost: 7777, extraCostPerUnit: 7777 });
  await record('contact.save', { id: supplierId, name: 'Rahasia', kind: 'supplier' });
  await record('stock.in', {
    productId: cake.id,
    qty: 5,
    totalCost: 37_777,
    typedAs: { cost: 7777 },
  });
  const lines = [{ productId: tea.id, qty: 10, totalCost: 77_770, typedAs: { cost: 7777 } }];
  await record('stock.purchase', { lines, supplierId, discount: 7777, freight: 7777 });
  await record('stock.out', { productId: tea.id, qty: 1, use: 'waste', outcome });
  await record('expense.save', { date: '2026-01-15', category: 'Rahasia', amount: 7777 });
  await record('money.move', { from: 'owner', to: 'bank', amount: 77_770, note: 'Rahasia' });
  await record('money.count', { accountId: 'bank', counted: 77_770 });
  await record('member.update', { id: cashierId, payNote: 'Rahasia' });
  return cake;
}

const SECRET = /7777|Rahasia/;

/** Without the ids, which could spell a secret by chance. */
const storedOn = ({ disk }: Phone) => disk.text().replace(/[\da-f-]{36}/g, '');

test.each(['a PIN', 'a sign-out'])(
  "after %s an owner's unsent costs are locked, the till sells on, and all arrives whole",
  async (handover) => {
    const { phone, owner, ani, tea, toAni } = await sharedTill();
    phone.network.offline = true;
    const cake = await keepBooks(phone, tea, ani.member.id);
    const payloads = phone.unsent.map(({ payload }) => payload);
    const { key } = await owner.get('/sync/lock-key');
    const hasKey = () => [...phone.disk.values.values()].some((text) => text.includes(key));
    expect(storedOn(phone)).toMatch(SECRET);
    expect(hasKey()).toBe(true);

    await (handover === 'a PIN' ? toAni() : phone.app.signOut());
    expect(storedOn(phone)).not.toMatch(SECRET);
    expect(hasKey()).toBe(false);
    await phone.restart();
    await toAni();
    await phone.sell(cake);
    expect([phone.stockOf(cake), phone.stockOf(tea)]).toEqual([4, 19]);
    phone.network.heal();
    await phone.sync();
    expect(phone.network.pushes()).toEqual([]);
    expect(storedOn(phone)).not.toMatch(SECRET);

    await phone.signIn(owner);
    expect(phone.unsent).toEqual([]);
    const sent = phone.network
      .pushes()
      .flat()
      .map(({ payload }) => payload);
    expect(sent.slice(0, -1)).toEqual(payloads);
  },
);

test('a push that fails after the till has changed hands does not put the costs back', async () => {
  const { phone, owner, ani, tea, toAni } = await sharedTill();
  await keepBooks(phone, tea, ani.member.id);
  phone.network.on('/sync/push', async () => {
    await toAni();
    return dropConnection();
  });
  await phone.sync();
  expect(phone.unsent[0]).toMatchObject({ attempts: 1 });
  expect(storedOn(phone)).not.toMatch(SECRET);
  phone.network.heal();
  await phone.signIn(owner);
  await phone.sync();
  expect(phone.unsent).toEqual([]);
});

test('a draft with costs waits, locked, for its owner to come back', async () => {
  const { phone, owner, toAni } = await sharedTill();
  const spec = { name: 'draft', scope: 'member', costs: 'locked', schema: z.string() } as const;
  await phone.app.values.write(spec, owner.member.id, 'Rahasia');
  await toAni();
  expect(storedOn(phone)).not.toMatch(SECRET);
  await (await phone.restart()).signIn(owner);
  expect(phone.app.values.read(spec, owner.member.id)).toBe('Rahasia');
});

test("one business's key is not another's, and outlasts a restore", async () => {
  const { server, owner } = await shopWithPhone();
  const [backup, own] = [server.backUp(), await owner.get('/sync/lock-key')];
  expect(await (await openShop(server)).get('/sync/lock-key')).not.toEqual(own);
  await server.restore(backup);
  expect(await owner.get('/sync/lock-key')).toEqual(own);
});
