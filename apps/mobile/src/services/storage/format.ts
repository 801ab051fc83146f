import { z } from 'zod';
import type { Write } from './storage';

/** Turns a value as one version stored it into what the next version stores. */
export type Step = (stored: never) => unknown;

/** The steps of one kind of value, from version 1 on. Their number gives today's version. */
export type Steps = readonly Step[];

const envelope = z.object({ version: z.int().min(1), data: z.unknown() });

export function encode(data: unknown, steps: Steps = []): string {
  return JSON.stringify({ version: steps.length + 1, data });
}

/**
 * Undefined for a value that is missing, damaged or of a later version. An earlier one is brought
 * up in memory alone, so an update writes nothing that a kill or another tab could leave half done.
 */
export function decode<Data>(
  text: string | null | undefined,
  schema: z.ZodType<Data>,
  steps: Steps = [],
): Data | undefined {
  try {
    const { version, data } = envelope.parse(JSON.parse(text ?? ''));
    if (version > steps.length + 1) return undefined;
    return schema.parse(steps.slice(version - 1).reduce((old, step) => step(old as never), data));
  } catch {
    return undefined;
  }
}

/** What cannot be read is copied here before its key is used again. */
export function keepUnreadable(key: string, text: string): Write {
  return [`unreadable/${key}`, text];
}
