import { z } from 'zod';
import { createPersistedStore } from './persisted';

const schema = z.object({
  waiting: z.object({ form: z.string(), values: z.record(z.string(), z.unknown()) }).nullable(),
});

/** The form that is waiting for the photo picker, and what had been typed into it. */
export const usePhotoPicking = createPersistedStore<z.infer<typeof schema>>({
  name: 'photo-picking',
  schema,
  initial: { waiting: null },
  scope: 'member',
  costs: 'dropped',
});
