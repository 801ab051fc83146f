import type { OutboxItem, PhotoItem } from '../outbox/item';
import type { Parts } from '../parts';
import { attendanceKey } from '../records/tables';

export const SENT_PREFIX = 'sent-';

export const unsentPhotoName = (itemId: string): string => `unsent-${itemId}`;
export const sentPhotoName = (photoKey: string): string =>
  SENT_PREFIX + photoKey.replace(/[^\w-]/g, '_');

export const isPhoto = (item: OutboxItem): item is PhotoItem => item.kind === 'photo.upload';

/** The key of the record that the photo is for. */
export function photoOwnerOf({ payload, memberId }: PhotoItem): string {
  return payload.of === 'selfie' ? attendanceKey(memberId, payload.date) : payload.id;
}

/** A slow upload must not land on top of a newer photo, or of its removal. */
export async function dropUnsentPhotos(
  parts: Parts,
  owner: string,
  keepId?: string,
): Promise<void> {
  const photos = parts.outbox.items().filter(isPhoto);
  const ids = photos
    .filter((photo) => photoOwnerOf(photo) === owner && photo.id !== keepId)
    .map(({ id }) => id);
  await parts.outbox.remove(ids);
  for (const id of ids) await parts.ports.photoFiles.remove(unsentPhotoName(id));
}
