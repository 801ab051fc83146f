import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { SaleReceiptButtons } from '@/components/sales/receipt/sale-receipt';
import { downloadExport } from '@/stores/exports';
import { recordSale } from '@/stores/outbox';
import { usePrinter } from '@/stores/printer';
import { api } from '@/stores/session';
import { disk } from '@/testing/file-system';
import { renderPart } from '@/testing/render';
import { aProduct, openTestShop } from '@/testing/test-shop';
import { press } from '@/testing/user';
import { html, shareHtmlAsPdf } from '.';

// A PDF here holds the options that it was made from.
jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => undefined),
  printToFileAsync: jest.fn(async (options) => {
    const uri = `file:///cache/Print/${Math.random()}.pdf`;
    jest.requireActual('@/testing/file-system').disk.files.set(uri, JSON.stringify(options));
    return { uri };
  }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const COPY = /reprint/i;
const pointsOf = (mm: number) => Math.round((mm * 72) / 25.4);
const pdfAt = (uri: string) => JSON.parse(String(disk.files.get(uri)));
const lastShared = () => pdfAt(jest.mocked(shareAsync).mock.lastCall![0]);

/** Android lays HTML out for the dialog's own paper, whatever width comes with it. */
function lastPrinted() {
  const [options] = jest.mocked(printAsync).mock.lastCall!;
  if (options.uri) return pdfAt(options.uri);
  return Platform.OS === 'android' ? { html: options.html } : options;
}

async function showNewSale() {
  const { id: productId, name } = aProduct();
  await openTestShop({ products: [aProduct({ id: productId })] });
  const sale = await recordSale({
    id: randomUUID(),
    lines: [{ id: randomUUID(), productId, name, qty: 1, unitPrice: 9000, tierApplied: false }],
    ...{ subtotal: 9000, discount: 0, taxRatePct: 0, tax: 0, total: 9000 },
    ...{ paymentMethod: 'cash', tendered: 9000, change: 0 },
  });
  await renderPart(<SaleReceiptButtons sale={sale} isNew />);
  return sale;
}

beforeEach(() => jest.clearAllMocks());

test.each([58, 80] as const)('a receipt prints %d mm wide', async (paperWidthMm) => {
  usePrinter.setState({ paperWidthMm });
  await showNewSale();
  await press(/^Print/);

  expect(lastPrinted()).toMatchObject({
    html: expect.stringContaining('Kopi Susu'),
    width: pointsOf(paperWidthMm),
    ...(Platform.OS === 'android' && { textZoom: 100 }),
  });
});

test('a cancelled print leaves the original to print, and only then is the next a copy', async () => {
  await showNewSale();
  // iOS reports the cancelling. Android has answered by then, so the app has to ask.
  const isAsked = Platform.OS === 'android';
  if (!isAsked) jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await press(/^Print/);
  await press(/^Print/);
  if (isAsked) await press('No, print it again');
  expect(lastPrinted().html).not.toMatch(COPY);

  await press(/^(Print|Reprint)/);
  if (isAsked) await press('Yes, print a copy');
  expect(lastPrinted().html).toMatch(COPY);
  expect([printAsync, shareAsync].map((call) => jest.mocked(call).mock.calls.length)).toEqual([
    3, 0,
  ]);
});

test('with no printer, the receipt is shared as a PDF named after the sale', async () => {
  const { number } = await showNewSale();
  if (Platform.OS === 'ios') {
    jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  }
  await press(/^Print/);
  if (Platform.OS === 'android') {
    await press(/^Print/);
    await press(/No printer/);
  }

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(`${number}\\.pdf$`),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
  expect(lastShared()).toMatchObject({ html: expect.not.stringMatching(COPY), textZoom: 100 });
});

test('a receipt that cannot be made says so, and can be shared again', async () => {
  await showNewSale();
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('ENOSPC'));
  await press(/Share PDF/);
  expect(await screen.findByText(/The receipt could not be made/)).toBeOnTheScreen();
  await press(/Share PDF/);
  expect(lastShared().html).toContain('Kopi Susu');
});

test('a report is shared on A4, and replaces the last of its name', async () => {
  await shareHtmlAsPdf(html`old`, 'Laporan 1/3');
  await shareHtmlAsPdf(html`new`, 'Laporan 1/3');

  expect(jest.mocked(shareAsync).mock.lastCall![0]).toBe('file:///cache/Laporan-1-3.pdf');
  expect(lastShared()).toMatchObject({ html: 'new', width: pointsOf(210), height: pointsOf(297) });
});

test("an export is shared as the server's bytes", async () => {
  const bytes = new Uint8Array([1, 2, 3]);
  jest.spyOn(api, 'exportFile').mockResolvedValue(bytes);
  await downloadExport('sales.csv', { from: '2026-03-01', to: '2026-03-31' });

  const uri = 'file:///cache/sales-2026-03-01-2026-03-31.csv';
  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'text/csv' });
  expect(disk.files.get(uri)).toBe(bytes);
});
