import { z } from 'zod';
import { idField, shortTextField } from '../input/fields';
import { datedListQuery } from '../input/queries';
import { PAYMENT_METHODS } from './records';

export const salesQuery = datedListQuery.safeExtend({
  memberId: idField.optional(),
  itemId: idField.optional(),
  shiftId: idField.optional(),
  paymentMethod: z.enum(PAYMENT_METHODS).optional(),
  status: z.enum(['completed', 'voided']).optional(),
  number: shortTextField.optional(),
  numberPart: shortTextField.optional(),
  /** Only the sales that have some of this figure. */
  having: z.enum(['discount', 'tax', 'correction']).optional(),
});

export type SalesQuery = z.infer<typeof salesQuery>;
