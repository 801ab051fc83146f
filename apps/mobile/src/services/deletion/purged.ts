import { milliseconds } from 'date-fns/milliseconds';
import { dropCache, dropPrivateData } from '../auth/handover';
import type { DeviceData } from '../device-data';
import { unsentPhotoName } from '../media/photo-names';
import { isPhoto } from '../outbox/item';

const ASK_AGAIN_MS = milliseconds({ hours: 1 });

/** The businesses that the device has served, but for the one that a sync would tell of. */
function otherBusinesses({ installation, outbox, signIns }: DeviceData): Set<string> {
  const ids = new Set(installation.businessIds());
  for (const { businessId } of outbox.items()) ids.add(businessId);
  ids.delete(signIns.current()?.member?.businessId ?? '');
  return ids;
}

/** The prefix goes last, so that a device that is stopped half-way asks again. */
async function dropBusiness(device: DeviceData, id: string): Promise<void> {
  const { cache, installation, outbox, ports, values } = device;
  const items = outbox.items().filter(({ businessId }) => businessId === id);
  for (const photo of items.filter(isPhoto)) {
    await ports.photoFiles.remove(unsentPhotoName(photo.id));
  }
  await outbox.remove(items.map((item) => item.id));
  await device.copies.dropBusiness(id);

  const { businesses, sales } = cache.rows();
  if (businesses.has(id) || [...sales.values()].some(({ businessId }) => businessId === id)) {
    dropCache(device);
    await cache.save();
  }
  await values.dropMembersBut([...cache.rows().members.keys()]);
  await dropPrivateData(device);
  await installation.forgetBusiness(id);
}

/** Takes each business that the server has purged off the device, unsent items and all. */
export function createPurgeWatch(device: DeviceData): () => Promise<void> {
  const { signIns, ports } = device;
  const askedAt = new Map<string, number>();
  signIns.onChange(() => askedAt.clear());

  return async () => {
    for (const id of otherBusinesses(device)) {
      if (Math.abs(ports.clock() - (askedAt.get(id) ?? Infinity)) < ASK_AGAIN_MS) continue;
      if (await signIns.api.wasPurged(id)) await dropBusiness(device, id);
      askedAt.set(id, ports.clock());
    }
  };
}
