import { QueryClient } from '@tanstack/react-query';
import { isUnreachable } from '@/services/failure';
import { device } from './device';

/** The sync decides when the server is worth asking again, so react-query does not. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
  },
});

export const SERVER_READS = 'server';

device.sync.status.subscribe((status, before) => {
  if (status.serverRevision !== before.serverRevision) {
    void queryClient.invalidateQueries({ queryKey: [SERVER_READS] });
  }
  if (status.lastSyncAt !== before.lastSyncAt) {
    void queryClient.refetchQueries(
      { type: 'active', predicate: ({ state }) => isUnreachable(state.error) },
      { cancelRefetch: false },
    );
  }
});

device.session.subscribe(({ member }, before) => {
  if (member?.id === before.member?.id && member?.role === before.member?.role) return;
  void queryClient.resetQueries();
});
