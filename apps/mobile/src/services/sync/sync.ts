import { createStore, type StoreApi } from 'zustand/vanilla';
import { outdatedOf } from '../api/versions';
import { ApiError, ignoreExpected, isUnreachable } from '../failure';
import type { DeviceData } from '../device-data';
import type { Lock } from '../lock/lock';
import { tidyPhotoCache } from '../media/photo-cache';
import { uploadPhotos } from '../media/upload';
import type { Upkeep } from '../auth/upkeep';
import { coalesce } from '../turns';
import { createAttempts, type Attempts } from './attempts';
import { createPuller } from './pull';
import { createPusher } from './push';
import { createReview, type Review } from './review';
import { countsOf, type SyncStatus } from './status';
import { createTimekeeper } from './timekeeper';

export interface Sync extends Review {
  status: StoreApi<SyncStatus>;
  /** Sends what is due and pulls. Rejects if the pull fails. */
  exchange(): Promise<void>;
  /** An exchange, then photos. What fails is left for the next run. */
  run(): Promise<void>;
  /** A run that does not wait out the pauses. */
  runNow(): Promise<void>;
  onFlagged: Attempts['onFlagged'];
}

export function createSync(device: DeviceData, lock: Lock, upkeep: Upkeep): Sync {
  const { signIns, installation, outbox, ports, view } = device;
  const attempts = createAttempts(device);
  const time = createTimekeeper(device);
  const push = createPusher(device, attempts, time);
  const pull = createPuller(device, time);
  const status = createStore<SyncStatus>(() => ({
    online: true,
    reachable: true,
    outdated: null,
    clocksDiffer: false,
    ...countsOf(device),
    progress: null,
    lastSyncAt: null,
    serverRevision: 0,
  }));
  let hasTidied = false;
  /** The last pull did, and the items' pauses may be for the same cause. */
  let hasFailed = false;

  outbox.onChange((event) => event.type === 'tried' && status.setState(countsOf(device)));
  // A new item is the signed-in member's own. Counting again would slow a long queue's next sale.
  view.onChange(({ added }) =>
    status.setState(({ waiting }) => (added ? { waiting: waiting + 1 } : countsOf(device))),
  );
  signIns.onChange(() => status.setState(countsOf(device)));

  async function pushWithProgress(): Promise<void> {
    let done = 0;
    await push((count) => {
      done += count;
      const total = done + status.getState().waiting;
      if (done > 0) status.setState({ progress: { done, total } });
    });
    status.setState({ progress: null });
  }

  async function pushAndPull(): Promise<void> {
    await pushWithProgress();
    const hasNewKey = await lock.followWithKey();
    const signIn = signIns.current();
    if (!signIn?.member) return;
    const { changed, isReset, supplied } = await pull(signIn, signIn.member);
    await attempts.allowAgain(supplied);
    const { serverRevision } = status.getState();
    status.setState({
      reachable: true,
      outdated: null,
      clocksDiffer: time.clocksDiffer(),
      lastSyncAt: installation.now(),
      serverRevision: serverRevision + (changed ? 1 : 0),
    });
    const isBack = hasFailed;
    hasFailed = false;
    if (isBack) attempts.endPauses();
    const mayGoNow = isReset || isBack || hasNewKey || supplied.length > 0;
    if (mayGoNow && outbox.unsent().length > 0) await pushAndPull();
  }

  function noteFailure(error: ApiError): void {
    const reachable = !isUnreachable(error) && error.reason !== 'server';
    hasFailed = true;
    status.setState({ reachable, outdated: outdatedOf(error.failure) });
  }

  const exchange = coalesce(async () => {
    status.setState({ online: ports.isOnline() });
    await device.historyLoaded();
    // A tab that was closed in mid-sale has told no one of it.
    if (ports.isOnline()) await outbox.catchUp();
    try {
      await pushAndPull();
    } catch (error) {
      if (error instanceof ApiError) noteFailure(error);
      await upkeep(error);
      throw error;
    }
    await upkeep();
  });

  // A lane of its own, so that no exchange waits behind an upload.
  const sendPhotos = coalesce(async () => {
    if (ports.isOnline() && (await uploadPhotos(device, attempts))) {
      await exchange().catch(ignoreExpected);
    }
    if (!hasTidied && status.getState().lastSyncAt !== null) {
      hasTidied = true;
      await tidyPhotoCache(device);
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

  return {
    status,
    exchange,
    run,
    runNow,
    ...createReview(device, { attempts, time, runNow }),
    onFlagged: attempts.onFlagged,
  };
}
