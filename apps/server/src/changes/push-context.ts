import type { Business, ItemKind, Member, Payload } from '@cashier/core';
import type { Db } from '../db/database';

/** What a handler knows of the push that it is part of. The business is locked throughout. */
export interface Push {
  readonly db: Db;
  readonly business: Business;
  readonly member: Member;
  readonly now: number;
  /** To be stamped on every record that devices must pull again. */
  readonly changeSeq: number;
  /** The items were lost in a restore. `member` and `now` are as when they first arrived. */
  readonly isReturned?: boolean;
}

export interface Item<Kind extends ItemKind> {
  id: string;
  /** Never in the future. */
  createdAt: number;
  payload: Payload<Kind>;
}

/**
 * Applies items whose schema and permission have been checked, and refuses by throwing.
 * `applyRun` takes consecutive items of its kind at once; if it throws, it gets each one alone.
 */
export type Handler<Kind extends ItemKind> =
  | { applyOne(push: Push, item: Item<Kind>): Promise<void> }
  | { applyRun(push: Push, items: Item<Kind>[]): Promise<void> };

export type Handlers = { [Kind in ItemKind]?: Handler<Kind> };
