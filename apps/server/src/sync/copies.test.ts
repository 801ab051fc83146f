import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { ITEM_KINDS } from '@cashier/core';
import { expect, test, vi } from 'vitest';
import { backUp, restore } from '../backup/backups';
import { checkBooks } from '../books/check';
import { salePayloadOf } from '../testing/bookkeeper';
import { sendList } from '../testing/imports';
import { addPhoto } from '../testing/photos';
import { testServer } from '../testing/server';
import { openShop } from '../testing/shop';
import { stockedShop } from '../testing/stocked-shop';

async function backedUpShop() {
  const server = await testServer();
  const shop = await stockedShop(server);
  const file = join(server.storage.dataDir, 'monday.backup');
  await backUp(server.storage, file);
  for (const client of [shop.owner, shop.cashier]) client.headers['x-device-id'] = randomUUID();
  async function restoreIt() {
    await server.stop();
    await restore(server.storage, file, server.now);
    await server.start();
  }
  return { server, ...shop, restoreIt };
}

const giveBack = async (client, seals) =>
  (await client.post('/sync/return', { seals })).broughtBack;

test("every kind comes back through a cashier's sign-in, last first", async () => {
  const { server, owner, cashier, payloads, today, restoreIt } = await backedUpShop();
  const pushes = vi.spyOn(owner, 'push');
  for (const kind of Object.keys(ITEM_KINDS)) {
    server.advance(1000);
    await owner.apply(kind, await payloads[kind](owner));
  }
  const results = (await Promise.all(pushes.mock.results.map(({ value }) => value))).flat();
  const accepted = results.filter(({ status }) => status === 200);
  async function books() {
    const report = await owner.get(`/reports?from=${today}&to=${today}`);
    // Only these two remember what was known when.
    return { ...report, devices: [], costCorrections: 0 };
  }
  const before = await books();
  await restoreIt();
  const ids = accepted.map(({ id }) => id);
  expect(await cashier.post('/sync/lost', { ids })).toEqual({ ids });
  for (const { seal } of accepted.toReversed()) await giveBack(cashier, [seal]);

  expect(await books()).toEqual(before);
  expect(await cashier.post('/sync/lost', { ids })).toEqual({ ids: [] });
  // Its photo went with the backup.
  expect((await owner.get('/checks?kind=notRestored')).items).toMatchObject([
    { facts: { itemKind: 'attendance.photo' } },
  ]);
  expect(await checkBooks(server.database, owner.business.id)).toEqual([]);
});

test('a seal shows nothing, and opens only unchanged and for its own business', async () => {
  const { server, owner, cashier, today, restoreIt } = await backedUpShop();
  const rent = { id: randomUUID(), date: today, category: 'Sewa rahasia', amount: 7_654_321 };
  const { seal } = await owner.send('expense.save', rent);
  const bytes = Buffer.from(seal, 'base64url');
  expect(bytes.toString('latin1')).not.toMatch(/rahasia|7654321|expense/);
  await restoreIt();

  const changed = [0, 20, bytes.length - 1].map((at) =>
    Buffer.from(bytes.map((byte, index) => (index === at ? byte ^ 1 : byte))).toString('base64url'),
  );
  expect(await giveBack(cashier, [...changed, seal.slice(0, -8), ''])).toBe(0);
  expect(await giveBack(await openShop(server), [seal])).toBe(0);
  expect([await giveBack(cashier, [seal, seal]), await giveBack(cashier, [seal])]).toEqual([1, 0]);
});

test('a device that has returned a seal and not stored it gets it again', async () => {
  const { cashier, flour, restoreIt } = await backedUpShop();
  const item = cashier.item('sale.create', salePayloadOf([[flour, 1]]));
  const [{ seal }] = await cashier.push([item]);
  await restoreIt();
  await giveBack(cashier, [seal]);

  expect(await cashier.push([item])).toMatchObject([{ status: 200, seal }]);
  expect((await cashier.post('/sync/pull', { unsent: [item.id] })).copies).toEqual([
    { id: item.id, seal },
  ]);
});

test('a repeat of an item gets the seal of what was accepted, whatever it carries', async () => {
  const { owner, cashier, flour, restoreIt } = await backedUpShop();
  const sale = salePayloadOf([[flour, 9]]);
  const item = cashier.item('sale.create', sale);
  await cashier.push([item]);
  const smaller = { ...salePayloadOf([[flour, 1]]), id: sale.id };
  const [{ seal }] = await cashier.push([{ ...item, payload: smaller }]);
  await restoreIt();
  await giveBack(cashier, [seal]);

  expect(await owner.get(`/sales/${sale.id}`)).toMatchObject({
    total: sale.total,
    memberId: cashier.member.id,
  });
});

test('a clock-in comes back without the selfie that went with the backup', async () => {
  const { owner, cashier, today, restoreIt } = await backedUpShop();
  const photoKey = await addPhoto(cashier, 'selfie');
  const { seal } = await cashier.send('attendance.clock_in', { offline: false, photoKey });
  await restoreIt();

  expect(await giveBack(owner, [seal])).toBe(1);
  expect((await cashier.get(`/attendance?from=${today}&to=${today}`)).items).toMatchObject([
    { status: 'present', photoKey: null },
  ]);
});

test('a lost import, sent again, takes the place of the stand-ins for what it sold', async () => {
  const { server, owner, cashier, books, restoreIt } = await backedUpShop();
  const list = 'Nama;Barcode;Harga Beli;Harga Jual;Stok\nTeh Botol;8990001;3000;5000;24';
  const teas = async () => (await owner.pull()).products.filter(({ name }) => name === 'Teh Botol');
  await sendList(owner, list);
  const [tea] = await teas();
  const { seal } = await cashier.send('sale.create', salePayloadOf([[tea, 2]]));
  const { cogs } = await books.report();
  await restoreIt();
  await giveBack(cashier, [seal]);
  server.advance(1000);

  expect((await sendList(owner, list)).body).toMatchObject({ created: 1, notes: [] });
  expect(await teas()).toMatchObject([
    { id: tea.id, archived: false, trackStock: true, barcode: '8990001', stockQty: 24 },
  ]);
  expect((await books.report()).cogs).toBe(cogs);
  expect((await owner.get('/checks?kind=standIn')).items).toEqual([]);
  expect(await checkBooks(server.database, owner.business.id)).toEqual([]);
});
