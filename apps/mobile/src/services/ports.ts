import type { Storage } from './storage/storage';

/** Where tokens are kept. */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Images on the device, by name. */
export interface PhotoFiles {
  copyFrom(localUri: string, name: string): Promise<void>;
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  open(name: string): Promise<Blob | undefined>;
  /** An address that an image component can show. */
  uriOf(name: string): Promise<string | undefined>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}

/** All that a device needs of the outside world, so that tests can run several in one process. */
export interface Ports {
  storage: Storage;
  secrets: Secrets;
  photoFiles: PhotoFiles;
  fetch(url: string, init: RequestInit): Promise<Response>;
  isOnline(): boolean;
  /** The device's own clock in milliseconds, which may be wrong. */
  clock(): number;
  newId(): string;
  defaultServerAddress: string;
}

/** The small differences between a phone and a browser. */
export interface Host extends Pick<Ports, 'newId' | 'defaultServerAddress'> {
  canSetServerAddress: boolean;
  /** Hands a file to the user: the share sheet on a phone, a download in a browser. */
  offerFile(name: string, mimeType: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Asks the user for a file. Undefined if they pick none. */
  pickFile(): Promise<(Blob & { name: string }) | undefined>;
}
