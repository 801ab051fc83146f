import { setImmediate } from 'node:timers/promises';
import type { RowChanges } from '@cashier/core';
import { sql } from 'kysely';
import { beginChange } from '../changes/change-counter';
import type { Database, Db } from '../db/database';
import { bulkInsert, prepared } from '../db/prepared';
import { Refusal } from '../http/refusal';
import type { ImportRow } from './tables';

// An import is whole or nothing, yet one transaction would hold up every till. So its rows are
// first stored aside, one write then binds it, and from there it is applied whatever happens.

/** A sale that arrives meanwhile waits for one slice: about 2 ms. */
const ROWS_IN_A_SLICE = 16;
const SLICES_IN_A_WRITE = 24;

const insertSlices = bulkInsert('importSlices');

type Claim = Omit<ImportRow, 'sliceCount'>;

/** A list can take minutes to send and read, in which its business may have been given up. */
async function requireWritable(db: Db, { businessId }: Claim): Promise<void> {
  const { business } = await beginChange(db, businessId);
  if (business.deletionRequestedAt) throw new Refusal('read_only');
}

/** Takes the place of an import that was never bound, such as one that a crash cut short. */
export function claimImport(database: Database, claim: Claim): Promise<void> {
  return database.write(async (db) => {
    await requireWritable(db, claim);
    const claimed = await db
      .insertInto('imports')
      .values({ ...claim, sliceCount: null })
      .onConflict((conflict) =>
        conflict.column('businessId').doUpdateSet(claim).where('imports.sliceCount', 'is', null),
      )
      .returning('id')
      .executeTakeFirst();
    if (!claimed) throw new Refusal('import_overtaken');
    await db.deleteFrom('importSlices').where('businessId', '=', claim.businessId).execute();
  });
}

async function holdClaim(
  db: Db,
  { businessId, id }: Claim,
  sliceCount: number | null,
): Promise<void> {
  const held = await db
    .updateTable('imports')
    .set({ sliceCount })
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  if (!held) throw new Refusal('import_overtaken');
}

export async function stageImport(
  database: Database,
  claim: Claim,
  changes: readonly RowChanges[],
): Promise<void> {
  const sliceCount = Math.ceil(changes.length / ROWS_IN_A_SLICE);
  for (let first = 0; first < sliceCount; first += SLICES_IN_A_WRITE) {
    const length = Math.min(SLICES_IN_A_WRITE, sliceCount - first);
    const slices = Array.from({ length }, (_, index) => {
      const position = first + index;
      const rows = changes.slice(position * ROWS_IN_A_SLICE, (position + 1) * ROWS_IN_A_SLICE);
      return { businessId: claim.businessId, position, changes: JSON.stringify(rows) };
    });
    await database.write(async (db) => {
      await holdClaim(db, claim, null);
      await insertSlices(db, slices);
    });
    await setImmediate();
  }
  await database.write(async (db) => {
    await requireWritable(db, claim);
    await holdClaim(db, claim, sliceCount);
  });
}

export async function importProgress(db: Db, businessId: string): Promise<number | null> {
  const [next] = await nextSlice(db, { businessId });
  return next ? next.position / next.sliceCount : null;
}

/** The first slice that is left of a bound import. */
export const nextSlice = prepared((db, p: { businessId: string }) =>
  db
    .selectFrom('importSlices')
    .innerJoin('imports', 'imports.businessId', 'importSlices.businessId')
    .select(['position', 'changes', 'memberId', 'reason', 'sliceCount'])
    .where('importSlices.businessId', '=', p.businessId)
    .where('sliceCount', 'is not', null)
    .$narrowType<{ sliceCount: number }>()
    .orderBy('position')
    .limit(sql.lit(1)),
);

export const dropSlice = prepared((db, p: { businessId: string; position: number }) =>
  db
    .deleteFrom('importSlices')
    .where('businessId', '=', p.businessId)
    .where('position', '=', p.position),
);
