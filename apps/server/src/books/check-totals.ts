import { isDeepStrictEqual } from 'node:util';
import type { Business, LocalDate } from '@cashier/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { joined, type SplitAmount } from '../db/exact-sums';
import { preparedIn } from '../db/prepared';
import { sumOf } from '../db/sums';
import { allDebtAccounts, loadDues, workDues } from '../money/dues';
import { workCount } from '../money/settle-counts';
import { nextBookedDay } from './booked-days';
import { addAmounts, NOTHING_SOLD, totalText } from './item-totals';
import { findMoneyCounts, recountItems, scopeOf } from './recount';
import { lackingOn } from './stored-totals';
import type { ItemAmounts } from './tables';

const findItemTotals = preparedIn((db, ids: string[], p: { businessId: string; day: LocalDate }) =>
  db
    .selectFrom('itemTotals')
    .select(['itemId', 'total'])
    .where('businessId', '=', p.businessId)
    .where('itemId', 'in', ids)
    .where('day', '=', p.day),
);

async function balancesAgree(db: Db, businessId: string): Promise<boolean> {
  const { rows } = await sql<SplitAmount>`
    select sum("billions") as "billions", sum("amount") as "amount" from (
      select "account", "billions", "amount" from "dayTotals" where "businessId" = ${businessId}
      union all
      select "account", -"billions", -"amount" from "balances" where "businessId" = ${businessId}
    ) as "both" group by "account"`.execute(db);
  return rows.every((row) => joined(row) === 0n);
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
  const differences: string[] = [];
  const soldSoFar = new Map<string, ItemAmounts>();
  let itemRows = 0;
  for (let day = null; (day = await nextBookedDay(db, business, day));) {
    const lacking = await lackingOn(db, business, day);
    const sold = await recountItems(db, business, day);
    for (const [itemId, amounts] of sold) {
      soldSoFar.set(itemId, addAmounts(soldSoFar.get(itemId) ?? NOTHING_SOLD, amounts));
    }
    const stored = await findItemTotals(db, [...sold.keys()], { businessId, day });
    const rightItems = stored.filter(
      ({ itemId, total }) => total === totalText(soldSoFar.get(itemId) ?? NOTHING_SOLD),
    );
    itemRows += stored.length;
    const agree = {
      takings: lacking.takings.rows().length === 0,
      'account totals': lacking.totals.rows().length === 0,
      postings: lacking.postings.rows().length === 0,
      'money counts': await countsAgree(db, business, day),
      'item totals': rightItems.length === sold.size,
    };
    for (const [name, isRight] of Object.entries(agree)) {
      if (!isRight) differences.push(`The ${name} of ${day} differ from the records.`);
    }
  }
  const allItems = db.selectFrom('itemTotals').where('businessId', '=', businessId);
  const { count } = await allItems.select(sumOf('1').as('count')).executeTakeFirstOrThrow();
  if (count > itemRows) differences.push('The item totals have rows with no record behind them.');
  if (!(await balancesAgree(db, businessId))) {
    differences.push("The accounts' balances differ from their daily totals.");
  }
  if (!(await duesAgree(db, businessId)))
    differences.push('What falls due differs from the debts.');
  return differences;
}
