import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { expect, test } from 'vitest';
import { cartOf, phoneOf } from './support/phone';
import { addProduct, DAY, idsOf, salesInBooks, shopWithPhone } from './support/shop';

const cart = { name: 'cart', schema: z.array(z.string()), scope: 'device' } as const;

test('a full disk refuses the sale visibly, and the same cart sells once there is room', async () => {
  const { owner, phone, tea } = await shopWithPhone('cashier');
  const paid = cartOf(tea);
  phone.disk.fill();
  await expect(phone.app.recordSale(paid)).rejects.toMatchObject({ code: 'storage_full' });
  expect([phone.records.sales.list(), phone.stockOf(tea)]).toEqual([[], 10]);

  phone.disk.beforeWrite = undefined;
  await phone.app.recordSale(paid);
  await phone.sync();
  expect(idsOf(await salesInBooks(owner))).toEqual([paid.id]);
});

test('a full disk still opens and sends what it holds, and catches up later', async () => {
  const { owner, phone, tea } = await shopWithPhone('cashier');
  const sale = await phone.sell(tea);
  phone.disk.fill();
  await (await phone.restart()).sync();
  expect([idsOf(await salesInBooks(owner)), phone.statusOf(sale)]).toEqual([
    [sale.id],
    'completed',
  ]);

  phone.disk.beforeWrite = undefined;
  await phone.sync();
  await phone.restart();
  expect([phone.statusOf(sale), phone.stockOf(tea)]).toEqual(['completed', 9]);
});

test('whichever stored value is damaged, the other sales arrive and no number repeats', async () => {
  const { owner, user, tea, phone: sample } = await shopWithPhone('cashier');
  await sample.sell(tea);
  await sample.sync();
  const sold: string[] = [];

  for (const key of sample.disk.keys('').filter((key) => !key.startsWith('copies/'))) {
    const phone = await phoneOf(user);
    sold.push((await phone.sell(tea)).id);
    phone.disk.values.set(key, phone.disk.values.get(key)!.slice(0, 40));
    await (await phone.restart()).sync();
    if (key === 'accounts') await phone.signIn(user);
    sold.push((await phone.sell(tea)).id);
    await phone.sync();
    await phone.restart();
    expect([key, phone.stockOf(tea)]).toEqual([key, 9 - sold.length]);
    expect(phone.records.sales.list()).toHaveLength(sold.length + 1);
  }

  const sales = await salesInBooks(owner);
  expect(idsOf(sales)).toEqual(expect.arrayContaining(sold));
  expect(new Set(sales.map(({ number }) => number)).size).toBe(sold.length + 1);
});

test.each([
  ['damaged', (text: string) => text.slice(0, -9)],
  ['of a later version', (text: string) => text.replace(/"version":\d+/, '"version":99')],
  ['of an unknown kind', (text: string) => text.replace('sale.create', 'sale.refund')],
])('an outbox item that is %s is kept and counted, and holds up nothing', async (_, alter) => {
  const { owner, phone, tea } = await shopWithPhone('cashier');
  const [bad, good] = [await phone.sell(tea), await phone.sell(tea)];
  const text = alter(phone.disk.values.get(`outbox/${bad.id}`)!);
  phone.disk.values.set(`outbox/${bad.id}`, text);
  await (await phone.restart()).sync();

  expect(idsOf(await salesInBooks(owner))).toEqual([good.id]);
  expect([phone.status.unreadable, phone.disk.text('outbox/')]).toEqual([1, text]);
});

test('a value of a later version reads as absent, and is kept when its key is used again', async () => {
  const { phone } = await shopWithPhone();
  await phone.app.values.write({ ...cart, steps: [(old) => old] }, undefined, ['old']);
  await phone.restart();
  expect(phone.app.values.read(cart, undefined)).toBeUndefined();

  await phone.app.values.write(cart, undefined, ['new']);
  await phone.restart();
  expect(phone.app.values.read(cart, undefined)).toEqual(['new']);
  expect(phone.disk.text('unreadable/')).toContain('old');
});

test('the device keeps seven days, and every unsent sale however old', async () => {
  const { server, phone, tea } = await shopWithPhone();
  const old = await phone.sell(tea);
  await phone.sync();
  const unsent = await phone.sell(tea);
  phone.network.on('/sync/push', async () => new Response(null, { status: 500 }));
  server.advance(6 * DAY);
  await phone.sync();
  expect(phone.statusOf(old)).toBe('completed');

  server.advance(DAY);
  await phone.sync();
  expect(idsOf(phone.records.sales.list())).toEqual([unsent.id]);
  expect(phone.disk.text('cache/')).not.toContain(old.id);
});

test('a sale writes that sale, and its sync only the chunks that it touches', async () => {
  const { owner, phone, tea } = await shopWithPhone();
  const fields = () => ({ id: randomUUID(), name: 'Barang', price: 1000 });
  await owner.push(Array.from({ length: 500 }, () => owner.item('product.save', fields())));
  await phone.sync();
  const written: string[] = [];
  phone.disk.beforeWrite = ([key]) => void written.push(key.replace(/(\/[\w-]*\d[\w-]*)+$/, ''));

  await phone.sell(tea);
  expect(written.splice(0)).toEqual(['installation', 'outbox']);
  await phone.sync();
  expect(written.splice(0)).toEqual([
    'copies',
    'cache/head',
    'cache/rows/products',
    'cache/rows/balances',
    'cache/rows/sales',
    'cache/head',
    'outbox',
  ]);
  await phone.sync();
  expect(written).toEqual([]);
});

test('a download that breaks between pages shows nothing half done, and carries on', async () => {
  const { owner, phone } = await shopWithPhone();
  const fields = () => ({ id: randomUUID(), name: 'Barang', price: 1000 });
  await owner.push(Array.from({ length: 500 }, () => owner.item('product.save', fields())));
  await addProduct(owner);
  let pulls = 0;
  phone.network.on('/sync/pull', async (_, deliver) =>
    ++pulls === 2 ? new Response(null, { status: 500 }) : deliver(),
  );
  await phone.sync();
  expect(phone.records.products.list()).toHaveLength(1);

  await phone.sync();
  expect([phone.records.products.list().length, pulls]).toEqual([502, 3]);
});
