import { isContactKind, placeKindOf, type Place } from '../money/places';

/** The accounts that every shop has one of, and their names in the journal. */
const SINGLE_ACCOUNTS = {
  stock: 'assets:stock',
  prepaid: 'assets:prepaid',
  equipment: 'assets:equipment',
  tax: 'liabilities:tax',
  /** Moves to and from the tax office, kept apart from what sales collect. */
  taxSettled: 'liabilities:tax',
  capital: 'equity:capital',
  drawings: 'equity:drawings',
  opening: 'equity:opening',
  /** Labour and packaging that a cost counts, though no record says who paid. */
  unrecordedExtra: 'equity:unrecorded',
  /** The same, for goods that never stood in stock. */
  unrecordedGoods: 'equity:unrecorded',
  /** The parts of expenses that cover those two. `covered` offsets them until a cost meets them. */
  coveringExtra: 'equity:unrecorded',
  coveringGoods: 'equity:unrecorded',
  covered: 'equity:unrecorded',
  sales: 'revenue:sales',
  discounts: 'revenue:discounts',
  refunds: 'revenue:refunds',
  service: 'revenue:service',
  rounding: 'revenue:rounding',
  income: 'revenue:other',
  cogs: 'expenses:cogs',
  costCorrections: 'expenses:cogs',
  stockCounts: 'expenses:stock counts',
  costDifferences: 'expenses:cost differences',
  fees: 'expenses:operating:fees',
  loss: 'expenses:operating:bad debts',
  cashDifference: 'expenses:operating:cash differences',
  depreciation: 'expenses:operating:depreciation',
  alreadyInCosts: 'expenses:operating:already in costs',
} as const;

/** Those with an account for each money account, contact or category. */
const FAMILIES = {
  money: 'assets:money',
  customer: 'assets:receivable',
  supplier: 'liabilities:payable',
  lender: 'liabilities:loans',
  expense: 'expenses:operating',
} as const;

type SingleAccount = keyof typeof SINGLE_ACCOUNTS;

/** The key under which an account's totals are stored. It never changes, as a name may. */
export type Account = SingleAccount | `${keyof typeof FAMILIES}:${string}`;
export type AccountFamily = SingleAccount | keyof typeof FAMILIES;

const JOURNAL_NAMES: Record<AccountFamily, string> = { ...SINGLE_ACCOUNTS, ...FAMILIES };

/** The rows of the expenses that are not a category. */
export const EXPENSE_SOURCES = [
  'fees',
  'loss',
  'cashDifference',
  'depreciation',
  'alreadyInCosts',
] as const satisfies Account[];

/** The figures whose postings can be listed beside the places', with the accounts of each. */
export const LISTED_FIGURES = {
  fees: ['fees'],
  loss: ['loss'],
  cashDifference: ['cashDifference'],
  depreciation: ['depreciation'],
  alreadyInCosts: ['alreadyInCosts'],
  income: ['income'],
  prepaid: ['prepaid'],
  equipment: ['equipment'],
  capital: ['capital'],
  drawings: ['drawings'],
  opening: ['opening'],
  unrecorded: ['unrecordedExtra', 'unrecordedGoods', 'coveringExtra', 'coveringGoods', 'covered'],
  tax: ['tax', 'taxSettled'],
  taxSettled: ['taxSettled'],
} as const satisfies Record<string, Account[]>;

export const hasMembers = (family: AccountFamily): boolean => family in FAMILIES;

export function familyOf(account: Account): AccountFamily {
  const colon = account.indexOf(':');
  return (colon < 0 ? account : account.slice(0, colon)) as AccountFamily;
}

/** What tells an account from the others of its family: an id, or an expense's category. */
export function memberOfFamily(account: Account): string {
  return account.slice(account.indexOf(':') + 1);
}

/** What follows from all of a day's records has no one record to list. */
export const LISTED_BY_DAY: readonly Account[] = [...LISTED_FIGURES.unrecorded, 'alreadyInCosts'];

const LISTED = new Set<string>([...Object.keys(FAMILIES), ...Object.values(LISTED_FIGURES).flat()]);

/** Whether its postings are kept record by record. Sales and stock have lists of their own. */
export function isListedAccount(account: Account): boolean {
  return LISTED.has(familyOf(account)) && !LISTED_BY_DAY.includes(account);
}

export function isProfitAccount(account: Account): boolean {
  return /^(revenue|expenses):/.test(JOURNAL_NAMES[familyOf(account)]);
}

/** The account that takes money going `to` a place, or coming `from` it. */
export function accountOf(place: Place, side: 'from' | 'to'): Account {
  const kind = placeKindOf(place);
  if (kind === 'money') return `money:${place}`;
  if (kind === 'owner') return side === 'from' ? 'capital' : 'drawings';
  return kind === 'tax' ? 'taxSettled' : (place as Account);
}

export function accountsOf(place: Place): readonly Account[] {
  if (place === 'tax') return LISTED_FIGURES.tax;
  return [...new Set([accountOf(place, 'from'), accountOf(place, 'to')])];
}

export function placeOf(account: Account): Place | undefined {
  const family = familyOf(account);
  if (family === 'money') return memberOfFamily(account);
  if (family === 'capital' || family === 'drawings') return 'owner';
  if (family === 'taxSettled') return 'tax';
  return isContactKind(family) || placeKindOf(family) !== 'money' ? account : undefined;
}

/**
 * In a plain-text journal a colon starts a sub-account, a semicolon a comment, and two spaces, a
 * tab or a line break end the account's name.
 */
function asSubAccount(name: string): string {
  return name.replace(/[\s\p{Cc}:;]+/gu, ' ').trim() || 'other';
}

/** `names` has those of the contacts and added accounts, by id. */
export function journalName(account: Account, names: ReadonlyMap<string, string>): string {
  const family = familyOf(account);
  if (family === account) return JOURNAL_NAMES[family];
  const member = memberOfFamily(account);
  const name = family === 'expense' ? member : (names.get(member) ?? member);
  return `${JOURNAL_NAMES[family]}:${asSubAccount(name)}`;
}
