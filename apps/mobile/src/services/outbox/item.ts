import {
  attendanceKey,
  changesSchema,
  dateField,
  failureSchema,
  idField,
  ITEM_KINDS,
  itemKind,
  keepsMeaning,
  noRecord,
  noRecords,
  type ItemKind,
  type KindRules,
  type Payload,
} from '@cashier/core';
import { z } from 'zod';

export const FLAG_AFTER_ATTEMPTS = 5;

const photoPayload = z.union([
  z.object({ of: z.enum(['product', 'bundle', 'business']), id: idField }),
  z.object({ of: z.literal('selfie'), date: dateField }),
]);

export type PhotoPayload = z.infer<typeof photoPayload>;

/** A change that the server's push takes. */
export type Change<Kind extends ItemKind = ItemKind> = {
  [Each in Kind]: { kind: Each; payload: Payload<Each> };
}[Kind];

/** Once the file is uploaded, this becomes the change that saves its `photoKey`. */
export interface PhotoUpload {
  kind: 'photo.upload';
  payload: PhotoPayload;
}

const stampSchema = z.object({
  id: z.string(),
  /** Its place in the queue. Time cannot give that, since a clock may be put back. */
  order: z.number(),
  createdAt: z.iso.datetime(),
  /** What the device's clock was corrected by. Absent once the time is known to be right. */
  clockOffsetMs: z.number().optional(),
  memberId: z.string(),
  /** On what is paid: who that member is, for a rescue to a server that has lost them. */
  seller: z.object({ displayName: z.string(), identity: z.string() }).optional(),
  /** A till token could send its kind, but not this item. */
  needsPassword: z.boolean().optional(),
  /** The whole item, encrypted. Its payload then has only what the till needs, and is never sent. */
  locked: z.string().optional(),
  businessId: z.string(),
  attempts: z.int(),
  lastError: failureSchema.nullable(),
  /** The server judged it and said no, which trying again is unlikely to change. */
  refused: z.boolean(),
  /** The records that it changes, where they are older than the device keeps. */
  seen: changesSchema.partial().optional().catch(undefined),
});

export type Stamp = z.infer<typeof stampSchema>;
export type OutboxItem = Stamp & (Change | PhotoUpload);
export type ChangeItem<Kind extends ItemKind = ItemKind> = Stamp & Change<Kind>;
export type PhotoItem = Stamp & PhotoUpload;
export type OutboxKind = OutboxItem['kind'];

export const UNTRIED = { attempts: 0, lastError: null, refused: false } as const;

const photoUpload = itemKind(photoPayload, {
  needs: 'seeShop',
  changes: noRecord,
  refersTo: noRecords,
  undoes: noRecord,
  redefines: keepsMeaning,
  paid: false,
  posts: [],
});

/** The server's kinds and the device's own. Each must be given a payload of its kind. */
export const OUTBOX_KINDS: Record<OutboxKind, KindRules<unknown> & { payload: z.ZodType }> = {
  ...ITEM_KINDS,
  'photo.upload': photoUpload,
};

function payloadSchemaOf(kind: string): z.ZodType {
  return Object.hasOwn(OUTBOX_KINDS, kind) ? OUTBOX_KINDS[kind as OutboxKind].payload : z.never();
}

export const outboxItemSchema = stampSchema
  .extend({ kind: z.string(), payload: z.unknown() })
  .refine(
    ({ kind, payload }) => payloadSchemaOf(kind).safeParse(payload).success,
  ) as z.ZodType<OutboxItem>;

export function isFlagged(item: OutboxItem): boolean {
  return item.attempts >= FLAG_AFTER_ATTEMPTS;
}

export function waitsForRetry(item: OutboxItem): boolean {
  return item.refused && isFlagged(item);
}

export function inQueueOrder(a: OutboxItem, b: OutboxItem): number {
  return a.order - b.order || Date.parse(a.createdAt) - Date.parse(b.createdAt);
}

export const isPhoto = (item: OutboxItem): item is PhotoItem => item.kind === 'photo.upload';
export const isPaid = ({ kind }: OutboxItem): boolean => OUTBOX_KINDS[kind].paid;

/** The key of the record that the photo is for. */
export function photoOwnerOf({ payload, memberId }: PhotoItem): string {
  return payload.of === 'selfie' ? attendanceKey(memberId, payload.date) : payload.id;
}
