import type { PhotoFiles } from '../ports';
import { database } from './database.web';

const uris = new Map<string, string>();

async function write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  await (await database()).put('photos', bytes, name);
}

async function open(name: string): Promise<Blob | undefined> {
  const bytes = await (await database()).get('photos', name);
  return bytes && new Blob([bytes]);
}

export const photoFiles: PhotoFiles = {
  write,
  open,
  async copyFrom(localUri, name) {
    await write(name, new Uint8Array(await (await fetch(localUri)).arrayBuffer()));
  },
  async uriOf(name) {
    const file = uris.has(name) ? undefined : await open(name);
    if (file) uris.set(name, URL.createObjectURL(file));
    return uris.get(name);
  },
  async remove(name) {
    URL.revokeObjectURL(uris.get(name) ?? '');
    uris.delete(name);
    await (await database()).delete('photos', name);
  },
  names: async () => (await database()).getAllKeys('photos'),
};
