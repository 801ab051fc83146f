import {
  asDebt,
  CONTACT_KINDS,
  duesOf,
  familyOf,
  groupBy,
  isContactKind,
  memberOfFamily,
  type Account,
  type ContactKind,
  type Due,
  type LocalDate,
} from '@cashier/core';
import { sql } from 'kysely';
import { accountsIn, balanceOf, isInFamily } from '../books/balances';
import { END_OF_TIME } from '../books/counters';
import { currentChange } from '../changes/current-change';
import type { Db } from '../db/database';
import { bulkInsert, prepared } from '../db/prepared';

type OfAccount = { businessId: string; account: Account };

const FIRST_READ = 32;
const ALL_TIME = { on: '9999', end: END_OF_TIME };

const findLatest = prepared((db, p: OfAccount & { end: number; rows: number }) =>
  db
    .selectFrom('postings')
    .select(['recordId', 'amount', 'dueDate', 'settles'])
    .where('businessId', '=', p.businessId)
    .where('account', '=', p.account)
    .where('createdAt', '<', p.end)
    .orderBy('createdAt', 'desc')
    .orderBy('arrival', 'desc')
    // SQLite plans a statement anew each time that a bare limit is bound.
    .limit(sql<number>`cast(${p.rows} as bigint)`),
);

const deleteDues = prepared((db, p: OfAccount) =>
  db.deleteFrom('dues').where('businessId', '=', p.businessId).where('account', '=', p.account),
);
const insertDues = bulkInsert('dues');

const stampContact = prepared((db, p: { businessId: string; id: string }) =>
  db
    .updateTable('contacts')
    .set({ changeSeq: currentChange(p.businessId) })
    .where('businessId', '=', p.businessId)
    .where('id', '=', p.id),
);

/** What falls due of a contact's debt, by the records up to the `end` of the date `on`. */
export async function workDues(
  db: Db,
  businessId: string,
  account: Account,
  { on, end }: { on: LocalDate; end: number } = ALL_TIME,
): Promise<Due[]> {
  const kind = familyOf(account) as ContactKind;
  const balance = asDebt(kind, await balanceOf(db, businessId, [account], on));
  if (balance <= 0) return [];
  for (let rows = FIRST_READ; ; rows *= 8) {
    const latest = await findLatest(db, { businessId, account, end, rows });
    const changes = latest.map((row) => ({ ...row, amount: asDebt(kind, row.amount) }));
    const { dues, unexplained } = duesOf(balance, changes);
    if (unexplained === 0 || latest.length < rows) return dues;
  }
}

/** After these accounts' postings have changed. A device pulls each contact's debts. */
export async function reworkDues(
  db: Db,
  businessId: string,
  accounts: readonly Account[],
): Promise<void> {
  for (const account of accounts.filter((each) => isContactKind(familyOf(each)))) {
    const dues = await workDues(db, businessId, account);
    await deleteDues(db, { businessId, account });
    await insertDues(
      db,
      dues.map((due) => ({ businessId, account, ...due })),
    );
    await stampContact(db, { businessId, id: memberOfFamily(account) });
  }
}

/** The stored dues of these accounts, or of all. */
export async function loadDues(
  db: Db,
  businessId: string,
  accounts?: Account[],
): Promise<Map<Account, Due[]>> {
  const all = db
    .selectFrom('dues')
    .select(['account', 'dueDate', 'amount'])
    .where('businessId', '=', businessId);
  const wanted = accounts ? all.where('account', 'in', accounts) : all;
  const byAccount = groupBy(
    await wanted.orderBy('account').orderBy('dueDate').execute(),
    'account',
  );
  return new Map(
    [...byAccount].map(([account, rows]) => [
      account,
      rows.map(({ dueDate, amount }) => ({ dueDate, amount })),
    ]),
  );
}

/** The next of the contacts' accounts that have been posted to. */
export async function debtAccountsAfter(
  db: Db,
  businessId: string,
  after: Account | null,
  count: number,
): Promise<Account[]> {
  const rows = await db
    .selectFrom('balances')
    .select('account')
    .where('businessId', '=', businessId)
    .where(sql<boolean>`"account" > ${after ?? ''}`)
    .where((eb) => eb.or(CONTACT_KINDS.map(isInFamily)))
    .orderBy('account')
    .limit(count)
    .execute();
  return rows.map(({ account }) => account);
}

export async function allDebtAccounts(db: Db, businessId: string): Promise<Account[]> {
  const accounts = [...(await loadDues(db, businessId)).keys()];
  for (const kind of CONTACT_KINDS) accounts.push(...(await accountsIn(db, businessId, kind)));
  return [...new Set(accounts)];
}
