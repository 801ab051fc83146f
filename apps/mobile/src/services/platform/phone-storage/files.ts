import { Directory, File, Paths } from 'expo-file-system';
import { UNREADABLE } from './storage-over';

/** Text by key, a file for each. A file is replaced whole or not at all. */
export interface ValueFiles {
  keys(): Iterable<string>;
  has(key: string): boolean;
  read(key: string): Promise<string>;
  set(key: string, value: string): void;
  remove(key: string): void;
}

const DRAFT = '.draft';
/** Ends a file that was written to its end. */
const END = '\n';

// Not percent-encoding, which a file's URI would decode again.
const nameOf = (key: string): string =>
  key.replace(/[^\w-]/g, (letter) => `~${letter.charCodeAt(0).toString(16).padStart(4, '0')}`);
const keyOf = (name: string): string =>
  name.replace(/~(.{4})/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

export function openValueFiles(): ValueFiles {
  const folder = new Directory(Paths.document, 'values');
  folder.create({ idempotent: true });
  const fileOf = (name: string): File => new File(folder, name);
  const names = (): string[] => folder.list().map(({ name }) => name);

  // A move deletes the old file first, so a kill can leave only the draft.
  for (const name of names().filter((found) => found.endsWith(DRAFT))) {
    const draft = fileOf(name);
    const file = fileOf(name.slice(0, -DRAFT.length));
    if (!file.exists && draft.textSync().endsWith(END)) draft.moveSync(file);
    else draft.delete();
  }
  const keys = new Set(names().map(keyOf));

  return {
    keys: () => keys,
    has: (key) => keys.has(key),
    async read(key) {
      const text = await fileOf(nameOf(key))
        .text()
        .catch(() => UNREADABLE);
      return text.endsWith(END) ? text.slice(0, -END.length) : UNREADABLE;
    },
    set(key, value) {
      const draft = fileOf(nameOf(key) + DRAFT);
      draft.write(value + END);
      draft.moveSync(fileOf(nameOf(key)), { overwrite: true });
      keys.add(key);
    },
    remove(key) {
      if (!keys.has(key)) return;
      const file = fileOf(nameOf(key));
      if (file.exists) file.delete();
      keys.delete(key);
    },
  };
}
