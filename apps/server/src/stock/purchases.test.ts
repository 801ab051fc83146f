import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { checkBooks } from '../books/check';
import { bookkeeper, idOf } from '../testing/bookkeeper';
import { testServer } from '../testing/server';
import { openShop } from '../testing/shop';

async function invoiceOnCredit() {
  const server = await testServer();
  const shop = bookkeeper(await openShop(server));
  const [tea, coffee] = [await shop.product(), await shop.product()];
  const supplier = await shop.contact('supplier');
  const invoice = {
    lines: [
      { productId: tea.id, qty: 10, totalCost: 100_000 },
      { productId: coffee.id, qty: 5, totalCost: 200_000 },
    ],
    ...{ discount: 15_000, freight: 45_000, reference: 'INV-7' },
    ...{ supplierId: idOf(supplier), paidFrom: supplier, dueDate: '2026-01-14' },
  };
  const id = await shop.record('stock.purchase', invoice, '2026-01-10T03:00:00Z');
  const faults = () => checkBooks(server.database, shop.client.business.id);
  return { shop, tea, coffee, supplier, invoice, id, faults };
}

it("shares an invoice's freight and discount, and owes the supplier the rest", async () => {
  const { shop, tea, coffee, supplier, invoice, id, faults } = await invoiceOnCredit();
  await shop.moveMoney('cash', supplier, 130_000);
  expect(await shop.stockOf(tea)).toMatchObject({ avgCost: 11_000 });
  expect(await shop.stockOf(coffee)).toMatchObject({ avgCost: 44_000 });
  expect(await shop.balance()).toMatchObject({ payables: 200_000, earnings: 0 });
  expect(await shop.list('/debts')).toMatchObject([{ place: supplier, overdue: 200_000 }]);
  expect(await shop.list(`/postings?place=${supplier}`)).toMatchObject([
    { amount: 130_000 },
    { recordId: id, kind: 'stock.purchase', amount: -330_000 },
  ]);
  expect(await shop.client.get(`/stock-records/${id}`)).toMatchObject({ payload: invoice });
  expect(await faults()).toEqual([]);
});

it('corrects an invoice whole: its lines, and who paid', async () => {
  const { shop, tea, coffee, invoice, id, faults } = await invoiceOnCredit();
  await shop.record('stock.purchase', {
    lines: invoice.lines.slice(1),
    paidFrom: 'bank',
    replaces: id,
  });
  expect(await shop.stockOf(tea)).toMatchObject({ stockQty: 0, hasReceived: false });
  expect(await shop.stockOf(coffee)).toMatchObject({ stockQty: 5, avgCost: 40_000 });
  expect(await shop.balance()).toMatchObject({ payables: 0, money: -200_000 });
  expect(await faults()).toEqual([]);
});

it('refuses an invoice that cannot be right, and names the field', async () => {
  const { shop, invoice } = await invoiceOnCredit();
  const wash = await shop.product({ trackStock: false });
  const refusalOf = async (fields: object) =>
    (await shop.client.send('stock.purchase', { id: randomUUID(), ...invoice, ...fields })).error;
  const lines = [...invoice.lines, { productId: wash.id, qty: 1, totalCost: 1 }];
  expect(await refusalOf({ lines })).toMatchObject({
    code: 'not_tracked',
    field: 'lines.2.productId',
  });
  expect(await refusalOf({ discount: 345_001 })).toMatchObject({ field: 'discount' });
  expect(await refusalOf({ paidFrom: randomUUID() })).toMatchObject({ field: 'paidFrom' });
  expect(await refusalOf({ supplierId: randomUUID() })).toMatchObject({ field: 'supplierId' });
  expect(await shop.list('/stock-moves')).toHaveLength(2);
});

it('a corrected delivery from the stroke of midnight is listed on its own day', async () => {
  const books = bookkeeper(await openShop(await testServer()));
  const rice = await books.product();
  const typo = await books.stockIn(rice, 10, 60_000, undefined, '2026-01-13T17:00:00Z');
  await books.replace(typo, rice, 10, 6000);
  const listedOn = (day) => books.list(`/stock-records?kind=stock.in&from=${day}&to=${day}`);

  expect(await listedOn('2026-01-13')).toEqual([]);
  expect(await listedOn('2026-01-14')).toHaveLength(2);
});
