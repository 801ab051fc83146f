import { act, screen, waitFor } from '@testing-library/react-native';
import { ApiError, failureOf } from '@/services/failure';
import { device } from '@/stores/device';
import { keepReport, useKeptReports } from '@/stores/reports';
import { api, now, today } from '@/stores/session';
import { aReport } from '@/testing/a-report';
import { renderScreen } from '@/testing/render';
import { aProduct, openTestShop } from '@/testing/test-shop';

const hang = () => new Promise<never>(() => undefined);
const NO_ROWS = { items: [], next: null };

const afterSync = (changes: number) =>
  act(async () =>
    device.sync.status.setState(({ lastSyncAt, serverRevision }) => ({
      lastSyncAt: (lastSyncAt ?? 0) + 1,
      serverRevision: serverRevision + changes,
    })),
  );

beforeEach(() => device.sync.status.setState({ online: true, reachable: true }));
afterEach(() => jest.restoreAllMocks());

test('a kept report is marked as old while its request hangs', async () => {
  await openTestShop();
  keepReport({ report: aReport({ from: today(), to: today() }), readAt: now() - 60_000 });
  jest.spyOn(api, 'report').mockImplementation(hang);
  await renderScreen('Reports');

  expect(await screen.findByTestId('kept-report')).toHaveTextContent(/out of date/);
});

test('any list says when it may be old, and after a 502 loads again by itself', async () => {
  const product = aProduct();
  await openTestShop({ products: [product] });
  const moves = jest.spyOn(api, 'stockMoves').mockResolvedValue(NO_ROWS);
  await renderScreen('StockHistory', { productId: product.id });
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  expect(screen.queryByTestId('out-of-date')).toBeNull();

  moves.mockRejectedValueOnce(new ApiError('server', failureOf('unexpected'), 502));
  await afterSync(1);
  await screen.findByTestId('out-of-date');
  await afterSync(0);
  await waitFor(() => expect(screen.queryByTestId('out-of-date')).toBeNull());

  moves.mockImplementationOnce(hang);
  await afterSync(1);
  expect(await screen.findByTestId('out-of-date')).toBeOnTheScreen();
});

test("of a large shop's reports, only the newest is kept", async () => {
  await openTestShop();
  const item = { id: 'tea', name: 'Teh'.repeat(20), qty: 3, sales: 9000, cogs: 0 };
  for (const day of ['2026-03-01', '2026-03-02']) {
    const report = aReport({ from: day, to: day }, { withoutCost: Array(5000).fill(item) });
    keepReport({ report, readAt: now() });
  }

  expect(useKeptReports.getState().readings.map(({ report }) => report.to)).toEqual(['2026-03-02']);
});
