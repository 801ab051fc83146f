import { millisecondsInDay } from 'date-fns/constants';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { insertOrReplace } from '../db/upsert';
import { amountsNoted } from './corrections';
import { ItemSums } from './item-sums';
import { addLines, findBlocks, numberedSums, openDaysIn } from './store';
import { utcDay, utcMonthAt } from './utc-spans';

const writeBlocks = insertOrReplace('itemBlocks', ['span', 'start'], ['sums']);
const writeNumbers = insertOrReplace('itemNumbers', [], ['ids']);

const findOldestOpen = prepared((db, p: { businessId: string }) =>
  db
    .selectFrom('openItemDays')
    .select('start')
    .where('businessId', '=', p.businessId)
    .orderBy('start')
    .limit(sql.lit(2)),
);

const closeDay = prepared((db, p: { businessId: string; start: number }) =>
  db
    .deleteFrom('openItemDays')
    .where('businessId', '=', p.businessId)
    .where('start', '=', p.start)
    .returning('corrections'),
);

/** The oldest open day, unless it is the only one: the latest stays open, since sales go on. */
export async function nextDayToSum(db: Db, businessId: string): Promise<number | undefined> {
  const [oldest, another] = await findOldestOpen(db, { businessId });
  return another && oldest?.start;
}

export async function sumOfDays(
  db: Db,
  businessId: string,
  ids: string[],
  at: number,
): Promise<ItemSums> {
  const sums = new ItemSums(ids);
  for (const day of await findBlocks(db, { businessId, span: 'day', ...utcMonthAt(at) }))
    sums.addBlock(day.sums);
  return sums;
}

/** Brings a day's block up to date, and its month's once that has no open day left. */
async function sumDay(db: Db, businessId: string, start: number, sums: ItemSums): Promise<void> {
  sums.clear();
  const numbered = sums.ids.length;
  const [open] = await closeDay(db, { businessId, start });
  if (open?.corrections) {
    const blocks = await findBlocks(db, { businessId, span: 'day', ...utcDay(start) });
    for (const block of blocks) sums.addBlock(block.sums);
    for (const amounts of amountsNoted(open.corrections)) sums.add(amounts);
  } else await addLines(db, businessId, utcDay(start), sums);
  if (sums.ids.length > numbered) await writeNumbers(db, [{ businessId, ids: sums.ids.join(' ') }]);
  await writeBlocks(db, [{ businessId, span: 'day', start, sums: sums.toBlock() }]);

  const month = utcMonthAt(start);
  if ((await openDaysIn(db, businessId, month)).length > 0) return;
  const whole = await sumOfDays(db, businessId, sums.ids, start);
  await writeBlocks(db, [{ businessId, span: 'month', start: month.start, sums: whole.toBlock() }]);
}

export async function sumSomeDays(
  db: Db,
  businessId: string,
  hasTime: () => Promise<boolean>,
): Promise<void> {
  // One for all the days, since reading a large catalogue's numbering takes longer than most.
  let sums: ItemSums | undefined;
  for (let day; (day = await nextDayToSum(db, businessId)) !== undefined && (await hasTime());) {
    await sumDay(db, businessId, day, (sums ??= await numberedSums(db, businessId)));
  }
}

/** The starts of the UTC days that have a sale or a refund. */
export function tradingDays(businessId: string): RawBuilder<{ start: number }> {
  const day = sql.lit(millisecondsInDay);
  const startsIn = (table: string) =>
    sql`select "businessId", "createdAt" - ("createdAt" % ${day} + ${day}) % ${day} as "start"
      from ${sql.id(table)} where "businessId" = ${businessId}`;
  return sql`${startsIn('sales')} union ${startsIn('refunds')}`;
}

/** Has the items' totals summed again from nothing. */
export async function openAllDays(db: Db, businessId: string): Promise<void> {
  for (const table of ['itemBlocks', 'itemNumbers', 'openItemDays'] as const) {
    await db.deleteFrom(table).where('businessId', '=', businessId).execute();
  }
  await sql`insert into "openItemDays" ("businessId", "start") ${tradingDays(businessId)}`.execute(
    db,
  );
}
