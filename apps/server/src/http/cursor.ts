import { RuleError } from '@cashier/core';
import type { z } from 'zod';

export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function readCursor<Schema extends z.ZodType>(
  schema: Schema,
  text: string,
): z.output<Schema> | undefined {
  try {
    const json = Buffer.from(text, 'base64url').toString();
    // PostgreSQL refuses NUL in a parameter, and no cursor of ours has one.
    return json.includes('\\u0000') ? undefined : schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

export function decodeCursor<Schema extends z.ZodType>(
  schema: Schema,
  text: string,
): z.output<Schema> {
  const value = readCursor(schema, text);
  if (value === undefined) throw new RuleError('invalid', 'cursor');
  return value;
}
