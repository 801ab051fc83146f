import {
  attendanceKey,
  type Attendance,
  type Bundle,
  type Category,
  type Contact,
  type CoversAnswer,
  type Expense,
  type LocalDate,
  type Member,
  type MoneyAccount,
  type PlaceBalance,
  type Product,
  type Quantity,
  type Sale,
  type Shift,
  type StockRecord,
} from '@cashier/core';
import { useSyncExternalStore } from 'react';
import { takesOfLines, type SoldLine } from '@/services/catalog/lookups';
import type { ShownTable } from '@/services/records/shown-table';
import type { ProductListing } from '@/services/records/view';
import { device } from './device';
import { followRecords } from './redraws';

export type { ProductListing };

type Id = string | null | undefined;

export const { records } = device.view;

function useList<Row>(table: ShownTable<Row>): readonly Row[] {
  return useSyncExternalStore(followRecords, table.list);
}

function useRow<Row>(table: ShownTable<Row>, id: Id): Row | undefined {
  return useSyncExternalStore(followRecords, () => (id ? table.get(id) : undefined));
}

export const useProducts = (): readonly Product[] => useList(records.products);
/** Unlike `useProducts`, no sale changes it. */
export const useProductListings = (): readonly ProductListing[] => useList(records.productListings);
export const useBundles = (): readonly Bundle[] => useList(records.bundles);
export const useCategories = (): readonly Category[] => useList(records.categories);
export const useMembers = (): readonly Member[] => useList(records.members);
export const useSales = (): readonly Sale[] => useList(records.sales);
export const useStockRecords = (): readonly StockRecord[] => useList(records.stockRecords);
export const useExpenses = (): readonly Expense[] => useList(records.expenses);
export const useContacts = (): readonly Contact[] => useList(records.contacts);
/** Only those that were saved: core's `allMoneyAccounts` adds the standard ones. */
export const useSavedAccounts = (): readonly MoneyAccount[] => useList(records.accounts);
export const useBalances = (): readonly PlaceBalance[] => useList(records.balances);
/** Those of every device that are open, or closed in the last 7 days. */
export const useShifts = (): readonly Shift[] => useList(records.shifts);
export const useAttendance = (): readonly Attendance[] => useList(records.attendance);

export const useProduct = (id: Id): Product | undefined => useRow(records.products, id);
export const useBundle = (id: Id): Bundle | undefined => useRow(records.bundles, id);
export const useCategory = (id: Id): Category | undefined => useRow(records.categories, id);
export const useMember = (id: Id): Member | undefined => useRow(records.members, id);
export const useSale = (id: Id): Sale | undefined => useRow(records.sales, id);
export const useShift = (id: Id): Shift | undefined => useRow(records.shifts, id);
export const useContact = (id: Id): Contact | undefined => useRow(records.contacts, id);
export const useCoversAnswer = (categoryKey: string): CoversAnswer | undefined =>
  useRow(records.coversAnswers, categoryKey);
export const useStockRecord = (id: Id): StockRecord | undefined => useRow(records.stockRecords, id);
export const useAttendanceOn = (memberId: string, date: LocalDate): Attendance | undefined =>
  useRow(records.attendance, attendanceKey(memberId, date));

const catalog = { product: records.products.get, bundle: records.bundles.get };

export function stockTakenBy(lines: readonly SoldLine[]): Map<string, Quantity> {
  return takesOfLines(catalog, lines);
}
