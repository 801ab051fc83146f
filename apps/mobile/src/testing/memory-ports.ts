import type { PhotoFiles, Secrets } from '@/services/ports';

export function memorySecrets(values = new Map<string, string>()): Secrets {
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

/** A local image is given as a `data:` URI. */
export function memoryPhotoFiles(files = new Map<string, Uint8Array<ArrayBuffer>>()): PhotoFiles {
  return {
    async copyFrom(localUri, name) {
      files.set(name, new Uint8Array(Buffer.from(localUri.split(',')[1] ?? '', 'base64')));
    },
    write: async (name, bytes) => void files.set(name, bytes),
    open: async (name) => (files.has(name) ? new Blob([files.get(name)!]) : undefined),
    uriOf: async (name) => (files.has(name) ? `memory://${name}` : undefined),
    remove: async (name) => void files.delete(name),
    names: async () => [...files.keys()],
  };
}
