import { isDeepStrictEqual } from 'node:util';
import { sumFigures, type Business, type LocalDate } from '@cashier/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { joined, type SplitAmount } from '../db/exact-sums';
import { checkItemTotals } from '../item-totals/check-items';
import { openAllDays } from '../item-totals/sum-days';
import { allDebtAccounts, loadDues, workDues } from '../money/dues';
import { workCount } from '../money/settle-counts';
import { loadStockValues } from '../reports/stock-on-hand';
import { balanceOf } from './balances';
import { nextBookedDay } from './booked-days';
import { findMoneyCounts, scopeOf } from './recount';
import { readLacking } from './stored-totals';

const LAST_DATE = '8999-12-31';

async function balancesAgree(db: Db, businessId: string): Promise<boolean> {
  const { rows } = await sql<SplitAmount>`
    select sum("billions") as "billions", sum("amount") as "amount" from (
      select "account", "billions", "amount" from "dayTotals" where "businessId" = ${businessId}
      union all
      select "account", -"billions", -"amount" from "balances" where "businessId" = ${businessId}
    ) as "both" group by "account"`.execute(db);
  return rows.every((row) => joined(row) === 0n);
}

/** Reports take the stock's worth from its account, so here it is held against the ledgers. */
async function stockAgrees(db: Db, business: Business): Promise<boolean> {
  const worth = sumFigures(
    (await loadStockValues(db, business, LAST_DATE)).reduce((sum, { value }) => sum + value, 0),
  );
  return worth === (await balanceOf(db, business.id, ['stock'], LAST_DATE));
}

async function duesAgree(db: Db, businessId: string): Promise<boolean> {
  const stored = await loadDues(db, businessId);
  for (const account of await allDebtAccounts(db, businessId)) {
    const worked = await workDues(db, businessId, account);
    if (!isDeepStrictEqual(worked, stored.get(account) ?? [])) return false;
  }
  return true;
}

async function countsAgree(db: Db, business: Business, day: LocalDate): Promise<boolean> {
  for (const count of await findMoneyCounts(db, scopeOf(business, day))) {
    if (count.cancelledAt === null && (await workCount(db, business, count)) !== count)
      return false;
  }
  return true;
}

/** Says where the stored totals differ from a recount of the records. */
export async function checkTotals(db: Db, business: Business): Promise<string[]> {
  const businessId = business.id;
  const differences = await checkItemTotals(db, businessId);
  for (let day = null; (day = await nextBookedDay(db, business, day));) {
    const lacking = await readLacking(db, business, day).then((addUp) => addUp());
    const agree = {
      takings: lacking.takings.rows().length === 0,
      'account totals': lacking.totals.rows().length === 0,
      postings: lacking.postings.rows().length === 0,
      'money counts': await countsAgree(db, business, day),
    };
    for (const [name, isRight] of Object.entries(agree)) {
      if (!isRight) differences.push(`The ${name} of ${day} differ from the records.`);
    }
  }
  if (!(await balancesAgree(db, businessId))) {
    differences.push("The accounts' balances differ from their daily totals.");
  }
  if (!(await stockAgrees(db, business)))
    differences.push("The stock's balance differs from the worth of its products.");
  if (!(await duesAgree(db, businessId)))
    differences.push('What falls due differs from the debts.');
  return differences;
}

/** Replaces what is summed over all days, which counting the days again takes as given. */
export async function rebuildLifetimeTotals(db: Db, businessId: string): Promise<void> {
  await db.deleteFrom('balances').where('businessId', '=', businessId).execute();
  await sql`insert into "balances" ("businessId", "account", "billions", "amount")
    select "businessId", "account", sum("billions"), sum("amount") from "dayTotals"
    where "businessId" = ${businessId} group by "businessId", "account"`.execute(db);
  await db.deleteFrom('dues').where('businessId', '=', businessId).execute();
  await openAllDays(db, businessId);
}
