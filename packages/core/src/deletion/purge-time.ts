import { milliseconds } from 'date-fns/milliseconds';

export const DELETION_DAYS = 30;

/** When a business may be purged, in epoch milliseconds. */
export function purgeTimeOf(deletionRequestedAt: string | number): number {
  return new Date(deletionRequestedAt).getTime() + milliseconds({ days: DELETION_DAYS });
}
