import { z } from 'zod';
import { createPersistedStore } from './persisted';

const schema = z.object({
  /** A list in place of the grid. */
  isDense: z.boolean(),
});

export const useTillHabits = createPersistedStore<z.infer<typeof schema>>({
  name: 'till-habits',
  scope: 'device',
  schema,
  initial: { isDense: false },
});
