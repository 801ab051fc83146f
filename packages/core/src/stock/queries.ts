import { z } from 'zod';
import { idField } from '../input/fields';
import { datedListQuery } from '../input/queries';
import { BRIDGE_TERMS, MOVE_TYPES, STOCK_RECORD_KINDS } from './records';

export const stockMovesQuery = datedListQuery.safeExtend({
  productId: idField.optional(),
  type: z.enum(MOVE_TYPES).optional(),
  without: z.literal('sales').optional(),
  /** The moves behind one term of the stock bridge. */
  term: z.enum([...BRIDGE_TERMS, 'unentered', 'differences']).optional(),
});

export type StockMovesQuery = z.infer<typeof stockMovesQuery>;

export const stockRecordsQuery = datedListQuery.safeExtend({ kind: z.enum(STOCK_RECORD_KINDS) });

export type StockRecordsQuery = z.infer<typeof stockRecordsQuery>;
