import { randomUUID } from 'node:crypto';
import { saleTotals } from '@cashier/core';
import { expect, test } from 'vitest';
import { cartOf } from './support/phone';
import { sharedTill } from './support/shared-till';
import { addStaff, checksOf } from './support/shop';

function discounted(item, discount) {
  const cart = cartOf(item);
  const totals = saleTotals(
    cart.lines as never,
    { kind: 'amount', amount: discount },
    cart as never,
  );
  return { ...cart, ...totals, tendered: totals.total };
}

test('a void, a refund, a price and a discount are approved offline, and listed', async () => {
  const { phone, server, owner, ani, tea, toAni, approve } = await sharedTill();
  await phone.app.submit('business.update', { discountLimitPct: 10 });
  await phone.sync();
  phone.network.offline = true;
  await toAni();
  const [voided, refunded] = [await phone.sell(tea), await phone.sell(tea)];
  const undo = { id: voided.id, reason: 'Salah' };
  await expect(phone.app.submit('sale.void', undo)).rejects.toThrow();
  await phone.app.submit('sale.void', { ...undo, approval: await approve('sale.void', undo) });
  server.advance(1000);
  const refund = { id: randomUUID(), saleId: refunded.id, amount: 10_000, method: 'cash' } as const;
  await phone.app.submit('sale.refund', {
    ...refund,
    reason: 'Retur',
    lines: [{ lineId: refunded.lines[0]!.id, qty: 1, restock: true }],
    approval: await approve('sale.refund', refund),
  });
  server.advance(1000);
  const cart = discounted({ ...tea, price: 8000 }, 4000);
  await phone.app.recordSale({ ...cart, approval: await approve('sale.create', cart) });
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

test("a sale's approval holds for its prices and its discount alone", async () => {
  const { phone, owner, tea, toAni, approve } = await sharedTill();
  await owner.apply('business.update', { discountLimitPct: 10 });
  await toAni();
  const [shown, cheaper] = [discounted(tea, 2000), cartOf({ ...tea, price: 9000 })];
  for (const [approved, sold] of [
    [shown, discounted(tea, 9000)],
    [cheaper, cartOf({ ...tea, price: 100 })],
  ]) {
    await phone.app.recordSale({
      ...sold,
      id: approved.id,
      approval: await approve('sale.create', approved),
    });
  }
  await phone.sync();
  expect(await checksOf(owner, 'saleDiscount')).toMatchObject([{ inDoubt: 9000 }]);
  expect(await checksOf(owner, 'salePrice')).toMatchObject([{ inDoubt: 9900 }]);
  expect((await owner.get('/approvals')).items).toEqual([]);
});
