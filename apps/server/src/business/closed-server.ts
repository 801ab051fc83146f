import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';

/** A closed server takes its first business and no other. */
export async function requireFirstBusiness(db: Db): Promise<void> {
  // The update locks the row, so that of two who ask at once the second sees the first's business.
  await db
    .updateTable('settings')
    .set({ name: 'signingSecret' })
    .where('name', '=', 'signingSecret')
    .execute();
  const existing = await db.selectFrom('businesses').select('id').limit(1).executeTakeFirst();
  if (existing) throw new Refusal('forbidden');
}
