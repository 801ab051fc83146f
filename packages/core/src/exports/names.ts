import type { Names } from '../numbers/number-format';

/** The sheets and columns that only the workbook has. */
export const WORKBOOK_NAMES = {
  itemsSheet: { en: 'Items sold', id: 'Barang terjual' },
  stockSheet: { en: 'Stock', id: 'Stok' },
  movesSheet: { en: 'Money moved', id: 'Catatan uang' },
  debtsSheet: { en: 'Debts', id: 'Utang piutang' },
  uncounted: {
    en: 'Some money was never counted, so it may be too high.',
    id: 'Ada uang yang belum pernah dihitung, jadi angkanya mungkin terlalu besar.',
  },
  firstDay: { en: 'From', id: 'Dari tanggal' },
  lastDay: { en: 'To', id: 'Sampai tanggal' },
  time: { en: 'Time', id: 'Jam' },
  saleNumber: { en: 'Number', id: 'Nomor' },
  payment: { en: 'Payment', id: 'Pembayaran' },
  status: { en: 'Status', id: 'Status' },
  unit: { en: 'Unit', id: 'Satuan' },
  unitPrice: { en: 'Unit price', id: 'Harga satuan' },
  lineAmount: { en: 'Amount', id: 'Subtotal' },
  reason: { en: 'Reason', id: 'Alasan' },
  customer: { en: 'Customer', id: 'Pelanggan' },
  contact: { en: 'Name', id: 'Nama' },
  paidFrom: { en: 'Paid with', id: 'Dibayar dengan' },
  dueDate: { en: 'Due date', id: 'Jatuh tempo' },
  months: { en: 'Spread over months', id: 'Dibagi (bulan)' },
  movedFrom: { en: 'From', id: 'Dari' },
  movedTo: { en: 'To', id: 'Ke' },
  fee: { en: 'Fee', id: 'Biaya admin' },
  debtKind: { en: 'As', id: 'Sebagai' },
  debtBalance: { en: 'Balance', id: 'Saldo' },
  overdue: { en: 'Overdue', id: 'Lewat jatuh tempo' },
} satisfies Names<string>;

/** The workbook's words for what a CSV file gives as a code. */
export const CODE_NAMES = {
  cash: { en: 'Cash', id: 'Tunai' },
  card: { en: 'Card', id: 'Kartu' },
  transfer: { en: 'Transfer', id: 'Transfer' },
  ewallet: { en: 'E-wallet', id: 'QRIS' },
  credit: { en: 'On credit', id: 'Kasbon' },
  pending_sync: { en: 'Not synced', id: 'Belum tersinkron' },
  completed: { en: 'Completed', id: 'Selesai' },
  voided: { en: 'Voided', id: 'Dibatalkan' },
  refund: { en: 'Refund', id: 'Retur' },
  customer: { en: 'Customer', id: 'Pelanggan' },
  supplier: { en: 'Supplier', id: 'Pemasok' },
  lender: { en: 'Lender', id: 'Pemberi pinjaman' },
  owner: { en: 'Owner', id: 'Pemilik' },
  opening: { en: 'Opening balance', id: 'Saldo awal' },
  tax: { en: 'Tax office', id: 'Kantor pajak' },
  income: { en: 'Other income', id: 'Pemasukan lain' },
  loss: { en: 'Given up', id: 'Diikhlaskan' },
} satisfies Names<string>;

export type Code = keyof typeof CODE_NAMES;
