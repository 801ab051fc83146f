import { z } from 'zod';

export const failureSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  /** What fills the placeholders of the code's message, for a client that translates it. */
  values: z.record(z.string(), z.string()).optional(),
});

export type Failure = z.infer<typeof failureSchema>;
