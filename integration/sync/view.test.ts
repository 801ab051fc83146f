import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { dropConnection } from './support/fake-network';
import type { Phone } from './support/phone';
import { addProduct, loseReply, MINUTE, shopWithPhone } from './support/shop';

const byId = (a: { id: string }, b: { id: string }) => a.id.localeCompare(b.id);

function shown({ records }: Phone) {
  const { businesses, categories, products, bundles, expenses, members } = records;
  return [businesses, categories, products, bundles, expenses, members].map((table) =>
    table
      .list()
      .map((row) => ({ ...row, updatedAt: undefined }))
      .sort(byId),
  );
}

test('what unsent changes show is what the server then works out', async () => {
  const { server, owner, phone, tea } = await shopWithPhone();
  const [flour, drink, bread, pack, category, mistake, expense] = Array.from({ length: 7 }, () =>
    randomUUID(),
  ) as string[] as any;
  const move = (productId: string, fields: object) => ({ id: randomUUID(), productId, ...fields });
  const changes: [any, object][] = [
    ['business.update', { name: 'Toko Roti', taxRatePct: 11 }],
    ['member.update', { id: owner.member.id, shiftStart: '8.00' }],
    ['category.save', { id: category, name: 'Roti' }],
    ['product.save', { id: flour, name: 'Tepung', price: 0, unit: 'kg', purchaseCost: 11_000 }],
    ['stock.adjust', move(flour, { countedQty: 2, reason: 'Stok awal' })],
    ['stock.in', move(flour, { qty: 8, totalCost: 100_001 })],
    ['stock.in', { ...move(tea.id, { qty: 10, unitCost: 60_000 }), id: mistake }],
    ['stock.cancel', { id: mistake, reason: 'Salah ketik' }],
    [
      'product.save',
      { id: drink, name: 'Es Teh', price: 4000, recipe: [{ ingredientId: tea.id, qty: 0.2 }] },
    ],
    ['stock.in', move(tea.id, { qty: 10, unitCost: 8000 })],
    [
      'product.save',
      {
        id: bread,
        name: 'Roti',
        price: 6000,
        categoryId: category,
        trackStock: true,
        extraCostPerUnit: 500,
        recipe: [{ ingredientId: flour, qty: 0.25 }],
      },
    ],
    ['stock.produce', move(bread, { qty: 20 })],
    [
      'bundle.save',
      {
        id: pack,
        name: 'Paket',
        price: 9000,
        items: [
          { productId: drink, qty: 2 },
          { productId: bread, qty: 1 },
        ],
      },
    ],
    ['expense.save', { id: expense, date: '2026-01-15', category: 'Sewa', amount: 1000 }],
    ['expense.save', { id: randomUUID(), date: '2026-01-14', category: 'Gas', amount: 2000 }],
    ['expense.delete', { id: expense }],
  ];
  for (const [kind, payload] of changes) {
    await phone.app.submit(kind, payload);
    server.advance(MINUTE);
  }
  await phone.sell(phone.records.bundles.get(pack)!, 3);
  const voided = await phone.sell(tea, 5);
  await phone.app.submit('sale.void', { id: voided.id, reason: 'Batal' });

  const predicted = shown(phone);
  expect([tea.id, flour, bread].map((id) => phone.stockOf({ id }))).toEqual([18.8, 5, 17]);
  expect(phone.records.products.get(drink)?.avgCost).toBe(1400);
  expect(shown(await phone.restart())).toEqual(predicted);
  await phone.sync();
  expect([phone.unsent, shown(phone)]).toEqual([[], predicted]);
});

test('a pull undoes no unsent change, and edits to different fields both show', async () => {
  const { owner, phone, tea } = await shopWithPhone();
  await phone.app.submit('product.save', { id: tea.id, price: 12_000 });
  await phone.sell(tea, 2);
  await owner.apply('product.save', { id: tea.id, name: 'Teh Tarik' });
  await owner.apply('stock.in', { id: randomUUID(), productId: tea.id, qty: 5, unitCost: 6000 });
  phone.network.on('/sync/push', async () => dropConnection());
  await phone.sync();

  expect(phone.records.products.get(tea.id)).toMatchObject({
    name: 'Teh Tarik',
    price: 12_000,
    stockQty: 13,
  });
});

test('a stock-in whose reply is lost is not shown twice', async () => {
  const { phone, tea } = await shopWithPhone();
  await phone.app.submit('stock.in', {
    id: randomUUID(),
    productId: tea.id,
    qty: 5,
    unitCost: 6000,
  });
  const levels = new Set();
  phone.app.view.onChange(() => levels.add(phone.stockOf(tea)));
  phone.network.on('/sync/push', loseReply);
  await phone.sync();
  phone.network.heal();
  await phone.sync();

  expect([phone.unsent, [...levels]]).toEqual([[], [15]]);
});

test('voiding a synced sale gives its stock back before the void is sent', async () => {
  const { phone, tea } = await shopWithPhone('manager');
  const sale = await phone.sell(tea, 2);
  await phone.sync();
  await phone.app.submit('sale.void', { id: sale.id, reason: 'Batal' });
  await phone.app.submit('sale.void', { id: sale.id, reason: 'Batal' });

  expect([phone.statusOf(sale), phone.stockOf(tea)]).toEqual(['voided', 10]);
});

test('a sale and its sync leave other records, and the listings, the same objects', async () => {
  const { owner, phone, tea } = await shopWithPhone();
  const { id } = await addProduct(owner);
  await phone.sync();
  const { products, productListings, bundles } = phone.records;
  const held = () => [
    products.get(id),
    productListings.list(),
    bundles.list(),
    phone.session.business,
  ];
  const before = held();
  await phone.sell(tea);
  const sold = products.get(tea.id);
  await phone.sync();

  held().forEach((value, index) => expect(value).toBe(before[index]));
  expect(products.get(tea.id)).toBe(sold);
});

test.each([
  ['product.save', { price: -1 }, 'negative', 'price'],
  [
    'product.save',
    { tiers: [{ minQty: 5, unitPrice: 10_000 }] },
    'tier_price_not_lower',
    'tiers.0.unitPrice',
  ],
  ['product.save', { unit: 'kg' }, 'unit_fixed', 'unit'],
  ['product.save', { recipe: 'itself' }, 'recipe_loop', 'recipe'],
  ['stock.produce', { qty: 1 }, 'not_made_ahead', 'productId'],
  ['business.update', { currency: 'USD' }, 'currency_fixed', 'currency'],
] as [any, any, string, string][])(
  '%s of %j is refused as %s, and stores nothing',
  async (kind, fields, code, field) => {
    const { phone, tea } = await shopWithPhone();
    const recipe = fields.recipe && [{ ingredientId: tea.id, qty: 1 }];
    const payload = { id: tea.id, productId: tea.id, ...fields, recipe };

    await expect(phone.app.submit(kind, payload)).rejects.toMatchObject({ code, field });
    expect(phone.disk.keys('outbox/')).toEqual([]);
  },
);

test('an unsent count still holds after a void of an earlier sale', async () => {
  const { server, phone, tea } = await shopWithPhone('manager');
  const sale = await phone.sell(tea);
  await phone.sync();
  server.advance(MINUTE);
  const count = { id: randomUUID(), productId: tea.id, countedQty: 4, reason: 'Hitung' };
  await phone.app.submit('stock.adjust', count);
  await phone.app.submit('sale.void', { id: sale.id, reason: 'Batal' });
  expect(phone.stockOf(tea)).toBe(4);

  await phone.sync();
  expect([phone.unsent, phone.stockOf(tea)]).toEqual([[], 4]);
});
