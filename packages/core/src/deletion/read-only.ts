import { z } from 'zod';

const deactivation = z.strictObject({ id: z.string(), active: z.literal(false) });

/** The one item that is taken while deletion is pending: the owner can still shut someone out. */
export function isAllowedWhileReadOnly(kind: string, payload: unknown): boolean {
  return kind === 'member.update' && deactivation.safeParse(payload).success;
}
