import {
  accountsOf,
  asDebt,
  can,
  CONTACT_KINDS,
  NO_MONEY,
  STANDARD_ACCOUNTS,
  sumFigures,
  type Account,
  type Contact,
  type ContactKind,
  type DebtStanding,
  type Money,
  type PlaceBalance,
} from '@cashier/core';
import { sql, type RawBuilder } from 'kysely';
import {
  changedRows,
  recentRows,
  type PullSource,
  type PullSources,
  type PullWindow,
} from '../changes/pull-source';
import type { Db } from '../db/database';
import { asFigures, rowTotal } from '../db/exact-sums';
import { preparedIn } from '../db/prepared';
import { toIsoOrNull } from '../db/values';
import { END_OF_TIME } from '../books/counters';
import { loadDues } from './dues';
import { loadNames } from './places';
import { toMoneyAccount, toMoneyCount, toMoneyMove } from './records';
import { lastCountAt } from './settle-counts';

const findBalances = preparedIn((db, accounts: Account[], p: { businessId: string }) =>
  db
    .selectFrom('balances')
    .select(['account', rowTotal.as('amount')])
    .where('businessId', '=', p.businessId)
    .where('account', 'in', accounts),
);

async function lifetimeBalances(
  db: Db,
  businessId: string,
  accounts: Account[],
): Promise<Map<Account, Money>> {
  const rows = await findBalances(db, accounts, { businessId });
  return new Map(asFigures(rows).map(({ account, amount }) => [account, amount]));
}

const contacts: PullSource<'contacts'> = async (window) => {
  const { db, business, member, since } = window;
  const { rows, next } = await changedRows(window, 'contacts');
  if (rows.length === 0) return { records: [] };

  const accountsOfKind = (kind: ContactKind) => rows.map(({ id }): Account => `${kind}:${id}`);
  const amounts = await lifetimeBalances(db, business.id, CONTACT_KINDS.flatMap(accountsOfKind));
  const open = [...amounts].flatMap(([account, amount]) => (amount === 0 ? [] : [account]));
  const dues = open.length > 0 ? await loadDues(db, business.id, open) : undefined;
  function standing(kind: ContactKind, id: string): DebtStanding | undefined {
    const amount = amounts.get(`${kind}:${id}`);
    if (!amount) return undefined;
    return { balance: asDebt(kind, amount), due: dues?.get(`${kind}:${id}`) ?? [] };
  }
  const records = rows.map(
    ({ id, businessId, name, phone, kind, archived, wasCustomer }): Contact => {
      // A cashier's device may hold one who has stopped being a customer. It gets a blank instead.
      if (kind !== 'customer' && wasCustomer && since > 0 && !can(member.role, 'seeBooks')) {
        return {
          id,
          businessId,
          name: '',
          phone: '',
          kind: 'customer',
          archived: true,
          owes: NO_MONEY,
          due: [],
        };
      }
      const { balance: owes = NO_MONEY, due = [] } = standing('customer', id) ?? {};
      const [supplier, lender] = [standing('supplier', id), standing('lender', id)];
      const debt = { owes, due, ...((supplier ?? lender) && { owed: { supplier, lender } }) };
      return { id, businessId, name, phone, kind, archived: archived === 1, ...debt };
    },
  );
  return { records, next };
};

/** They are few, so all go with any change, and a sale has no row of theirs to stamp. */
const balances: PullSource<'balances'> = async ({ db, business, lastChanges }) => {
  const businessId = business.id;
  const hasSaved = (lastChanges?.moneyAccounts ?? null) !== null;
  const saved = hasSaved ? (await loadNames(db, businessId, 'moneyAccounts')).keys() : [];
  const places = [...new Set([...STANDARD_ACCOUNTS, ...saved, 'tax'])];
  const amounts = await lifetimeBalances(db, businessId, places.flatMap(accountsOf));
  const records: PlaceBalance[] = [];
  for (const id of places) {
    const balance = sumFigures(...accountsOf(id).map((account) => amounts.get(account) ?? 0));
    const countedAt = lastChanges?.moneyCounts
      ? toIsoOrNull(await lastCountAt(db, businessId, id, END_OF_TIME))
      : null;
    records.push({ id, businessId, balance, countedAt });
  }
  return { records };
};

const isRecent = ({ recent }: PullWindow): RawBuilder<boolean> => sql`"createdAt" >= ${recent.at}`;

export const moneySources = {
  contacts,
  balances,
  async accounts(window) {
    const { rows, next } = await changedRows(window, 'moneyAccounts');
    return { records: rows.map(toMoneyAccount), next };
  },
  async moneyMoves(window) {
    const { rows, next } = await recentRows(window, 'moneyMoves', isRecent(window));
    return { records: rows.map(toMoneyMove), next };
  },
  async moneyCounts(window) {
    const { rows, next } = await recentRows(window, 'moneyCounts', isRecent(window));
    return { records: rows.map(toMoneyCount), next };
  },
} satisfies PullSources;
