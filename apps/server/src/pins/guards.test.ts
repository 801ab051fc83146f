import { createHmac, randomUUID } from 'node:crypto';
import { approvalText } from '@cashier/core';
import { expect, test } from 'vitest';
import { bookkeeper, salePayloadOf } from '../testing/bookkeeper';
import { testServer } from '../testing/server';
import { addStaff, openShop, PASSWORD } from '../testing/shop';

async function enrolledShop() {
  const server = await testServer();
  const owner = await openShop(server);
  const [manager, cashier] = [await addStaff(owner, 'manager'), await addStaff(owner, 'cashier')];
  const [deviceId, key] = [randomUUID(), randomUUID()];
  await manager.post('/approvals/enrolments', { deviceId, key });
  cashier.headers['x-device-id'] = deviceId;
  const books = bookkeeper(owner);
  const sale = salePayloadOf([[await books.product(), 2]]);
  await books.record('sale.create', sale);
  function approvalOf(kind, record, withKey = key) {
    const proof = createHmac('sha256', withKey)
      .update(approvalText({ kind, ...record }))
      .digest('hex');
    return { by: manager.member.id, deviceId, proof };
  }
  return { server, owner, manager, cashier, sale, approvalOf };
}

// A sealed copy is applied unchecked after a restore.
test('a repeat of a refund or a void gets no seal without its approval', async () => {
  const { owner, cashier, sale, approvalOf } = await enrolledShop();
  const lines = [{ lineId: sale.lines[0].id, qty: 1, restock: false }];
  const refund = { id: randomUUID(), saleId: sale.id, lines, amount: 1000, method: 'cash' };
  for (const [kind, record] of [
    ['sale.refund', refund],
    ['sale.void', { id: sale.id }],
  ] as const) {
    const send = (approval) => cashier.send(kind, { ...record, reason: 'Damp', approval });
    expect(await send(approvalOf(kind, record))).toMatchObject({ status: 200 });
    expect(await send(approvalOf(kind, record))).toMatchObject({ status: 200 });
    expect(await send(approvalOf(kind, record, randomUUID()))).toEqual({
      id: expect.any(String),
      status: 422,
      error: expect.objectContaining({ code: 'approval_refused' }),
    });
  }
  expect((await owner.get('/approvals')).items).toHaveLength(2);
});

test("a refund's approval holds for its amount and its method alone", async () => {
  const { cashier, sale, approvalOf } = await enrolledShop();
  const lines = [{ lineId: sale.lines[0].id, qty: 1, restock: false }];
  const refund = { id: randomUUID(), saleId: sale.id, lines, amount: 1000, method: 'transfer' };
  const approved = { ...refund, reason: 'Damp', approval: approvalOf('sale.refund', refund) };
  for (const change of [{ amount: 1001 }, { method: 'cash' }]) {
    expect(await cashier.send('sale.refund', { ...approved, ...change })).toMatchObject({
      error: { code: 'approval_refused' },
    });
  }
  expect(await cashier.send('sale.refund', approved)).toMatchObject({ status: 200 });
});

test('a cursor that PostgreSQL cannot hold is refused', async () => {
  const owner = await openShop(await testServer());
  expect((await owner.request('GET', '/approvals?cursor=%00')).status).toBe(422);
});

test("a manager's keys go with their account", async () => {
  const { server, manager } = await enrolledShop();
  await manager.request('DELETE', '/account', { password: PASSWORD });
  expect(await server.database.db.selectFrom('enrolments').selectAll().execute()).toEqual([]);
});
