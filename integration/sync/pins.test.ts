import { randomUUID } from 'node:crypto';
import { passesDiscountLimit, saleTotals, tillTokenOf } from '@cashier/core';
import { expect, test } from 'vitest';
import { reviewableItems } from '@/services/sync/status';
import { readable } from '../../apps/server/src/testing/readable';
import { cartOf, phoneOf } from './support/phone';
import { addStaff, checksOf, HOUR, salesInBooks, shopWithPhone } from './support/shop';

const [ANI, BOSS] = ['1111', '9876'];

/** One phone on which a cashier and the owner have PINs. The owner is signed in by password. */
async function sharedTill() {
  const { user: ani, ...shop } = await shopWithPhone('cashier');
  const { phone, owner } = shop;
  await phone.app.pins.set(ANI);
  await phone.signIn(owner);
  await phone.app.pins.set(BOSS, owner.password);
  await phone.sync();
  const approve = (kind, id) => phone.app.pins.approve(owner.member.id, BOSS, { kind, id });
  return { ...shop, ani, approve, toAni: () => phone.app.takeOver(ani.member.id, ANI) };
}

function discounted(item, discount) {
  const cart = cartOf(item);
  const totals = saleTotals(
    cart.lines as never,
    { kind: 'amount', amount: discount },
    cart as never,
  );
  return { ...cart, ...totals, tendered: totals.total };
}

test('people take turns offline, across a restart and a sign-out, each under their name', async () => {
  const { phone, owner, ani, tea, toAni } = await sharedTill();
  const shift = { id: randomUUID(), float: 0, deviceId: phone.app.installation.id() };
  await phone.app.submit('shift.open', shift);
  await phone.sync();
  phone.network.offline = true;

  await toAni();
  const first = await phone.sell(tea);
  await phone.app.signOut();
  await phone.restart();
  expect(phone.session.phase).toBe('signed_out');
  await phone.app.takeOver(owner.member.id, BOSS);
  expect(phone.session).toMatchObject({ phase: 'ready', byPin: true, member: { role: 'cashier' } });
  const second = await phone.sell(tea);
  expect(phone.stockOf(tea)).toBe(8);

  phone.network.offline = false;
  await phone.sync();
  expect(await salesInBooks(owner)).toMatchObject([
    { id: second.id, memberId: owner.member.id, shiftId: shift.id },
    { id: first.id, memberId: ani.member.id, shiftId: shift.id },
  ]);
  // An emptied outbox does not end the sign-in behind a PIN.
  await toAni();
  await phone.sync();
  expect(phone.session.member?.id).toBe(ani.member.id);
  expect(phone.unsent).toEqual([]);
});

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

test('five wrong PINs ask for the password, whatever they were for and across a restart', async () => {
  const { phone, owner, toAni } = await sharedTill();
  const { id } = owner.member;
  await toAni();
  for (const left of ['4', '3', '2', '1']) {
    await expect(phone.app.takeOver(id, '0000')).rejects.toMatchObject({ values: { left } });
    await phone.restart();
  }
  const guess = phone.app.pins.approve(id, '0000', { kind: 'sale.void', id });
  await expect(guess).rejects.toMatchObject({ code: 'pin_locked' });
  await phone.restart();
  await expect(phone.app.takeOver(id, BOSS)).rejects.toMatchObject({ code: 'pin_locked' });

  await phone.signIn(owner);
  await phone.app.takeOver(id, BOSS);
  expect(phone.session.byPin).toBe(true);
});

test('a removed PIN ends its sign-in, and the last takes the catalogue with it', async () => {
  const { phone, owner, ani } = await sharedTill();
  await phone.app.pins.remove();
  await phone.signIn(ani);
  await phone.app.pins.remove();
  await phone.app.signOut();
  await phone.sync();
  expect([...phone.tokens.keys()]).toEqual([]);
  expect(phone.app.cache.rows().products.size).toBe(0);
  await expect(phone.app.takeOver(owner.member.id, BOSS)).rejects.toThrow();
});

test('a deactivated member loses their PIN, and the device their sign-in', async () => {
  const { phone, server, owner, ani, toAni } = await sharedTill();
  await owner.apply('member.update', { id: ani.member.id, active: false });
  await phone.sync();
  await expect(toAni()).rejects.toMatchObject({ code: 'pin_locked' });
  server.advance(2 * HOUR);
  await phone.sync();
  expect([...phone.tokens.keys()]).toHaveLength(2);
  expect(phone.app.signIns.signInOf(ani.member.id)).toBeUndefined();
});

