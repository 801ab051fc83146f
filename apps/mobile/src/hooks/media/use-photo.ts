import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { cachedPhotoUri } from '@/services/media/photo-cache';
import { isPhoto, photoOwnerOf, unsentPhotoName } from '@/services/media/photo-names';
import { keyOf } from '@/services/records/tables';
import { device } from '@/stores/device';
import { queryClient } from '@/stores/queries';

export interface PhotoSource {
  uri: string;
}

/** The outbox item of each record's unsent photo. */
let unsentPhotos = new Map<string, string>();

device.outbox.onChange((event) => {
  if (event.type === 'tried' || (event.type === 'appended' && !isPhoto(event.item))) return;
  const photos = device.outbox.items().filter(isPhoto);
  unsentPhotos = new Map(photos.map((photo) => [photoOwnerOf(photo), photo.id]));
});

async function sourceOf(itemId?: string, photoKey?: string | null): Promise<PhotoSource | null> {
  const uri = itemId
    ? await device.ports.photoFiles.uriOf(unsentPhotoName(itemId))
    : photoKey && (await cachedPhotoUri(device, photoKey));
  return uri ? { uri } : null;
}

/** A record's photo as a local image, whether it has been uploaded yet or not. */
export function usePhoto(
  record: { id: string; photoKey: string | null } | undefined,
): PhotoSource | undefined {
  const itemId = useSyncExternalStore(
    device.outbox.onChange,
    () => record && unsentPhotos.get(keyOf(record)),
  );
  const photoKey = record?.photoKey;
  const { data } = useQuery(
    {
      queryKey: ['photo', itemId ?? photoKey],
      queryFn: () => sourceOf(itemId, photoKey),
      enabled: Boolean(itemId ?? photoKey),
      staleTime: Infinity,
    },
    queryClient,
  );
  return data ?? undefined;
}
