import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney } from '../numbers/number-format';
import { parseMoney, parseQuantity } from '../numbers/number-input';
import { billOf, EMPTY_CART, saleOfBill, withQuantity, withStep } from './cart';
import { likelyCash } from './likely-cash';
import { salePayload } from './payloads';

const item = (price, fields = {}) => ({
  id: randomUUID(),
  name: 'Teh',
  price,
  tiers: [],
  ...fields,
});
const byId = (items) => new Map(items.map((each) => [each.id, each]));

function billFor(pairs, { discount = null, taxRatePct = 0 } = {}) {
  const cart = pairs.reduce((sum, [{ id }, qty]) => withQuantity(sum, id, qty), EMPTY_CART);
  const items = byId(pairs.map(([each]) => each));
  return billOf({ ...cart, discount, saleId: randomUUID() }, items, taxRatePct);
}

const refusal = (code) => expect.objectContaining({ code });

test('weight: 0.175 kg at 10,500 is 1,838', () => {
  expect(billFor([[item(10_500), 0.175]])).toMatchObject({ total: 1838, itemCount: 1 });
});

test('tax once: three lines of 1,250 at 11%', () => {
  const pairs = [1250, 1250, 1250].map((price) => [item(price), 1]);
  expect(billFor(pairs, { taxRatePct: 11 })).toMatchObject({ tax: 413, total: 4163 });
});

test('pay the shown total: one rupiah less is refused', () => {
  const discount = { kind: 'percent', percent: 10 };
  const bill = billFor([[item(12_345), 1]], { discount, taxRatePct: 11 });
  const pay = (cash) => saleOfBill(bill, { method: 'cash', cash }, randomUUID);
  expect(pay(12_332)).toMatchObject({ discount: 1235, tax: 1222, total: 12_332, change: 0 });
  expect(() => pay(12_331)).toThrow(refusal('cash_short'));
});

test.each([
  ['id', '12.000', '2,5', 'Rp30.000'],
  ['id', 'Rp 12.000', '2,5', 'Rp30.000'],
  ['en', '12,000', '2.5', 'Rp30,000'],
])('typing in %s: %s × %s', (language, price, qty, shown) => {
  const pair = [item(parseMoney(price, 'IDR', language).value), parseQuantity(qty, language).value];
  expect(formatMoney(billFor([pair]).lines[0].amount, 'IDR', language)).toBe(shown);
});

test('an item added again is one line, priced again on every change', () => {
  const teh = item(10_000, { tiers: [{ minQty: 5, unitPrice: 9000 }] });
  const five = [1, 1, 1, 1, 1].reduce((cart, step) => withStep(cart, teh.id, step), EMPTY_CART);
  const linesOf = (cart) => billOf(cart, byId([teh]), 0).lines;
  expect(linesOf(five)).toMatchObject([{ amount: 45_000, tierApplied: true }]);
  expect(linesOf(withStep(five, teh.id, -1))).toMatchObject([
    { amount: 40_000, tierApplied: false, nextTier: { minQty: 5 } },
  ]);
});

test('steps are exact, and the last line takes the discount with it', () => {
  const cart = { ...withQuantity(EMPTY_CART, 'a', 1.1), discount: { kind: 'amount', amount: 5 } };
  const less = withStep(cart, 'a', -1);
  expect(less).toMatchObject({ lines: [{ qty: 0.1 }], discount: { amount: 5 } });
  expect(withStep(less, 'a', -1)).toEqual(EMPTY_CART);
});

test('a cart refuses to grow past the limits of a sale', () => {
  const lines = Array.from({ length: 2000 }, (_, index) => ({ itemId: `${index}`, qty: 1e9 }));
  const full = { ...EMPTY_CART, lines };
  expect(() => withStep(full, 'new', 1)).toThrow(refusal('too_many_sale_lines'));
  expect(() => withStep(full, '0', 1)).toThrow(refusal('quantity_too_large'));
});

test.each([2, 1e9])('a bill too large to pay (× %d) is marked and can still be shown', (qty) => {
  expect(billFor([[item(1e13), qty]])).toMatchObject({ isTooLarge: true, lines: [{ qty }] });
});

test('any bill that the till can make is a sale that the server accepts', () => {
  const pair = fc.tuple(
    fc.tuple(fc.nat(1e7), fc.boolean()).map(([price, isBundle]) => item(price, { isBundle })),
    fc.integer({ min: 1, max: 1e9 }).map((micros) => micros / 1e6),
  );
  const percent = fc.nat(10_000).map((hundredths) => hundredths / 100);
  const terms = fc.record({
    taxRatePct: percent,
    discount: fc.oneof(
      fc.record({ kind: fc.constant('percent'), percent }),
      fc.record({ kind: fc.constant('amount'), amount: fc.nat(1e9) }),
    ),
  });
  const method = fc.constantFrom('cash', 'card');
  fc.assert(
    fc.property(fc.array(pair, { minLength: 1 }), terms, method, (pairs, chosen, paidBy) => {
      const bill = billFor(pairs, chosen);
      const sale = saleOfBill(bill, { method: paidBy, cash: bill.total + 500 }, randomUUID);
      expect(salePayload.safeParse({ ...sale, number: 'A-1' }).error).toBeUndefined();
    }),
    { seed: 1 },
  );
});

test.each([
  [22_000, 'IDR', [25_000, 30_000, 50_000, 100_000]],
  [12_332, 'IDR', [13_000, 15_000, 20_000, 50_000, 100_000]],
  [3500, 'IDR', [5000, 10_000, 20_000, 50_000, 100_000]],
  [100_000, 'IDR', []],
  [0, 'IDR', []],
  [1250, 'USD', [1300, 1500, 2000, 5000, 10_000]],
])('likely cash for %d %s', (total, currency, notes) => {
  expect(likelyCash(total, currency)).toEqual(notes);
});
