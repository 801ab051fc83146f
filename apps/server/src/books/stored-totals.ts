import type { LocalDate } from '@cashier/core';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { BookTables } from './tables';
import type { Tally } from './tally';

type Day = { businessId: string; day: LocalDate };

const onDay = <Table extends 'dayTotals' | 'takings'>(table: Table) =>
  prepared((db, p: Day) =>
    db
      .selectFrom(table as 'takings')
      .where('businessId', '=', p.businessId)
      .where('day', '=', p.day)
      .selectAll()
      .$castTo<BookTables[Table]>(),
  );

const findDayTotals = onDay('dayTotals');
const findTakings = onDay('takings');

/** Takes a day's stored totals off its recount, which leaves what they lack. */
export async function subtractStored(db: Db, recount: Tally, day: Day): Promise<void> {
  for (const row of await findDayTotals(db, day)) recount.addTotal(row, -1);
  for (const row of await findTakings(db, day)) recount.addTakings(row, -1);
}
