import type { EXPENSE_SOURCES } from '../books/accounts';
import type { Language } from '../numbers/number-format';

/** The categories that every shop starts with. Stock is not one: buying it is no expense. */
export const READY_CATEGORIES = {
  rent: { en: 'Rent', id: 'Sewa' },
  wages: { en: 'Wages', id: 'Gaji' },
  utilities: { en: 'Electricity and water', id: 'Listrik dan air' },
  phone: { en: 'Phone and internet', id: 'Pulsa dan internet' },
  packaging: { en: 'Packaging', id: 'Kemasan' },
  transport: { en: 'Transport', id: 'Transportasi' },
  repairs: { en: 'Repairs', id: 'Perbaikan' },
  marketing: { en: 'Marketing', id: 'Promosi' },
  equipment: { en: 'Equipment', id: 'Peralatan' },
  other: { en: 'Other', id: 'Lain-lain' },
} as const satisfies Record<string, Record<Language, string>>;

export type ReadyCategory = keyof typeof READY_CATEGORIES;

const plain = (text: string): string => text.normalize().toLowerCase().replace(/\s+/g, ' ').trim();

const READY_BY_NAME = new Map(
  Object.entries(READY_CATEGORIES).flatMap(([ready, names]) =>
    Object.values(names).map((name) => [plain(name), ready as ReadyCategory] as const),
  ),
);

export function readyCategoryOf(category: string): ReadyCategory | undefined {
  return READY_BY_NAME.get(plain(category));
}

/** A ready category in the reader's language; the shop's own as it was typed. */
export function expenseCategoryName(category: string, language: Language): string {
  const ready = readyCategoryOf(category);
  return ready ? READY_CATEGORIES[ready][language] : category;
}

const SOURCE_NAMES: Record<(typeof EXPENSE_SOURCES)[number], Record<Language, string>> = {
  fees: { en: 'Fees and interest', id: 'Biaya admin dan bunga' },
  loss: { en: 'Debts given up', id: 'Kasbon diikhlaskan' },
  cashDifference: { en: 'Cash differences', id: 'Selisih kas' },
  depreciation: { en: 'Wear of equipment', id: 'Penyusutan peralatan' },
  alreadyInCosts: { en: 'Already in cost of goods', id: 'Sudah masuk HPP' },
};

/** A row of a report's `expenseBreakdown`. */
export function expenseRowName(
  { category, source }: { category: string; source?: keyof typeof SOURCE_NAMES },
  language: Language,
): string {
  return source ? SOURCE_NAMES[source][language] : expenseCategoryName(category, language);
}

/** The same for every spelling of one category: in any letter case and either language. */
export function expenseCategoryKey(category: string): string {
  return plain(expenseCategoryName(category, 'en'));
}

/** A product's extra cost may have counted these already. */
export function overlapsExtraCosts(category: string): boolean {
  return /\b(upah|gaji|kemasan|labou?r|salary|salaries|wages?|packaging)\b/.test(plain(category));
}

export function soundsLikeStock(category: string): boolean {
  return /\b(stock|stok|inventory|ingredients?|persediaan|bahan baku|kulakan|barang dagang(an)?)\b/.test(
    plain(category),
  );
}
