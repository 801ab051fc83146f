import { compareMoments, type Moment } from '@cashier/core';
import type { LedgerPass } from '../ledger/pass';
import type { SaleRow } from '../sales/tables';
import { findRefundsOfSales } from './refund-store';

/** A refund follows from its sale's cost, and from the sale's refunds before it. */
export async function markRefunds(pass: LedgerPass, sale: SaleRow, after: Moment): Promise<void> {
  if (sale.refundCount === 0) return;
  const { db, businessId } = pass;
  for (const refund of await findRefundsOfSales(db, [sale.id], { businessId })) {
    if (!refund.cancelled && compareMoments(refund, after) > 0) await pass.marks.add(refund);
  }
}
