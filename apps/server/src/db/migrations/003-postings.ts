import { sql, type Kysely } from 'kysely';
import type { Engine } from '../database';
import { businessTable, type Columns } from './business-table';

const typed = (type: Columns[string], names: string[]): Columns =>
  Object.fromEntries(names.map((name) => [name, type]));
const bigints = (...names: string[]): Columns => typed('bigint', names);

/** Totals are kept by day and account. They start empty, and the mark has them worked again. */
export async function up(db: Kysely<unknown>, engine: Engine): Promise<void> {
  const table = (name: string, key: string[], columns: Columns) =>
    businessTable(db, engine, name, key, { ...typed('text', key), ...columns });

  for (const name of ['takings', 'stockFlows', 'itemTotals'])
    await db.schema.dropTable(name).execute();
  for (const column of ['volume', 'voidedVolume']) {
    await db.schema.alterTable('books').dropColumn(column).execute();
  }
  await table('dayTotals', ['day', 'account', 'topic'], bigints('billions', 'amount'));
  await table('balances', ['account'], bigints('billions', 'amount'));
  await table('takings', ['day', 'memberId', 'method'], {
    ...bigints('count', 'paidCount', 'sales', 'discounts', 'collected'),
    ...bigints('voidedCount', 'voidedAmount', 'refundCount', 'refundAmount'),
  });
  await table(
    'postings',
    ['createdAt', 'arrival', 'recordId', 'account', 'topic', 'other', 'dueDate', 'settles'],
    { type: 'text', ...bigints('createdAt', 'arrival', 'amount') },
  );
  await sql`create index "dayTotalsByAccount" on "dayTotals" ("businessId", "account", "day")`.execute(
    db,
  );
  await sql`create index "postingsByAccount"
    on "postings" ("businessId", "account", "createdAt", "arrival", "recordId")`.execute(db);

  const blocks = { span: 'text', start: 'bigint', sums: 'binary' } as const;
  await businessTable(db, engine, 'itemBlocks', ['span', 'start'], blocks, { rowid: true });
  await businessTable(db, engine, 'itemNumbers', [], { ids: 'text' }, { rowid: true });
  await table('openItemDays', ['start'], bigints('start'));
  await sql`insert into "openItemDays" ("businessId", "start")
    select distinct "businessId", "createdAt" - ("createdAt" % 86400000 + 86400000) % 86400000
    from "sales"`.execute(db);

  await table('staleBooks', [], {});
  await sql`insert into "staleBooks" ("businessId") select "businessId" from "books"`.execute(db);
}
