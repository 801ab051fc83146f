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
  /** It is dropped with the cached records, on a change of user or role. */
  holdsCosts?: boolean;
}

export interface Values {
  load(): Promise<void>;
  read<Data>(spec: ValueSpec<Data>, memberId: string | undefined): Data | undefined;
  write<Data>(spec: ValueSpec<Data>, memberId: string | undefined, data: Data): Promise<void>;
  dropCosts(): Promise<void>;
  /** Drops the values of every member but these. */
  dropMembersBut(memberIds: readonly string[]): Promise<void>;
  /** Values were loaded, dropped, or changed by another tab. */
  onChange(listener: () => void): void;
}

const PREFIX = 'value/';
const COSTS_PREFIX = `${PREFIX}costs/`;

function keyOf<Data>(spec: ValueSpec<Data>, memberId: string | undefined): string {
  const owner = spec.scope === 'member' ? (memberId ?? 'nobody') : 'device';
  return `${spec.holdsCosts ? COSTS_PREFIX : PREFIX}${owner}/${spec.name}`;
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

  return {
    async load() {
      for (const [key, text] of await storage.entries(PREFIX)) texts.set(key, text);
      changes.emit();
    },

    read(spec, memberId) {
      const key = keyOf(spec, memberId);
      const text = texts.get(key);
      const data = decode(text, spec.schema, spec.steps);
      if (text && data === undefined && !spec.holdsCosts) unreadable.set(key, text);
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

    dropCosts: () => drop((key) => key.startsWith(COSTS_PREFIX)),
    dropMembersBut: (memberIds) =>
      drop((key) => !['device', ...memberIds].some((owner) => key.includes(`/${owner}/`))),

    onChange: changes.add,
  };
}
