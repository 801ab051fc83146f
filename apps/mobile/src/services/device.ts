import { createWriter, type Writer } from './outbox/writer';
import { createParts, type Parts } from './parts';
import type { Ports } from './ports';
import { createActions, type SessionActions } from './session/actions';
import { keepSession, type SessionKeeper } from './session/session';
import { createSync, type Sync } from './sync/sync';

export interface Device extends Parts, Writer, SessionActions {
  /** Reads what the till needs from storage. Call it once, before anything else. */
  open(): Promise<void>;
  session: SessionKeeper['state'];
  sync: Sync;
}

/** The app's whole data layer. It starts no timer: its owner decides when to sync. */
export function createDevice(ports: Ports): Device {
  const parts = createParts(ports);
  const { accounts, cache, installation, outbox, values, view } = parts;
  const session = keepSession(parts);
  const sync = createSync(parts);

  return {
    ...parts,
    ...createWriter(parts),
    ...createActions(parts, session, sync),
    session: session.state,
    sync,
    async open() {
      await Promise.all([installation.load(), accounts.load(), values.load(), cache.loadCatalog()]);
      view.refresh();
      await outbox.load();
      await session.begin();
    },
  };
}
