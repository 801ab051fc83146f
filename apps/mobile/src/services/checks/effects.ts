import type { Effects } from '../records/effect';

export const checkEffects: Effects<'check.mark'> = {
  // A device holds no entries: the list reads the waiting marks from the outbox.
  'check.mark': () => undefined,
};
