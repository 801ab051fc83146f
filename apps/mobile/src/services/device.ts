import { createLock } from './lock/lock';
import { createWriter, type Writer } from './outbox/writer';
import { createDeviceData, type DeviceData } from './device-data';
import type { Ports } from './ports';
import { createActions, type SessionActions } from './auth/actions';
import { keepSession, type SessionKeeper } from './auth/session';
import { createUpkeep } from './auth/upkeep';
import { createPinKeeper, type PinKeeper } from './pins/pins';
import { createSync, type Sync } from './sync/sync';

export interface Device extends DeviceData, Writer, SessionActions {
  /** Reads what the till needs from storage. Call it once, before anything else. */
  open(): Promise<void>;
  session: SessionKeeper['state'];
  sync: Sync;
  pins: PinKeeper;
}

/** The app's whole data layer. It starts no timer: its owner decides when to sync. */
export function createDevice(ports: Ports): Device {
  const data = createDeviceData(ports);
  const { signIns, cache, installation, outbox, values, view } = data;
  const lock = createLock(data);
  const session = keepSession(data, lock);
  const sync = createSync(data, lock, createUpkeep(data, session.settled));
  const pins = createPinKeeper(data);

  return {
    ...data,
    ...createWriter(data),
    ...createActions(data, session, sync, pins),
    session: session.state,
    sync,
    pins,
    async open() {
      await Promise.all([installation.load(), signIns.load(), values.load(), cache.loadCatalog()]);
      view.refresh();
      await outbox.load(cache.head().settled);
      await session.begin();
    },
  };
}
