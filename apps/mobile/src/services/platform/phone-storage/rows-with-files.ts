import type { ValueFiles } from './files';
import { UNREADABLE, type KeyValues } from './storage-over';

// Android stores a row of any size, but reads none over 2 MB. A character takes up to 3 bytes.
const LONGEST_ROW = 600_000;

/** Unsent changes, and what sends them: the sign-ins, and the id behind the sales' numbers. */
const isIrreplaceable = (key: string): boolean =>
  key.startsWith('outbox/') || key === 'accounts' || key === 'installation';

/**
 * Android deletes AsyncStorage's database when it fails to open it. So what the server cannot give
 * back is also in a file, and a value too long for a row is only there. A row outranks its file.
 */
export function rowsWithFiles(rows: KeyValues, openFiles: () => ValueFiles): KeyValues {
  let opened: ValueFiles | undefined;
  const files = (): ValueFiles => (opened ??= openFiles());

  /** The row is stored, so a copy that fails is no failed sale. It is made at the next read. */
  function copy(key: string, value: string): void {
    try {
      files().set(key, value);
    } catch {
      files().remove(key);
    }
  }

  async function valueOf(key: string, row: string | null): Promise<string | null> {
    const hasFile = files().has(key);
    if (row === null || row === UNREADABLE) return hasFile ? files().read(key) : row;
    if (!hasFile && isIrreplaceable(key)) copy(key, row);
    return row;
  }

  return {
    keys: async () => [...new Set([...(await rows.keys()), ...files().keys()])],
    async read(keys) {
      const found = await rows.read(keys);
      return Promise.all(keys.map((key, index) => valueOf(key, found[index] ?? null)));
    },
    async set(key, value) {
      if (value.length > LONGEST_ROW) {
        files().set(key, value);
        return rows.remove([key]);
      }
      await rows.set(key, value);
      if (isIrreplaceable(key)) copy(key, value);
      else files().remove(key);
    },
    // Files first: one that outlived its row would bring a discarded change back.
    async remove(keys) {
      for (const key of keys) files().remove(key);
      await rows.remove(keys);
    },
  };
}
