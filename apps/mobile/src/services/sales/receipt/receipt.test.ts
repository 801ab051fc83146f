import { saleRecordOf, saleTotals } from '@cashier/core';
import { expect, test } from 'vitest';
import { createFormat } from '../../../language/format';
import { i18n } from '../../../language/i18n';
import { receiptOf } from './receipt';
import { receiptPage } from './receipt-page';

function receiptFor(lines, { taxRatePct = 0, off = null, ...fields } = {}, context = {}) {
  const totals = saleTotals(lines, off, { taxRatePct });
  const payload = {
    ...{ number: 'A-0001', lines },
    ...{ ...totals, taxRatePct, paymentMethod: 'cash', tendered: totals.total, change: 0 },
    ...fields,
  };
  const sale = { ...saleRecordOf(payload, { createdAt: '2026-01-31T17:30:00Z' }), ...fields };
  return receiptOf(sale, {
    business: { name: 'Toko', receiptFooter: '' },
    cashier: 'Kasir Pagi',
    format: createFormat({ language: 'id', currency: 'IDR', utcOffsetMinutes: 420 }),
    t: i18n.getFixedT('id'),
    ...context,
  });
}

const textOf = (rows) => rows.map(({ label, value }) => `${label}: ${value}`);
const teh = { name: 'Teh', qty: 1, unitPrice: 12_345 };

test('a weighed line is rounded as in the cart', () => {
  const { lines } = receiptFor([{ name: 'Gula', qty: 0.175, unit: 'kg', unitPrice: 10_500 }]);
  expect(textOf(lines)).toEqual(['0,175 kg × Rp10.500: Rp1.838']);
});

test('it names the sale by the clock of the shop, and every step to the change', () => {
  const off = { kind: 'percent', percent: 10 };
  const receipt = receiptFor([teh], { off, taxRatePct: 11, tendered: 20_000, change: 7668 });
  expect(textOf([...receipt.facts, ...receipt.totals])).toEqual([
    'No.: A-0001',
    'Waktu: 1 Feb 2026, 00.30',
    'Kasir: Kasir Pagi',
    'Subtotal: Rp12.345',
    'Diskon: -Rp1.235',
    'Pajak 11%: Rp1.222',
    'Total: Rp12.332',
    'Tunai: Rp20.000',
    'Kembalian: Rp7.668',
  ]);
});

test('a card sale has no change, and a voided reprint says both', () => {
  const fields = { paymentMethod: 'card', status: 'voided', voidReason: 'Salah' };
  const receipt = receiptFor([teh], fields, { mark: 'reprint' });
  expect(textOf(receipt.totals)).toEqual(['Total: Rp12.345', 'Kartu: Rp12.345']);
  expect(receipt.marks).toEqual(['DIBATALKAN', 'CETAK ULANG']);
  expect(textOf(receipt.facts)).toContain('Alasan: Salah');
});

test('whatever a user typed is printed as text', () => {
  const typed = '<b>Teh</b> & Co';
  const receipt = receiptFor(
    [{ ...teh, name: typed }],
    { status: 'voided', voidReason: typed },
    { business: { name: typed, receiptFooter: typed }, cashier: typed },
  );
  const { source } = receiptPage(receipt, 58);
  expect(source).not.toContain('<b>');
  expect(source.match(/&lt;b&gt;Teh&lt;\/b&gt; &amp; Co/g)).toHaveLength(5);
});
