import {
  dateField,
  idField,
  moneyField,
  positiveQuantityField,
  reasonField,
  type DeliveryCost,
  type LocalDate,
  type Money,
} from '@cashier/core';
import { z } from 'zod';
import type { DraftOf } from '@/components/form';
import type { ShownMove } from '@/services/stock/history';

export const deliveryForm = z.object({
  productId: z.string().min(1, 'required').pipe(idField),
  qty: positiveQuantityField,
  costIs: z.enum(['unitCost', 'totalCost']),
  cost: moneyField,
  date: dateField,
  reason: reasonField.optional(),
});

export type DeliveryDraft = DraftOf<typeof deliveryForm>;
export type Delivery = z.output<typeof deliveryForm>;

export function deliveryCostOf(costIs: Delivery['costIs'], cost: Money): DeliveryCost {
  return costIs === 'unitCost' ? { unitCost: cost } : { totalCost: cost };
}

/** A recorded stock-in as it was typed. */
export function draftOfMove(move: ShownMove, date: LocalDate): DeliveryDraft {
  const { productId, qty, unitCost, totalCost } = move;
  return {
    productId,
    qty: qty ?? null,
    costIs: totalCost === null ? 'unitCost' : 'totalCost',
    cost: totalCost ?? unitCost,
    date,
    reason: '',
  };
}
