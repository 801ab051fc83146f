import { existsSync, readdirSync } from 'node:fs';
import { rm, stat, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { copySqlite } from './sqlite';
import { DRAFT_SUFFIX, writeWhole } from './write-whole';

// The copies of the data that the server itself keeps in its data folder.

const UPGRADE_BACKUPS = 2;
const DAILY = /^daily-[\d-]+\.backup$/;
const BEFORE_UPGRADE = /^before-upgrade-\d+\.backup$/;
const BEFORE_RESTORE = /^before-restore-\d+$/;
const DRAFT = new RegExp(`\\${DRAFT_SUFFIX}(-journal)?$`);

const backupsFolder = (dataDir: string): string => join(dataDir, 'backups');

/** Oldest first. */
function filesIn(folder: string, pattern: RegExp): string[] {
  const names = existsSync(folder) ? readdirSync(folder) : [];
  return names
    .filter((name) => pattern.test(name))
    .sort()
    .map((name) => join(folder, name));
}

export const replacedDatabaseFile = (dataDir: string, now: number): string =>
  join(dataDir, `before-restore-${now}`);

export const replacedDatabases = (dataDir: string): string[] => filesIn(dataDir, BEFORE_RESTORE);

export function automaticBackups(dataDir: string): string[] {
  return [DAILY, BEFORE_UPGRADE].flatMap((pattern) => filesIn(backupsFolder(dataDir), pattern));
}

/** After the copy the disk must still hold the database once more, as a purge or upgrade needs. */
async function hasRoom(database: string): Promise<boolean> {
  const { bavail, bsize } = await statfs(database);
  return bavail * bsize >= 2 * (await stat(database)).size;
}

/** A full disk would stop sales, so older daily backups give way. The newest never does. */
async function makeRoom(database: string, folder: string): Promise<void> {
  for (const draft of filesIn(folder, DRAFT)) await rm(draft, { force: true });
  const spare = filesIn(folder, DAILY).slice(0, -1);
  while (!(await hasRoom(database))) {
    const oldest = spare.shift();
    if (!oldest) throw new Error(`A backup in ${folder} needs twice the database's size free.`);
    await rm(oldest);
  }
}

async function addBackup(
  database: string,
  name: string,
  kept: { pattern: RegExp; count: number },
  signal?: AbortSignal,
): Promise<void> {
  const folder = backupsFolder(dirname(database));
  const file = join(folder, name);
  if (existsSync(file)) return;
  await makeRoom(database, folder);
  await writeWhole(file, (draft) => copySqlite(database, draft, signal));
  // The new one stays, though a wrong clock may have named it the oldest.
  const others = filesIn(folder, kept.pattern).filter((other) => other !== file);
  for (const old of others.reverse().slice(kept.count - 1)) await rm(old);
}

/** Does nothing if the day, in UTC, has one already. */
export function backUpDaily(
  database: string,
  now: number,
  count: number,
  signal: AbortSignal,
): Promise<void> {
  const day = new Date(now).toISOString().slice(0, 10);
  return addBackup(database, `daily-${day}.backup`, { pattern: DAILY, count }, signal);
}

export function backUpBeforeUpgrade(database: string, now: number): Promise<void> {
  const kept = { pattern: BEFORE_UPGRADE, count: UPGRADE_BACKUPS };
  return addBackup(database, `before-upgrade-${now}.backup`, kept);
}
