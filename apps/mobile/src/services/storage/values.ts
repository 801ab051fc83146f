import type { z } from 'zod';
import { createListeners } from '../listeners';
import { decode, encode, keepUnreadable, type Steps } from './format';
import { refuseAsFull, type Storage, type Write } from './storage';

export interface ValueSpec<Data> {
  name: string;
  /** Left out while the value has its first shape. */
  steps?: Steps;
  schema: z.ZodType<Data>;
  scope: 'device' | 'member';
  /** A cashier must not find it. `dropped` goes with the cached records; a `locked` draft is kept. */
  costs?: 'dropped' | 'locked';
}

export interface Values {
  load(): Promise<void>;
  read<Data>(spec: ValueSpec<Data>, memberId: string | undefined): Data | undefined;
  write<Data>(spec: ValueSpec<Data>, memberId: string | undefined, data: Data): Promise<void>;
  dropCosts(): Promise<void>;
  lockDrafts(lock: (text: string) => string): Promise<void>;
  /** One that does not open stays locked. */
  unlockDrafts(unlock: (locked: string) => string | undefined): Promise<void>;
  /** Those that are not locked. */
  dropDrafts(): Promise<void>;
  /** Drops the values of every member but these. */
  dropMembersBut(memberIds: readonly string[]): Promise<void>;
  /** Values were loaded, dropped, or changed by another tab. */
  onChange(listener: () => void): void;
}

const PREFIX = 'value/';
const COSTS_PREFIXES = { dropped: `${PREFIX}costs/`, locked: `${PREFIX}drafts/` };
const LOCKED_PREFIX = `${PREFIX}locked/`;

function keyOf<Data>(spec: ValueSpec<Data>, memberId: string | undefined): string {
  const owner = spec.scope === 'member' ? (memberId ?? 'nobody') : 'device';
  return `${spec.costs ? COSTS_PREFIXES[spec.costs] : PREFIX}${owner}/${spec.name}`;
}

/** The screens' own small values, such as the cart. All are read at start-up. */
export function createValues(storage: Storage): Values {
  const changes = createListeners();
  const texts = new Map<string, string | null>();
  const unreadable = new Map<string, string>();

  storage.onOutsideWrite(async (keys) => {
    const changed = keys.filter((key) => key.startsWith(PREFIX));
    for (const key of changed) texts.set(key, await storage.get(key));
    if (changed.length > 0) changes.emit();
  });

  async function drop(isUnwanted: (key: string) => boolean): Promise<void> {
    const keys = [...texts.keys()].filter(isUnwanted);
    if (keys.length === 0) return;
    for (const key of keys) texts.delete(key);
    changes.emit();
    await storage.write(keys.map((key) => [key, null])).catch(refuseAsFull);
  }

  async function move(
    from: string,
    to: string,
    change: (text: string) => string | undefined,
  ): Promise<void> {
    const writes = [...texts].flatMap(([key, text]): Write[] => {
      const moved = text && key.startsWith(from) && change(text);
      return moved
        ? [
            [to + key.slice(from.length), moved],
            [key, null],
          ]
        : [];
    });
    if (writes.length === 0) return;
    await storage.write(writes).catch(refuseAsFull);
    for (const [key, text] of writes) texts.set(key, text);
    changes.emit();
  }

  return {
    async load() {
      for (const [key, text] of await storage.entries(PREFIX)) texts.set(key, text);
      changes.emit();
    },

    read(spec, memberId) {
      const key = keyOf(spec, memberId);
      const text = texts.get(key);
      const data = decode(text, spec.schema, spec.steps);
      if (text && data === undefined && !spec.costs) unreadable.set(key, text);
      return data;
    },

    async write(spec, memberId, data) {
      const key = keyOf(spec, memberId);
      const text = encode(data, spec.steps);
      const damaged = unreadable.get(key);
      const kept: Write[] = damaged ? [keepUnreadable(key, damaged)] : [];
      texts.set(key, text);
      await storage.write([...kept, [key, text]]).catch(refuseAsFull);
      unreadable.delete(key);
    },

    dropCosts: () => drop((key) => key.startsWith(COSTS_PREFIXES.dropped)),
    dropDrafts: () => drop((key) => key.startsWith(COSTS_PREFIXES.locked)),
    lockDrafts: (lock) => move(COSTS_PREFIXES.locked, LOCKED_PREFIX, lock),
    unlockDrafts: (unlock) => move(LOCKED_PREFIX, COSTS_PREFIXES.locked, unlock),
    dropMembersBut: (memberIds) =>
      drop((key) => !['device', ...memberIds].some((owner) => key.includes(`/${owner}/`))),

    onChange: changes.add,
  };
}
