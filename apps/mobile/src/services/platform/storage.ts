import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage, Write } from '../storage/storage';
import { takeTurns } from '../turns';

// iOS keeps every value of up to 1,024 characters in one file, which it writes whole each time.
// Padded past that, each sale has a file of its own.
const OWN_FILE_LENGTH = 1025;

const inTurn = takeTurns();

const get = async (key: string): Promise<string | null> =>
  (await AsyncStorage.getItem(key))?.trimEnd() ?? null;

const keys = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** One value at a time, since `multiSet` on iOS carries on past one that fails. */
async function writeInOrder(writes: readonly Write[]): Promise<void> {
  const removals: string[] = [];
  for (const [key, value] of writes) {
    if (value === null) {
      removals.push(key);
      continue;
    }
    if (removals.length > 0) await AsyncStorage.multiRemove(removals.splice(0));
    await AsyncStorage.setItem(key, value.padEnd(OWN_FILE_LENGTH));
  }
  if (removals.length > 0) await AsyncStorage.multiRemove(removals);
}

export const storage: Storage = {
  get,
  keys,
  async entries(prefix) {
    const found = await keys(prefix);
    const pairs = found.length > 0 ? await AsyncStorage.multiGet(found) : [];
    return pairs.map(([key, value]) => [key, value?.trimEnd() ?? '']);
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
