import type { StockEntry, StockRecord } from '@cashier/core';
import { bulkInsert, prepared, preparedIn } from '../db/prepared';
import { toIso, toIsoOrNull } from '../db/values';
import { standing, type At } from '../ledger/moments';
import type { StockRecordRow } from './tables';

export const findRecords = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db
    .selectFrom('stockRecords')
    .selectAll()
    .where('businessId', '=', p.businessId)
    .where('id', 'in', ids),
);

export const findRecordAt = prepared((db, at: At) =>
  db.selectFrom('stockRecords').selectAll().where(standing('=', at)),
);

export const deleteRecordAt = prepared((db, at: At) =>
  db.deleteFrom('stockRecords').where(standing('=', at)),
);

export const insertRecords = bulkInsert('stockRecords');

export const NOT_CANCELLED = {
  cancelledAt: null,
  cancelledBy: null,
  cancelReason: null,
  replacedBy: null,
} as const;

export function entryOf({ kind, payload }: StockRecordRow): StockEntry {
  return { kind, payload: JSON.parse(payload) } as StockEntry;
}

/** Null for the count that ends tracking, which nobody entered. */
export function toStockRecord(row: StockRecordRow): StockRecord | null {
  const { id, kind, memberId, cancelledBy, cancelReason, replacedBy } = row;
  if (kind === 'close') return null;
  return {
    id,
    kind,
    memberId,
    createdAt: toIso(row.createdAt),
    enteredAt: toIso(row.enteredAt),
    payload: entryOf(row).payload,
    cancelledAt: toIsoOrNull(row.cancelledAt),
    cancelledBy,
    cancelReason,
    replacedBy,
  };
}
