import { TAKINGS_AMOUNTS, type Business, type LocalDate, type TakingsAmount } from '@cashier/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { joined } from '../db/exact-sums';
import { prepared } from '../db/prepared';
import { recountDay, rowsOf, scopeOf } from './recount';
import type { Listed, Tally } from './tally';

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

/** A day's recount less its stored totals: empty where the two agree. */
export async function lackingOn(
  db: Db,
  business: Business,
  day: LocalDate,
  listed: Listed = 'all',
): Promise<Tally> {
  const tally = await recountDay(db, business, day, { listed });
  const scope = { ...scopeOf(business, day), day };
  for (const row of await findDayTotals(db, scope)) {
    tally.addTotal({ day, account: row.account, topic: row.topic }, joined(row), -1);
  }
  for (const { memberId, method, ...texts } of await findTakings(db, scope)) {
    const amounts = Object.fromEntries(TAKINGS_AMOUNTS.map((name) => [name, BigInt(texts[name])]));
    tally.addTakings({ day, memberId, method }, amounts as Record<TakingsAmount, bigint>, -1);
  }
  for (const row of await FIND_POSTINGS[listed](db, scope)) tally.addPosting(row, row.amount, -1);
  return tally;
}
