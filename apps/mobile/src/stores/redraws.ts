import { device } from './device';

type Subscribe = (redraw: () => void) => () => void;

let held: Set<() => void> | undefined;

/** Until `releaseRedraws`, what is already drawn does not follow the records or the cart. */
export function holdRedraws(): void {
  held ??= new Set();
}

export function releaseRedraws(): void {
  const waiting = held;
  held = undefined;
  waiting?.forEach((redraw) => redraw());
}

export const unlessHeld =
  (subscribe: Subscribe): Subscribe =>
  (redraw) =>
    subscribe(() => (held ? held.add(redraw) : redraw()));

/** For `useSyncExternalStore`. */
export const followRecords = unlessHeld(device.view.onChange);
