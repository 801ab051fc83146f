import { QueryClient, type Query, type QueryState } from '@tanstack/react-query';
import { ApiError } from '@/services/failure';
import { device } from './device';

/** The sync decides when the server is worth asking again, so react-query does not. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
  },
});

export const SERVER_READS = 'server';

const AFTER_FAULT_MS = 30_000;

/** A sync has just worked, so whatever stood between the device and the server may be gone. */
function isWorthRepeating({ error, errorUpdatedAt }: QueryState<unknown, Error>): boolean {
  if (!(error instanceof ApiError)) return false;
  // These are the server's own answers, which a read every few seconds would only repeat.
  if (error.status === 500 || error.status === 429)
    return Date.now() - errorUpdatedAt >= AFTER_FAULT_MS;
  return error.reason !== 'refused' && error.reason !== 'signed_out';
}

let hasOwnNews = false;

device.sync.status.subscribe((status, before) => {
  hasOwnNews ||= status.waiting < before.waiting;
  if (status.serverRevision !== before.serverRevision) {
    const isDue = ({ meta }: Query): boolean => hasOwnNews || !meta?.costly;
    void queryClient.invalidateQueries({ queryKey: [SERVER_READS], refetchType: 'none' });
    void queryClient.refetchQueries({ queryKey: [SERVER_READS], type: 'active', predicate: isDue });
    hasOwnNews = false;
  }
  if (status.lastSyncAt !== before.lastSyncAt) {
    void queryClient.refetchQueries(
      { type: 'active', predicate: ({ state }) => isWorthRepeating(state) },
      { cancelRefetch: false },
    );
  }
});

device.session.subscribe(({ member }, before) => {
  if (member?.id === before.member?.id && member?.role === before.member?.role) return;
  void queryClient.resetQueries();
});
