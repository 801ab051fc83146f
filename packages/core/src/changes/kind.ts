import { z } from 'zod';
import type { Permission } from '../business/roles';
import { idField, reasonField } from '../input/fields';

/** The records that have postings. */
export type PostedRecordType =
  'sale' | 'refund' | 'stockMove' | 'expense' | 'moneyMove' | 'moneyCount' | 'shift';

type RecordKey = string | null | undefined;

/** All that core must be told of a kind of outbox item. Nothing here has a default. */
export interface KindRules<Payload> {
  /**
   * It may depend on what the item does; `createdAt` is unknown until it is queued. Anyone who
   * sells may send an item that is `unlessApproved` with an approval, which its handler checks.
   */
  needs:
    | Permission
    | { unlessApproved: Permission }
    | { of(payload: Payload, createdAt?: string): Permission };
  /** The record that it changes. Changes to one record reach the server in order. */
  changes(payload: Payload): RecordKey;
  /** The other records that must exist before it makes sense. */
  refersTo(payload: Payload, memberId: string): RecordKey[];
  /** The record that the books are then worked without. */
  undoes(payload: Payload): RecordKey;
  /** Whether it changes what later items that refer to its record mean, as a new unit does. */
  redefines(payload: Payload): boolean;
  /** A customer has paid for it: it shows even when refused, and can be rescued. */
  paid: boolean;
  /** The records whose postings it adds or changes. With none, no figure waits for it. */
  posts: readonly PostedRecordType[];
}

export function itemKind<Schema extends z.ZodType>(
  payload: Schema,
  rules: KindRules<z.output<Schema>>,
): KindRules<z.output<Schema>> & { payload: Schema } {
  return { payload, ...rules };
}

export const itsId = ({ id }: { id: string }): string => id;
export const noRecord = (): null => null;
export const keepsMeaning = (): boolean => false;
export const noRecords = (): never[] => [];

/** Refers to a member's earlier item of a kind, where that item has no record id to name. */
export const earlierItemKey = (kind: string, memberId: string): string => `${kind}/${memberId}`;

export const undoPayload = z.object({ id: idField, reason: reasonField });
