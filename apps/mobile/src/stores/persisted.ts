import isEqual from 'fast-deep-equal';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { ValueSpec } from '@/services/storage/values';
import { device } from './device';

type PersistedStore<Data> = UseBoundStore<StoreApi<Data>> & {
  /** Waits for the latest change to be stored, and rejects if that failed. */
  saved(): Promise<void>;
};

/** A store whose every change is saved. It follows the signed-in member and other tabs. */
export function createPersistedStore<Data extends object>(
  spec: ValueSpec<Data> & { initial: Data },
): PersistedStore<Data> {
  const { session, values } = device;
  const memberId = (): string | undefined => session.getState().member?.id;
  const read = (): Data => values.read(spec, memberId()) ?? spec.initial;
  const store = create<Data>(read);
  /** Set while a stored value is being shown, which needs no saving. */
  let loaded: Data | undefined;
  let lastSave: Promise<void> = Promise.resolve();

  function reload(): void {
    const stored = read();
    if (isEqual(stored, store.getState())) return;
    store.setState((loaded = stored), true);
    loaded = undefined;
  }

  values.onChange(reload);
  session.subscribe((next, before) => next.member?.id !== before.member?.id && reload());
  store.subscribe((data) => {
    if (data === loaded) return;
    lastSave = values.write(spec, memberId(), data);
    lastSave.catch(() => undefined);
  });

  return Object.assign(store, { saved: () => lastSave });
}
