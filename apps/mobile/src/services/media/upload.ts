import { ApiError, failureOf, ignoreExpected } from '../failure';
import { isPhoto, UNTRIED, type Change, type PhotoItem } from '../outbox/item';
import type { DeviceData } from '../device-data';
import type { Attempts } from '../sync/attempts';
import { sentPhotoName, unsentPhotoName } from './photo-names';

function changeSaving({ payload }: PhotoItem, photoKey: string): Change {
  if (payload.of === 'selfie') {
    return { kind: 'attendance.photo', payload: { date: payload.date, photoKey } };
  }
  if (payload.of === 'business') return { kind: 'business.update', payload: { photoKey } };
  return { kind: `${payload.of}.save`, payload: { id: payload.id, photoKey } };
}

async function upload(device: DeviceData, attempts: Attempts, item: PhotoItem): Promise<boolean> {
  const { signIns, outbox, ports } = device;
  const signIn = signIns.signInFor(item);
  if (!signIn || !attempts.isDue(item)) return false;
  const name = unsentPhotoName(item.id);
  try {
    const file = await ports.photoFiles.open(name);
    if (!file) throw new ApiError('refused', failureOf('photo_missing'), 422);
    const purpose = item.payload.of === 'selfie' ? 'selfie' : 'product';
    const { photoKey } = await signIns.apiOf(signIn).uploadPhoto(purpose, file);
    const bytes = new Uint8Array(await file.arrayBuffer());
    // Only a convenience: without this copy the photo is fetched when it is next shown.
    await ports.photoFiles.write(sentPhotoName(photoKey), bytes).catch(() => undefined);
    if (outbox.get(item.id)?.kind !== 'photo.upload') return false;
    await outbox.put([{ ...item, ...changeSaving(item, photoKey), ...UNTRIED }]);
    await ports.photoFiles.remove(name);
    return true;
  } catch (error) {
    if (error instanceof ApiError) await attempts.failed([{ item, error }]);
    else ignoreExpected(error);
    return false;
  }
}

/** True if a photo went up, whose key now waits to be pushed. */
export async function uploadPhotos(device: DeviceData, attempts: Attempts): Promise<boolean> {
  let uploaded = false;
  for (const item of device.outbox.unsent().filter(isPhoto)) {
    if (await upload(device, attempts, item)) uploaded = true;
  }
  return uploaded;
}
