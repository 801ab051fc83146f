import { sql } from 'kysely';
import type { Db } from '../db/database';
import { bulkInsert } from '../db/prepared';
import type { SaleLineRow } from '../sales/tables';
import type { ItemAmounts } from './item-sums';

// A rework changes a few lines of every day. Noting what changed spares reading all the others.

/** Past either of these the day is summed from its lines, which is then quicker, or exact. */
const MOST_CHARACTERS = 4000;
const MOST_COST = 1e11;

const costOf = (line: SaleLineRow): number => line.lineCost + line.costCorrection;
const uncostedOf = (line: SaleLineRow): number => (costOf(line) === 0 ? line.sales : 0);

/** What a line's new correction adds to its item, or null where its day must be summed anew. */
export function noteOf(stored: SaleLineRow, worked: SaleLineRow): string | null {
  const [was, is] = [costOf(stored), costOf(worked)];
  if (Math.max(was, is) > MOST_COST) return null;
  return was === is
    ? ''
    : `${worked.itemId} ${is - was} ${uncostedOf(worked) - uncostedOf(stored)},`;
}

export function amountsNoted(notes: string): ItemAmounts[] {
  return [...notes.matchAll(/(\S+) (\S+) (\S+?),/g)].map(([, id = '', cogs, uncosted]) => {
    return { id, qty: 0, sales: 0, cogs: Number(cogs), uncosted: Number(uncosted) };
  });
}

const STORED = sql`"openItemDays"."corrections"`;

const insertNotes = bulkInsert('openItemDays', (insert) =>
  insert.onConflict((conflict) =>
    conflict.columns(['businessId', 'start']).doUpdateSet({
      corrections: sql`case when length(${STORED}) < ${sql.lit(MOST_CHARACTERS)}
        then ${STORED} || "excluded"."corrections" end`,
    }),
  ),
);

/** Opens each day. One that was open for any other change stays so. */
export function noteCorrections(
  db: Db,
  businessId: string,
  notesByDay: ReadonlyMap<number, string>,
): Promise<void> {
  return insertNotes(
    db,
    [...notesByDay].map(([start, corrections]) => ({ businessId, start, corrections })),
  );
}
