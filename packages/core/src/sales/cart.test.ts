import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney } from '../numbers/number-format';
import { parseMoney, parseQuantity } from '../numbers/number-input';
import { billOf, NO_TERMS } from './bill';
import { EMPTY_CART, withAdded } from './cart';
import { likelyCash } from './likely-cash';
import { salePayload } from './payloads';
import { saleOfBill } from './sale-of-bill';
import { settle } from './tender';

const item = (price, fields = {}) => ({
  id: randomUUID(),
  name: 'Teh',
  price,
  tiers: [],
  ...fields,
});
const withStep = (cart, itemId, step) => withAdded(cart, { itemId }, step);
const byId = (items) => new Map(items.map((each) => [each.id, each]));

function billFor(pairs, { discount = null, ...terms } = {}) {
  const cart = pairs.reduce(
    (sum, [{ id }, qty]) => withAdded(sum, { itemId: id }, qty),
    EMPTY_CART,
  );
  const items = byId(pairs.map(([each]) => each));
  return billOf({ ...cart, discount, saleId: randomUUID() }, items, { ...NO_TERMS, ...terms });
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
  const pay = (cash) => saleOfBill(bill, { rest: { method: 'cash' }, cash }, randomUUID);
  expect(pay(12_332)).toMatchObject({ discount: 1235, tax: 1222, total: 12_332, change: 0 });
  expect(() => pay(12_331)).toThrow(refusal('cash_short'));
});

test('tax in the price: 3 at 25,000 with 10% included', () => {
  const bill = billFor([[item(25_000), 3]], { taxRatePct: 10, taxIncluded: true });
  expect(bill).toMatchObject({ total: 75_000, tax: 6818 });
});

test('service charge: 100,000 less 20,000, with 5% service and 10% tax', () => {
  const discount = { kind: 'amount', amount: 20_000 };
  const bill = billFor([[item(100_000), 1]], { discount, servicePct: 5, taxRatePct: 10 });
  expect(bill).toMatchObject({ service: 4000, tax: 8400, total: 92_400 });
});

test.each([
  [12_765, 'cash', 12_800, 35],
  [12_765, 'ewallet', 12_765, 0],
  [12_750, 'cash', 12_800, 50],
  [12_749, 'cash', 12_700, -49],
])('no small coins: %d by %s', (price, method, total, rounding) => {
  const bill = billFor([[item(price), 1]], { cashStep: 100 });
  const sale = saleOfBill(bill, { rest: { method } }, randomUUID);
  expect(sale).toMatchObject({ total, rounding, tendered: total, change: 0 });
});

test('split: 60,000 by QRIS, and a note of 50,000', () => {
  const qris = { method: 'ewallet', amount: 60_000, account: { id: 'qris', feePct: 0.7 } };
  const tender = { parts: [qris], rest: { method: 'cash' }, cash: 50_000 };
  expect(saleOfBill(billFor([[item(100_000), 1]]), tender, randomUUID)).toMatchObject({
    paymentMethod: 'ewallet',
    payments: [
      { method: 'ewallet', amount: 60_000, accountId: 'qris', fee: 420 },
      { method: 'cash', amount: 40_000, accountId: null, fee: 0 },
    ],
    tendered: 110_000,
    change: 10_000,
  });
});

test('only the cash part of a split is rounded', () => {
  const tender = { parts: [{ method: 'card', amount: 10_030 }], rest: { method: 'cash' } };
  const settled = settle({ total: 12_765, cashStep: 100 }, tender);
  expect(settled).toMatchObject({ due: 2700, rounding: -35, total: 12_730 });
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
  const linesOf = (cart) => billOf(cart, byId([teh]), NO_TERMS).lines;
  expect(linesOf(five)).toMatchObject([{ amount: 45_000, tierApplied: true }]);
  expect(linesOf(withStep(five, teh.id, -1))).toMatchObject([
    { amount: 40_000, tierApplied: false, nextTier: { minQty: 5 } },
  ]);
});

test('steps are exact, and the last line takes the discount with it', () => {
  const cart = { ...withStep(EMPTY_CART, 'a', 1.1), discount: { kind: 'amount', amount: 5 } };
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
    fc.tuple(fc.nat(1e6), fc.boolean()).map(([price, isBundle]) => item(price, { isBundle })),
    fc.integer({ min: 1, max: 1e9 }).map((micros) => micros / 1e6),
  );
  const percent = fc.nat(10_000).map((hundredths) => hundredths / 100);
  const terms = fc.record({
    taxRatePct: percent,
    taxIncluded: fc.boolean(),
    servicePct: percent,
    cashStep: fc.constantFrom(0, 5, 100, 1000),
    discount: fc.oneof(
      fc.record({ kind: fc.constant('percent'), percent }),
      fc.record({ kind: fc.constant('amount'), amount: fc.nat(1e9) }),
    ),
  });
  const means = fc.constantFrom(
    { method: 'cash' },
    { method: 'credit' },
    { method: 'card' },
    { method: 'ewallet', account: { id: randomUUID(), feePct: 0.7 } },
  );
  const paying = fc.record({
    rest: means,
    shares: fc.array(fc.tuple(means, fc.constantFrom(0.1, 0.499, 0.5)), { maxLength: 2 }),
    extra: fc.constantFrom(undefined, 0, 500),
  });
  fc.assert(
    fc.property(
      fc.array(pair, { minLength: 1 }),
      terms,
      paying,
      (pairs, chosen, { rest, shares, extra }) => {
        const bill = billFor(pairs, chosen);
        const parts = shares.map(([by, share]) => ({
          ...by,
          amount: Math.floor(bill.total * share),
        }));
        const cash = extra && settle(bill, { parts, rest }).due + extra;
        const tender = { parts, rest, cash: cash || undefined, customerId: randomUUID() };
        const sale = saleOfBill(bill, tender, randomUUID);
        expect(salePayload.safeParse({ ...sale, number: 'A-1' }).error).toBeUndefined();
      },
    ),
    { seed: 1, numRuns: 500 },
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
