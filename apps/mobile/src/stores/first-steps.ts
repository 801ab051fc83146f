import { z } from 'zod';
import { createPersistedStore } from './persisted';

/** Those after the first product, which Home asks for with a card of its own. */
export const FIRST_STEPS = ['sale', 'profit'] as const;
export type FirstStep = (typeof FIRST_STEPS)[number];

/** Kept once seen, since the device forgets a sale after a week. */
export const useStepsBehind = createPersistedStore<{ steps: FirstStep[] }>({
  name: 'first-steps',
  schema: z.object({ steps: z.array(z.enum(FIRST_STEPS)) }),
  initial: { steps: [] },
  scope: 'member',
});

export function leaveBehind(steps: readonly FirstStep[]): void {
  const known = useStepsBehind.getState().steps;
  const added = steps.filter((step) => !known.includes(step));
  if (added.length > 0) useStepsBehind.setState({ steps: [...known, ...added] });
}
