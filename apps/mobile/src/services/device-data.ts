import { localDateAt, type Business, type LocalDate } from '@cashier/core';
import { createOutbox, type Outbox } from './outbox/outbox';
import type { Ports } from './ports';
import { createCache, type Cache } from './records/cache';
import { createView, type View } from './records/view';
import { createSignIns, type SignIns } from './auth/sign-ins';
import { createInstallation, type Installation } from './devices/installation';
import { createValues, type Values } from './storage/values';
import { createCopies, type Copies } from './sync/copies';

/** What a device holds. Writing, syncing and signing in all work on these. */
export interface DeviceData {
  ports: Ports;
  installation: Installation;
  signIns: SignIns;
  values: Values;
  outbox: Outbox;
  copies: Copies;
  cache: Cache;
  view: View;
  /** Sales, expenses and attendance load after the till has opened. */
  historyLoaded(): Promise<void>;
}

export function createDeviceData(ports: Ports): DeviceData {
  const installation = createInstallation(ports);
  const outbox = createOutbox(ports.storage);
  const cache = createCache(ports);
  const view = createView(cache, outbox);
  let history: Promise<void> | undefined;
  return {
    ports,
    installation,
    signIns: createSignIns(ports, installation.id),
    values: createValues(ports.storage),
    outbox,
    copies: createCopies(ports, installation.now),
    cache,
    view,
    historyLoaded: () => (history ??= cache.loadHistory().then(view.refresh)),
  };
}

export function businessOf({ cache, view }: DeviceData): Business | undefined {
  return view.records.businesses.get(cache.head().holder?.businessId ?? '');
}

export function todayOf({ installation, cache }: DeviceData): LocalDate {
  return localDateAt(installation.now(), cache.head().utcOffsetMinutes);
}

/** In this order, so that a sale is always stored as one or the other. */
export async function saveCacheThenClearSettled({
  cache,
  copies,
  outbox,
}: DeviceData): Promise<void> {
  await copies.save();
  const settled = outbox.settledIds();
  if (settled.length > 0) cache.setHead({ settled });
  await cache.save();
  await outbox.removeSettled();
}
