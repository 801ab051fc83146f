import { ITEM_VERSION, type PushItem } from '@cashier/core';
import { ApiError } from '../failure';
import { createHeldItems, heldItemsOver } from '../outbox/dependencies';
import type { ChangeItem, OutboxItem } from '../outbox/item';
import type { DeviceData } from '../device-data';
import type { Attempts } from './attempts';
import { takeResults } from './results';
import type { Timekeeper } from './timekeeper';

const LARGEST_BATCH = 200;
/** How long after a clock-in the server's time still stands for it. */
const PROMPT_MS = 15_000;

/** Tries each item that is due once. `onSent` hears how many more the server has taken. */
type Push = (onSent: (count: number) => void) => Promise<void>;

/** A judged item is set aside. One that got no answer keeps its place, and the rest stay behind. */
const isSetAside = (item: OutboxItem): boolean =>
  item.refused || item.lastError?.code === 'internal';

export function toPushItem(item: ChangeItem, time: Timekeeper): PushItem {
  const { id, kind, createdAt, payload } = item;
  const doubt = time.isInDoubt(item) && { dateInDoubt: true };
  return { id, kind, createdAt, ...doubt, payload, version: ITEM_VERSION };
}

export function createPusher(device: DeviceData, attempts: Attempts, time: Timekeeper): Push {
  const { signIns, cache, installation, outbox, ports } = device;
  const unattempted = new Set<string>();
  let batchSize = LARGEST_BATCH;

  outbox.onChange((event) => {
    const isClocking = event.type === 'appended' && 'offline' in event.item.payload;
    if (isClocking && ports.isOnline()) unattempted.add(event.item.id);
  });

  function asSent(item: ChangeItem): PushItem {
    const { id, createdAt, payload } = item;
    const isPrompt = unattempted.has(id) && installation.now() - Date.parse(createdAt) < PROMPT_MS;
    const sent = toPushItem(item, time);
    return isPrompt && !time.clocksDiffer()
      ? { ...sent, payload: { ...payload, offline: false } }
      : sent;
  }

  function nextBatch(tried: ReadonlySet<string>, stopped: Set<string>): ChangeItem[] {
    const held = heldItemsOver(cache.rows());
    // The server itself refuses an item whose record it lacks.
    const batched = createHeldItems(() => true);
    const batch: ChangeItem[] = [];
    for (const item of outbox.unsent()) {
      if (item.kind === 'photo.upload') continue;
      const { id, memberId } = item;
      const isDue = !tried.has(id) && attempts.isDue(item);
      const isBlocked = !signIns.signInFor(item) || held.blockerOf(item) !== undefined;
      if (!isDue && !isBlocked && !isSetAside(item)) stopped.add(memberId);
      if (!isDue || isBlocked || stopped.has(memberId)) {
        held.hold(item);
        continue;
      }
      // An item that needs an earlier one goes only once that is accepted.
      const fits = memberId === (batch[0] ?? item).memberId && !batched.blockerOf(item);
      if (!fits || batch.length === batchSize) break;
      batched.hold(item);
      batch.push(item);
    }
    return batch;
  }

  return async (onSent) => {
    const tried = new Set<string>();
    const stopped = new Set<string>();
    let hasHeardTime = false;
    while (ports.isOnline()) {
      const batch = nextBatch(tried, stopped);
      const signIn = batch[0] && signIns.signInFor(batch[0]);
      if (!batch[0] || !signIn) return;
      try {
        const items = batch.map(asSent);
        for (const { id } of batch) unattempted.delete(id);
        const deviceTime = hasHeardTime ? undefined : new Date(installation.now()).toISOString();
        const { results, serverTime } = await signIns.apiOf(signIn).push(items, deviceTime);
        if (serverTime && deviceTime) {
          await time.hear(serverTime);
          hasHeardTime = true;
          continue;
        }
        onSent(await takeResults(device, attempts, batch, results));
        if (batch.length === batchSize) batchSize = Math.min(batchSize * 2, LARGEST_BATCH);
        for (const { id } of batch) tried.add(id);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const isTooLarge = error.status === 413;
        if (isTooLarge || error.reason === 'timeout') batchSize = Math.ceil(batch.length / 2);
        if (isTooLarge && batch.length > 1) continue;
        stopped.add(batch[0].memberId);
        await attempts.failed(batch.map((item) => ({ item, error })));
      }
    }
  };
}
