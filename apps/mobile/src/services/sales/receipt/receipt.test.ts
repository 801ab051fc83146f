import { saleRecordOf, saleTotals } from '@cashier/core';
import { expect, test } from 'vitest';
import { createFormat } from '../../../language/format';
import { i18n } from '../../../language/i18n';
import { receiptText } from './receipt';
import { receiptPage } from './receipt-page';
import { receiptOf } from './sale-receipt';

function receiptFor(lines, { taxRatePct = 0, off = null, ...fields } = {}, context = {}) {
  const totals = saleTotals(lines, off, { taxRatePct, ...fields });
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

test("a salon's receipt names every unit but the piece", () => {
  const sold = ['pcs', 'jam'].map((unit) => ({ ...teh, unit }));
  const labels = (type) =>
    receiptFor(sold, {}, { business: { type } }).lines.map(({ label }) => label);
  expect(labels('salon')).toEqual(['1 × Rp12.345', '1 jam × Rp12.345']);
  expect(labels('retail')).toEqual(['1 pcs × Rp12.345', '1 jam × Rp12.345']);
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
    [{ ...teh, name: typed, unit: typed, note: typed }],
    { status: 'voided', voidReason: typed },
    {
      business: { name: typed, address: typed, phone: typed, receiptFooter: typed },
      cashier: typed,
      customer: { name: typed },
    },
  );
  const { source } = receiptPage(receipt, 58);
  expect(source).not.toContain('<b>');
  expect(source.match(/&lt;b&gt;Teh&lt;\/b&gt; &amp; Co/g)).toHaveLength(10);
});

test('a sale that uses everything reads whole as text', () => {
  const lines = [
    { id: 'a', name: 'Latte', qty: 2, unit: 'gelas', unitPrice: 25_000, note: 'Gula sedikit' },
    { id: 'b', parentId: 'a', name: 'Reguler', qty: 2, unitPrice: 0 },
    { id: 'c', parentId: 'a', name: 'Extra shot', qty: 2, unitPrice: 5000 },
    { id: 'd', name: 'Mi', qty: 1, unit: 'dus', unitSize: 40, unitPrice: 120_000 },
  ];
  const payments = [
    { method: 'credit', amount: 100_000 },
    { method: 'cash', amount: 79_600 },
  ];
  const terms = {
    off: { kind: 'amount', amount: 9000 },
    servicePct: 5,
    taxRatePct: 10,
    taxIncluded: true,
  };
  const paid = { rounding: 50, total: 179_600, payments, change: 400, dueDate: '2026-02-08' };
  const business = {
    name: 'Toko',
    address: 'Jl. Melati 5',
    phone: '0812',
    receiptFooter: 'Terima kasih',
  };
  const context = { business, cashier: '', customer: { name: 'Budi', owes: 125_000 } };
  expect(receiptText(receiptFor(lines, { ...terms, ...paid }, context))).toBe(`Toko
Jl. Melati 5
0812

No.: A-0001
Waktu: 1 Feb 2026, 00.30
Pelanggan: Budi
Jatuh tempo: 8 Feb 2026

Latte (Reguler · Gula sedikit)
  2 gelas × Rp25.000 = Rp50.000
  + 2 × Extra shot: Rp10.000
Mi
  1 dus × Rp120.000 = Rp120.000

Subtotal: Rp180.000
Diskon: -Rp9.000
Layanan 5%: Rp8.550
Pembulatan: Rp50
Total: Rp179.600
Termasuk pajak 10%: Rp16.323
Kasbon: Rp100.000
Tunai: Rp80.000
Kembalian: Rp400
Total kasbon saat ini: Rp125.000

Terima kasih`);
});
