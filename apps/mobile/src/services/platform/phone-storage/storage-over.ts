import type { Storage, Write } from '../../storage/storage';
import { takeTurns } from '../../turns';

/** What stands for a value that is there and cannot be read. No format decodes it. */
export const UNREADABLE = '';

/** Text by key, with no promise of order. */
export interface KeyValues {
  keys(): Promise<string[]>;
  /** A value for each key, in their order. */
  read(keys: readonly string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

export function storageOver(values: KeyValues): Storage {
  const inTurn = takeTurns();
  const get = async (key: string): Promise<string | null> => (await values.read([key]))[0] ?? null;
  const keys = async (prefix: string): Promise<string[]> =>
    (await values.keys()).filter((key) => key.startsWith(prefix));

  async function writeInOrder(writes: readonly Write[]): Promise<void> {
    const removals: string[] = [];
    for (const [key, value] of writes) {
      if (value === null) {
        removals.push(key);
        continue;
      }
      if (removals.length > 0) await values.remove(removals.splice(0));
      await values.set(key, value);
    }
    if (removals.length > 0) await values.remove(removals);
  }

  return {
    get,
    keys,
    async entries(prefix) {
      const found = await keys(prefix);
      const texts = found.length > 0 ? await values.read(found) : [];
      return found.map((key, index) => [key, texts[index] ?? UNREADABLE]);
    },
    write(writes, expected) {
      const write = async (): Promise<boolean> => {
        if (expected && (await get(expected[0])) !== expected[1]) return false;
        await writeInOrder(writes);
        return true;
      };
      // A phone has no second tab, and a sale must not queue behind a download being stored.
      return expected ? write() : inTurn(write);
    },
    onOutsideWrite: () => undefined,
  };
}
