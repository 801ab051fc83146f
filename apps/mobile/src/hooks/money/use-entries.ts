import type { Place } from '@cashier/core';
import { useServerList, type ServerList } from '@/hooks/sync/use-server';
import { entriesOf, type Entry } from '@/services/money/entries';
import { useOverlay } from '@/stores/overlay';
import { records } from '@/stores/records';
import { useCan, useUtcOffset } from '@/stores/session';

interface Entries extends ServerList<Entry> {
  /** They are only this device's: the server's could not be read, or are not for this role. */
  isPartial: boolean;
}

export function useEntries(place: Place): Entries {
  const enabled = useCan('seeBooks');
  const read = useServerList(['entries', place], (api, cursor) => api.postings({ place, cursor }), {
    enabled,
  });
  const isPending = enabled && read.isPending;
  const isPartial = !enabled || (read.error !== null && read.items.length === 0);
  const onDevice = { records, overlay: useOverlay(), utcOffsetMinutes: useUtcOffset() };
  const items = entriesOf(place, onDevice, isPending || isPartial ? undefined : read);
  return { ...read, items, isPending, isPartial };
}
