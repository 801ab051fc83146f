import { expect, it } from 'vitest';
import { beginChange } from '../changes/change-counter';
import { bookkeeper } from '../testing/bookkeeper';
import { holdChores, testServer } from '../testing/server';
import { openShop } from '../testing/shop';
import { checkBooks } from './check';
import { Recounter } from './recounter';
import { recountBooks, refileSome } from './refile';

/** The 10th in Jakarta, and the 9th in New York. */
const AT = '2026-01-10T02:00:00Z';

async function shopInMidRecount() {
  holdChores();
  const server = await testServer();
  const shop = bookkeeper(await openShop(server));
  const businessId = shop.client.business.id;
  const tea = await shop.product({ price: 1_000, trackStock: false });
  const customerIds = [];
  const sales = [];
  for (let count = 0; count < 20; count++) {
    const customerId = (await shop.contact('customer', `Pelanggan ${count}`)).split(':')[1];
    const terms = { paymentMethod: 'credit', customerId, dueDate: '2026-01-12', at: AT };
    customerIds.push(customerId);
    sales.push(await shop.sell([[tea, 1]], terms));
  }
  const moveTo = (timeZone) => shop.client.apply('business.update', { timeZone });
  await moveTo('America/New_York');

  const { database } = server;
  const recount = await new Recounter(database, businessId).next();
  expect(recount.days[0].lacking.totals.rows()).not.toEqual([]);
  const store = () =>
    database.write(async (db) =>
      refileSome(db, (await beginChange(db, businessId)).business, recount, async () => true),
    );
  const faults = () => checkBooks(database, businessId);
  return { database, businessId, shop, tea, customerIds, sales, moveTo, store, faults };
}

it('keeps what is sold, voided and paid between counting a day and storing it', async () => {
  const { shop, tea, customerIds, sales, store, faults } = await shopInMidRecount();
  await shop.sell([[tea, 5]], { at: AT });
  await shop.voidSale(sales[0]);
  await store();
  // Each debt now stands on both days, and what falls due is worked from that.
  for (const id of customerIds.slice(1)) await shop.moveMoney(`customer:${id}`, 'cash', 400);

  expect(await shop.report('2026-01-09')).toMatchObject({ count: 20, sales: 24_000 });
  expect(await shop.report('2026-01-10')).toMatchObject({ count: 0, sales: 0 });
  expect(await shop.list('/debts')).toMatchObject(Array(19).fill({ balance: 600, overdue: 600 }));
  expect(await faults()).toEqual([]);
});

it('stores a recount once, though two servers have made it', async () => {
  const { shop, store, faults } = await shopInMidRecount();
  await store();
  await store();
  expect(await shop.report('2026-01-09')).toMatchObject({ count: 20, sales: 20_000 });
  expect(await faults()).toEqual([]);
});

it('drops a recount that another change of time zone has overtaken', async () => {
  const { shop, moveTo, store, faults } = await shopInMidRecount();
  await moveTo('Asia/Jakarta');
  await store();
  expect(await shop.report('2026-01-09')).toMatchObject({ count: 0, sales: 0 });
  expect(await shop.report('2026-01-10')).toMatchObject({ count: 20, sales: 20_000 });
  expect(await faults()).toEqual([]);
});

it("moves an expense to the new zone's noon, and so past a count", async () => {
  const { shop, moveTo, faults } = await shopInMidRecount();
  const rent = { date: '2026-01-12', category: 'Sewa', amount: 900, paidFrom: 'cash', months: 3 };
  await shop.client.apply('expense.save', { id: crypto.randomUUID(), ...rent });
  await shop.countMoney('cash', 5_000, {}, '2026-01-12T10:00:00Z');
  expect(await shop.balance()).toMatchObject({ money: 4_100 });
  await moveTo('Asia/Jakarta');
  expect(await shop.balance()).toMatchObject({ money: 5_000 });
  expect(await faults()).toEqual([]);
});

it('finishes a whole recount, though the time zone changes during it', async () => {
  const { database, businessId, moveTo, faults } = await shopInMidRecount();
  await database.write(async (db) => {
    await db.deleteFrom('postings').execute();
    await recountBooks(db, await beginChange(db, businessId));
  });
  await moveTo('Asia/Makassar');
  expect(await faults()).toEqual([]);
});
