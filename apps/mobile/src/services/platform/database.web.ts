import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface Stores extends DBSchema {
  values: { key: string; value: string };
  photos: { key: string; value: Uint8Array<ArrayBuffer> };
}

let opened: Promise<IDBPDatabase<Stores>> | undefined;

/** IndexedDB, since localStorage holds about 5 MB and has no transactions between tabs. */
export function database(): Promise<IDBPDatabase<Stores>> {
  const forget = (): void => (opened = undefined);
  opened ??= openDB<Stores>('cashier', 1, {
    upgrade(created) {
      created.createObjectStore('values');
      created.createObjectStore('photos');
    },
    terminated: forget,
  });
  opened.catch(forget);
  return opened;
}
