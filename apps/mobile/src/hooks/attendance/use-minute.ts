import { useSync } from '@/stores/sync';
import { now } from '@/stores/session';

const MINUTE_MS = 60_000;

/** The end of the present minute. Looked at again with each sync, which is tried offline too. */
export function useMinute(): number {
  return useSync(() => (Math.floor(now() / MINUTE_MS) + 1) * MINUTE_MS - 1);
}
