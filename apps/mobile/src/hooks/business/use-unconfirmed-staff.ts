import type { Member } from '@cashier/core';
import { useMembers } from '@/stores/records';

/** Those whom a restore has shut out until the owner says whether they still work here. */
export function useUnconfirmedStaff(): Member[] {
  return useMembers()
    .filter(({ unconfirmed, userId }) => unconfirmed && userId !== null)
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
}
