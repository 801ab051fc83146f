import { ignoreExpected } from '../failure';
import { createListeners } from '../listeners';
import { decode, encode } from '../storage/format';
import { OUTBOX_ITEM_STEPS } from '../storage/steps';
import { refuseAsFull, type Storage, type Write } from '../storage/storage';
import { takeTurns } from '../turns';
import { inQueueOrder, outboxItemSchema, type OutboxItem } from './item';

const PREFIX = 'outbox/';

/** After another tab's write, this many polls look for an item that it had no time to tell of. */
const LOOKS_AFTER_OUTSIDE_WRITE = 3;

/** `appended` leaves the earlier items as they were; `tried` changes only how sending has gone. */
export type OutboxEvent = { type: 'appended'; item: OutboxItem } | { type: 'changed' | 'tried' };

export interface Outbox {
  /** Takes in what is stored and not yet known, but for the items that the cache includes. */
  load(inCache?: readonly string[]): Promise<void>;
  /** Loads again, if another tab has been writing. */
  catchUp(): Promise<void>;
  /** Accepted items included: they stay until a pull has brought their effects. */
  items(): OutboxItem[];
  unsent(): OutboxItem[];
  get(id: string): OutboxItem | undefined;
  nextOrder(): number;
  /** One write. False if another tab has stored an item with this id, which is then known. */
  append(item: OutboxItem): Promise<boolean>;
  put(items: readonly OutboxItem[]): Promise<void>;
  /** Stores each item for which `change` answers another. How far it has been sent stays. */
  rewrite(change: (item: OutboxItem) => OutboxItem): Promise<void>;
  /** Takes only how sending has gone, and keeps that in memory even if the disk is full. */
  noteAttempts(items: readonly OutboxItem[]): Promise<void>;
  /** Takes items out of the queue. They stay stored until the cache that replaces them is. */
  settle(ids: readonly string[]): void;
  settledIds(): string[];
  removeSettled(): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
  isAccepted(id: string): boolean;
  /** Another tab has sent or discarded it. It counts as accepted until a pull shows which. */
  wasRemovedElsewhere(id: string): boolean;
  setAccepted(ids: readonly string[], accepted: boolean): void;
  unreadableCount(): number;
  onChange(listener: (event: OutboxEvent) => void): () => void;
}

const writeOf = (item: OutboxItem): Write => [PREFIX + item.id, encode(item, OUTBOX_ITEM_STEPS)];

