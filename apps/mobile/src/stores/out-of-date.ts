import { create } from 'zustand';

/** For each screen's route, how many of the server's answers on it may be out of date. */
export const useOutOfDateCounts = create<Record<string, number>>(() => ({}));

/** Counts one, until the function that it returns is called. */
export function countOutOfDate(routeKey: string): () => void {
  const add = (step: number): void =>
    useOutOfDateCounts.setState(
      ({ [routeKey]: count = 0, ...others }) =>
        count + step > 0 ? { ...others, [routeKey]: count + step } : others,
      true,
    );
  add(1);
  return () => add(-1);
}
