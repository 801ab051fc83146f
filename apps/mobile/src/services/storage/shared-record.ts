import type { z } from 'zod';
import { createListeners } from '../listeners';
import { takeTurns } from '../turns';
import { decode, encode, keepUnreadable, type Steps } from './format';
import { refuseAsFull, type Storage, type Write } from './storage';

interface SharedRecord<Data> {
  load(): Promise<void>;
  get(): Data;
  /** `change` sees the stored value, and runs again if another tab wrote in between. */
  update(change: (data: Data) => Data): Promise<Data>;
  onOutsideChange(listener: () => void): void;
}

/** One stored value that several tabs may change. It is `initial` until one does. */
export function createSharedRecord<Data>(
  storage: Storage,
  key: string,
  schema: z.ZodType<Data>,
  initial: Data,
  steps: Steps = [],
): SharedRecord<Data> {
  const inTurn = takeTurns();
  const outsideChanges = createListeners();
  let current = initial;

  const load = (): Promise<void> =>
    inTurn(async () => {
      current = decode(await storage.get(key), schema, steps) ?? current;
    });

  async function update(change: (data: Data) => Data): Promise<Data> {
    for (;;) {
      const text = await storage.get(key);
      const stored = decode(text, schema, steps);
      const next = change(stored ?? current);
      const writes: Write[] = [[key, encode(next, steps)]];
      if (text !== null && stored === undefined) writes.unshift(keepUnreadable(key, text));
      if (await storage.write(writes, [key, text]).catch(refuseAsFull)) return (current = next);
    }
  }

  storage.onOutsideWrite((keys) => {
    if (keys.includes(key)) void load().then(outsideChanges.emit);
  });

  return {
    load,
    get: () => current,
    update: (change) => inTurn(() => update(change)),
    onOutsideChange: outsideChanges.add,
  };
}
