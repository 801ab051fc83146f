import type { DeviceData } from '../device-data';
import { SENT_PREFIX, sentPhotoName } from './photo-names';

/** Fetches the photo the first time, and has it offline from then on. */
export async function cachedPhotoUri(
  device: DeviceData,
  photoKey: string,
): Promise<string | undefined> {
  const { photoFiles } = device.ports;
  const name = sentPhotoName(photoKey);
  const cached = await photoFiles.uriOf(name);
  if (cached) return cached;
  await photoFiles.write(name, await device.signIns.api.photo(photoKey));
  return photoFiles.uriOf(name);
}

/** Removes the cached photos that no record on the device shows. */
export async function tidyPhotoCache({ ports, view }: DeviceData): Promise<void> {
  const names = await ports.photoFiles.names();
  const { businesses, products, bundles, attendance } = view.records;
  const shown = [...businesses.list(), ...products.list(), ...bundles.list(), ...attendance.list()];
  const inUse = new Set(shown.map(({ photoKey }) => photoKey && sentPhotoName(photoKey)));
  for (const name of names) {
    if (name.startsWith(SENT_PREFIX) && !inUse.has(name)) await ports.photoFiles.remove(name);
  }
}
