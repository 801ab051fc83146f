import { sql, type Kysely } from 'kysely';

const ROWS = 1_000_000;
const ROWS_IN_A_PARTIAL_INDEX = 10_000;

/** How many ways a column divides a large shop's rows. One that is not listed is nearly unique. */
const SPREAD: Record<string, number> = {
  businessId: 1,
  kind: 2,
  type: 3,
  term: 3,
  paymentMethod: 4,
  memberId: 5,
  numberPrefix: 6,
  categoryKey: 10,
  date: 1_000,
  day: 1_000,
  productId: 2_000,
  itemId: 2_000,
};

/**
 * Without statistics SQLite takes a business to have ten rows in a table, and scans them in place
 * of using an index. Fixed ones, describing a large shop, give the same plans at every size.
 * See https://sqlite.org/optoverview.html, "Manual Control Of Query Plans".
 */
export async function fixPlannerStatistics(db: Kysely<unknown>, tables: string[]): Promise<void> {
  await sql`analyze sqlite_schema`.execute(db);
  for (const table of tables) {
    const { rows: indexes } = await sql<{ name: string; origin: string; partial: number }>`
      select * from pragma_index_list(${table})`.execute(db);
    for (const { name, origin, partial } of indexes) {
      const { rows: columns } = await sql<{ name: string }>`
        select name from pragma_index_info(${name})`.execute(db);
      let rows = partial ? ROWS_IN_A_PARTIAL_INDEX : ROWS;
      const stat = [rows];
      for (const column of columns)
        stat.push((rows = Math.ceil(rows / (SPREAD[column.name] ?? ROWS))));
      await sql`insert into sqlite_stat1
        values (${table}, ${origin === 'pk' ? table : name}, ${stat.join(' ')})`.execute(db);
    }
  }
  await sql`analyze sqlite_schema`.execute(db);
}
