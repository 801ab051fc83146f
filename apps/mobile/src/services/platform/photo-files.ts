import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../ports';

// Not the cache folder, which the system may empty before a photo has been sent.
function folder(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

const fileOf = (name: string): File => new File(folder(), name);

function existing(name: string): File | undefined {
  const file = fileOf(name);
  return file.exists ? file : undefined;
}

export const photoFiles: PhotoFiles = {
  copyFrom: async (localUri, name) => new File(localUri).copy(fileOf(name)),
  write: async (name, bytes) => fileOf(name).write(bytes),
  open: async (name) => existing(name),
  uriOf: async (name) => existing(name)?.uri,
  remove: async (name) => existing(name)?.delete(),
  names: async () =>
    folder()
      .list()
      .map(({ name }) => name),
};
