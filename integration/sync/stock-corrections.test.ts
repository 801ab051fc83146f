import { randomUUID } from 'node:crypto';
import { debtOf, SINCE_THE_START, type StockEntry } from '@cashier/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resultsOf } from '@/services/stock/changes';
import { daysAround, readTrails } from '@/services/stock/read-trails';
import { addProduct, DAY, HOUR, MINUTE, shopWithPhone } from './support/shop';

const JAKARTA = 7 * 60;

async function openBooks() {
  const shop = await shopWithPhone();
  const { server, phone } = shop;
  const { records } = phone.app.view;

  async function enter(kind, payload) {
    const id = randomUUID();
    await phone.app.submit(kind, { id, ...payload });
    server.advance(MINUTE);
    return id;
  }
  const stockOf = ({ id }) => {
    const { stockQty, exactAvgCost } = records.products.get(id)!;
    return { stockQty, exactAvgCost };
  };

  /** What the device shows with its changes unsent must be what the server makes of them. */
  async function expectStock(product, stockQty, exactAvgCost) {
    expect(stockOf(product), 'unsent').toEqual({ stockQty, exactAvgCost });
    await phone.sync();
    expect(phone.app.outbox.items()).toEqual([]);
    expect(stockOf(product), 'sent').toEqual({ stockQty, exactAvgCost });
  }

  async function add(fields) {
    const product = await addProduct(shop.owner, { purchaseCost: 0, ...fields });
    await phone.sync();
    return product;
  }
  const ago = (ms) => new Date(server.now - ms).toISOString();
  return { ...shop, records, enter, stockOf, expectStock, add, ago };
}

test.each(['sent', 'unsent'])('a %s delivery is corrected in its place, twice', async (state) => {
  const { phone, tea, enter, expectStock } = await openBooks();
  const productId = tea.id;
  const typo = await enter('stock.in', { productId, qty: 10, unitCost: 80_000 });
  await phone.sell(tea, 5);
  if (state === 'sent') await phone.sync();

  const first = await enter('stock.in', { productId, qty: 1, unitCost: 8000, replaces: typo });
  await enter('stock.in', { productId, qty: 10, unitCost: 8000, replaces: first });
  await expectStock(tea, 15, 7000);
});

test('a record that another device has corrected cannot be corrected again', async () => {
  const { owner, phone, tea, enter, expectStock } = await openBooks();
  const productId = tea.id;
  const replaces = await enter('stock.in', { productId, qty: 10, unitCost: 60_000 });
  await phone.sync();
  const fixed = { productId, qty: 10, unitCost: 6000, replaces };
  await owner.apply('stock.in', { id: randomUUID(), ...fixed });
  await phone.sync();

  await expect(enter('stock.in', fixed)).rejects.toMatchObject({ code: 'already_cancelled' });
  await expectStock(tea, 20, 6000);
});

test('an invoice that is dated before a count leaves what was counted', async () => {
  const { tea, enter, expectStock, ago } = await openBooks();
  const count = await enter('stock.adjust', { productId: tea.id, countedQty: 20, reason: 'Rutin' });
  const late = { productId: tea.id, qty: 10, unitCost: 8000, deliveredAt: ago(1.5 * MINUTE) };
  await enter('stock.in', late);
  await expectStock(tea, 20, 7000);

  await enter('stock.adjust', { productId: tea.id, countedQty: 18, reason: 'x', replaces: count });
  await expectStock(tea, 18, 7000);
});

test('stock with no cost takes its first one, and follows a correction of that', async () => {
  const { add, enter, expectStock } = await openBooks();
  const soap = await add({ name: 'Sabun' });
  const productId = soap.id;
  await enter('stock.adjust', { productId, countedQty: 23, reason: 'Awal' });
  const replaces = await enter('stock.in', { productId, qty: 12, unitCost: 180_000 });
  await expectStock(soap, 35, 180_000);

  await enter('stock.in', { productId, qty: 12, unitCost: 18_000, replaces });
  await expectStock(soap, 35, 18_000);
});

test('opening stock follows a cost that was wrong from the start', async () => {
  const { add, enter, expectStock } = await openBooks();
  const soap = await add({ name: 'Sabun', purchaseCost: 60_000 });
  await enter('stock.adjust', { productId: soap.id, countedQty: 36, reason: 'Awal' });
  await expectStock(soap, 36, 60_000);

  await enter('product.save', { id: soap.id, purchaseCost: 6000, costsFrom: SINCE_THE_START });
  await expectStock(soap, 36, 6000);
});

