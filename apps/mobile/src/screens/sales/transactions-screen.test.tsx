import { randomUUID } from 'node:crypto';
import { saleRecordOf } from '@cashier/core';
import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { submit } from '@/stores/outbox';
import { records } from '@/stores/records';
import { renderScreen } from '@/testing/render';
import { aProduct, openTestShop } from '@/testing/test-shop';
import { press, type } from '@/testing/user';

const teh = aProduct({ name: 'Teh' });

function aSale(number: string, daysAgo: number, fields = {}): any {
  const line = { id: randomUUID(), productId: teh.id, name: 'Teh', qty: 1, unitPrice: 10_000 };
  const payload: any = {
    ...{ id: randomUUID(), number, lines: [{ ...line, lineCost: 6000 }] },
    ...{ subtotal: 10_000, discount: 0, taxRatePct: 0, tax: 0, total: 10_000 },
    ...{ paymentMethod: 'cash', tendered: 10_000, change: 0, ...fields },
  };
  const createdAt = subDays(Date.now(), daysAgo).toISOString();
  const stamp = { businessId: teh.businessId, memberId: randomUUID(), createdAt };
  return { ...saleRecordOf(payload, stamp), status: 'completed', cogs: 6000 };
}

const sales = [aSale('A-0001', 1, { paymentMethod: 'card' }), aSale('A-0002', 0)];
const numbers = () => screen.queryAllByText(/^A-\d+$/).map(({ children }) => children.join(''));

test('offline it lists the week, newest first, and narrows by day and number', async () => {
  await openTestShop({ sales });
  await renderScreen('Transactions');
  expect(numbers()).toEqual(['A-0002', 'A-0001']);
  expect(await screen.findByText(/older than 7 days/)).toBeOnTheScreen();

  expect(screen.getAllByTestId('day-heading')[1]).toHaveTextContent('YesterdayRp10,000');
  await type('Sale number', '000');
  expect(numbers()).toHaveLength(2);

  await press('Yesterday');
  expect(numbers()).toEqual(['A-0001']);
  await type('Sale number', 'a2');
  expect(screen.getByText('No sales match')).toBeOnTheScreen();
  await press('Show all sales');
  expect(numbers()).toHaveLength(2);
});

test('a filter that it was opened with is shown, and can be taken off', async () => {
  await openTestShop({ sales });
  await renderScreen('Transactions', { filter: { paymentMethod: 'card' } });
  expect(numbers()).toEqual(['A-0001']);
  await press('Card');
  expect(numbers()).toHaveLength(2);
});

test("a cashier's sale detail has no cost and no void", async () => {
  await openTestShop({ role: 'cashier', sales });
  await renderScreen('SaleDetail', { saleId: sales[1].id });
  expect(screen.getByTestId('receipt')).toHaveTextContent(/Rp10,000/);
  expect(screen.queryByText(/6,000/)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Void' })).toBeNull();
});

test('a manager voids an earlier sale offline, warned of its day and of a count', async () => {
  await openTestShop({ role: 'manager', products: [teh], sales });
  await submit('stock.adjust', {
    id: randomUUID(),
    productId: teh.id,
    countedQty: 4,
    reason: 'Count',
  });
  await renderScreen('SaleDetail', { saleId: sales[0].id });
  expect(screen.getByTestId('sale-profit')).toHaveTextContent(/Margin 40%Rp4,000/);

  await press('Void');
  await press('No, it never happened');
  expect(screen.getByText(/^This sale is from/)).toBeOnTheScreen();
  expect(screen.getByText(/^Counted since this sale: Teh/)).toBeOnTheScreen();
  await type('Reason', 'Never paid');
  await press('Void the sale');
  expect(await screen.findByText('VOIDED')).toBeOnTheScreen();
  expect(records.sales.get(sales[0].id)).toMatchObject({ voidReason: 'Never paid' });
});

test('a refund of a kasbon comes off the debt, with its add-on, and no more than was sold', async () => {
  const budi: any = { id: randomUUID(), name: 'Budi', kind: 'customer', owes: 36_000, due: [] };
  const main = { id: randomUUID(), productId: teh.id, name: 'Teh', qty: 3, unitPrice: 10_000 };
  const boba = { ...main, id: randomUUID(), parentId: main.id, name: 'Boba', unitPrice: 2000 };
  const amounts = { subtotal: 36_000, total: 36_000, tendered: 36_000 };
  const sale = aSale('A-0003', 0, {
    lines: [main, boba],
    ...amounts,
    paymentMethod: 'credit',
    customerId: budi.id,
  });
  await openTestShop({ role: 'manager', products: [teh], contacts: [budi], sales: [sale] });
  await renderScreen('Refund', { sale });

  await type('Reason', 'Spilt');
  await press('Take Rp0 off their credit');
  expect(screen.getByText('Choose what comes back.')).toBeOnTheScreen();
  await type('How many Teh come back', '4');
  await press('Take Rp36,000 off their credit');
  expect(records.sales.get(sale.id).refunds).toEqual([]);

  await type('How many Teh come back', '1');
  await press('Take Rp12,000 off their credit');
  expect(await screen.findByTestId('receipt')).toHaveTextContent(/REFUND.*Boba.*RefundedRp12,000/);
  expect(records.contacts.get(budi.id).owes).toBe(24_000);
});
