import { monthOf } from '@cashier/core';
import { screen, within } from '@testing-library/react-native';
import { keepReport } from '@/stores/reports';
import { api, now, today } from '@/stores/session';
import { aReport } from '@/testing/a-report';
import { renderScreen } from '@/testing/render';
import { openTestShop } from '@/testing/test-shop';
import { press } from '@/testing/user';

const serve = (fields = {}) =>
  jest.spyOn(api, 'report').mockImplementation(async (period) => aReport(period, fields));

afterEach(() => jest.restoreAllMocks());

it('shows the figures with their trends, and steps back a month', async () => {
  await openTestShop();
  const report = serve();
  await renderScreen('Reports');
  expect(await screen.findByTestId('headline-sales')).toHaveTextContent(/Rp100,000.*Up 25%/);
  expect(screen.getByTestId('headline-netProfit')).toHaveTextContent(/Rp25,000.*Down 50%/);
  expect(screen.getByTestId('line-grossProfit')).toHaveTextContent(/Margin 40%Rp40,000/);
  expect(within(screen.getByTestId('spending')).getByText('Rent')).toBeOnTheScreen();

  await press('Month', 'radio');
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  await press('Previous month');
  expect(await screen.findByTestId('timeline')).toHaveTextContent(/By day/);
  expect(report).toHaveBeenLastCalledWith(monthOf(today(), -1));
});

it('explains a term, and does not claim a match for rows that fall short', async () => {
  await openTestShop();
  serve();
  const expense = { id: 'rent', date: today(), category: 'Sewa', note: '' };
  const posting: any = {
    recordId: 'rent',
    at: new Date(now()).toISOString(),
    amount: 9000,
    expense,
  };
  jest.spyOn(api, 'postings').mockResolvedValue({ items: [posting], next: null });
  await renderScreen('Reports');
  await press(/^Rent/);
  expect(await screen.findByTestId('figure-sum')).toHaveTextContent('Sum of 1 rowRp9,000');
  expect(await screen.findByTestId('figure-amount')).toHaveTextContent('Rp15,000');
  expect(screen.getByText(/The cost of running the shop/)).toBeOnTheScreen();
});

it('names a silent device, and marks a profit that missing costs make too high', async () => {
  await openTestShop({ role: 'manager' });
  serve({
    devices: [
      { prefix: 'K7P', lastSyncAt: new Date(now() - 2 * 3_600_000).toISOString() },
      { prefix: 'M2X', lastSyncAt: new Date(now()).toISOString() },
    ],
    withoutCost: [{ id: 'tea', name: 'Teh', qty: 3, sales: 9000, cogs: 0 }],
  });
  await renderScreen('Reports');
  expect(await screen.findByText(/start with K7P/)).toBeOnTheScreen();
  expect(screen.queryByText(/M2X/)).toBeNull();
  expect(screen.getByTestId('headline-netProfit')).toHaveTextContent(/Too high/);
  expect(screen.getByTestId('profit-doubt')).toHaveTextContent(/Rp9,000 was sold.*9% of sales/);
});

it("offline, shows the last report but never another member's", async () => {
  await openTestShop();
  keepReport({
    report: aReport(monthOf('2026-03-01')),
    readAt: Date.parse('2026-04-01T02:30:00Z'),
  });
  await renderScreen('Reports');
  expect(await screen.findByTestId('kept-report')).toHaveTextContent(
    /Last report, from 1 Apr 2026, 09:30.*are for March 2026/,
  );

  await screen.unmountAsync();
  await openTestShop();
  await renderScreen('Reports');
  expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
  expect(screen.queryByTestId('headline-sales')).toBeNull();
});
