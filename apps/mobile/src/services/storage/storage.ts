import { RuleError } from '@cashier/core';

/** A key and its new value; null removes the key. */
export type Write = readonly [key: string, value: string | null];

/** Text by key, shared by the tabs of a browser. One key is written whole or not at all. */
export interface Storage {
  get(key: string): Promise<string | null>;
  keys(prefix: string): Promise<string[]>;
  entries(prefix: string): Promise<[key: string, value: string][]>;
  /**
   * Writes in order, and a crash may stop it part-way. Given `expected`, it writes only if that
   * key has that value, and answers whether it had.
   */
  write(writes: readonly Write[], expected?: Write): Promise<boolean>;
  /** Tells of the keys that another tab has written. */
  onOutsideWrite(listener: (keys: string[]) => void): void;
}

/** Platforms word a failed write in many ways, and the user's remedy for each is the same. */
export function refuseAsFull(cause: unknown): never {
  throw Object.assign(new RuleError('storage_full'), { cause });
}
