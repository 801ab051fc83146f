import { z } from 'zod';

/** Oldest first. The first one also stands for the time before it. */
export const offsetSpansSchema = z.array(z.object({ fromMs: z.number(), minutes: z.number() }));

/** How far a shop's clocks are from UTC: always the same, or where they change, from time to time. */
export const utcOffsetSchema = z.union([z.number(), offsetSpansSchema]);

export type OffsetSpans = z.infer<typeof offsetSpansSchema>;
export type UtcOffsetMinutes = z.infer<typeof utcOffsetSchema>;

export function minutesAheadAt(instantMs: number, offset: UtcOffsetMinutes): number {
  if (typeof offset === 'number') return offset;
  const later = offset.findIndex(({ fromMs }, index) => index > 0 && fromMs > instantMs);
  return offset.at(later < 0 ? -1 : later - 1)?.minutes ?? 0;
}
