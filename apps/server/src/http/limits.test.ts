import { randomUUID } from 'node:crypto';
import { LIMITS } from '@cashier/core';
import { expect, test } from 'vitest';
import { bookkeeper, pushAll, recipeOf, salePayloadOf } from '../testing/bookkeeper';
import { photoForm, PNG } from '../testing/photos';
import { serverProcess, testStorage } from '../testing/process';
import { openShop } from '../testing/shop';

const times = (count, make) => Array.from({ length: count }, make);

test('each limit holds just inside and refuses just past, in a heap of 160 MB', async () => {
  const server = await serverProcess(await testStorage(), {
    NODE_OPTIONS: '--max-old-space-size=160',
  });
  const owner = await openShop(server.target);
  const books = bookkeeper(owner);
  const products = times(201, () => ({ id: randomUUID(), name: 'Kopi', price: 1000 }));
  await pushAll(
    owner,
    products.map((product) => owner.item('product.save', product)),
  );
  const [coffee] = products;

  const outcome = ({ error }) => error?.code ?? 'ok';
  const send = async (kind, fields) =>
    outcome(await owner.send(kind, { id: randomUUID(), ...fields }));
  const save = (fields) => send('product.save', { name: 'Kopi', price: 1, ...fields });
  async function post(path, body, type = {}) {
    const headers = { authorization: `Bearer ${owner.session.accessToken}`, ...type };
    const reply = await fetch(server.url + path, { method: 'POST', headers, body });
    // A client that is hung up on while it sends may never read the refusal.
    expect(reply.headers.get('connection')).not.toBe('close');
    return outcome(await reply.json());
  }
  const push = (text) => post('/sync/push', text, { 'content-type': 'application/json' });
  async function nest(depth) {
    let inner = coffee;
    for (let level = 1; level < depth; level++)
      inner = await books.product({ recipe: recipeOf([inner, 1]) });
    return save({ recipe: recipeOf([inner, 1]) });
  }

  const limits = [
    [
      'too_many_items',
      LIMITS.pushItems,
      (count) =>
        push(
          JSON.stringify({
            items: times(count, () => owner.item('sale.create', salePayloadOf([[coffee, 1]]))),
          }),
        ),
    ],
    ['body_too_large', LIMITS.pushBytes, (bytes) => push('{"items":[]}'.padEnd(bytes))],
    [
      'too_many_sale_lines',
      LIMITS.saleLines,
      (count) => send('sale.create', salePayloadOf(times(count, () => [coffee, 1]))),
    ],
    [
      'too_many_components',
      LIMITS.componentLines,
      (count) =>
        save({ recipe: recipeOf(...products.slice(0, count).map((product) => [product, 1])) }),
    ],
    [
      'too_many_components',
      LIMITS.componentLines,
      (count) =>
        send('bundle.save', {
          name: 'Paket',
          price: 1,
          items: products.slice(0, count).map(({ id }) => ({ productId: id, qty: 1 })),
        }),
    ],
    ['recipe_too_deep', LIMITS.recipeDepth, nest],
    ['amount_too_large', LIMITS.amount, (price) => save({ price })],
    [
      'amount_too_large',
      LIMITS.amount / 2,
      (unitCost) => send('stock.in', { productId: products[1].id, qty: 2, unitCost }),
    ],
    [
      'quantity_too_large',
      LIMITS.quantity,
      (qty) => send('stock.in', { productId: products[2].id, qty, unitCost: 1 }),
    ],
    ['name_too_long', LIMITS.nameLength, (length) => save({ name: 'é'.repeat(length) })],
    [
      'note_too_long',
      LIMITS.noteLength,
      (length) => send('business.update', { receiptFooter: 'é'.repeat(length) }),
    ],
    [
      'photo_too_large',
      LIMITS.photoBytes,
      (bytes) => post('/media', photoForm('product', Buffer.concat([PNG], bytes))),
    ],
    [
      'period_too_long',
      1,
      async (day) =>
        outcome((await owner.request('GET', `/reports?from=2020-01-02&to=2030-01-0${day}`)).body),
    ],
  ];
  for (const [code, most, attempt] of limits) {
    expect.soft([await attempt(most), await attempt(most + 1)]).toEqual(['ok', code]);
  }

  const fullSales = times(20, () =>
    owner.item(
      'sale.create',
      salePayloadOf(times(LIMITS.saleLines, (_, index) => [products[3 + (index % 198)], 1])),
    ),
  );
  await pushAll(owner, fullSales);
  expect((await owner.pull()).sales).toHaveLength(LIMITS.pushItems + 21);
});
