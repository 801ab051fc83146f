/** A tap this soon after another, and this near to it, is the second half of a double tap. */
export const DOUBLE_TAP = { ms: 350, reach: 24 };

export interface Tap {
  x: number;
  y: number;
  atMs: number;
}

export function followsClosely(first: Tap, second: Tap): boolean {
  const distance = Math.hypot(second.x - first.x, second.y - first.y);
  return second.atMs - first.atMs < DOUBLE_TAP.ms && distance < DOUBLE_TAP.reach;
}
