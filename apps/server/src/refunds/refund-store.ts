import { fromMicros, groupBy, type Refund } from '@cashier/core';
import type { Db } from '../db/database';
import { prepared, preparedIn } from '../db/prepared';
import { insertOrReplace } from '../db/upsert';
import { toIso } from '../db/values';
import { areUnchanged, isUnchanged } from '../ledger/ledgers';
import { standing, type At } from '../ledger/moments';
import type { StoredRefund } from './tables';

export const findRefundAt = prepared((db, at: At) =>
  db.selectFrom('refunds').selectAll().where(standing('=', at)),
);

export const findRefund = prepared((db, p: { businessId: string; id: string }) =>
  db
    .selectFrom('refunds')
    .selectAll()
    .where('businessId', '=', p.businessId)
    .where('id', '=', p.id),
);

export const findRefundsOfSales = preparedIn((db, saleIds: string[], p: { businessId: string }) =>
  db
    .selectFrom('refunds')
    .selectAll()
    .where('businessId', '=', p.businessId)
    .where('saleId', 'in', saleIds)
    .orderBy('saleId')
    .orderBy('createdAt')
    .orderBy('arrival'),
);

const findLines = preparedIn((db, arrivals: number[], p: { businessId: string }) =>
  db
    .selectFrom('refundLines')
    .selectAll()
    .where('businessId', '=', p.businessId)
    .where('arrival', 'in', arrivals)
    .orderBy('arrival')
    .orderBy('position'),
);

const writeRefunds = insertOrReplace(
  'refunds',
  ['createdAt', 'arrival'],
  [
    ...(['customerId', 'tax', 'service', 'rounding', 'cost', 'extraCost'] as const),
    ...(['cancelled', 'cancelledAt', 'cancelledBy', 'cancelReason'] as const),
  ],
);

const writeLines = insertOrReplace(
  'refundLines',
  ['arrival', 'position'],
  ['stockQty', 'sales', 'cost', 'uncosted'],
);

/** The refunds of these sales, cancelled ones too, each sale's oldest first. */
export async function loadRefunds(
  db: Db,
  businessId: string,
  saleIds: readonly string[],
): Promise<StoredRefund[]> {
  const refunds = await findRefundsOfSales(db, saleIds, { businessId });
  const arrivals = refunds.map(({ arrival }) => arrival);
  const lines = groupBy(await findLines(db, arrivals, { businessId }), 'arrival');
  return refunds.map((refund) => ({ refund, lines: lines.get(refund.arrival) ?? [] }));
}

export async function writeRefund(db: Db, { refund, lines }: StoredRefund): Promise<void> {
  await writeRefunds(db, [refund]);
  await writeLines(db, lines);
}

export function isSameRefund(stored: StoredRefund, { refund, lines }: StoredRefund): boolean {
  return isUnchanged(stored.refund, refund) && areUnchanged(stored.lines, lines);
}

export function toRefund({ refund, lines }: StoredRefund): Refund {
  const { id, saleId, memberId, amount, tax, service, rounding, method, accountId } = refund;
  return {
    ...{ id, saleId, memberId, amount, tax, service, rounding, method, accountId },
    createdAt: toIso(refund.createdAt),
    lines: lines.map(({ lineId, qty, restock, sales, cost }) => {
      return { lineId, qty: fromMicros(qty), restock: restock === 1, sales, cost };
    }),
    shiftId: refund.shiftId,
    reason: refund.reason,
    cancelled: refund.cancelled === 1,
    cancelReason: refund.cancelReason,
    cost: refund.cost,
  };
}
