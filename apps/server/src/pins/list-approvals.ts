import type { ListedApproval, Page } from '@cashier/core';
import { lastBeforeMore, PAGE_SIZE } from '../books/paging';
import type { Db } from '../db/database';
import { toIso } from '../db/values';

/** Newest first. The cursor is the id of the last one given. */
export async function listApprovals(
  db: Db,
  businessId: string,
  cursor: string | undefined,
): Promise<Page<ListedApproval>> {
  const ours = db
    .selectFrom('approvals')
    .select(['id', 'act', 'createdAt', 'saleId', 'number', 'amount'])
    .select(['memberId', 'approvedBy', 'deviceId'])
    .where('businessId', '=', businessId);
  const last = cursor ? await ours.where('id', '=', cursor).executeTakeFirst() : undefined;
  if (cursor && !last) return { items: [], next: null };
  const rest = last
    ? ours.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('createdAt', 'id'), '<', tuple(last.createdAt, last.id)),
      )
    : ours;
  const rows = await rest
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const devices = await db
    .selectFrom('devices')
    .select(['id', 'prefix'])
    .where('businessId', '=', businessId)
    .execute();
  const items = rows.slice(0, PAGE_SIZE).map((row) => ({
    ...row,
    createdAt: toIso(row.createdAt),
    devicePrefix: devices.find(({ id }) => id === row.deviceId)?.prefix ?? null,
  }));
  return { items, next: lastBeforeMore(rows)?.id ?? null };
}
