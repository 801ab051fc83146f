import { z } from 'zod';
import { idField } from '../input/fields';
import { datedListQuery } from '../input/queries';
import { BRIDGE_TERMS, MOVE_TYPES } from './records';

export const stockMovesQuery = datedListQuery.safeExtend({
  productId: idField.optional(),
  type: z.enum(MOVE_TYPES).optional(),
  /** The moves behind one term of the stock bridge. */
  term: z.enum([...BRIDGE_TERMS, 'unentered', 'differences']).optional(),
});

export type StockMovesQuery = z.infer<typeof stockMovesQuery>;
