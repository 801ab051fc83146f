import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { PRIVATE_FILE, PRIVATE_FOLDER } from '../db/private-files';

export const DRAFT_SUFFIX = '.partial';

/** The file appears only once it is whole and on disk, and only its owner can read it. */
export async function writeWhole(file: string, fill: (draft: string) => unknown): Promise<void> {
  await mkdir(dirname(file), { recursive: true, mode: PRIVATE_FOLDER });
  const draft = file + DRAFT_SUFFIX;
  const removeDraft = (): Promise<unknown> =>
    Promise.all([draft, `${draft}-journal`].map((each) => rm(each, { force: true })));
  await removeDraft();
  const handle = await open(draft, 'wx', PRIVATE_FILE);
  try {
    await fill(draft);
    await handle.sync();
  } catch (error) {
    await removeDraft();
    throw error;
  } finally {
    await handle.close();
  }
  await rename(draft, file);
}
