export type SideOfCount = 'before' | 'after';

/** The time nearest to `at` that is on that side of a count, of stock or of money. */
export function besideCount(at: number, side: SideOfCount, countedAt: string): number {
  const counted = Date.parse(countedAt);
  return side === 'after' ? Math.max(at, counted + 1) : Math.min(at, counted - 1);
}
