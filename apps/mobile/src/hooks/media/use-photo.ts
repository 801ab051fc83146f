import { QueryObserver } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { cachedPhotoUri } from '@/services/media/photo-cache';
import { unsentPhotoName } from '@/services/media/photo-names';
import { keyOf } from '@/services/records/tables';
import { device } from '@/stores/device';
import { useUnsentPhoto } from '@/stores/overlay';
import { queryClient } from '@/stores/queries';

interface PhotoSource {
  uri: string;
}

/** A photo that has been found needs no query, which each tile would pay for at each keystroke. */
const useFound = create(() => ({ sources: new Map<string, PhotoSource>() }));

// Another member's photos may have been removed from the device.
device.session.subscribe(({ member }, before) => {
  if (member?.id === before.member?.id && member?.role === before.member?.role) return;
  useFound.setState({ sources: new Map() });
});

/** Looks until it is told to stop: a query that has failed is repeated after a sync. */
function lookFor(name: string, isUnsent: boolean): () => void {
  async function find(): Promise<null> {
    const uri = await (isUnsent
      ? device.ports.photoFiles.uriOf(unsentPhotoName(name))
      : cachedPhotoUri(device, name));
    if (uri) useFound.setState(({ sources }) => ({ sources: sources.set(name, { uri }) }));
    return null;
  }
  const query = new QueryObserver(queryClient, { queryKey: ['photo', name], queryFn: find });
  return query.subscribe(() => undefined);
}

/** A record's photo as a local image, whether it has been uploaded yet or not. */
export function usePhoto(
  record: { id: string; photoKey: string | null } | undefined,
): PhotoSource | undefined {
  const itemId = useUnsentPhoto(record && keyOf(record));
  const name = itemId ?? record?.photoKey;
  const source = useFound(({ sources }) => (name ? sources.get(name) : undefined));
  const lacking = source ? undefined : name;
  const isUnsent = itemId !== undefined;
  useEffect(() => (lacking ? lookFor(lacking, isUnsent) : undefined), [lacking, isUnsent]);
  return source;
}
