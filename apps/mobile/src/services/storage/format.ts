import { z } from 'zod';
import type { Write } from './storage';

const FORMAT_VERSION = 1;

const envelope = z.object({ version: z.number(), data: z.unknown() });

export function encode(data: unknown, version: number = FORMAT_VERSION): string {
  return JSON.stringify({ version, data });
}

/** Undefined for a value that is missing, damaged or of another version. */
export function decode<Data>(
  text: string | null | undefined,
  schema: z.ZodType<Data>,
  version: number = FORMAT_VERSION,
): Data | undefined {
  try {
    const stored = envelope.parse(JSON.parse(text ?? ''));
    return stored.version === version ? schema.parse(stored.data) : undefined;
  } catch {
    return undefined;
  }
}

/** What cannot be read is copied here before its key is used again. */
export function keepUnreadable(key: string, text: string): Write {
  return [`unreadable/${key}`, text];
}
