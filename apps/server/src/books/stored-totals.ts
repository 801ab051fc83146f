import { TAKINGS_AMOUNTS, type Business, type LocalDate, type TakingsAmount } from '@cashier/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { joined } from '../db/exact-sums';
import { prepared } from '../db/prepared';
import { readDay, rowsOf, scopeOf, type AddUp } from './recount';
import type { Listed } from './tally';

type Day = { businessId: string; day: LocalDate };

const findDayTotals = prepared((db, p: Day) =>
  db
    .selectFrom('dayTotals')
    .selectAll()
    .where('businessId', '=', p.businessId)
    .where('day', '=', p.day),
);

const findTakings = prepared((db, p: Day) =>
  db
    .selectFrom('takings')
    .select(['memberId', 'method'])
    .select(TAKINGS_AMOUNTS.map((name) => sql<string>`cast(${sql.id(name)} as text)`.as(name)))
    .where('businessId', '=', p.businessId)
    .where('day', '=', p.day),
);

const FIND_POSTINGS = {
  all: rowsOf('postings'),
  expenses: rowsOf('postings', sql`"type" = 'expense'`),
};

/** Reads what gives a day's recount less its stored totals: empty where the two agree. */
export async function readLacking(
  db: Db,
  business: Business,
  day: LocalDate,
  listed: Listed = 'all',
): Promise<AddUp> {
  const scope = { ...scopeOf(business, day), day };
  const [recount, totals, takings, postings] = await Promise.all([
    readDay(db, business, day, { listed }),
    findDayTotals(db, scope),
    findTakings(db, scope),
    FIND_POSTINGS[listed](db, scope),
  ]);
  return async (pause) => {
    const tally = await recount(pause);
    for (const row of totals) {
      tally.addTotal({ day, account: row.account, topic: row.topic }, joined(row), -1);
    }
    for (const { memberId, method, ...texts } of takings) {
      const amounts = Object.fromEntries(
        TAKINGS_AMOUNTS.map((name) => [name, BigInt(texts[name])]),
      );
      tally.addTakings({ day, memberId, method }, amounts as Record<TakingsAmount, bigint>, -1);
    }
    for (const row of postings) tally.addPosting(row, row.amount, -1);
    return tally;
  };
}
