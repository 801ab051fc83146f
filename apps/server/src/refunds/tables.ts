import type { Moment, Money, PaymentMethod } from '@cashier/core';
import type { Flag } from '../db/values';

export interface RefundRow extends Moment {
  businessId: string;
  id: string;
  saleId: string;
  memberId: string;
  amount: Money;
  method: PaymentMethod;
  accountId: string | null;
  /** For `credit`: the sale's customer. */
  customerId: string | null;
  shiftId: string | null;
  reason: string;
  /** These five follow from the sale and from its earlier refunds. */
  tax: Money;
  service: Money;
  rounding: Money;
  /** Of what was put back. */
  cost: Money;
  extraCost: Money;
  /** Also where its sale is voided. */
  cancelled: Flag;
  cancelledAt: number | null;
  cancelledBy: string | null;
  cancelReason: string | null;
}

/** `arrival` is its refund's. Quantities are in millionths. */
export interface RefundLineRow {
  businessId: string;
  arrival: number;
  position: number;
  lineId: string;
  itemId: string;
  /** In the unit or pack of the sale's line. */
  qty: number;
  restock: Flag;
  stockQty: number;
  sales: Money;
  cost: Money;
  /** Its `sales`, where the sale's line had no cost. */
  uncosted: Money;
}

export interface StoredRefund {
  refund: RefundRow;
  lines: RefundLineRow[];
}

export interface RefundTables {
  refunds: RefundRow;
  refundLines: RefundLineRow;
}
