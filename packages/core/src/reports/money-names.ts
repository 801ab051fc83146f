import type { CashSource } from '../books/topics';
import type { Names } from '../numbers/number-format';

/** The lines of the cash flow. */
export const FLOW_NAMES = {
  salesFlow: { en: 'Paid at the till', id: 'Dibayar di kasir' },
  refundsFlow: { en: 'Refunds', id: 'Retur' },
  purchasesFlow: { en: 'Stock bought', id: 'Kulakan' },
  expensesFlow: { en: 'Expenses paid', id: 'Pengeluaran dibayar' },
  equipmentFlow: { en: 'Equipment bought', id: 'Beli peralatan' },
  feesFlow: { en: 'Fees', id: 'Biaya admin' },
  customersFlow: { en: 'Instalments and deposits', id: 'Cicilan dan uang muka' },
  suppliersFlow: { en: 'Paid to suppliers', id: 'Bayar pemasok' },
  taxFlow: { en: 'Tax paid over', id: 'Setor pajak' },
  incomeFlow: { en: 'Other income', id: 'Pemasukan lain' },
  lossFlow: { en: 'Money lost', id: 'Uang hilang' },
  cashDifferenceFlow: { en: 'Cash differences', id: 'Selisih kas' },
  transfersFlow: { en: 'Moved between accounts', id: 'Pindah antarkas' },
  borrowedFlow: { en: 'Borrowed', id: 'Pinjaman diterima' },
  repaidFlow: { en: 'Loans repaid', id: 'Cicil pinjaman' },
  capitalFlow: { en: 'Put in by the owner', id: 'Tambah modal' },
  drawingsFlow: { en: 'Taken home', id: 'Ambil pribadi' },
  openingFlow: { en: 'From before these books', id: 'Saldo awal' },
} satisfies Names<`${CashSource}Flow`>;

/** A change in the balance sheet, as it brought money in and as it took money out. */
export const CHANGE_NAMES = {
  receivablesIn: { en: 'Customers paid old debts', id: 'Kasbon lama dilunasi' },
  receivablesOut: { en: 'Customers owe more', id: 'Kasbon pelanggan bertambah' },
  stockIn: { en: 'Less stock on the shelves', id: 'Stok berkurang' },
  stockOut: { en: 'More stock on the shelves', id: 'Stok bertambah' },
  prepaidIn: { en: 'Used what was paid ahead', id: 'Pakai yang sudah dibayar di muka' },
  prepaidOut: { en: 'Paid ahead', id: 'Dibayar di muka' },
  equipmentIn: { en: 'Wear, which cost no money', id: 'Penyusutan, tanpa keluar uang' },
  equipmentOut: { en: 'Went into equipment', id: 'Menjadi peralatan' },
  payablesIn: { en: 'More owed to suppliers', id: 'Utang ke pemasok bertambah' },
  payablesOut: { en: 'Paid off suppliers', id: 'Melunasi pemasok' },
  loansIn: { en: 'Borrowed', id: 'Pinjaman bertambah' },
  loansOut: { en: 'Repaid loans', id: 'Mencicil pinjaman' },
  depositsIn: { en: 'Deposits received', id: 'Uang muka diterima' },
  depositsOut: { en: 'Deposits used', id: 'Uang muka terpakai' },
  taxIn: { en: 'Tax not yet paid over', id: 'Pajak belum disetor' },
  taxOut: { en: 'Earlier tax paid over', id: 'Setor pajak sebelumnya' },
  capitalIn: { en: 'Put in or paid by the owner', id: 'Modal dari pemilik' },
  capitalOut: { en: 'Less of the owner’s in the shop', id: 'Modal pemilik berkurang' },
  drawingsIn: { en: 'Returned by the owner', id: 'Dikembalikan pemilik' },
  drawingsOut: { en: 'Taken by the owner', id: 'Diambil pemilik' },
} satisfies Names<string>;
