import { saleRecordOf, saleTable, type Member, type Sale } from '@cashier/core';
import { ignoreExpected } from '../failure';
import { businessOf, saveCacheThenClearSettled, type DeviceData } from '../device-data';
import { tidyPhotoCache } from '../media/photo-cache';
import { emptyRows } from '../records/tables';

export async function dropPrivateData(device: DeviceData): Promise<void> {
  await device.values.dropCosts().catch(ignoreExpected);
  await tidyPhotoCache(device);
}

/** Whether the cached records may stay, given who is signed in now. */
export function cacheFitsSignIn(device: DeviceData): boolean {
  const { signIns, cache } = device;
  const { holder } = cache.head();
  const signIn = signIns.current();
  // A restored server ends sign-ins too, and needs the cache of whoever comes back. A business
  // that was being deleted has most likely been purged.
  if (!signIn && signIns.isExpired()) return !businessOf(device)?.deletionRequestedAt;
  if (!holder) return cache.rows().products.size === 0;
  const member = signIn?.member;
  return holder.id === member?.id && holder.role === member.role && member.active;
}

export function dropCache({ cache, view }: DeviceData): void {
  cache.replace(emptyRows());
  cache.setHead({ holder: null, cursor: null });
  view.refresh();
}

/**
 * The sales made here that have no sealed copy, since an earlier release sent them. They outlast
 * even a deactivation: a restore shuts staff out until they are confirmed, and then needs these.
 */
async function unsealedSales(
  { cache, copies, installation }: DeviceData,
  { businessId }: Member,
): Promise<Sale[]> {
  const sealed = new Set((await copies.of(businessId)).map(({ id }) => id));
  const sales = [...cache.rows().sales.values()];
  return sales.filter((sale) => installation.numbered(sale) && !sealed.has(sale.id));
}

/**
 * Drops the cached records. The week's sales stay without their costs, unseen, until a pull has
 * shown that the server still has them.
 */
export async function emptyCache(
  device: DeviceData,
  next: Member | null | undefined,
): Promise<void> {
  const { cache, view } = device;
  const sales =
    next?.active === false ? await unsealedSales(device, next) : cache.rows().sales.values();
  const business = businessOf(device);
  const kept = emptyRows();
  if (!business?.deletionRequestedAt) {
    for (const sale of sales) kept.sales.set(sale.id, saleTable.fieldsFor('cashier', sale));
  }
  // A member whose role has changed stays in the shop while their records are fetched again.
  const stays = business && next?.active && cache.head().holder?.id === next.id;
  if (stays) kept.businesses.set(business.id, business);
  cache.replace(kept);
  const holder = stays ? { id: next.id, businessId: next.businessId, role: next.role } : null;
  cache.setHead({ holder, cursor: null });
  view.refresh();
}

/** Ends each sign-in that was kept for an outbox which the server has now taken, and has no PIN. */
export async function endEmptiedSignIns(device: DeviceData): Promise<void> {
  const { signIns, cache, outbox, view } = device;
  for (const signIn of signIns.leaving()) {
    const memberId = signIn.member?.id ?? '';
    const isTheirLast = signIns.signInOf(memberId)?.id === signIn.id;
    const isKeptForPin = isTheirLast && memberId in signIns.pins();
    const items = outbox.items().filter((item) => isTheirLast && item.memberId === memberId);
    if (isKeptForPin && items.length === 0) continue;
    if (items.some(({ id }) => !outbox.isAccepted(id))) continue;
    // While the cache is somebody's, their pull settles these.
    const isOurs = items[0]?.businessId === cache.head().holder?.businessId;
    if (items.length > 0 && isOurs) continue;
    // No pull of theirs will follow, so their sales join those that the next sign-in checks.
    for (const item of items) {
      if (item.kind === 'sale.create' && !cache.head().holder)
        cache.put('sales', saleRecordOf(item.payload, item));
    }
    outbox.settle(items.map(({ id }) => id));
    view.refresh();
    await saveCacheThenClearSettled(device);
    if (!isKeptForPin) await signIns.end(signIn).catch(ignoreExpected);
  }
}
