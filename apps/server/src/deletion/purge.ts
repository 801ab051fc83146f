import { DELETION_DAYS } from '@cashier/core';
import { milliseconds } from 'date-fns';
import type { Database, Db } from '../db/database';
import { eraseBusiness, requireScrub } from './erase';
import { removeUser } from './users';

const GRACE_MS = milliseconds({ days: DELETION_DAYS });

async function purgeBusiness(db: Db, businessId: string, requestedBy: number): Promise<boolean> {
  // This waits for the business's lock, and finds nothing if a cancel or another process had it.
  const { numDeletedRows } = await db
    .deleteFrom('businesses')
    .where('id', '=', businessId)
    .where('deletionRequestedAt', '<=', requestedBy)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) return false;

  const owner = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['users.id', 'users.identity'])
    .where('businessId', '=', businessId)
    .where('role', '=', 'owner')
    .executeTakeFirstOrThrow();
  await removeUser(db, owner);
  await eraseBusiness(db, businessId);
  await requireScrub(db);
  return true;
}

/** The debt is stored with the purge, so a scrub that fails or is cut short is done next time. */
async function scrubIfDue(database: Database): Promise<void> {
  const { db } = database;
  const due = await db
    .selectFrom('settings')
    .selectAll()
    .where('name', '=', 'scrubDue')
    .executeTakeFirst();
  if (!due) return;
  await database.scrub();
  await db
    .deleteFrom('settings')
    .where((row) => row.and(due))
    .execute();
}

/** Removes each business whose 30 days are over, with its owner's account. Gives their number. */
export async function purgeDue(database: Database, now: number): Promise<number> {
  const requestedBy = now - GRACE_MS;
  const due = await database.db
    .selectFrom('businesses')
    .select('id')
    .where('deletionRequestedAt', '<=', requestedBy)
    .execute();
  let purged = 0;
  for (const { id } of due) {
    if (await database.write((db) => purgeBusiness(db, id, requestedBy))) purged++;
  }
  await scrubIfDue(database);
  return purged;
}
