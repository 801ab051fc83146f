import { sumFigures, type Account, type Business, type Moment, type Money } from '@cashier/core';
import { sql, type RawBuilder } from 'kysely';
import { dayAt } from '../business/time-zone';
import type { Db } from '../db/database';
import { balanceOf } from './balances';
import { dayEnd } from './paging';
import { plainSalesOf } from './plain-sales';

/** The balance of some accounts together, just after the record that stands there. */
export async function balanceAfter(
  db: Db,
  { id: businessId, timeZone }: Pick<Business, 'id' | 'timeZone'>,
  accounts: readonly Account[],
  { createdAt, arrival }: Moment,
): Promise<Money> {
  const day = dayAt(createdAt, timeZone);
  const end = dayEnd(day, timeZone);
  async function laterThatDay(
    table: string,
    amount: unknown,
    condition: RawBuilder<unknown>,
  ): Promise<number> {
    const { rows } = await sql<{ sum: number }>`
      select cast(coalesce(sum(${amount}), 0) as double precision) as "sum" from ${sql.id(table)}
      where "businessId" = ${businessId} and ${condition}
        and ("createdAt", "arrival") > (${createdAt}, ${arrival}) and "createdAt" < ${end}`.execute(
      db,
    );
    return rows[0]?.sum ?? 0;
  }
  let later = await laterThatDay(
    'postings',
    sql`"amount"`,
    sql`"account" in (${sql.join(accounts)})`,
  );
  for (const { amount, condition } of plainSalesOf(accounts)) {
    later += await laterThatDay('sales', amount, condition);
  }
  return sumFigures(await balanceOf(db, businessId, accounts, day), -later);
}
