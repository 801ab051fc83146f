import { expect, test } from 'vitest';
import { parseOrRefuse } from '../input/fields';
import { salePayload } from './payloads';
import { changeDue, lineSales, nextTier, priceForQuantity, saleTotals } from './pricing';

const tiers = [
  { minQty: 12, unitPrice: 8000 },
  { minQty: 5, unitPrice: 9000 },
];

test.each([
  [4, 10_000, false, 5],
  [5, 9000, true, 12],
  [11.999, 9000, true, 12],
  [12, 8000, true, undefined],
])('%s units sell at %s', (qty, unitPrice, tierApplied, nextAt) => {
  expect(priceForQuantity({ price: 10_000, tiers }, qty)).toEqual({ unitPrice, tierApplied });
  expect(nextTier(tiers, qty)?.minQty).toBe(nextAt);
});

test('tax is rounded once for the sale', () => {
  const lines = Array(3).fill({ qty: 1, unitPrice: 1250 });
  expect(saleTotals(lines, null, { taxRatePct: 11 })).toMatchObject({ tax: 413, total: 4163 });
});

test('tax is charged on what is left after the discount', () => {
  const totals = saleTotals(
    [{ qty: 1, unitPrice: 12_345 }],
    { kind: 'percent', percent: 10 },
    { taxRatePct: 11 },
  );
  expect(totals).toEqual({
    subtotal: 12_345,
    discount: 1235,
    service: 0,
    tax: 1222,
    total: 12_332,
  });
  expect(changeDue(totals.total, 12_331)).toBe(-1);
});

test('a discount stops at the subtotal', () => {
  const totals = saleTotals(
    [{ qty: 1, unitPrice: 500 }],
    { kind: 'amount', amount: 900 },
    { taxRatePct: 10 },
  );
  expect(totals).toEqual({ subtotal: 500, discount: 500, service: 0, tax: 0, total: 0 });
});

test('each line bears its share of the discount and of an included tax', () => {
  const sold = { lines: Array(3).fill({ qty: 2, unitPrice: 500 }), discount: 100, tax: 263 };
  expect(lineSales(sold)).toEqual([966, 967, 967]);
  expect(lineSales({ ...sold, taxIncluded: true })).toEqual([879, 879, 879]);
});

const id = '7d444840-9dc0-41d1-b245-5ffdce74fad2';
const line = { id, productId: id, name: 'Teh', qty: 2, unitPrice: 10_000, tierApplied: false };
const sale = {
  ...{ id, number: 'A-1', lines: [line], subtotal: 20_000, discount: 0, taxRatePct: 10 },
  ...{ tax: 2000, total: 22_000, paymentMethod: 'cash', tendered: 50_000, change: 28_000 },
};

const cash = (amount) => ({ method: 'cash', amount });
const card = (amount) => ({ method: 'card', amount });

test('a sale whose arithmetic holds is accepted', () => {
  expect(parseOrRefuse(salePayload, sale)).toEqual(sale);
});

test.each([
  [{ subtotal: 19_999 }, 'wrong_figure', 'subtotal'],
  [{ discount: 20_001 }, 'discount_too_large', 'discount'],
  [{ tax: 2001 }, 'wrong_figure', 'tax'],
  [{ total: 20_000 }, 'wrong_figure', 'total'],
  [{ tendered: 21_999, change: 0 }, 'cash_short', 'tendered'],
  [{ change: 0 }, 'wrong_figure', 'change'],
  [{ paymentMethod: 'card' }, 'wrong_figure', 'tendered'],
  [{ servicePct: 5 }, 'wrong_figure', 'service'],
  [{ taxIncluded: true }, 'wrong_figure', 'tax'],
  [{ rounding: 501, total: 22_501 }, 'wrong_figure', 'rounding'],
  [{ rounding: 50, total: 22_050, paymentMethod: 'card' }, 'wrong_figure', 'rounding'],
  [{ total: 1e11 + 1 }, 'sale_too_large', 'total'],
  [{ paymentMethod: 'credit' }, 'customer_needed', 'customerId'],
  [{ payments: [] }, 'required', 'payments'],
  [{ payments: [cash(21_999)] }, 'payments_differ', 'payments'],
  [{ payments: [{ ...cash(22_000), fee: 1 }] }, 'no_account_or_fee', 'payments.0.fee'],
  [
    { payments: [cash(21_000), { ...card(1000), fee: 1001 }] },
    'fee_above_payment',
    'payments.1.fee',
  ],
  [{ payments: [card(11_000), cash(11_000)] }, 'wrong_figure', 'paymentMethod'],
  [{ lines: [{ ...line, parentId: id }] }, 'unknown_parent', 'lines.0.parentId'],
  [{ lines: [{ ...line, unitSize: 6e8 }] }, 'quantity_too_large', 'lines.0.unitSize'],
  [{ lines: [] }, 'empty_sale', 'lines'],
  [{ lines: [line, line] }, 'line_repeated', 'lines.1.id'],
  [{ lines: [{ ...line, bundleId: id }] }, 'one_item_needed', 'lines.0.productId'],
  [{ lines: [{ ...line, qty: 1e9, unitPrice: 1e13 }] }, 'amount_too_large', 'lines'],
  [{ lines: [{ ...line, name: 'a\0b' }] }, 'unreadable_text', 'lines.0.name'],
])('a sale is refused by its field (%#)', (change, code, field) => {
  expect(() => parseOrRefuse(salePayload, { ...sale, ...change })).toThrow(
    expect.objectContaining({ code, field }),
  );
});
