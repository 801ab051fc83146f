import type { PaymentMethod } from '../sales/records';

/** The accounts that every shop has one of, and their names in the journal. */
const SINGLE_ACCOUNTS = {
  stock: 'assets:stock',
  paidOut: 'assets:paid out',
  tax: 'liabilities:tax',
  /** Labour and packaging that a cost counts, though no record says who paid. */
  unrecordedExtra: 'liabilities:direct costs',
  /** The same, for goods that never stood in stock. */
  unrecordedGoods: 'liabilities:direct costs',
  opening: 'equity:opening',
  discounts: 'revenue:discounts',
  sales: 'revenue:sales',
  cogs: 'expenses:cogs',
  stockCounts: 'expenses:stock counts',
  costDifferences: 'expenses:cost differences',
} as const;

type SingleAccount = keyof typeof SINGLE_ACCOUNTS;

/** The key under which an account's totals are stored. It never changes, as a name may. */
export type Account = SingleAccount | `takings:${PaymentMethod}` | `expense:${string}`;
export type AccountFamily = SingleAccount | 'takings' | 'expense';

export function familyOf(account: Account): AccountFamily {
  const colon = account.indexOf(':');
  return (colon < 0 ? account : account.slice(0, colon)) as AccountFamily;
}

/** What tells an account from the others of its family, such as an expense's category. */
export function memberOfFamily(account: Account): string {
  return account.slice(account.indexOf(':') + 1);
}

/**
 * In a plain-text journal a colon starts a sub-account, a semicolon a comment, and two spaces, a
 * tab or a line break end the account's name.
 */
function asSubAccount(name: string): string {
  return name.replace(/[\s\p{Cc}:;]+/gu, ' ').trim() || 'other';
}

export function journalName(account: Account): string {
  const family = familyOf(account);
  if (family === 'takings') return `assets:${account}`;
  if (family === 'expense') return `expenses:operating:${asSubAccount(memberOfFamily(account))}`;
  return SINGLE_ACCOUNTS[family];
}
