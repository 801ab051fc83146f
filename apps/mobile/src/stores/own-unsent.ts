import { needingPassword } from '@/services/auth/till';
import { device } from './device';
import { useSync } from './sync';

/** How many unsent items the signed-in member has: all, or those that a sign-out would hold up. */
export function useOwnUnsent(which: 'all' | 'needingPassword'): number {
  return useSync(() => {
    const memberId = device.signIns.current()?.member?.id;
    const own = device.outbox.unsent().filter((item) => item.memberId === memberId);
    return (which === 'all' ? own : needingPassword(own, device.cache.rows())).length;
  });
}
