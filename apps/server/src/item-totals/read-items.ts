import { millisecondsInDay } from 'date-fns/constants';
import type { Span } from '../books/paging';
import { utcDayStart } from '../business/time-zone';
import type { Db } from '../db/database';
import { ItemSums, type ItemAmounts } from './item-sums';
import { addLines, findBlocks, numberedSums, openDaysIn } from './store';
import { utcDay, utcMonthAt } from './utc-spans';

/** The parts of a span that lie outside these, which are in order and inside it. */
function gapsIn({ start, end }: Span, parts: readonly Span[]): Span[] {
  const starts = [start, ...parts.map((part) => part.end)];
  return starts
    .map((from, index) => ({ start: from, end: parts[index]?.start ?? end }))
    .filter((gap) => gap.start < gap.end);
}

/**
 * What each item sold in a span: whole months and then whole days from their blocks, and only the
 * two ends and any open day from the lines themselves.
 */
export async function readItemTotals(
  db: Db,
  businessId: string,
  span: Span,
): Promise<ItemAmounts[]> {
  const whole = {
    start: utcDayStart(span.start + millisecondsInDay - 1),
    end: utcDayStart(span.end),
  };
  const hasWholeDays = whole.start < whole.end;
  const sums = hasWholeDays ? await numberedSums(db, businessId) : new ItemSums([]);
  for (const end of gapsIn(span, hasWholeDays ? [whole] : []))
    await addLines(db, businessId, end, sums);
  if (!hasWholeDays) return sums.items();

  const open = await openDaysIn(db, businessId, whole);
  const openMonths = new Set(open.map((day) => utcMonthAt(day).start));
  const summed: Span[] = [];
  const wholeMonths = { start: whole.start, end: utcMonthAt(whole.end).start };
  for (const block of await findBlocks(db, { businessId, span: 'month', ...wholeMonths })) {
    if (openMonths.has(block.start)) continue;
    sums.addBlock(block.sums);
    summed.push(utcMonthAt(block.start));
  }
  for (const gap of gapsIn(whole, summed)) {
    for (const block of await findBlocks(db, { businessId, span: 'day', ...gap })) {
      if (!open.includes(block.start)) sums.addBlock(block.sums);
    }
  }
  for (const day of open) await addLines(db, businessId, utcDay(day), sums);
  return sums.items();
}
