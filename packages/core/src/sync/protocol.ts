import { z } from 'zod';
import { failureSchema } from '../input/failure';
import { idField, instantField, listOf, nameField, noteField } from '../input/fields';
import { LIMITS } from '../input/limits';
import { offsetSpansSchema } from '../time/utc-offset';
import { changesSchema } from './tables';

export const ITEM_VERSION = 1;

/** How far back a device keeps sales, expenses and attendance, and a cashier may see sales. */
export const RECENT_DAYS = 7;

export const MOST_ITEMS_ASKED_ABOUT = 20_000;
/** They are applied one by one, and no sale should wait long behind them. */
export const MOST_COPIES_RETURNED = 50;

/** Two clocks that differ by less than this tell the same time. */
export const CLOCK_SLACK_MS = 2 * 60_000;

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

const pushResultSchema = z.object({
  id: z.string(),
  status: z.literal([200, 403, 422, 500]),
  error: failureSchema.optional(),
  /** For a device: its sealed copy of an accepted item. */
  seal: z.string().optional(),
});
export const pushReplySchema = z.object({
  results: z.array(pushResultSchema),
  serverTime: z.string().optional(),
});

const itemIdsField = listOf(idField, MOST_ITEMS_ASKED_ABOUT, 'too_many_items');

export const sealedCopySchema = z.object({ id: z.string(), seal: z.string() });
export const itemIdsBody = z.object({ ids: itemIdsField });
export const returnBody = z.object({
  seals: listOf(z.string(), MOST_COPIES_RETURNED, 'too_many_items'),
});
export const returnReplySchema = z.object({ broughtBack: z.int() });

const sellerSchema = z.object({
  id: idField,
  /** These two are used only if the server does not know the seller. */
  displayName: nameField.optional(),
  identity: noteField.optional(),
});

const rescueFacts = z.object({
  id: z.string(),
  seller: sellerSchema,
  /** By id, for the stand-ins of a customer or an account that the server lacks. */
  names: z.record(z.string(), nameField).optional(),
});

export const rescueItemSchema = pushItemSchema.extend(rescueFacts.shape);

export const rescueBody = z.object({
  items: listOf(rescueFacts.loose(), MOST_COPIES_RETURNED, 'too_many_items'),
});

export const pullBody = z.object({
  since: z.string().optional(),
  /** A device's outbox items, which it must not lay over records that have them. */
  unsent: itemIdsField.default([]),
  /** Those that it has heard were accepted, and so has the sealed copies of. */
  sent: itemIdsField.default([]),
});

export const pullReplySchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  reset: z.boolean(),
  apiVersion: z.int(),
  serverTime: z.string(),
  /** The business's offset now, since a phone cannot be trusted to know its time zone. */
  utcOffsetMinutes: z.number(),
  /** Its offsets at other times, where its clocks change. */
  utcOffsetSpans: offsetSpansSchema.optional(),
  changes: changesSchema,
  /** On the last page: those of the items asked about whose effects the records now have. */
  accepted: z.array(z.string()),
  /** The sealed copies of those that were asked about as unsent. */
  copies: z.array(sealedCopySchema),
});

export type PushItem = z.input<typeof pushItemSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
export type PullRequest = z.input<typeof pullBody>;
export type SealedCopy = z.infer<typeof sealedCopySchema>;
export type RescueItem = z.input<typeof rescueItemSchema>;

export const lockKeySchema = z.object({ key: z.string().regex(/^[\da-f]{64}$/) });