test('a void, a refund, a price and a discount are approved offline, and listed', async () => {
  const { phone, server, owner, ani, tea, toAni, approve } = await sharedTill();
  await phone.app.submit('business.update', { discountLimitPct: 10 });
  await phone.sync();
  phone.network.offline = true;
  await toAni();
  const [voided, refunded] = [await phone.sell(tea), await phone.sell(tea)];
  const undo = { id: voided.id, reason: 'Salah' };
  await expect(phone.app.submit('sale.void', undo)).rejects.toThrow();
  await phone.app.submit('sale.void', { ...undo, approval: await approve('sale.void', undo.id) });
  server.advance(1000);
  const id = randomUUID();
  await phone.app.submit('sale.refund', {
    ...{ id, saleId: refunded.id, amount: 10_000, method: 'cash', reason: 'Retur' },
    lines: [{ lineId: refunded.lines[0]!.id, qty: 1, restock: true }],
    approval: await approve('sale.refund', id),
  });
  server.advance(1000);
  const cart = discounted({ ...tea, price: 8000 }, 4000);
  await phone.app.recordSale({ ...cart, approval: await approve('sale.create', cart.id) });
  expect(phone.session.member?.id).toBe(ani.member.id);

  phone.network.offline = false;
  await phone.sync();
  expect(phone.unsent).toEqual([]);
  const who = {
    memberId: ani.member.id,
    approvedBy: owner.member.id,
    deviceId: phone.app.installation.id(),
  };
  const { items } = await owner.get('/approvals');
  expect(items).toMatchObject([
    { ...who, act: 'price', amount: 2000, saleId: cart.id },
    { ...who, act: 'discount', amount: 4000, saleId: cart.id },
    { ...who, act: 'refund', amount: 10_000, number: refunded.number },
    { ...who, act: 'void', amount: 10_000, saleId: voided.id },
  ]);
  expect((await owner.get(`/approvals?cursor=${items[0].id}`)).items).toEqual(items.slice(1));
  expect([
    ...(await checksOf(owner, 'salePrice')),
    ...(await checksOf(owner, 'saleDiscount')),
  ]).toEqual([]);
});

test('an approval holds for one record, one device and an active manager, and no sale is refused', async () => {
  const { phone, owner, ani, tea, toAni } = await sharedTill();
  const manager = await addStaff(owner, 'manager');
  await phone.signIn(manager);
  await phone.app.pins.set('2222', manager.password);
  await toAni();
  const sale = await phone.sell(tea);
  await phone.app.recordSale(discounted(tea, 9000));
  await phone.sync();
  expect(await checksOf(owner, 'saleDiscount')).toEqual([]);

  const approval = await phone.app.pins.approve(manager.member.id, '2222', {
    kind: 'sale.void',
    id: sale.id,
  });
  const voidWith = async (id, approval) =>
    (await ani.send('sale.void', { id, reason: 'x', approval })).status;
  const other = await phone.sell(tea);
  await phone.sync();
  expect(await voidWith(other.id, approval)).toBe(422);
  expect(await voidWith(sale.id, { ...approval, deviceId: randomUUID() })).toBe(422);
  expect(await voidWith(sale.id, { ...approval, by: owner.member.id })).toBe(422);
  for (const change of [{ active: false }, { active: true, role: 'cashier' }]) {
    await owner.apply('member.update', { id: manager.member.id, ...change });
    expect(await voidWith(sale.id, approval)).toBe(422);
    await phone.sync();
    expect(phone.app.pins.holders().filter(({ approves }) => approves)).toHaveLength(1);
  }
  await owner.apply('member.update', { id: manager.member.id, role: 'manager' });
  expect(await voidWith(sale.id, approval)).toBe(200);

  await owner.apply('business.update', { discountLimitPct: 10 });
  await phone.app.recordSale(discounted(tea, 1000));
  await phone.app.recordSale(discounted(tea, 1001));
  await phone.app.recordSale({ ...discounted(tea, 2000), approval });
  await phone.sync();
  await ani.apply('sale.create', { ...discounted(tea, 3000), number: 'X-1', approval: 'yes' });
  expect(phone.unsent).toEqual([]);
  const listed = await checksOf(owner, 'saleDiscount');
  expect(listed.map(({ inDoubt }) => inDoubt).sort()).toEqual([1001, 2000, 3000]);
});

test("a discount typed as the limit's own percentage is within it", () => {
  for (const percent of [0.01, 2.5, 10, 12.35, 33.33, 100]) {
    for (const unitPrice of [1, 5, 15, 995, 12_345, 99_999_995]) {
      const totals = saleTotals(
        [{ qty: 1, unitPrice }] as never,
        { kind: 'percent', percent },
        { taxRatePct: 0 },
      );
      const more = { ...totals, discount: (totals.discount + 1) as never };
      expect([totals, more].map((each) => passesDiscountLimit(each, percent))).toEqual([
        false,
        true,
      ]);
    }
  }
});

test('a lost device is signed out with its PINs, and its unsent sales can be rescued', async () => {
  const { phone, owner, ani, tea, toAni } = await sharedTill();
  const home = await phoneOf(owner);
  const id = phone.app.installation.id();
  const memberIdsThere = async () =>
    (await home.app.signIns.api.devices()).items.find((device) => device.id === id)?.memberIds;
  expect(await memberIdsThere()).toEqual([ani.member.id, owner.member.id].sort());
  await toAni();
  await phone.sync();
  phone.network.offline = true;
  const sale = await phone.sell(tea);

  await home.app.signIns.api.signOutDevice(id);
  expect(await memberIdsThere()).toEqual([]);
  phone.network.offline = false;
  await phone.sync();
  expect(phone.session.phase).toBe('signed_out');
  expect([...phone.tokens.keys()]).toEqual([]);
  expect(phone.app.pins.holders()).toEqual([]);
  expect(await salesInBooks(owner)).toEqual([]);

  await phone.signIn(owner);
  expect(await phone.app.sync.rescue([sale.id])).toBe(1);
  expect(await salesInBooks(owner)).toMatchObject([{ id: sale.id, memberId: ani.member.id }]);
});
