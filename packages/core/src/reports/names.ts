import type { Language } from '../numbers/number-format';
import type { Term } from './tracing';

type Names<Key extends string> = Record<Key, Record<Language, string>>;

const TERM_NAMES = {
  grossSales: { en: 'Sales before discounts', id: 'Penjualan sebelum diskon' },
  discounts: { en: 'Discounts', id: 'Diskon' },
  sales: { en: 'Sales', id: 'Penjualan' },
  cogs: { en: 'Cost of goods sold', id: 'Harga pokok (HPP)' },
  grossProfit: { en: 'Gross profit', id: 'Laba kotor' },
  expenses: { en: 'Expenses', id: 'Pengeluaran' },
  netProfit: { en: 'Net profit', id: 'Laba bersih' },
  counts: { en: 'Stock lost or found', id: 'Selisih hitung stok' },
  differences: { en: 'Cost differences', id: 'Selisih harga pokok' },
  profitAfterStock: { en: 'Profit after stock losses', id: 'Laba setelah selisih stok' },
  tax: { en: 'Tax collected', id: 'Pajak dipungut' },
  voided: { en: 'Voided sales', id: 'Transaksi dibatalkan' },
  collected: { en: 'Money taken', id: 'Total pembayaran' },
  opening: { en: 'Stock at the start', id: 'Nilai stok awal' },
  purchases: { en: 'Stock bought', id: 'Stok dibeli' },
  production: { en: 'Added by batches', id: 'Tambahan dari produksi' },
  sold: { en: 'Stock sold', id: 'Stok terjual' },
  ownUse: { en: 'Taken by the owner', id: 'Diambil pribadi' },
  unentered: { en: 'Goods never entered', id: 'Barang belum dicatat' },
  closing: { en: 'Stock value at the end', id: 'Nilai stok akhir' },
} satisfies Names<Term>;

const HEADINGS = {
  item: { en: 'Item', id: 'Barang' },
  qty: { en: 'Quantity', id: 'Jumlah' },
  itemCost: { en: 'Cost', id: 'HPP' },
  itemProfit: { en: 'Profit', id: 'Laba' },
  margin: { en: 'Margin', id: 'Margin' },
  line: { en: 'Description', id: 'Uraian' },
  stockValue: { en: 'Value at cost', id: 'Nilai stok' },
  transactions: { en: 'Transactions', id: 'Transaksi' },
  total: { en: 'Total', id: 'Total' },
  method: { en: 'Method', id: 'Cara' },
  share: { en: 'Share', id: 'Porsi' },
  withTax: { en: 'Including tax', id: 'Termasuk pajak' },
  cashTaken: { en: 'Cash taken', id: 'Tunai diterima' },
  profitAndLoss: { en: 'Profit and loss', id: 'Laba rugi' },
  apart: { en: 'Not part of profit', id: 'Di luar hitungan laba' },
  stockBridge: { en: 'Where the stock went', id: 'Pergerakan stok' },
  otherItems: { en: 'All other items', id: 'Barang lainnya' },
  cashier: { en: 'Cashier', id: 'Kasir' },
  date: { en: 'Date', id: 'Tanggal' },
  category: { en: 'Category', id: 'Kategori' },
  amount: { en: 'Amount', id: 'Jumlah' },
  note: { en: 'Note', id: 'Catatan' },
  avgCost: { en: 'Average cost', id: 'Modal rata-rata' },
} satisfies Names<string>;

/** What the screen, the PDF and the workbook call each line and column of a report. */
export const REPORT_NAMES = { ...TERM_NAMES, ...HEADINGS };

export type ReportName = keyof typeof REPORT_NAMES;

export function reportNamesIn(language: Language): Record<ReportName, string> {
  const entries = Object.entries(REPORT_NAMES).map(([key, name]) => [key, name[language]]);
  return Object.fromEntries(entries) as Record<ReportName, string>;
}
