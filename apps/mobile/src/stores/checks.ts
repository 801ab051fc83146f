import { MOST_CHECKS_MARKED, type CheckMark } from '@cashier/core';
import { create } from 'zustand';
import { device } from './device';
import { submit } from './outbox';

interface Marking {
  ids: readonly string[];
  mark: CheckMark;
  /** What was marked, in the user's words. */
  name: string;
}

export interface OwnMark {
  isMarked: boolean;
}

interface Markings {
  /** The last that this device said of each entry. Each saying is an object of its own. */
  made: ReadonlyMap<string, OwnMark>;
  /** Kept so that a slip of the thumb can be taken back. */
  last: Marking | null;
}

export const useMarkings = create<Markings>(() => ({ made: new Map(), last: null }));

export const endUndo = (): void => useMarkings.setState({ last: null });

/** The marks that no longer wait in the outbox, so that a read which begins now has them. */
export function sentMarks(): ReadonlySet<OwnMark> {
  const unsent = device.view.overlay().listed('checkMarks', []);
  const waiting = new Set(unsent.map(({ checkId }) => checkId));
  const made = [...useMarkings.getState().made];
  return new Set(made.filter(([id]) => !waiting.has(id)).map(([, own]) => own));
}

export async function setMarks(ids: readonly string[], mark: CheckMark | null): Promise<void> {
  for (let start = 0; start < ids.length; start += MOST_CHECKS_MARKED) {
    await submit('check.mark', { ids: ids.slice(start, start + MOST_CHECKS_MARKED), mark });
  }
  const marks = ids.map((id) => [id, { isMarked: mark !== null }] as const);
  useMarkings.setState(({ made }) => ({ made: new Map([...made, ...marks]), last: null }));
}

export async function markChecks(marking: Marking): Promise<void> {
  await setMarks(marking.ids, marking.mark);
  useMarkings.setState({ last: marking });
}
