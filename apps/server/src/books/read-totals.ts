import {
  compareText,
  CONTACT_KINDS,
  coveredByDay,
  coveredSoFar,
  COVERING,
  COVERS,
  hasMembers,
  LISTED_FIGURES,
  monthOf,
  NO_MONEY,
  shiftDate,
  sumFigures,
  type Account,
  type AccountFamily,
  type Balance,
  type Coverage,
  type DayTotal,
  type LocalDate,
  type Period,
} from '@cashier/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { asFigures, groupTotal, rowTotal, totalWhere } from '../db/exact-sums';
import { prepared } from '../db/prepared';
import { balanceOf, isInFamily, NO_CUSTOMER, postedBalances, type Contacts } from './balances';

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
export async function loadBalances(
  db: Db,
  businessId: string,
  on: LocalDate,
  contacts: Contacts,
): Promise<Balance[]> {
  const covered = coveredSoFar(await loadCoverages(db, businessId, on));
  return [...(await postedBalances(db, businessId, on, contacts)), ...covered];
}

const isOneOf = (accounts: readonly string[]) =>
  sql<boolean>`"account" in (${sql.join(accounts.map(sql.lit))})`;

const isOfFamilies = (families: readonly AccountFamily[]) =>
  sql<boolean>`(${sql.join([isOneOf(families), ...families.filter(hasMembers).map(isInFamily)], sql` or `)})`;

type Within = Period & { businessId: string };

const totalsIn = (db: Db, p: Within) =>
  db
    .selectFrom('dayTotals')
    .where('businessId', '=', p.businessId)
    .where('day', '>=', p.from)
    .where('day', '<=', p.to);

const dailyWhere = (condition: RawBuilder<boolean>) =>
  prepared((db, p: Within) =>
    totalsIn(db, p)
      .select(['day', 'account', 'topic', rowTotal.as('amount')])
      .where(condition)
      .orderBy('day'),
  );

const NO_PLACE = sql<boolean>`${NO_CUSTOMER} and not (${sql.join(['money', ...CONTACT_KINDS].map(isInFamily), sql` or `)})`;

/** Each sum has the first of its days. */
const summedBy = (...spans: RawBuilder<string>[]) =>
  prepared((db, p: Within) =>
    totalsIn(db, p)
      .select([sql<LocalDate>`min("day")`.as('day'), 'account', 'topic', groupTotal.as('amount')])
      .where(NO_PLACE)
      .groupBy([...spans, 'topic', 'account']),
  );

const READERS = {
  /** These three are in order of day. */
  daily: dailyWhere(sql`true`),
  dailyMoney: dailyWhere(sql`${NO_CUSTOMER} and substr("account", 1, 6) = 'money:'`),
  dailyUnrecorded: dailyWhere(sql`${NO_CUSTOMER} and ${isOneOf(LISTED_FIGURES.unrecorded)}`),
  /** These two leave out the money accounts and the debts. */
  monthly: summedBy(sql`substr("day", 1, 7)`),
  whole: summedBy(),
};

type TotalsKind = keyof typeof READERS;

/** The stored totals of a period. */
export async function postedTotals(
  db: Db,
  businessId: string,
  { from, to }: Period,
  kind: TotalsKind,
): Promise<DayTotal[]> {
  return asFigures(await READERS[kind](db, { businessId, from, to }));
}

/** What expenses cover on each day of a period, and on a part of the next whose totals are given. */
export async function loadCovered(
  db: Db,
  businessId: string,
  period: Period,
  nextDay: readonly DayTotal[] = [],
): Promise<DayTotal[]> {
  const before = await loadCoverages(db, businessId, shiftDate(period.from, -1));
  if (before.length === 0) return [];
  return coveredByDay(before, [
    ...(await postedTotals(db, businessId, period, 'dailyUnrecorded')),
    ...nextDay,
  ]);
}

/** In order of day. */
export async function loadTotals(
  db: Db,
  businessId: string,
  period: Period,
  kind: TotalsKind,
): Promise<DayTotal[]> {
  const totals = [
    ...(await postedTotals(db, businessId, period, kind)),
    ...(await loadCovered(db, businessId, period)),
  ];
  return totals.sort((a, b) => compareText(a.day, b.day));
}

/** For each day that has any, the sum of some families of accounts. A debit is positive. */
export function dailySumsOf<Name extends string>(figures: Record<Name, readonly AccountFamily[]>) {
  const named = Object.entries<readonly AccountFamily[]>(figures);
  const sums = named.map(([name, families]) => totalWhere(isOfFamilies(families)).as(name));
  const isCounted = isOfFamilies(named.flatMap(([, families]) => families));
  return prepared((db, p: Within) =>
    totalsIn(db, p)
      .select(['day', ...sums])
      .where(NO_CUSTOMER)
      .where(isCounted)
      .groupBy('day')
      .$castTo<{ day: LocalDate } & Record<Name, number>>(),
  );
}
