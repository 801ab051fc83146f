import { useQuery } from '@tanstack/react-query';
import { cachedPhotoUri } from '@/services/media/photo-cache';
import { unsentPhotoName } from '@/services/media/photo-names';
import { keyOf } from '@/services/records/tables';
import { device } from '@/stores/device';
import { useUnsentPhoto } from '@/stores/overlay';
import { queryClient } from '@/stores/queries';

interface PhotoSource {
  uri: string;
}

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
  const itemId = useUnsentPhoto(record && keyOf(record));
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