test('a corrected recipe gives back what the sales took too much', async () => {
  const { phone, add, enter, expectStock } = await openBooks();
  const coffee = await add({ name: 'Kopi', unit: 'kg' });
  await enter('stock.in', { productId: coffee.id, qty: 1, unitCost: 150_000 });
  const cup = await add({ name: 'Gelas', recipe: [{ ingredientId: coffee.id, qty: 0.18 }] });
  await phone.sell(cup, 5);
  await expectStock(coffee, 0.1, 150_000);

  const recipe = [{ ingredientId: coffee.id, qty: 0.018 }];
  await enter('product.save', { id: cup.id, recipe, costsFrom: SINCE_THE_START });
  await expectStock(coffee, 0.91, 150_000);
});

test('a purchase on credit is owed at once, and no longer once it is cancelled', async () => {
  const { phone, tea, records, enter, expectStock } = await openBooks();
  const supplierId = await enter('contact.save', { name: 'Agen', kind: 'supplier' });
  const lines = [{ productId: tea.id, qty: 10, totalCost: 70_000 }];
  const paidFrom = `supplier:${supplierId}`;
  const id = await enter('stock.purchase', { lines, freight: 10_000, supplierId, paidFrom });
  const unsent = records.contacts.get(supplierId);
  await expectStock(tea, 20, 7000);
  expect(records.contacts.get(supplierId)).toEqual(unsent);
  expect(debtOf(unsent!, 'supplier').balance).toBe(80_000);

  const restarted = await phone.restart();
  await restarted.app.submit('stock.cancel', { id, reason: 'Tidak datang' });
  expect(restarted.stockOf(tea)).toBe(10);
  expect(debtOf(restarted.records.contacts.get(supplierId)!, 'supplier').balance).toBe(0);
});

const qty = fc.integer({ min: 1, max: 20 });
const unitCost = fc.integer({ min: 1000, max: 9000 });
const step = fc.oneof(
  fc.record({ kind: fc.constant('stock.in'), payload: fc.record({ qty, unitCost }) }),
  fc.record({ kind: fc.constant('stock.out'), payload: fc.constant({ qty: 2, use: 'waste' }) }),
  fc.record({
    kind: fc.constant('stock.adjust'),
    payload: fc.record({ countedQty: qty, reason: fc.constant('Rutin') }),
  }),
  fc.record({ kind: fc.constant('sale'), payload: fc.record({ qty }) }),
);

test('the preview of a late or corrected delivery is what the server then makes of it', async () => {
  const { server, phone, records, add, enter, stockOf } = await openBooks();
  const catalog = { product: records.products.get, bundle: records.bundles.get };
  const history = fc.array(step, { minLength: 2, maxLength: 8 });

  await fc.assert(
    fc.asyncProperty(history, fc.nat(), fc.boolean(), qty, unitCost, async (...given) => {
      const [steps, place, corrects, qty, unitCost] = given;
      const product = await add({ purchaseCost: 5000 });
      const productId = product.id;
      const made: { at: number; id?: string }[] = [];
      for (const { kind, payload } of steps) {
        server.advance(DAY);
        await phone.sync();
        const at = server.now;
        if (kind === 'sale') await phone.sell(product, payload.qty);
        const id = kind === 'sale' ? undefined : await enter(kind, { productId, ...payload });
        made.push({ at, id: kind === 'stock.in' ? id : undefined });
      }
      await phone.sync();

      const chosen = made[place % made.length]!;
      const { api } = phone.app.signIns;
      const undoes = corrects && chosen.id ? await api.stockRecord(chosen.id) : undefined;
      const [day] = daysAround([chosen.at], JAKARTA);
      const at = undoes ? Date.parse(undoes.createdAt) : Date.parse(day!) - 7 * HOUR;
      const payload = { productId, qty, unitCost };
      const trails = await readTrails(api, [productId], daysAround([at], JAKARTA));
      const adds = [{ kind: 'stock.in', payload } as StockEntry];
      const { now } = resultsOf(catalog, trails, { adds, at, undoes }).get(productId)!;

      const deliveredAt = new Date(at).toISOString();
      await enter('stock.in', { ...payload, deliveredAt, replaces: undoes?.id });
      await phone.sync();
      expect(stockOf(product)).toEqual({ stockQty: now.qty, exactAvgCost: now.average });
    }),
    { seed: 12, numRuns: 20 },
  );
});

test("purchases are listed for a manager, and no stock record reaches a cashier's device", async () => {
  const { owner, phone, tea } = await shopWithPhone('cashier');
  const purchase = { id: randomUUID(), lines: [{ productId: tea.id, qty: 2, totalCost: 9000 }] };
  await owner.apply('stock.purchase', purchase);
  await phone.sync();

  const { items } = await owner.get('/stock-records?kind=stock.purchase');
  expect(items).toMatchObject([{ payload: purchase }]);
  expect([phone.stockOf(tea), phone.records.stockRecords.list()]).toEqual([12, []]);
});
