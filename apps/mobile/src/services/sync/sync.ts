import { can } from '@cashier/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, ignoreExpected, isUnreachable, refusalOf } from '../failure';
import type { Parts } from '../parts';
import { tidyPhotoCache } from '../photos/photo-cache';
import { unsentPhotoName } from '../photos/photo-names';
import { uploadPhotos } from '../photos/upload';
import { coalesce } from '../turns';
import { createAttempts, type Attempts } from './attempts';
import { createPuller } from './pull';
import { createPusher } from './push';
import { countsOf, reviewableItems, type SyncStatus } from './status';

export interface Sync {
  status: StoreApi<SyncStatus>;
  /** Sends what is due and pulls. Rejects if the pull fails. */
  exchange(): Promise<void>;
  /** An exchange, then photos. What fails is left for the next run. */
  run(): Promise<void>;
  /** A run that does not wait out the pauses. */
  runNow(): Promise<void>;
  retry(itemId: string): Promise<void>;
  discard(itemId: string): Promise<void>;
  onFlagged: Attempts['onFlagged'];
}

export function createSync(parts: Parts): Sync {
  const { accounts, cache, installation, outbox, ports, view } = parts;
  const attempts = createAttempts(parts);
  const pusher = createPusher(parts, attempts);
  const pull = createPuller(parts);
  const status = createStore<SyncStatus>(() => ({
    online: true,
    reachable: true,
    inactive: false,
    ...countsOf(parts),
    progress: null,
    lastSyncAt: null,
    serverRevision: 0,
  }));
  let hasTidied = false;

  outbox.onChange((event) => event.type === 'tried' && status.setState(countsOf(parts)));
  view.onChange(() => status.setState(countsOf(parts)));
  accounts.onChange(() => status.setState({ inactive: false }));

  async function push(): Promise<void> {
    let done = 0;
    await pusher.push((count) => {
      done += count;
      if (done > 0)
        status.setState(({ waiting }) => ({ progress: { done, total: done + waiting } }));
    });
    status.setState(({ progress }) => (progress ? { progress: null } : {}));
  }

  async function endEmptiedSignIns(): Promise<void> {
    for (const signIn of accounts.leaving()) {
      const memberId = signIn.member?.id ?? '';
      const isNeeded =
        accounts.signInOf(memberId)?.id === signIn.id &&
        outbox.unsent().some((item) => item.memberId === memberId);
      if (!isNeeded) await accounts.end(signIn).catch(ignoreExpected);
    }
  }

  async function pushAndPull(): Promise<void> {
    await push();
    await endEmptiedSignIns();
    const signIn = accounts.current();
    if (!signIn?.member || pusher.hasMoveInDoubt()) return;
    const { changed, isReset } = await pull(signIn, signIn.member);
    if (status.getState().inactive) attempts.endPauses();
    status.setState(({ serverRevision }) => ({
      reachable: true,
      inactive: false,
      lastSyncAt: installation.now(),
      serverRevision: serverRevision + (changed ? 1 : 0),
    }));
    if (isReset && outbox.unsent().length > 0) await pushAndPull();
  }

  const exchange = coalesce(async () => {
    status.setState({ online: ports.isOnline() });
    await parts.historyLoaded();
    await outbox.load();
    try {
      await pushAndPull();
    } catch (error) {
      if (error instanceof ApiError) {
        const reachable = !isUnreachable(error) && error.reason !== 'server';
        const inactive = reachable ? error.status === 403 : status.getState().inactive;
        status.setState({ reachable, inactive });
      }
      throw error;
    }
  });

  // A lane of its own, so that no exchange waits behind an upload.
  const sendPhotos = coalesce(async () => {
    if (ports.isOnline() && (await uploadPhotos(parts, attempts))) {
      await exchange().catch(ignoreExpected);
    }
    if (!hasTidied && status.getState().lastSyncAt !== null) {
      hasTidied = true;
      await tidyPhotoCache(parts);
    }
  });

  async function run(): Promise<void> {
    await exchange().catch(ignoreExpected);
    await sendPhotos();
  }

  function runNow(): Promise<void> {
    attempts.endPauses();
    return run();
  }

  const reviewable = (itemId: string) => reviewableItems(parts).filter(({ id }) => id === itemId);

  return {
    status,
    exchange,
    run,
    runNow,
    async retry(itemId) {
      await outbox.noteAttempts(reviewable(itemId).map((item) => ({ ...item, refused: false })));
      await runNow();
    },
    async discard(itemId) {
      if (!can(cache.head().holder?.role ?? 'cashier', 'reviewOutboxes')) {
        throw refusalOf('forbidden');
      }
      for (const { id, kind } of reviewable(itemId)) {
        await outbox.remove([id]);
        if (kind === 'photo.upload') await ports.photoFiles.remove(unsentPhotoName(id));
      }
    },
    onFlagged: attempts.onFlagged,
  };
}
