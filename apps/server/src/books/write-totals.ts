import { TAKINGS_AMOUNTS, type Account } from '@cashier/core';
import type { Db } from '../db/database';
import { split } from '../db/exact-sums';
import { preparedIn } from '../db/prepared';
import { insertOrAdd } from '../db/upsert';
import { Summed } from './summed';
import type { PostingRow, TakingsRow } from './tables';
import type { Tally } from './tally';

const SPLIT = ['billions', 'amount'] as const;

const addDayTotals = insertOrAdd('dayTotals', ['day', 'account', 'topic'], SPLIT);
const addBalances = insertOrAdd('balances', ['account'], SPLIT);
const addTakings = insertOrAdd('takings', ['day', 'memberId', 'method'], TAKINGS_AMOUNTS);
const addPostings = insertOrAdd(
  'postings',
  ['createdAt', 'arrival', 'recordId', 'account', 'topic', 'other', 'dueDate', 'settles'],
  ['amount'],
);

const deleteEmptyPostings = preparedIn((db, times: number[], p: { businessId: string }) =>
  db
    .deleteFrom('postings')
    .where('businessId', '=', p.businessId)
    .where('createdAt', 'in', times)
    .where('amount', '=', 0 as never),
);

/** Adds a tally to the stored totals and posting rows. Answers the accounts whose rows changed. */
export async function writeTotals(db: Db, tally: Tally): Promise<Account[]> {
  const businessId = tally.business.id;
  const totals = tally.totals.rows();
  const balances = new Summed<{ account: Account }, 'amount'>(['amount']);
  for (const total of totals) balances.add(total.account, { account: total.account }, total, 1);
  const stored = <Row extends { amount: bigint }>(row: Row) => ({
    ...row,
    businessId,
    ...split(row.amount),
  });
  await addDayTotals(db, totals.map(stored));
  await addBalances(db, balances.allRows().map(stored));
  // Both engines take a bigint as a parameter.
  await addTakings(
    db,
    tally.takings.rows().map((row) => ({ ...row, businessId }) as unknown as TakingsRow),
  );

  const postings = tally.postings
    .rows()
    .map((row) => ({ ...row, businessId, amount: Number(row.amount) }) as PostingRow);
  if (postings.length === 0) return [];
  await addPostings(db, postings);
  await deleteEmptyPostings(db, [...new Set(postings.map(({ createdAt }) => createdAt))], {
    businessId,
  });
  return [...new Set(postings.map(({ account }) => account))];
}
