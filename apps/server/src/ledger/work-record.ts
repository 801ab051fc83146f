import type { Moment } from '@cashier/core';
import { findRefundAt } from '../refunds/refund-store';
import { workRefund } from '../refunds/work-refund';
import { findSaleAt } from '../sales/sale-costs';
import type { SaleRow } from '../sales/tables';
import { workSale } from '../sales/work-sale';
import { findMovesAt } from '../stock/move-store';
import { findRecordAt } from '../stock/record-store';
import { workStockRecord } from '../stock/work-stock-record';
import type { Ledgers } from './ledgers';
import { withoutEffect } from './place-moves';

/** Works whatever stands at a moment again from its facts, and answers it if it is a sale. */
export async function workRecordAt(
  ledgers: Ledgers,
  { createdAt, arrival }: Moment,
): Promise<SaleRow | undefined> {
  const { db, businessId, catalog } = ledgers;
  const at = { businessId, createdAt, arrival };
  const moves = await findMovesAt(db, at);
  const [first] = moves;
  const productIds = moves.map(({ productId }) => productId);

  if (first && (first.cancelled || first.type === 'void')) {
    await catalog.load(productIds);
    for (const stored of moves) {
      await ledgers.putMove({ stored, worked: await withoutEffect(ledgers, stored) });
    }
    return undefined;
  }
  const [sale] = !first || first.type === 'sale' ? await findSaleAt(db, at) : [];
  if (sale) {
    await workSale(ledgers, sale, moves);
    return sale;
  }
  await catalog.load(productIds);
  const [record] = await findRecordAt(db, at);
  const [refund] = record ? [] : await findRefundAt(db, at);
  if (record) await workStockRecord(ledgers, record, moves);
  else if (refund) await workRefund(ledgers, refund, moves);
  else for (const stored of moves) await ledgers.putMove({ stored });
  return undefined;
}
