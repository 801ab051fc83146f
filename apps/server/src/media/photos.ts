import { can, RuleError, type Member } from '@cashier/core';
import type { Db } from '../db/database';
import type { PhotoRow } from './tables';

/** Any member sees a product's photo. A selfie is for its subject and those who see all attendance. */
export async function findPhoto(
  db: Db,
  viewer: Member,
  key: string,
): Promise<PhotoRow | undefined> {
  const photo = await db
    .selectFrom('photos')
    .selectAll()
    .where('businessId', '=', viewer.businessId)
    .where('key', '=', key)
    .executeTakeFirst();
  const isOthersSelfie = photo?.purpose === 'selfie' && photo.memberId !== viewer.id;
  return isOthersSelfie && !can(viewer.role, 'seeAllAttendance') ? undefined : photo;
}

export async function requireOwnSelfie(db: Db, member: Member, key: string): Promise<void> {
  const photo = await findPhoto(db, member, key);
  if (photo?.purpose !== 'selfie' || photo.memberId !== member.id) {
    throw new RuleError('unknown_photo', 'photoKey');
  }
}
