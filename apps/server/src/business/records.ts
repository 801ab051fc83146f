import type { Business, Member } from '@cashier/core';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { toIso, toIsoOrNull } from '../db/values';
import type { BusinessRow, MemberRow } from './tables';

export function toBusiness(row: BusinessRow): Business {
  return {
    id: row.id,
    name: row.name,
    type: row.type,
    currency: row.currency,
    taxRatePct: row.taxRatePct,
    taxIncluded: row.taxIncluded === 1,
    servicePct: row.servicePct,
    cashStep: row.cashStep,
    scaleLabel: row.scaleLabel,
    useShifts: row.useShifts === 1,
    discountLimitPct: row.discountLimitPct,
    timeZone: row.timeZone,
    receiptFooter: row.receiptFooter,
    photoKey: row.photoKey,
    address: row.address,
    phone: row.phone,
    finalTaxPct: row.finalTaxPct,
    finalTaxThreshold: row.finalTaxThreshold,
    createdAt: toIso(row.createdAt),
    deletionRequestedAt: toIsoOrNull(row.deletionRequestedAt),
  };
}

export function toMember(row: MemberRow): Member {
  return {
    id: row.id,
    businessId: row.businessId,
    userId: row.userId,
    displayName: row.displayName,
    role: row.role,
    active: row.active === 1,
    unconfirmed: row.unconfirmed === 1,
    shiftStart: row.shiftStart,
    identity: row.identity,
    payNote: row.payNote,
  };
}

const selectBusiness = prepared((db, { id }: { id: string }) =>
  db.selectFrom('businesses').selectAll().where('id', '=', id),
);

const selectMember = prepared((db, { businessId, id }: { businessId: string; id: string }) =>
  db.selectFrom('members').selectAll().where('businessId', '=', businessId).where('id', '=', id),
);

const selectMemberOfUser = prepared((db, { userId }: { userId: string }) =>
  db.selectFrom('members').selectAll().where('userId', '=', userId),
);

export async function findBusiness(db: Db, id: string): Promise<BusinessRow | undefined> {
  return (await selectBusiness(db, { id }))[0];
}

export async function findMember(
  db: Db,
  businessId: string,
  id: string,
): Promise<MemberRow | undefined> {
  return (await selectMember(db, { businessId, id }))[0];
}

export async function findMemberOfUser(db: Db, userId: string): Promise<MemberRow | undefined> {
  return (await selectMemberOfUser(db, { userId }))[0];
}
