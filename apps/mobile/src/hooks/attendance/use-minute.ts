import { useSync } from '@/stores/sync';
import { now } from '@/stores/session';

const MINUTE_MS = 60_000;

/** The end of the present minute. Looked at again with each sync, which is tried offline too. */
export function useMinute(): number {
  return useSync(() => now() - (now() % MINUTE_MS) + MINUTE_MS - 1);
}
