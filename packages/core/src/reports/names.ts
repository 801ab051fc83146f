import { WORKBOOK_NAMES } from '../exports/names';
import type { Language, Names } from '../numbers/number-format';
import { CHANGE_NAMES, FLOW_NAMES } from './money-names';
import { TERM_NAMES } from './term-names';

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
  ofWhichCorrected: { en: 'Of which corrected later', id: 'Termasuk koreksi belakangan' },
  balanceSheet: { en: 'Balance sheet', id: 'Neraca' },
  cashFlow: { en: 'Cash flow', id: 'Arus kas' },
  profitToMoney: { en: 'Where did the profit go?', id: 'Ke mana perginya laba?' },
  moneyAtStart: { en: 'Money at the start', id: 'Uang di awal' },
  moneyAtEnd: { en: 'Money at the end', id: 'Uang di akhir' },
} satisfies Names<string>;

/** What the screen, the PDF and the workbook call each line and column of a report. */
export const REPORT_NAMES = {
  ...TERM_NAMES,
  ...FLOW_NAMES,
  ...CHANGE_NAMES,
  ...HEADINGS,
  ...WORKBOOK_NAMES,
};

export type ReportName = keyof typeof REPORT_NAMES;

export function reportNamesIn(language: Language): Record<ReportName, string> {
  const entries = Object.entries(REPORT_NAMES).map(([key, name]) => [key, name[language]]);
  return Object.fromEntries(entries) as Record<ReportName, string>;
}
