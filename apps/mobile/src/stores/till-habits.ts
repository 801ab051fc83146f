import { z } from 'zod';
import { createPersistedStore } from './persisted';

const schema = z.object({
  /** A list in place of the grid. */
  isDense: z.boolean(),
  /** The account last chosen for each payment method. */
  accountIds: z.record(z.string(), z.string().nullable()),
});

export const useTillHabits = createPersistedStore<z.infer<typeof schema>>({
  name: 'till-habits',
  scope: 'device',
  schema,
  initial: { isDense: false, accountIds: {} },
});
