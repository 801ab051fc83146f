import { isPhoto, photoOwnerOf } from '../outbox/item';
import type { DeviceData } from '../device-data';

export const SENT_PREFIX = 'sent-';

export const unsentPhotoName = (itemId: string): string => `unsent-${itemId}`;
export const sentPhotoName = (photoKey: string): string =>
  SENT_PREFIX + photoKey.replace(/[^\w-]/g, '_');

/** A slow upload must not land on top of a newer photo, or of its removal. */
export async function dropUnsentPhotos(
  device: DeviceData,
  owner: string,
  keepId?: string,
): Promise<void> {
  const photos = device.outbox.items().filter(isPhoto);
  const ids = photos
    .filter((photo) => photoOwnerOf(photo) === owner && photo.id !== keepId)
    .map(({ id }) => id);
  await device.outbox.remove(ids);
  for (const id of ids) await device.ports.photoFiles.remove(unsentPhotoName(id));
}
