import type { Money, PaymentMethod } from '@cashier/core';
import type { Flag } from '../db/values';

export interface SaleRow {
  businessId: string;
  createdAt: number;
  arrival: number;
  id: string;
  number: string;
  numberPrefix: string;
  numberSerial: string;
  memberId: string;
  paymentMethod: PaymentMethod;
  servicePct: number;
  taxRatePct: number;
  taxIncluded: Flag;
  subtotal: Money;
  discount: Money;
  service: Money;
  tax: Money;
  rounding: Money;
  total: Money;
  /** JSON, or null for one plain payment of the total. */
  payments: string | null;
  customerId: string | null;
  dueDate: string | null;
  shiftId: string | null;
  tendered: Money;
  lineCount: number;
  /** Frozen when the sale was recorded. */
  cogs: Money;
  /** Its cost by the books as they now stand, less `cogs`. */
  costCorrection: Money;
  /** The part of the two together that is labour or packaging. */
  extraCost: Money;
  /** Cancelled ones too. */
  refundCount: number;
  receivedAt: number;
  changeSeq: number;
  voidedAt: number | null;
  voidedBy: string | null;
  voidReason: string | null;
}

/** `arrival` and `createdAt` are its sale's. */
export interface SaleLineRow {
  businessId: string;
  arrival: number;
  position: number;
  createdAt: number;
  id: string;
  itemId: string;
  name: string;
  isBundle: Flag;
  /** An earlier line of its sale has the same item. */
  isRepeat: Flag;
  /** In millionths. */
  qty: number;
  unitPrice: Money;
  tierApplied: Flag;
  unit: string | null;
  /** In millionths. */
  unitSize: number | null;
  /** `qty × unitSize` in millionths, for a line sold by the pack. */
  stockQty: number | null;
  parentId: string | null;
  note: string | null;
  /** Its amount less its share of the discount and of any included tax. */
  sales: Money;
  lineCost: Money;
  costCorrection: Money;
}

export interface StoredSale {
  sale: SaleRow;
  lines: SaleLineRow[];
}

export interface SaleTables {
  sales: SaleRow;
  saleLines: SaleLineRow;
}
