import { NO_MONEY } from '../numbers/money';
import type { SalePayload } from './payloads';
import { paymentsOf } from './payments';
import type { Sale } from './records';

/** A sale as it stands until the server has recorded and costed it. */
export function saleRecordOf(
  payload: SalePayload,
  { businessId, memberId, createdAt }: Pick<Sale, 'businessId' | 'memberId' | 'createdAt'>,
): Sale {
  return {
    ...payload,
    lines: payload.lines.map((line) => ({
      ...line,
      saleId: payload.id,
      productId: line.productId ?? null,
      bundleId: line.bundleId ?? null,
      unit: line.unit || null,
      unitSize: line.unitSize ?? null,
      parentId: line.parentId ?? null,
      note: line.note || null,
    })),
    servicePct: payload.servicePct ?? 0,
    service: payload.service ?? NO_MONEY,
    taxIncluded: payload.taxIncluded ?? false,
    rounding: payload.rounding ?? NO_MONEY,
    payments: paymentsOf(payload),
    customerId: payload.customerId ?? null,
    dueDate: payload.dueDate ?? null,
    shiftId: payload.shiftId ?? null,
    businessId,
    memberId,
    createdAt,
    receivedAt: null,
    status: 'pending_sync',
    voidReason: null,
    voidedAt: null,
    voidedBy: null,
    refunds: [],
  };
}
