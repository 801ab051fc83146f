import { z } from 'zod';
import { everyRow, syncedTable } from '../changes/synced-table';
import { moneyFigure, quantityFigure } from '../input/fields';
import { LIMITS } from '../input/limits';
import { localDateAt } from '../time/periods';
import type { Average } from './average';

export const MOVE_TYPES = [
  'sale',
  'stock_in',
  'adjust',
  'void',
  'production',
  'stock_out',
  'refund',
] as const;
export const BRIDGE_TERMS = ['purchases', 'production', 'sold', 'counts', 'ownUse'] as const;
export const STOCK_USES = ['waste', 'owner'] as const;
export const STOCK_RECORD_KINDS = [
  'stock.in',
  'stock.purchase',
  'stock.adjust',
  'stock.produce',
  'stock.out',
] as const;

export type MoveType = (typeof MOVE_TYPES)[number];
export type StockRecordKind = (typeof STOCK_RECORD_KINDS)[number];
export type BridgeTerm = (typeof BRIDGE_TERMS)[number];

export const averageFigure = z.number().min(0).max(LIMITS.cost) as unknown as z.ZodType<
  Average,
  number
>;

const text = z.string();

/** A product's latest count, and by how much that changed the stock. */
export const lastCountSchema = z.object({
  at: text,
  change: quantityFigure,
  isOpening: z.boolean().optional(),
});

export type LastCount = z.infer<typeof lastCountSchema>;

/** A delivery, count, batch or stock out, with all that became of it. */
export const stockRecordSchema = z.object({
  id: text,
  kind: z.enum(STOCK_RECORD_KINDS),
  memberId: text,
  /** Where it stands in the books. */
  createdAt: text,
  enteredAt: text,
  /** As it was sent. A list of moves leaves a purchase's `lines` out. */
  payload: z.record(text, z.unknown()),
  cancelledAt: text.nullable(),
  cancelledBy: text.nullable(),
  cancelReason: text.nullable(),
  replacedBy: text.nullable(),
});

export const stockRecordTable = syncedTable(stockRecordSchema, {
  seenBy: 'seeBooks',
  seesRow: everyRow,
  dayOf: ({ enteredAt, cancelledAt }, utcOffsetMinutes) =>
    localDateAt(cancelledAt ?? enteredAt, utcOffsetMinutes),
  fields: {
    id: 'seeBooks',
    kind: 'seeBooks',
    memberId: 'seeBooks',
    createdAt: 'seeBooks',
    enteredAt: 'seeBooks',
    payload: 'seeBooks',
    cancelledAt: 'seeBooks',
    cancelledBy: 'seeBooks',
    cancelReason: 'seeBooks',
    replacedBy: 'seeBooks',
  },
});

export const stockMoveSchema = z.object({
  id: text,
  productId: text,
  type: z.enum(MOVE_TYPES),
  qty: quantityFigure,
  countedQty: quantityFigure.nullable(),
  unitCost: moneyFigure.nullable(),
  /** What was paid for all of it, where a delivery was entered that way; or what a batch cost. */
  totalCost: moneyFigure.nullable(),
  /** The sale, refund or stock record that it belongs to: the id that voids or cancels it. */
  refId: text,
  memberId: text,
  reason: text.nullable(),
  createdAt: text,
  qtyAfter: quantityFigure,
  avgCostAfter: moneyFigure,
  /** `avgCostAfter` before it is rounded. */
  exactAvgCostAfter: averageFigure,
  /** Whether the product had received stock by the end of this move. */
  hasReceived: z.boolean(),
  cancelled: z.boolean(),
  /** Where its booked value counts in the stock bridge; null if it has no effect. */
  term: z.enum(BRIDGE_TERMS).nullable(),
  bookedValue: moneyFigure,
  unentered: moneyFigure,
  difference: moneyFigure,
  /** Null for a sale, a refund, a reversing move, and the count that ends tracking. */
  entered: stockRecordSchema.nullable(),
});

export type StockRecord = z.infer<typeof stockRecordSchema>;
export type StockMove = z.infer<typeof stockMoveSchema>;

/** How far the working again of the books has come. */
export const reworkSchema = z.object({ working: z.boolean(), progress: z.number() });

export type Rework = z.infer<typeof reworkSchema>;
