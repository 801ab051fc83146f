import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { billOf, NO_TERMS } from './bill';
import { EMPTY_CART, orderOf, withAdded, withReplaced } from './cart';
import { outlivesItsLines, repricedLines, withPricesKept, withPricesSeen } from './cart-changes';
import { choicesOf, picksOf, usualPicks, withToggled } from './choices';
import { salePayload } from './payloads';
import { saleOfBill } from './sale-of-bill';
import { shelfOf } from './shelf';

const product = (name, price, fields = {}) => {
  const lists = { tiers: [], packs: [], choices: [] };
  return { id: randomUUID(), name, price, unit: 'pcs', sellable: true, ...lists, ...fields };
};
const [regular, large, shot] = [
  product('Regular', 0),
  product('Large', 6000),
  product('Shot', 5000),
];
const gone = product('Syrup', 3000, { archived: true });
const latte = product('Latte', 25_000, {
  choices: [
    { name: 'Size', min: 1, max: 1, productIds: [regular.id, large.id] },
    { name: 'Extras', min: 0, max: 2, productIds: [shot.id, gone.id] },
    { name: 'Syrup', min: 1, max: 1, productIds: [gone.id] },
  ],
});
const noodles = product('Mi', 3500, {
  tiers: [{ minQty: 5, unitPrice: 3200 }],
  packs: [{ name: 'dus', unitSize: 40, price: 120_000, barcode: null }],
});

const itemsWith = (...edited) =>
  shelfOf([regular, large, shot, gone, latte, noodles, ...edited], []).byId;
const bill = (cart, ...edited) => billOf(cart, itemsWith(...edited), NO_TERMS);
const cartOf = (...lines) =>
  lines.reduce((cart, [order, qty]) => withAdded(cart, order, qty), EMPTY_CART);
const loose = { itemId: noodles.id };
const carton = orderOf(itemsWith().get(noodles.id).packs[0]);

test('a carton and loose pieces are two lines, and only the loose ones reach a tier', () => {
  expect(bill(cartOf([carton, 1], [loose, 3])).total).toBe(130_500);
  const noted = cartOf([carton, 5], [loose, 3], [{ ...loose, note: 'Pedas' }, 2]);
  expect(bill(noted).lines.map(({ unitPrice }) => unitPrice)).toEqual([120_000, 3200, 3200]);
});

test('a pack that was removed since it was rung up stays on the bill', () => {
  const { lines } = bill(cartOf([carton, 1]), { ...noodles, packs: [] });
  expect(lines).toMatchObject([{ amount: 140_000, item: { unit: 'dus' } }]);
});

test('add-ons are lines of the sale under their item, in its quantity', () => {
  const order = { itemId: latte.id, addOnIds: [large.id, shot.id], note: 'Less sugar' };
  const cart = cartOf([order, 1], [carton, 1], [{ ...order, addOnIds: [shot.id, large.id] }, 1]);
  expect(bill(cart).lines).toMatchObject([{ qty: 2, priceOfOne: 36_000, amount: 72_000 }, {}]);

  const sale = saleOfBill(
    bill({ ...cart, saleId: randomUUID() }),
    { rest: { method: 'cash' } },
    randomUUID,
  );
  const parentId = sale.lines[0].id;
  expect(salePayload.parse({ ...sale, number: 'A-1' }).lines).toMatchObject([
    { name: 'Latte', qty: 2, note: 'Less sugar', parentId: undefined },
    { name: 'Large', qty: 2, unitPrice: 6000, parentId },
    { name: 'Shot', qty: 2, unitPrice: 5000, parentId },
    { name: 'Mi', unit: 'dus', unitSize: 40, parentId: undefined },
  ]);
});

test('a price set by hand has no tier, and a line that becomes like another joins it', () => {
  const haggled = { ...loose, price: 3400 };
  const cart = cartOf([haggled, 6], [loose, 1]);
  expect(bill(cart).lines).toMatchObject([{ amount: 20_400, tierApplied: false }, { qty: 1 }]);
  expect(withReplaced(cart, haggled, { ...loose, qty: 6 }).lines).toEqual([{ ...loose, qty: 7 }]);
});

test('choices start on the usual order, and leave out what is archived', () => {
  const choices = choicesOf(itemsWith().get(latte.id), itemsWith());
  const [size, extras] = choices;
  expect(usualPicks(choices)).toEqual([[regular.id], []]);
  expect(withToggled(size, [regular.id], large.id)).toEqual([large.id]);
  expect(withToggled(size, [large.id], large.id)).toEqual([large.id]);
  expect(withToggled(extras, [shot.id], shot.id)).toEqual([]);
  expect(picksOf(choices, [shot.id, large.id])).toEqual([[large.id], [shot.id]]);
});

test('a new price is told, and can be taken or left', () => {
  const rung = cartOf([{ itemId: latte.id, addOnIds: [shot.id] }, 2], [loose, 1]);
  const cart = withPricesSeen(rung, bill(rung));
  const dearer = { ...shot, price: 7000 };
  const now = bill(cart, dearer);
  expect(repricedLines(bill(cart))).toEqual([]);
  expect(repricedLines(now)).toMatchObject([{ cartLine: { quoted: 30_000 }, priceOfOne: 32_000 }]);
  expect(repricedLines(bill(withPricesSeen(cart, now, noodles.id), dearer))).toHaveLength(1);

  for (const [answer, total] of [
    [withPricesSeen, 67_500],
    [withPricesKept, 63_500],
  ]) {
    const answered = bill(answer(cart, now), dearer);
    expect([answered.total, repricedLines(answered)]).toEqual([total, []]);
  }
});

test.each([
  [{ kind: 'amount', amount: 20_000 }, { itemId: latte.id }, -2, true],
  [{ kind: 'amount', amount: 1000 }, loose, -1, true],
  [{ kind: 'amount', amount: 30_000 }, { itemId: latte.id }, -1, true],
  [{ kind: 'amount', amount: 1000 }, { itemId: latte.id }, -1, false],
  [{ kind: 'percent', percent: 100 }, loose, -1, true],
  [{ kind: 'percent', percent: 10 }, loose, -1, false],
  [{ kind: 'amount', amount: 53_500 }, loose, 1, false],
])('a discount does not outlive the lines it was given on (%#)', (discount, order, step, ends) => {
  const cart = { ...cartOf([{ itemId: latte.id }, 2], [loose, 1]), discount };
  expect(outlivesItsLines(cart, bill(cart), bill(withAdded(cart, order, step)))).toBe(ends);
});
