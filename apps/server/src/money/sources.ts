import { can, NO_MONEY, type Account, type Contact } from '@cashier/core';
import { sql, type RawBuilder } from 'kysely';
import {
  changedRows,
  type PullSource,
  type PullSources,
  type PullWindow,
} from '../changes/pull-source';
import { asFigures, rowTotal } from '../db/exact-sums';
import { loadDues } from './dues';
import { toMoneyAccount, toMoneyCount, toMoneyMove } from './records';

const contacts: PullSource<'contacts'> = async (window) => {
  const { db, business, member, since } = window;
  const { rows, next } = await changedRows(window, 'contacts');
  if (rows.length === 0) return { records: [] };

  const accounts = rows.map(({ id }): Account => `customer:${id}`);
  const balances = await db
    .selectFrom('balances')
    .select(['account', rowTotal.as('amount')])
    .where('businessId', '=', business.id)
    .where('account', 'in', accounts)
    .execute();
  const owed = new Map(asFigures(balances).map(({ account, amount }) => [account, amount]));
  const dues = await loadDues(db, business.id, accounts);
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
      const debt = {
        owes: owed.get(`customer:${id}`) ?? NO_MONEY,
        due: dues.get(`customer:${id}`) ?? [],
      };
      return { id, businessId, name, phone, kind, archived: archived === 1, ...debt };
    },
  );
  return { records, next };
};

/** The + 0 keeps the search on the index of changes. */
const isRecent = ({ recent }: PullWindow): RawBuilder<boolean> =>
  sql`"createdAt" + 0 >= ${recent.at}`;

export const moneySources = {
  contacts,
  async accounts(window) {
    const { rows, next } = await changedRows(window, 'moneyAccounts');
    return { records: rows.map(toMoneyAccount), next };
  },
  async moneyMoves(window) {
    const { rows, next } = await changedRows(window, 'moneyMoves', isRecent(window));
    return { records: rows.map(toMoneyMove), next };
  },
  async moneyCounts(window) {
    const { rows, next } = await changedRows(window, 'moneyCounts', isRecent(window));
    return { records: rows.map(toMoneyCount), next };
  },
} satisfies PullSources;
