import { z } from 'zod';
import { idField, instantField, listOf } from '../input/fields';
import { LIMITS } from '../input/limits';
import { changesSchema } from './tables';

export const ITEM_VERSION = 1;

/** How far back a device keeps sales, expenses and attendance, and a cashier may see sales. */
export const RECENT_DAYS = 7;

export const MOST_ITEMS_ASKED_ABOUT = 20_000;

/** Two clocks that differ by less than this tell the same time. */
export const CLOCK_SLACK_MS = 2 * 60_000;

export const failureSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  /** What fills the placeholders of the code's message, for a client that translates it. */
  values: z.record(z.string(), z.string()).optional(),
});

export const pushItemSchema = z.object({
  id: idField,
  kind: z.string(),
  createdAt: instantField,
  /** The device could not tell the time when it made this item. */
  dateInDoubt: z.boolean().optional(),
  payload: z.unknown(),
  version: z.literal(ITEM_VERSION).default(ITEM_VERSION),
});

/** Items are checked one by one, so that a malformed one does not stop the others. */
export const pushBody = z.object({
  items: listOf(z.looseObject({ id: z.string() }), LIMITS.pushItems, 'too_many_items'),
  /** If the server's clock differs from this, it applies nothing and answers with its own time. */
  deviceTime: instantField.optional(),
});

export const pushResultSchema = z.object({
  id: z.string(),
  status: z.literal([200, 403, 422, 500]),
  error: failureSchema.optional(),
});
export const pushReplySchema = z.object({
  results: z.array(pushResultSchema),
  serverTime: z.string().optional(),
});

export const pullBody = z.object({
  since: z.string().optional(),
  /** The ids of the device's outbox items, which it must not lay over records that have them. */
  outbox: z.array(idField).max(MOST_ITEMS_ASKED_ABOUT),
});

export const pullReplySchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  reset: z.boolean(),
  apiVersion: z.int(),
  serverTime: z.string(),
  /** The business's offset now, since a phone cannot be trusted to know its time zone. */
  utcOffsetMinutes: z.number(),
  changes: changesSchema,
  /** On the last page: those of the items asked about whose effects the records now have. */
  accepted: z.array(z.string()),
});

export type Failure = z.infer<typeof failureSchema>;
export type PushItem = z.input<typeof pushItemSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
