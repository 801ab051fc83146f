import { MOST_CHECKS_MARKED, type CheckMark } from '@cashier/core';
import { create } from 'zustand';
import { submit } from './outbox';

interface Marking {
  ids: readonly string[];
  mark: CheckMark;
  /** What was marked, in the user's words. */
  name: string;
}

/** What the screen in front last marked, so that a slip of the thumb can be taken back. */
export const useLastMarking = create<{ last: Marking | null }>(() => ({ last: null }));

export const forgetMarking = (): void => useLastMarking.setState({ last: null });

export async function setMarks(ids: readonly string[], mark: CheckMark | null): Promise<void> {
  for (let start = 0; start < ids.length; start += MOST_CHECKS_MARKED) {
    await submit('check.mark', { ids: ids.slice(start, start + MOST_CHECKS_MARKED), mark });
  }
}

export async function markChecks(marking: Marking): Promise<void> {
  await setMarks(marking.ids, marking.mark);
  useLastMarking.setState({ last: marking });
}
