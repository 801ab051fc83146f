import {
  CONTACT_KINDS,
  familyOf,
  sumFigures,
  type Account,
  type Balance,
  type LocalDate,
  type Money,
} from '@cashier/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { asFigures, groupTotal } from '../db/exact-sums';
import { prepared, preparedIn } from '../db/prepared';

// A balance on a date is the account's lifetime total less the days since, so its time does not
// grow with the history before that date.

type OnDate = { businessId: string; on: LocalDate };

/** Customers' debts are most of the daily totals. As it is written here, an index leaves them out. */
export const NO_CUSTOMER = sql<boolean>`substr("account", 1, 9) <> 'customer:'`;

const upTo = ({ businessId, on }: OnDate, condition: RawBuilder<boolean>) =>
  sql<{ account: Account }>`(
    select "account", "billions", "amount" from "balances"
    where "businessId" = ${businessId} and ${condition}
    union all
    select "account", -"billions", -"amount" from "dayTotals"
    where "businessId" = ${businessId} and "day" > ${on} and ${condition})`.as('parts');

const byAccount = (db: Db, p: OnDate) =>
  db
    .selectFrom(upTo(p, sql`true`))
    .select(['account', groupTotal.as('amount')])
    .groupBy('account');

/** Of thousands of contacts, a statement needs only the sum on each side of each kind. */
const pooled = (db: Db, p: OnDate) => {
  const kinds = CONTACT_KINDS.map(
    (kind) => sql`when ${isInFamily(kind)} then ${sql.lit(`${kind}:`)}`,
  );
  const pool = sql<Account>`case ${sql.join(kinds, sql` `)} else "account" end`;
  return db
    .selectFrom(byAccount(db, p).as('each'))
    .select([pool.as('account'), sql<number>`sum("amount")`.as('amount')])
    .groupBy([pool, sql`"amount" > 0`]);
};

const FINDERS = { each: prepared(byAccount), pooled: prepared(pooled) };

export type Contacts = keyof typeof FINDERS;

const sumWhere = (condition: RawBuilder<boolean>) =>
  preparedIn((db, accounts: Account[], p: OnDate) =>
    db
      .selectFrom(upTo(p, sql`"account" in (${sql.join(accounts)}) and ${condition}`))
      .select(groupTotal.as('amount')),
  );

const sumAny = sumWhere(sql`true`);
const sumButCustomers = sumWhere(NO_CUSTOMER);

/** Every account's postings up to the end of a date. Some are 0. */
export async function postedBalances(
  db: Db,
  businessId: string,
  on: LocalDate,
  contacts: Contacts = 'each',
): Promise<Balance[]> {
  return asFigures(await FINDERS[contacts](db, { businessId, on }));
}

export async function balanceOf(
  db: Db,
  businessId: string,
  accounts: readonly Account[],
  on: LocalDate,
): Promise<Money> {
  const sum = accounts.some((account) => familyOf(account) === 'customer')
    ? sumAny
    : sumButCustomers;
  const parts = await sum(db, accounts, { businessId, on });
  return sumFigures(...parts.map(({ amount }) => amount));
}

/** The accounts that have ever been posted to, of those whose keys start with `family:`. */
export async function accountsIn(db: Db, businessId: string, family: string): Promise<Account[]> {
  const rows = await db
    .selectFrom('balances')
    .select('account')
    .where('businessId', '=', businessId)
    .where(isInFamily(family))
    .execute();
  return rows.map(({ account }) => account);
}

/** A semicolon sorts just after the colon that ends a family's name. */
export function isInFamily(family: string): RawBuilder<boolean> {
  return sql`("account" > ${sql.lit(`${family}:`)} and "account" < ${sql.lit(`${family};`)})`;
}
