import type { Storage, Write } from '@/services/storage/storage';
import { readable } from '../../../apps/server/src/testing/readable';

/** A device's storage. Like a phone's, it writes one key at a time and can stop in between. */
export class Disk {
  readonly values = new Map<string, string>();
  /** Throws to fail the write, as a full disk or a killed app does. */
  beforeWrite: ((write: Write) => void) | undefined;
  private readonly tabs = new Set<((keys: string[]) => void)[]>();

  /** Every write that needs more room fails. */
  fill(): void {
    this.beforeWrite = ([key, value]) => {
      if ((value?.length ?? 0) > (this.values.get(key)?.length ?? 0)) throw new Error('disk full');
    };
  }

  keys(prefix: string): string[] {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix)).sort();
  }

  /** What someone who opened the storage could read there. */
  text(prefix = ''): string {
    const values = this.keys(prefix).map((key) => this.values.get(key));
    return readable(values.join('\n'));
  }

  /** One run of the app, or one tab. Once it is not alive it neither writes nor hears. */
  open(isAlive: () => boolean): Storage {
    const listeners: ((keys: string[]) => void)[] = [];
    this.tabs.add(listeners);
    return {
      get: async (key) => this.values.get(key) ?? null,
      keys: async (prefix) => this.keys(prefix),
      entries: async (prefix) => this.keys(prefix).map((key) => [key, this.values.get(key)!]),
      write: async (writes, expected) => {
        if (expected && (this.values.get(expected[0]) ?? null) !== expected[1]) return false;
        for (const [key, value] of writes) {
          if (isAlive()) this.beforeWrite?.([key, value]);
          if (!isAlive()) throw new Error('killed');
          if (value === null) this.values.delete(key);
          else this.values.set(key, value);
        }
        const keys = writes.map(([key]) => key);
        const others = [...this.tabs].filter((tab) => tab !== listeners).flat();
        queueMicrotask(() => others.forEach((listener) => listener(keys)));
        return true;
      },
      onOutsideWrite: (listener) => void listeners.push((keys) => isAlive() && listener(keys)),
    };
  }
}
