import { fromByteArray } from 'base64-js';
import { businessOf, type DeviceData } from '../device-data';
import { sentPhotoName, unsentPhotoName } from './photo-names';

/**
 * The shop's logo inside its own address, since iOS prints no local file. Only what the device has:
 * a receipt never waits for the network.
 */
export async function logoDataUri(device: DeviceData): Promise<string | undefined> {
  const business = businessOf(device);
  const unsentId = business && device.view.overlay().photoOf(business.id);
  const name = unsentId
    ? unsentPhotoName(unsentId)
    : business?.photoKey && sentPhotoName(business.photoKey);
  const file = name ? await device.ports.photoFiles.open(name) : undefined;
  return file && `data:image/png;base64,${fromByteArray(new Uint8Array(await file.arrayBuffer()))}`;
}
