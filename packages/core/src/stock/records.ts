import { z } from 'zod';
import { moneyFigure, quantityFigure } from '../input/fields';

export const MOVE_TYPES = ['sale', 'stock_in', 'adjust', 'void', 'production'] as const;
export const BRIDGE_TERMS = ['purchases', 'production', 'sold', 'counts'] as const;

export type MoveType = (typeof MOVE_TYPES)[number];
export type BridgeTerm = (typeof BRIDGE_TERMS)[number];

const text = z.string();

export const stockMoveSchema = z.object({
  id: text,
  productId: text,
  type: z.enum(MOVE_TYPES),
  qty: quantityFigure,
  countedQty: quantityFigure.nullable(),
  unitCost: moneyFigure.nullable(),
  /** The sale, stock-in, count or batch that it belongs to: the id that voids or cancels it. */
  refId: text,
  memberId: text,
  reason: text.nullable(),
  createdAt: text,
  qtyAfter: quantityFigure,
  avgCostAfter: moneyFigure,
  cancelled: z.boolean(),
  /** Where its booked value counts in the stock bridge; null if it has no effect. */
  term: z.enum(BRIDGE_TERMS).nullable(),
  bookedValue: moneyFigure,
  difference: moneyFigure,
});

export type StockMove = z.infer<typeof stockMoveSchema>;
