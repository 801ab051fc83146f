import { DAWN_OF_TIME, END_OF_TIME } from '../books/counters';
import type { Db } from '../db/database';
import { toIso } from '../db/values';
import { ItemSums } from './item-sums';
import { addLines, findBlocks, numberedSums, openDaysIn } from './store';
import { sumOfDays, tradingDays } from './sum-days';
import type { ItemBlockRow } from './tables';
import { utcDay, utcMonthAt } from './utc-spans';

/** Says which blocks differ from the lines. An open day has no block to trust. */
export async function checkItemTotals(db: Db, businessId: string): Promise<string[]> {
  const { ids } = await numberedSums(db, businessId);
  const open = await openDaysIn(db, businessId, { start: DAWN_OF_TIME, end: END_OF_TIME });
  const stored = await db
    .selectFrom('itemBlocks')
    .select('start')
    .where('businessId', '=', businessId)
    .execute();
  const days = new Set(
    [...(await tradingDays(businessId).execute(db)).rows, ...stored].map(({ start }) => start),
  );
  const months = new Set([...days].map((day) => utcMonthAt(day).start));
  for (const day of open) {
    days.delete(day);
    months.delete(utcMonthAt(day).start);
  }

  const differences: string[] = [];
  async function compare(span: ItemBlockRow['span'], start: number, sums: ItemSums): Promise<void> {
    const [block] = await findBlocks(db, { businessId, span, start, end: start + 1 });
    if (Buffer.compare(block?.sums ?? new Uint8Array(), sums.toBlock()) === 0) return;
    const date = toIso(start).slice(0, span === 'day' ? 10 : 7);
    differences.push(`The item totals of ${date} (UTC) differ from the records.`);
  }
  for (const day of days) {
    const sums = new ItemSums([...ids]);
    await addLines(db, businessId, utcDay(day), sums);
    await compare('day', day, sums);
  }
  for (const month of months)
    await compare('month', month, await sumOfDays(db, businessId, ids, month));
  return differences;
}
