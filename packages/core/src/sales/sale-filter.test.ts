import { expect, test } from 'vitest';
import { matchesSalesQuery } from './sale-filter';

const sale = {
  ...{ number: 'A-0012', memberId: 'morning', createdAt: '2026-01-31T17:00:00.000Z' },
  ...{ payments: [{ method: 'cash' }], status: 'completed', discount: 500, tax: 0 },
  lines: [{ productId: 'tea' }, { productId: null, bundleId: 'set' }],
};

test.each([
  [{ from: '2026-02-01', to: '2026-02-01' }, { to: '2026-01-31' }],
  [{}, { from: '2026-02-02' }],
  [{ memberId: 'morning' }, { memberId: 'evening' }],
  [{ paymentMethod: 'cash' }, { paymentMethod: 'card' }],
  [{ status: 'completed' }, { status: 'voided' }],
  [{ having: 'discount' }, { having: 'tax' }],
  [{ number: 'a12' }, { number: 'b12' }],
  [{ itemId: 'set' }, { itemId: 'coffee' }],
])('%j finds the sale in Jakarta, and %j does not', (finding, missing) => {
  expect(matchesSalesQuery(sale, finding, 420)).toBe(true);
  expect(matchesSalesQuery(sale, missing, 420)).toBe(false);
});
