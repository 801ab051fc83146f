import { cartSchema } from '@cashier/core';
import { z } from 'zod';
import { TILL_STEPS } from '../storage/steps';
import type { ValueSpec } from '../storage/values';

// One value, so that holding a cart or taking one up is a single write.
const tillSchema = z.object({
  cart: cartSchema,
  held: z.array(cartSchema.extend({ heldAt: z.number() })),
});

export type Till = z.infer<typeof tillSchema>;

/** By business and not by member, so that the next shift finds the tables still open. */
export const STORED_TILLS: ValueSpec<Record<string, Till>> = {
  name: 'carts',
  steps: TILL_STEPS,
  scope: 'device',
  schema: z.record(z.string(), tillSchema),
};
