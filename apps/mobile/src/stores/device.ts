import { createDevice, type Device } from '@/services/device';
import { isOnline } from '@/services/platform/connection';
import { host } from '@/services/platform/host';
import { photoFiles } from '@/services/platform/photo-files';
import { secrets } from '@/services/platform/secrets';
import { storage } from '@/services/platform/storage';

/** The app's one device. Screens reach it through the other stores. */
export const device: Device = createDevice({
  storage,
  secrets,
  photoFiles,
  isOnline,
  fetch: (url, init) => fetch(url, init),
  clock: () => Date.now(),
  newId: host.newId,
  defaultServerAddress: host.defaultServerAddress,
});
