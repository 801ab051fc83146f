import { fireEventAsync, screen } from '@testing-library/react-native';
import { records } from '@/stores/records';
import { api } from '@/stores/session';
import { aReport } from '@/testing/a-report';
import { renderScreen } from '@/testing/render';
import { openTestShop } from '@/testing/test-shop';

const press = async (role: 'button' | 'radio' | 'switch', name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole(role, { name }));
const type = async (label: string, text: string) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

async function startExpense(amount: string) {
  await press('button', 'Add expense');
  await type('Amount', amount);
}

beforeEach(async () => {
  await openTestShop();
  jest
    .spyOn(api, 'report')
    .mockImplementation(async (period) => aReport(period, { extraCosts: 200_000 }));
  jest.spyOn(api, 'expenses').mockResolvedValue({ items: [], next: null });
  await renderScreen('Expenses');
});
afterEach(() => jest.restoreAllMocks());

it('totals a typed category with the ready one that it spells', async () => {
  await startExpense('15,000');
  await press('radio', 'Rent');
  await press('button', 'Save');
  await startExpense('5000');
  await press('radio', 'New category');
  await type('Category name', ' SEWA ');
  await press('button', 'Save');
  expect(await screen.findByTestId('month-totals')).toHaveTextContent(/Rp20,000RentRp20,000$/);
});

it('warns that stock would be counted twice', async () => {
  await startExpense('50000');
  await press('radio', 'New category');
  await type('Category name', 'Belanja stok');
  expect(screen.getByText('This would be counted twice')).toBeOnTheScreen();
});

it('leaves out of wages what the products have counted, but not all of them', async () => {
  await startExpense('150,000');
  await press('radio', 'Wages');
  expect(await screen.findByText('Rp200,000 is already counted')).toBeOnTheScreen();
  await press('switch', 'Leave it out of this expense');
  await press('button', 'Save');
  expect(await screen.findByText(/leaves no expense to record/)).toBeOnTheScreen();

  await type('Amount', '1,000,000');
  await press('button', 'Save');
  await screen.findByTestId('month-total');
  expect(records.expenses.list()).toMatchObject([{ amount: 800_000, leftOut: 200_000 }]);
  expect(screen.getByText(/Paid Rp1,000,000, of which Rp200,000/)).toBeOnTheScreen();
});

it('offers a month’s extra costs only once, also when an expense is edited', async () => {
  await startExpense('1,000,000');
  await press('radio', 'Wages');
  await press('switch', 'Leave it out of this expense');
  await type('Amount to leave out', '150,000');
  await press('button', 'Save');

  await startExpense('500,000');
  await press('radio', 'Packaging');
  expect(await screen.findByText('Rp50,000 is already counted')).toBeOnTheScreen();
  await press('switch', 'Leave it out of this expense');
  await type('Amount to leave out', '50,001');
  await press('button', 'Save');
  expect(await screen.findByText(/more than is left/)).toBeOnTheScreen();
  await type('Amount to leave out', '50,000');
  await press('button', 'Save');

  await press('button', /Wages/);
  expect(await screen.findByText('Rp150,000 is already counted')).toBeOnTheScreen();
  await type('Amount', '1,100,000');
  await press('button', 'Save');
  expect(await screen.findByTestId('month-total')).toHaveTextContent('Rp1,400,000');
});

it('leaves nothing out once the category is no longer wages', async () => {
  await startExpense('1,000,000');
  await press('radio', 'Wages');
  await press('switch', 'Leave it out of this expense');
  await press('radio', 'Rent');
  await press('button', 'Save');
  expect(await screen.findByTestId('month-total')).toHaveTextContent('Rp1,000,000');
});
