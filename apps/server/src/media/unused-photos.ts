import { milliseconds } from 'date-fns';
import { findBusiness } from '../business/records';
import type { Database, Db } from '../db/database';
import { givingWayBetweenStatements } from '../db/giving-way';
import { bulkInsert } from '../db/prepared';

/** The save that names a photo may wait in an outbox, or come back after a restore. */
const KEPT_MS = milliseconds({ days: 30 });
const ITEMS_AT_A_TIME = 200;

const insertNotes = bulkInsert('unusedPhotos', (insert) =>
  insert.onConflict((taken) => taken.doNothing()),
);

/** The photos that no product, bundle, clock-in or receipt shows. */
async function unusedKeys(db: Db, businessId: string): Promise<Set<string>> {
  const photos = db.selectFrom('photos').select('key').where('businessId', '=', businessId);
  const unused = new Set((await photos.execute()).map(({ key }) => key));
  const strike = ({ photoKey }: { photoKey?: string | null } = {}) => unused.delete(photoKey ?? '');
  if (unused.size === 0) return unused;

  strike(await findBusiness(db, businessId));
  const days = db.selectFrom('attendance').select('photoKey').where('businessId', '=', businessId);
  (await days.where('photoKey', 'is not', null).execute()).forEach(strike);

  const items = db
    .selectFrom('items')
    .select(['id', 'fields'])
    .where('businessId', '=', businessId);
  for (let after: string | undefined = ''; after !== undefined && unused.size > 0;) {
    const page: { id: string; fields: string }[] = await items
      .where('id', '>', after)
      .orderBy('id')
      .limit(ITEMS_AT_A_TIME)
      .execute();
    for (const { fields } of page) strike(JSON.parse(fields) as { photoKey: string | null });
    after = page[ITEMS_AT_A_TIME - 1]?.id;
  }
  return unused;
}

async function sweepBusiness(database: Database, businessId: string, now: number): Promise<void> {
  const unused = await database.read((db) =>
    unusedKeys(givingWayBetweenStatements(db), businessId),
  );
  const db = givingWayBetweenStatements(database.db);
  const notes = db.selectFrom('unusedPhotos').selectAll().where('businessId', '=', businessId);

  for (const { key, since } of await notes.execute()) {
    const remove = (table: 'photos' | 'unusedPhotos') =>
      db
        .deleteFrom(table)
        .where((row) => row.and({ businessId, key }))
        .execute();
    const isUnused = unused.delete(key);
    if (isUnused && now - since < KEPT_MS) continue;
    if (isUnused) await remove('photos');
    await remove('unusedPhotos');
  }
  await insertNotes(
    db,
    [...unused].map((key) => ({ businessId, key, since: now })),
  );
}

/** Deletes each photo that nothing has shown for 30 days, such as one that was replaced. */
export async function sweepPhotos(
  database: Database,
  now: number,
  signal?: AbortSignal,
): Promise<void> {
  for (const { id } of await database.db.selectFrom('businesses').select('id').execute()) {
    if (!signal?.aborted) await sweepBusiness(database, id, now);
  }
}
