import {
  ITEM_KINDS,
  keyOfItem,
  type Finding,
  type ItemKind,
  type KindRules,
  type Member,
} from '@cashier/core';
import type { FastifyBaseLogger } from 'fastify';
import { findBusiness, toBusiness } from '../business/records';
import { beginChange } from '../changes/change-counter';
import type { Push } from '../changes/push-context';
import { raiseChecks } from '../checks/raise';
import type { Db } from '../db/database';
import { rereadMember } from '../http/access';
import type { Clock } from '../http/services';
import { clockFindings } from './findings';
import { openItemOrder, type ItemOrder } from './item-order';
import { latestTimeOf, type CheckedItem } from './push-items';
import { keepCopies } from './recent-copies';
import type { Author, Copy, KeptCopy, Sealer } from './seals';

export interface Sender {
  caller: Member;
  clock: Clock;
  log: FastifyBaseLogger;
  sealer: Sealer;
  /** Only a device keeps sealed copies. */
  isDevice: boolean;
}

/** One transaction that takes in items: pushed, rescued or returned after a restore. */
export interface Intake extends Sender {
  /** The business in it is current. */
  push: Push;
  order: ItemOrder;
  /** The records that it has changed so far. */
  changed: Set<string>;
  /** Notes an item that was applied, and answers with its seal if it gets one. */
  accept(item: CheckedItem, author: Author, findings: Finding[]): string | undefined;
  followBusiness(): Promise<void>;
  finish(): Promise<void>;
}

export const rulesOf = (kind: ItemKind): KindRules<unknown> => ITEM_KINDS[kind];

export const keyOfCopy = ({
  kind,
  payload,
  author,
}: Pick<Copy, 'kind' | 'payload' | 'author'>): string =>
  keyOfItem(rulesOf(kind), { kind, payload, memberId: author.id });

export async function beginIntake(
  db: Db,
  sender: Sender,
  sentItems: readonly object[],
): Promise<Intake> {
  const { caller, clock, sealer, isDevice } = sender;
  const { businessId } = caller;
  const { lastOrder, ...change } = await beginChange(db, businessId);
  const member = await rereadMember(db, caller);
  const order = openItemOrder(db, change.business, lastOrder, clock());
  const now = order.isClockBehind ? latestTimeOf(sentItems, clock()) : clock();
  const raised: Finding[] = [];
  const kept: KeptCopy[] = [];

  const intake: Intake = {
    ...sender,
    push: { db, member, now, ...change },
    order,
    changed: new Set(),

    accept({ id, kind, createdAt, payload }, by, findings) {
      const { role, displayName, identity, shiftStart } = by;
      const author = { id: by.id, role, displayName, identity, shiftStart };
      const arrival = { author, receivedAt: now, order: order.next(createdAt), findings };
      const copy: Copy = { id, kind, createdAt, payload, ...arrival };
      const key = keyOfCopy(copy);
      intake.changed.add(key);
      raised.push(...findings);
      if (!isDevice) return undefined;
      const seal = sealer.seal(businessId, copy);
      kept.push({ id, key, order: copy.order, seal });
      return seal;
    },

    async followBusiness() {
      const row = await findBusiness(db, businessId);
      if (row) intake.push = { ...intake.push, business: toBusiness(row) };
    },

    async finish() {
      if (intake.changed.size > 0) raised.push(...clockFindings(order, clock()));
      await raiseChecks(db, businessId, raised);
      await keepCopies(intake.push, kept);
      await order.save();
    },
  };
  return intake;
}
