// AsyncStorage as on Android: `AsyncStorageModule.java` and `ReactDatabaseSupplier.java`.
const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

export const database = {
  /** Clearing these is what the library does when it fails to open the database. */
  rows: new Map<string, string>(),
  isOpen: true,
  hasRoomFor: (_key: string) => true,
};

function rows() {
  if (!database.isOpen) throw new Error('Database Error');
  return database.rows;
}

function read(key: string) {
  const value = rows().get(key) ?? null;
  if (Buffer.byteLength(value ?? '') > CURSOR_WINDOW_BYTES) {
    throw new Error('Row too big to fit into CursorWindow requiredPos=0, totalRows=1');
  }
  return value;
}

export default {
  getItem: async (key: string) => read(key),
  getAllKeys: async () => [...rows().keys()],
  multiGet: async (keys: string[]) => keys.map((key) => [key, read(key)]),
  multiRemove: async (keys: string[]) => keys.forEach((key) => rows().delete(key)),
  async setItem(key: string, value: string) {
    if (!database.hasRoomFor(key)) throw new Error('database or disk is full');
    rows().set(key, value);
  },
};
