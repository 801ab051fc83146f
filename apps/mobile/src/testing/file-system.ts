// The part of expo-file-system that the app uses, in memory.
type Content = string | Uint8Array;
type Place = string | { uri: string };

export const disk = {
  files: new Map<string, Content>(),
  /** A write stops half-way, or a move after it has deleted the file in its way. */
  failsAt: undefined as 'write' | 'move' | undefined,
};

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

const uriOf = (places: Place[]) =>
  places.map((place) => (typeof place === 'string' ? place : place.uri)).join('/');

export class File {
  uri: string;

  constructor(...places: Place[]) {
    this.uri = uriOf(places);
  }

  get name() {
    return this.uri.split('/').at(-1)!;
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  private content() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return disk.files.get(this.uri)!;
  }

  textSync() {
    return Buffer.from(this.content()).toString();
  }

  async text() {
    return this.textSync();
  }

  write(content: Content) {
    const isFull = disk.failsAt === 'write';
    disk.files.set(this.uri, isFull ? content.slice(0, content.length / 2) : content);
    if (isFull) throw new Error('ENOSPC');
  }

  delete() {
    this.content();
    disk.files.delete(this.uri);
  }

  moveSync(target: File, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error(`${target.uri} already exists`);
    disk.files.delete(target.uri);
    if (disk.failsAt === 'move') throw new Error('Killed');
    disk.files.set(target.uri, this.content());
    this.delete();
    this.uri = target.uri;
  }

  async move(target: File, options?: { overwrite?: boolean }) {
    this.moveSync(target, options);
  }
}

export class Directory {
  readonly uri: string;

  constructor(...places: Place[]) {
    this.uri = uriOf(places);
  }

  create() {}

  list() {
    const uris = [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return uris.map((uri) => new File(uri));
  }
}
