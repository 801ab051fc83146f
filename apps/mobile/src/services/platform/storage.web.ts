import type { Storage } from '../storage/storage';
import { database } from './database.web';

const tabs = new BroadcastChannel('cashier-storage');

const under = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export const storage: Storage = {
  get: async (key) => (await (await database()).get('values', key)) ?? null,
  keys: async (prefix) => (await database()).getAllKeys('values', under(prefix)),

  async entries(prefix) {
    const { store } = (await database()).transaction('values');
    const range = under(prefix);
    const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
    return keys.map((key, index) => [key, values[index] ?? '']);
  },

  async write(writes, expected) {
    // By default a browser reports a write as done before it is on disk.
    const transaction = (await database()).transaction('values', 'readwrite', {
      durability: 'strict',
    });
    const { store } = transaction;
    async function writeIfExpected(): Promise<boolean> {
      if (expected && ((await store.get(expected[0])) ?? null) !== expected[1]) return false;
      const requests = writes.map(([key, value]) =>
        value === null ? store.delete(key) : store.put(value, key),
      );
      // Or the browser would first report each request, and wait to hear that no other follows.
      transaction.commit();
      await Promise.all(requests);
      return true;
    }
    const [written] = await Promise.all([writeIfExpected(), transaction.done]);
    if (written) tabs.postMessage(writes.map(([key]) => key));
    return written;
  },

  onOutsideWrite(listener) {
    tabs.addEventListener('message', (event: MessageEvent<string[]>) => listener(event.data));
  },
};
