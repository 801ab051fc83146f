import { chmodSync, existsSync, mkdirSync, statSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

export const PRIVATE_FILE = 0o600;
export const PRIVATE_FOLDER = 0o700;

/** A database's own file, and the two that SQLite keeps beside it. */
export const filesOf = (file: string): string[] => [file, `${file}-wal`, `${file}-shm`];

/** Takes away what other users of the machine may do with those that exist. */
export function makePrivate(files: readonly string[]): void {
  for (const file of files.filter((each) => existsSync(each))) {
    if ((statSync(file).mode & 0o077) === 0) continue;
    try {
      chmodSync(file, PRIVATE_FILE);
    } catch (error) {
      // Another user's file, or a disk without modes: no reason to keep the shop closed.
      process.emitWarning(`${file} can be read by other users. ${String(error)}`);
    }
  }
}

/** SQLite would make the file readable by all. Those beside it take the mode that it has. */
export function preparePrivateDatabase(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: PRIVATE_FOLDER });
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: PRIVATE_FILE });
  makePrivate(filesOf(file));
}