/** Every member's unsent changes, each under a key of its own. */
export function createOutbox(storage: Storage): Outbox {
  const inTurn = takeTurns();
  const events = createListeners<OutboxEvent>();
  const accepted = new Set<string>();
  const removedElsewhere = new Set<string>();
  const settled = new Set<string>();
  const unreadable = new Set<string>();
  let queue = new Map<string, OutboxItem>();
  let lastOrder = 0;
  let looksLeft = 0;

  function merge(items: readonly OutboxItem[]): void {
    for (const item of items) {
      queue.set(item.id, item);
      settled.delete(item.id);
      lastOrder = Math.max(lastOrder, item.order);
    }
    queue = new Map([...queue.values()].sort(inQueueOrder).map((item) => [item.id, item]));
    events.emit({ type: 'changed' });
  }

  function takeIn(entries: readonly Write[]): void {
    const items: OutboxItem[] = [];
    for (const [key, text] of entries) {
      const id = key.slice(PREFIX.length);
      const item = decode(text, outboxItemSchema, OUTBOX_ITEM_STEPS);
      if (item) items.push(item);
      else if (text !== null) unreadable.add(id);
      else if (queue.has(id)) for (const set of [accepted, removedElsewhere]) set.add(id);
    }
    merge(items);
  }

  async function erase(ids: readonly string[]): Promise<void> {
    if (ids.length > 0)
      await storage.write(ids.map((id) => [PREFIX + id, null])).catch(refuseAsFull);
  }

  function drop(ids: readonly string[]): void {
    for (const id of ids) {
      for (const known of [queue, accepted, removedElsewhere]) known.delete(id);
    }
  }

  async function reread(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    takeIn(
      await Promise.all(keys.map(async (key): Promise<Write> => [key, await storage.get(key)])),
    );
  }

  const load = (inCache: readonly string[] = []): Promise<void> =>
    inTurn(async () => {
      for (const id of inCache) settled.add(id);
      const isNew = (key: string): boolean =>
        ![queue, settled, unreadable].some((known) => known.has(key.slice(PREFIX.length)));
      if (!(await storage.keys(PREFIX)).some(isNew)) return;
      takeIn((await storage.entries(PREFIX)).filter(([key]) => isNew(key)));
    });

  storage.onOutsideWrite((keys) => {
    looksLeft = LOOKS_AFTER_OUTSIDE_WRITE;
    void inTurn(() => reread(keys.filter((key) => key.startsWith(PREFIX))));
  });

  return {
    load,
    async catchUp() {
      if (looksLeft-- > 0) await load();
    },

    items: () => [...queue.values()],
    unsent: () => [...queue.values()].filter(({ id }) => !accepted.has(id)),
    get: (id) => queue.get(id),
    nextOrder: () => ++lastOrder,

    append: (item) =>
      inTurn(async () => {
        const key = PREFIX + item.id;
        if (!(await storage.write([writeOf(item)], [key, null]).catch(refuseAsFull))) {
          await reread([key]);
          return false;
        }
        queue.set(item.id, item);
        events.emit({ type: 'appended', item });
        return true;
      }),

    put: (items) =>
      inTurn(async () => {
        if (items.length === 0) return;
        await storage.write(items.map(writeOf)).catch(refuseAsFull);
        for (const { id } of items) accepted.delete(id);
        merge(items);
      }),

    rewrite: (change) =>
      inTurn(async () => {
        const changed = [...queue.values()]
          .filter(({ id }) => !removedElsewhere.has(id))
          .map(change)
          .filter((item) => item !== queue.get(item.id));
        if (changed.length === 0) return;
        await storage.write(changed.map(writeOf)).catch(refuseAsFull);
        // A pull may have settled some of them meanwhile.
        merge(changed.filter(({ id }) => queue.has(id)));
      }),

    noteAttempts: (items) =>
      inTurn(async () => {
        const waiting = items.flatMap(({ id, attempts, lastError, refused }) => {
          const item = queue.get(id);
          return item && !accepted.has(id) ? { ...item, attempts, lastError, refused } : [];
        });
        if (waiting.length === 0) return;
        const hasNewVerdict = waiting.some(({ id, refused }) => queue.get(id)?.refused !== refused);
        for (const item of waiting) queue.set(item.id, item);
        events.emit({ type: hasNewVerdict ? 'changed' : 'tried' });
        await storage.write(waiting.map(writeOf)).catch(refuseAsFull).catch(ignoreExpected);
      }),

    settle(ids) {
      drop(ids);
      for (const id of ids) settled.add(id);
    },

    settledIds: () => [...settled],

    removeSettled: () =>
      inTurn(async () => {
        const ids = [...settled];
        await erase(ids);
        for (const id of ids) settled.delete(id);
      }),

    remove: (ids) =>
      inTurn(async () => {
        if (ids.length === 0) return;
        await erase(ids);
        drop(ids);
        events.emit({ type: 'changed' });
      }),

    isAccepted: (id) => accepted.has(id),
    wasRemovedElsewhere: (id) => removedElsewhere.has(id),
    setAccepted(ids, isAccepted) {
      for (const id of ids) accepted[isAccepted ? 'add' : 'delete'](id);
      events.emit({ type: 'tried' });
    },
    unreadableCount: () => unreadable.size,
    onChange: events.add,
  };
}
