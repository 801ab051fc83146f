import AsyncStorage from '@react-native-async-storage/async-storage';
import { UNREADABLE, type KeyValues } from './storage-over';

// iOS keeps every value of up to 1,024 characters in one file, which it writes whole each time.
// Padded past that, each sale has a file of its own.
const OWN_FILE_LENGTH = 1025;

async function readOne(key: string): Promise<string | null> {
  try {
    return await AsyncStorage.getItem(key);
  } catch {
    // This fails too if the fault is the whole store's, which must not pass for damaged values.
    await AsyncStorage.getAllKeys();
    return UNREADABLE;
  }
}

async function readMany(keys: readonly string[]): Promise<(string | null)[]> {
  try {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  } catch {
    // One value that cannot be read fails all that are read with it.
    return Promise.all(keys.map(readOne));
  }
}

/** The values in AsyncStorage. */
export const rows: KeyValues = {
  keys: async () => [...(await AsyncStorage.getAllKeys())],
  async read(keys) {
    // `multiGet` waits to gather other calls, and a sale reads single keys.
    const texts = keys.length > 1 ? await readMany(keys) : await Promise.all(keys.map(readOne));
    return texts.map((text) => text?.trimEnd() ?? null);
  },
  // One value at a time, since `multiSet` on iOS carries on past one that fails.
  set: (key, value) => AsyncStorage.setItem(key, value.padEnd(OWN_FILE_LENGTH)),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
