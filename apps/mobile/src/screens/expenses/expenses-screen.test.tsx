import { act, screen } from '@testing-library/react-native';
import { DateInput } from '@/components/ui/date-input';
import { device } from '@/stores/device';
import { newId, submit } from '@/stores/outbox';
import { records } from '@/stores/records';
import { api } from '@/stores/session';
import { aReport } from '@/testing/a-report';
import { renderScreen } from '@/testing/render';
import { openTestShop } from '@/testing/test-shop';
import { press, type } from '@/testing/user';

async function startExpense(amount: string) {
  await press('Add expense');
  await type('Amount', amount);
}

beforeEach(async () => {
  await openTestShop();
  jest.spyOn(api, 'report').mockImplementation(async (period) => aReport(period));
  jest.spyOn(api, 'expenses').mockResolvedValue({ items: [], next: null });
  await renderScreen('Expenses');
});
afterEach(() => jest.restoreAllMocks());

it('totals a typed category with the ready one that it spells', async () => {
  await startExpense('15,000');
  await press('Rent', 'radio');
  await press('Save');
  await startExpense('5000');
  await press('New category', 'radio');
  await type('Category name', ' SEWA ');
  await press('Save');
  expect(await screen.findByTestId('month-totals')).toHaveTextContent(/Rp20,000RentRp20,000$/);
});

it('keeps the edit of an old expense that a report opens, and sends only that', async () => {
  const id = newId();
  await act(() => submit('expense.save', { id, date: '2025-03-03', category: 'Gas', amount: 900 }));
  const expense = records.expenses.get(id);
  await act(() => device.outbox.remove(device.outbox.items().map((item) => item.id)));
  await renderScreen('ExpenseForm', { expense });
  await type('Amount', '700');
  await press('Save');

  await renderScreen('ExpenseForm', { expense });
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('700');
  expect(device.outbox.items().map(({ payload }) => payload)).toEqual([{ id, amount: 700 }]);
});

it('says nothing of stock, accounts or months to a shop with none, until it asks', async () => {
  await startExpense('15,000');
  expect(screen.queryByText(/Stock in|Paid with|Counts against profit/)).toBeNull();
  await press(/Payment terms/);
  expect(screen.getAllByRole('radio', { name: /^(Not paid yet|Over months)$/ })).toHaveLength(2);
});

it('questions a date in the future', async () => {
  await startExpense('15,000');
  await press('Rent', 'radio');
  await act(async () => screen.UNSAFE_getByType(DateInput).props.onChange('2099-03-01'));
  await press('Save');
  expect(await screen.findByText(/1 March 2099 has not come yet/)).toBeOnTheScreen();
  expect(records.expenses.list()).toEqual([]);

  await press('Yes, save it');
  expect(records.expenses.list()).toMatchObject([{ date: '2099-03-01' }]);
});

it('warns that stock would be counted twice', async () => {
  await startExpense('50000');
  await press('New category', 'radio');
  await type('Category name', 'Belanja stok');
  expect(screen.getByText('This would be counted twice')).toBeOnTheScreen();
});

it('asks nothing of a shop whose products have no such costs', async () => {
  await startExpense('1,000,000');
  await press('Wages', 'radio');
  expect(screen.queryByTestId('covers')).toBeNull();
  await press('Save');
  await screen.findByTestId('month-total');
  expect(records.expenses.list()).toMatchObject([{ covers: null }]);
  expect(records.coversAnswers.list()).toEqual([]);
});

it('asks once for each category what it covers, with the likely answer chosen', async () => {
  await act(() =>
    submit('product.save', { id: newId(), name: 'Kopi', price: 9_000, extraCostPerUnit: 500 }),
  );
  await startExpense('1,000,000');
  await press('Rent', 'radio');
  expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
  await press('Wages', 'radio');
  expect(screen.getByRole('radio', { name: 'Yes, labour or packaging' })).toBeChecked();
  await press('Save');

  await startExpense('500,000');
  await press('Wages', 'radio');
  expect(screen.queryByTestId('covers')).toBeNull();
  await press('Save');

  await startExpense('70,000');
  await press('Wages', 'radio');
  await press('Change');
  await press('No', 'radio');
  await press('Save');
  expect(await screen.findByTestId('month-total')).toHaveTextContent('Rp1,570,000');
  expect(records.expenses.list().map(({ covers }) => covers)).toEqual(['extra', 'extra', null]);
});
