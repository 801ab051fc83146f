import type { Business, LocalDate } from '@cashier/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { preparedIn } from '../db/prepared';
import { sumOf } from '../db/sums';
import { addAmounts, NOTHING_SOLD } from './item-totals';
import { nextBookedDay, recountDay, recountItems } from './recount';
import { subtractStored } from './stored-totals';
import type { ItemAmounts } from './tables';

const findItemTotals = preparedIn((db, ids: string[], p: { businessId: string; day: LocalDate }) =>
  db
    .selectFrom('itemTotals')
    .select(['itemId', 'qty', 'sales', 'cogs'])
    .where('businessId', '=', p.businessId)
    .where('itemId', 'in', ids)
    .where('day', '=', p.day),
);

const isNothing = (amounts: ItemAmounts): boolean => !Object.values(amounts).some(Boolean);

async function balancesAgree(db: Db, businessId: string): Promise<boolean> {
  const { rows } = await sql`
    select "account" from (
      select "account", "amount" from "dayTotals" where "businessId" = ${businessId}
      union all select "account", -"amount" from "balances" where "businessId" = ${businessId}
    ) as "both" group by "account" having sum("amount") <> 0`.execute(db);
  return rows.length === 0;
}

/** Says where the stored totals differ from a recount of the records. */
export async function checkTotals(db: Db, business: Business): Promise<string[]> {
  const businessId = business.id;
  const differences: string[] = [];
  const soldSoFar = new Map<string, ItemAmounts>();
  let itemRows = 0;
  for (let day = null; (day = await nextBookedDay(db, business, day));) {
    const lacking = await recountDay(db, business, day);
    await subtractStored(db, lacking, { businessId, day });
    const sold = await recountItems(db, business, day);
    for (const [itemId, amounts] of sold) {
      soldSoFar.set(itemId, addAmounts(soldSoFar.get(itemId) ?? NOTHING_SOLD, amounts));
    }
    const stored = await findItemTotals(db, [...sold.keys()], { businessId, day });
    const agreeing = stored.filter((row) =>
      isNothing(addAmounts(soldSoFar.get(row.itemId) ?? NOTHING_SOLD, row, -1)),
    );
    itemRows += stored.length;
    const wrong = {
      takings: lacking.takings.length,
      'account totals': lacking.dayTotals.length,
      'item totals': sold.size - agreeing.length,
    };
    for (const [name, rows] of Object.entries(wrong)) {
      if (rows > 0) differences.push(`The ${name} of ${day} differ from the records.`);
    }
  }
  const allItems = db.selectFrom('itemTotals').where('businessId', '=', businessId);
  const { count } = await allItems.select(sumOf('1').as('count')).executeTakeFirstOrThrow();
  if (count > itemRows) differences.push('The item totals have rows with no record behind them.');
  if (!(await balancesAgree(db, businessId))) {
    differences.push("The accounts' balances differ from their daily totals.");
  }
  return differences;
}

export async function repairBalances(db: Db, businessId: string): Promise<void> {
  await db.deleteFrom('balances').where('businessId', '=', businessId).execute();
  await sql`insert into "balances" ("businessId", "account", "amount")
    select "businessId", "account", sum("amount") from "dayTotals"
    where "businessId" = ${businessId} group by "businessId", "account"`.execute(db);
}
