import { MOST_CHECKS_MARKED, type CheckMark } from '@cashier/core';
import { create } from 'zustand';
import { submit } from './outbox';

interface Marking {
  ids: readonly string[];
  mark: CheckMark;
  /** What was marked, in the user's words. */
  name: string;
}

interface Markings {
  /** For each entry that was marked or put back, whether it is now marked. */
  made: ReadonlyMap<string, boolean>;
  /** Kept so that a slip of the thumb can be taken back. */
  last: Marking | null;
}

const NONE: Markings = { made: new Map(), last: null };

/** What has been marked on the screen in front. */
export const useMarkings = create<Markings>(() => NONE);

/** What was put back is kept, or a list read before the undo would hide it on the next screen. */
export function forgetMarkings(): void {
  useMarkings.setState(({ made }) => ({
    made: new Map([...made].filter(([, isMarked]) => !isMarked)),
    last: null,
  }));
}

export async function setMarks(ids: readonly string[], mark: CheckMark | null): Promise<void> {
  for (let start = 0; start < ids.length; start += MOST_CHECKS_MARKED) {
    await submit('check.mark', { ids: ids.slice(start, start + MOST_CHECKS_MARKED), mark });
  }
  const marks = ids.map((id) => [id, mark !== null] as const);
  useMarkings.setState(({ made }) => ({ made: new Map([...made, ...marks]), last: null }));
}

export async function markChecks(marking: Marking): Promise<void> {
  await setMarks(marking.ids, marking.mark);
  useMarkings.setState({ last: marking });
}
