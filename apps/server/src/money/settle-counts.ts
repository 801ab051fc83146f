import { accountOf, compareMoments, sumFigures, type Business } from '@cashier/core';
import { sql } from 'kysely';
import { postMoneyCount } from '../books/post-rows';
import { balanceAfter } from '../books/running-balance';
import { Summed } from '../books/summed';
import { Tally, type MoneyChange } from '../books/tally';
import { writeTotals } from '../books/write-totals';
import { currentChange } from '../changes/current-change';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { toFlag } from '../db/values';
import type { MoneyCountRow } from './tables';

// A count is final: whatever changes before it changes what it found, and nothing after it.

type Shop = Pick<Business, 'id' | 'timeZone'>;

const standingCounts = (db: Db, businessId: string) =>
  db
    .selectFrom('moneyCounts')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('cancelledAt', 'is', null);

const findCountsSince = prepared((db, p: { businessId: string; since: number }) =>
  standingCounts(db, p.businessId)
    .where('createdAt', '>=', p.since)
    .orderBy('createdAt')
    .orderBy('arrival'),
);

function countsOfAccount(db: Db, count: MoneyCountRow, side: '<' | '>=') {
  return standingCounts(db, count.businessId)
    .where('accountId', '=', count.accountId)
    .where(
      sql<boolean>`("createdAt", "arrival") ${sql.raw(side)} (${count.createdAt}, ${count.arrival})`,
    )
    .orderBy('createdAt')
    .orderBy('arrival');
}

/** For each change, the next count of its account. Nearly always there is none. */
export async function countsAfter(
  db: Db,
  businessId: string,
  changes: readonly MoneyChange[],
): Promise<MoneyCountRow[]> {
  if (changes.length === 0) return [];
  const since = changes.reduce((first, { createdAt }) => Math.min(first, createdAt), Infinity);
  const counts = await findCountsSince(db, { businessId, since });
  if (counts.length === 0) return [];

  const netted = new Summed<MoneyChange, 'net'>(['net']);
  for (const change of changes) {
    netted.add(
      `${change.createdAt} ${change.arrival} ${change.account}`,
      change,
      { net: change.amount },
      1,
    );
  }
  const next = netted.rows().flatMap((change) => {
    const isNext = (count: MoneyCountRow) =>
      compareMoments(count, change) > 0 && accountOf(count.accountId, 'to') === change.account;
    return counts.find(isNext) ?? [];
  });
  return [...new Set(next)];
}

/** The count as the records before it leave it: the same row where nothing changes. */
export async function workCount(
  db: Db,
  business: Shop,
  count: MoneyCountRow,
): Promise<MoneyCountRow> {
  const held = await balanceAfter(db, business, [accountOf(count.accountId, 'to')], count);
  const difference = sumFigures(count.difference, count.counted, -held);
  const isFirst = toFlag(!(await countsOfAccount(db, count, '<').limit(1).executeTakeFirst()));
  return difference === count.difference && isFirst === count.isFirst
    ? count
    : { ...count, difference, isFirst };
}

/** Brings what these counts found in line with the stored totals. */
export async function settleCounts(db: Db, business: Shop, counts: MoneyCountRow[]): Promise<void> {
  for (const count of counts
    .filter(({ cancelledAt }) => cancelledAt === null)
    .sort(compareMoments)) {
    const worked = await workCount(db, business, count);
    if (worked === count) continue;
    const tally = new Tally(business);
    postMoneyCount(tally, count, -1);
    postMoneyCount(tally, worked, 1);
    await writeTotals(db, tally);
    await db
      .updateTable('moneyCounts')
      .set({
        difference: worked.difference,
        isFirst: worked.isFirst,
        changeSeq: currentChange(business.id),
      })
      .where('businessId', '=', business.id)
      .where('id', '=', count.id)
      .execute();
  }
}

/** After a count has come or gone: settles it, and the one that now follows it. */
export async function settleCountsFrom(
  db: Db,
  business: Shop,
  count: MoneyCountRow,
): Promise<void> {
  await settleCounts(db, business, await countsOfAccount(db, count, '>=').limit(2).execute());
}

const findLastCount = prepared((db, p: { businessId: string; accountId: string; end: number }) =>
  standingCounts(db, p.businessId)
    .clearSelect()
    .select('createdAt')
    .where('accountId', '=', p.accountId)
    .where('createdAt', '<', p.end)
    .orderBy('createdAt', 'desc')
    .limit(sql.lit(1)),
);

/** When an account was last counted, before `end`. */
export async function lastCountAt(
  db: Db,
  businessId: string,
  accountId: string,
  end: number,
): Promise<number | null> {
  return (await findLastCount(db, { businessId, accountId, end }))[0]?.createdAt ?? null;
}
