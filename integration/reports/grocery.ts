import { millisecondsInDay } from 'date-fns/constants';
import { dayAt } from '../../apps/server/src/business/time-zone';
import { bookkeeper, recipeOf, salePayloadOf } from '../../apps/server/src/testing/bookkeeper';
import type { Client } from '../../apps/server/src/testing/client';
import { addStaff } from '../../apps/server/src/testing/shop';

const idOf = (place: string) => place.split(':')[1];

/** Some months of a grocery that has every kind of record that the books post. */
export async function keepGrocery(owner: Client) {
  const shop = bookkeeper(owner);
  const cashier = bookkeeper(await addStaff(owner, 'cashier'));
  const ago = (days: number) => owner.server.now - days * millisecondsInDay;
  const day = (daysAgo: number) => dayAt(ago(daysAgo), owner.business.timeZone);
  const spend = (days: number, category: string, amount: number, fields = {}) =>
    shop.record(
      'expense.save',
      { date: day(days), category, amount, paidFrom: 'cash', ...fields },
      ago(days),
    );
  const move = (days: number, from: string, to: string, amount: number, fields = {}) =>
    shop.moveMoney(from, to, amount, fields, ago(days));
  const product = (name: string, price: number, fields = {}) =>
    shop.product({ name, price, ...fields }, ago(100));

  const rice = await product('Beras 5 kg', 78_000, { purchaseCost: 66_000 });
  const oil = await product('Minyak Goreng 2 L', 38_000, { purchaseCost: 32_000 });
  const eggs = await product('Telur', 30_000, { purchaseCost: 25_000, unit: 'kg' });
  const snack = await product('Gorengan', 2000, {
    trackStock: false,
    purchaseCost: 1100,
    extraCostPerUnit: 200,
  });
  const cake = await product('Bolu', 25_000, {
    trackStock: true,
    recipe: recipeOf([eggs, 0.25]),
    extraCostPerUnit: 4000,
  });
  const [sari, budi, wati] = [
    await shop.contact('customer', 'Bu Sari'),
    await shop.contact('customer', 'Pak Budi'),
    await shop.contact('customer', 'Mbak Wati'),
  ];
  const [wholesaler, farm] = [
    await shop.contact('supplier', 'Grosir Makmur'),
    await shop.contact('supplier', 'Peternak'),
  ];
  const bank = await shop.contact('lender', 'Koperasi');
  const app = await shop.record('account.save', { name: 'Pesan antar', method: 'ewallet' });

  await shop.countMoney('cash', 25_000_000, {}, ago(95));
  await move(95, 'tax', 'opening', 40_000);
  await move(95, 'opening', budi, 150_000, { dueDate: day(20) });
  await move(94, bank, 'bank', 30_000_000, { dueDate: day(-300) });
  await spend(93, 'Kulkas', 4_800_000, { paidFrom: 'bank', months: 48, equipment: true });
  await spend(92, 'Sewa', 12_000_000, { paidFrom: 'bank', months: 12 });
  await shop.count(eggs, 60, ago(91));

  for (let days = 90; days >= 0; days -= 3) {
    const at = ago(days);
    if (days % 15 === 0) {
      const paidFrom = days % 30 === 0 ? wholesaler : 'cash';
      const terms = { paidFrom, ...(paidFrom === wholesaler && { dueDate: day(days - 5) }) };
      await shop.record(
        'stock.in',
        { productId: rice.id, qty: 150, unitCost: 66_000 + days * 7, ...terms },
        at,
      );
      await shop.record(
        'stock.in',
        { productId: oil.id, qty: 130, unitCost: 32_000, paidFrom: 'cash' },
        at,
      );
      await shop.makeBatch(cake, 10, at);
    }
    if (days % 30 === 12) await move(days, 'cash', wholesaler, 9_500_000);
    if (days % 30 === 6) await spend(days, 'Gaji', 1_200_000, { covers: 'extra' });
    await shop.sell(
      [
        [rice, 20 + (days % 7)],
        [oil, 22],
        [snack, 40],
      ],
      { at, discount: days * 300, taxRatePct: 1 },
    );
    await shop.sell(
      [
        [rice, 3],
        [cake, 1],
      ],
      { at, paymentMethod: 'ewallet', taxRatePct: 1 },
    );
  }

  const credit = (customer: string, dueInDays: number) => ({
    paymentMethod: 'credit',
    customerId: idOf(customer),
    dueDate: day(-dueInDays),
  });
  await shop.sell([[rice, 4]], { at: ago(8), ...credit(sari, 2) });
  const split = [
    { method: 'ewallet', amount: 60_000, accountId: app, fee: 12_000 },
    { method: 'cash', amount: 16_000 },
  ];
  await cashier.sell([[oil, 2]], { at: ago(2), paymentMethod: 'ewallet', payments: split });
  const charged = {
    servicePct: 5,
    taxRatePct: 11,
    taxIncluded: true,
    discount: 1234,
    rounding: 46,
  };
  await shop.sell(
    [
      [cake, 1],
      [eggs, 1.5],
    ],
    { at: ago(2), ...charged },
  );
  await shop.voidSale(await shop.sell([[oil, 9]], { at: ago(1) }));
  await shop.sell([[await product('Gas 3 kg', 22_000, { purchaseCost: 18_000 }), 5]], {
    at: ago(1),
  });
  const typo = await shop.stockIn(eggs, 10, 250_000, ago(2.5));
  const returned = salePayloadOf(
    [
      [eggs, 3],
      [oil, 2],
      [snack, 5],
    ],
    { servicePct: 5, taxRatePct: 10, discount: 2000, rounding: 50 },
  );
  await shop.record('sale.create', returned, ago(2.4));
  const lines = returned.lines.map(({ id }, index) => ({
    lineId: id,
    qty: 1,
    restock: index !== 1,
  }));
  const refund = {
    saleId: returned.id,
    lines,
    amount: 79_000,
    method: 'transfer',
    reason: 'Pecah',
  };
  await shop.record('sale.refund', refund, ago(1));
  await shop.replace(typo, eggs, 10, 25_000);
  await shop.record('stock.out', { productId: rice.id, qty: 2, use: 'owner' }, ago(1));
  await shop.record('stock.out', { productId: cake.id, qty: 1, use: 'waste' }, ago(1));
  await shop.count(oil, 150, ago(1));
  await move(7, sari, 'cash', 100_000);
  await move(6, budi, 'loss', 30_000);
  await move(6, wati, 'cash', 200_000, { note: 'DP kue' });
  await move(5, 'cash', farm, 75_000);
  await move(5, 'income', 'cash', 250_000, { note: 'Sewa teras' });
  await move(4, 'cash', 'bank', 2_000_000, { fee: 2500 });
  await move(4, 'bank', bank, 1_000_000);
  await move(3, 'cash', 'owner', 1_500_000);
  await move(3, 'owner', 'bank', 400_000);
  await move(3, 'cash', 'tax', 300_000);
  await spend(3, 'Listrik dan air', 420_000, { note: 'Token' });
  await spend(2, 'Kemasan', 90_000, { paidFrom: 'owner' });
  const { accounts } = await shop.balance();
  await shop.countMoney('cash', accounts.find(({ id }) => id === 'cash')!.balance - 15_000, {
    asLoss: true,
  });
  return { shop, day };
}
