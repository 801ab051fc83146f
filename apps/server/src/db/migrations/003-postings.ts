import { sql, type Kysely } from 'kysely';
import type { Engine } from '../database';
import { businessTable, type Columns } from './business-table';
import { fixPlannerStatistics } from './planner-statistics';

const bigints = (...names: string[]): Columns =>
  Object.fromEntries(names.map((name) => [name, 'bigint']));

/** Totals are kept by day and account. They start empty, and the mark has them worked again. */
export async function up(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await db.schema.dropTable('takings').execute();
  await db.schema.dropTable('stockFlows').execute();
  await businessTable(db, engine, 'dayTotals', ['day', 'account', 'topic'], {
    day: 'text',
    account: 'text',
    topic: 'text',
    amount: 'bigint',
  });
  await businessTable(db, engine, 'balances', ['account'], { account: 'text', amount: 'bigint' });
  await businessTable(db, engine, 'takings', ['day', 'memberId', 'method'], {
    day: 'text',
    memberId: 'text',
    method: 'text',
    ...bigints('count', 'sales', 'discounts', 'collected', 'voidedCount', 'voidedAmount'),
  });
  if (engine === 'sqlite') await fixPlannerStatistics(db, ['dayTotals', 'takings']);

  await businessTable(db, engine, 'staleBooks', [], {});
  await sql`insert into "staleBooks" ("businessId") select "businessId" from "books"`.execute(db);
}
