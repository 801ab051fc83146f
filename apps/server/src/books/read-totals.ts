import {
  compareText,
  CONTACT_KINDS,
  coveredByDay,
  coveredSoFar,
  COVERING,
  COVERS,
  monthOf,
  NO_MONEY,
  shiftDate,
  sumFigures,
  type Account,
  type Balance,
  type Coverage,
  type DayTotal,
  type LocalDate,
  type Period,
} from '@cashier/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { asFigures, groupTotal, rowTotal } from '../db/exact-sums';
import { prepared } from '../db/prepared';
import { balanceOf, isInFamily, postedBalances } from './balances';

// The books as statements read them: the stored totals, with what expenses cover worked in.

type OfAccount = { businessId: string; account: Account };

const findFirstDay = prepared((db, p: OfAccount) =>
  db
    .selectFrom('dayTotals')
    .select('day')
    .where('businessId', '=', p.businessId)
    .where('account', '=', p.account)
    .where(rowTotal, '<>', sql.lit(0))
    .orderBy('day')
    .limit(sql.lit(1)),
);

const sumBefore = prepared((db, p: OfAccount & { day: LocalDate }) =>
  db
    .selectFrom('dayTotals')
    .select(groupTotal.as('amount'))
    .where('businessId', '=', p.businessId)
    .where('account', '=', p.account)
    .where('day', '<', p.day),
);

async function loadCoverages(db: Db, businessId: string, on: LocalDate): Promise<Coverage[]> {
  const coverages: Coverage[] = [];
  for (const covers of COVERS) {
    const { parts, costs } = COVERING[covers];
    const [first] = await findFirstDay(db, { businessId, account: parts });
    if (!first) continue;
    const coverage = { covers, since: monthOf(first.day).from, parts: NO_MONEY, costs: NO_MONEY };
    if (coverage.since <= on) {
      const [earlier] = await sumBefore(db, { businessId, account: costs, day: coverage.since });
      coverage.parts = await balanceOf(db, businessId, [parts], on);
      coverage.costs = sumFigures(
        earlier?.amount ?? 0,
        -(await balanceOf(db, businessId, [costs], on)),
      );
    }
    coverages.push(coverage);
  }
  return coverages;
}

/** Every account's balance at the end of a date. An account may have more than one entry. */
export async function loadBalances(db: Db, businessId: string, on: LocalDate): Promise<Balance[]> {
  const covered = coveredSoFar(await loadCoverages(db, businessId, on));
  return [...(await postedBalances(db, businessId, on)), ...covered];
}

const dayTotalsWhere = (condition: RawBuilder<boolean>) =>
  prepared((db, p: Period & { businessId: string }) =>
    db
      .selectFrom('dayTotals')
      .select(['day', 'account', 'topic', rowTotal.as('amount')])
      .where('businessId', '=', p.businessId)
      .where('day', '>=', p.from)
      .where('day', '<=', p.to)
      .where(condition)
      .orderBy('day'),
  );

const PLACES = sql.join(['money', ...CONTACT_KINDS].map(isInFamily), sql` or `);

const READERS = {
  all: dayTotalsWhere(sql`true`),
  money: dayTotalsWhere(sql`substr("account", 1, 6) = 'money:'`),
  /** All but the money accounts and the debts. */
  trade: dayTotalsWhere(sql`not (${PLACES})`),
};

/** The stored totals of a period, in order of day. */
export async function postedTotals(
  db: Db,
  businessId: string,
  { from, to }: Period,
  accounts: keyof typeof READERS,
): Promise<DayTotal[]> {
  return asFigures(await READERS[accounts](db, { businessId, from, to }));
}

/** Adds what expenses cover to totals that begin on `from`. */
export async function withCovered(
  db: Db,
  businessId: string,
  from: LocalDate,
  totals: DayTotal[],
): Promise<DayTotal[]> {
  const covered = coveredByDay(await loadCoverages(db, businessId, shiftDate(from, -1)), totals);
  return covered.length > 0
    ? [...totals, ...covered].sort((a, b) => compareText(a.day, b.day))
    : totals;
}

export async function loadTotals(
  db: Db,
  businessId: string,
  period: Period,
  accounts: 'all' | 'trade',
): Promise<DayTotal[]> {
  return withCovered(
    db,
    businessId,
    period.from,
    await postedTotals(db, businessId, period, accounts),
  );
}
