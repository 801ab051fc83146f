import {
  balanceFigures,
  cashFlowFigures,
  familyOf,
  isContactKind,
  LISTED_FIGURES,
  monthFigures,
  negateMoney,
  NO_MONEY,
  shiftDate,
  STANDARD_ACCOUNTS,
  taxYearFigures,
  twelveMonthsTo,
  type BalanceSheet,
  type Business,
  type CashFlow,
  type LocalDate,
  type Months,
  type Period,
  type TaxYear,
} from '@cashier/core';
import { balanceOf } from '../books/balances';
import { dayEnd } from '../books/paging';
import { loadBalances, loadTotals, postedTotals } from '../books/read-totals';
import type { Db } from '../db/database';
import { toIsoOrNull } from '../db/values';
import { lastCountAt } from '../money/settle-counts';
import { loadNames } from '../money/places';

async function hasRows(
  db: Db,
  businessId: string,
  table: 'moneyMoves' | 'moneyCounts',
): Promise<boolean> {
  const any = db.selectFrom(table).select('id').where('businessId', '=', businessId).limit(1);
  return (await any.executeTakeFirst()) !== undefined;
}

export async function loadBalanceSheet(
  db: Db,
  business: Business,
  on: LocalDate,
): Promise<BalanceSheet> {
  const balances = await loadBalances(db, business.id, on, 'pooled');
  const saved = await loadNames(db, business.id, 'moneyAccounts');
  const end = dayEnd(on, business.timeZone);
  const accounts: BalanceSheet['accounts'] = [];
  for (const id of new Set([...STANDARD_ACCOUNTS, ...saved.keys()])) {
    const balance = balances.find(({ account }) => account === `money:${id}`)?.amount ?? NO_MONEY;
    const countedAt = toIsoOrNull(await lastCountAt(db, business.id, id, end));
    accounts.push({ id, balance, countedAt });
  }
  const usesMoney =
    balances.some(({ account }) => isContactKind(familyOf(account))) ||
    (await hasRows(db, business.id, 'moneyMoves')) ||
    (await hasRows(db, business.id, 'moneyCounts'));
  return { on, ...balanceFigures(balances), accounts, usesMoney };
}

export async function loadCashFlow(db: Db, { id }: Business, period: Period): Promise<CashFlow> {
  return cashFlowFigures(period, await postedTotals(db, id, period, 'dailyMoney'), {
    before: balanceFigures(await loadBalances(db, id, shiftDate(period.from, -1), 'pooled')),
    after: balanceFigures(await loadBalances(db, id, period.to, 'pooled')),
  });
}

export async function loadMonths(db: Db, { id }: Business, to: LocalDate): Promise<Months> {
  const period = twelveMonthsTo(to);
  return { months: monthFigures(period, await loadTotals(db, id, period, 'monthly')) };
}

export async function loadTaxYear(db: Db, business: Business, year: number): Promise<TaxYear> {
  const lastDay = `${year}-12-31`;
  const { months } = await loadMonths(db, business, lastDay);
  const taxOwed = negateMoney(await balanceOf(db, business.id, LISTED_FIGURES.tax, lastDay));
  return { year, ...taxYearFigures(months, business), taxOwed };
}
