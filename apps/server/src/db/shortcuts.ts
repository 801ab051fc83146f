import type { Db } from './database';

// Kysely hands a statement through six promises, which takes longer than SQLite takes to run it.
// Whoever holds the connection can run a compiled one at once.

export type Shortcut = (sql: string, parameters: readonly unknown[]) => unknown[];

const shortcuts = new WeakMap<Db, Shortcut>();

/** A new handle on a connection that is held. */
export function withShortcut(held: Db, shortcut: Shortcut): Db {
  const handle = held.withoutPlugins();
  shortcuts.set(handle, shortcut);
  return handle;
}

export function shortcutOf(db: Db): Shortcut | undefined {
  return shortcuts.get(db);
}
