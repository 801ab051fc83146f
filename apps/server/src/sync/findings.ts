import {
  ITEM_KINDS,
  type CheckFacts,
  type Finding,
  type ItemKind,
  type Payload,
} from '@cashier/core';
import { dayAt } from '../business/time-zone';
import type { Item, Push } from '../changes/push-context';
import { toIso } from '../db/values';
import type { ItemOrder } from './item-order';
import type { CheckedItem } from './push-items';

export function factsOf(
  { kind, payload }: Item<ItemKind> & { kind: ItemKind },
  memberId: string,
): CheckFacts<'dateUnknown'> {
  if ('saleId' in payload) return { itemKind: kind, memberId, saleId: payload.saleId };
  if (kind !== 'sale.create') return { itemKind: kind, memberId };
  const { id, number, total } = payload as Payload<typeof kind>;
  return { itemKind: kind, memberId, saleId: id, number, total };
}

/** Lists an item of the books whose device did not know the time, or named a later day. */
export function dateFindings({ business, member }: Push, item: CheckedItem): Finding[] {
  const { id, kind, createdAt, claimedAt, dateInDoubt } = item;
  const isMoved =
    claimedAt !== createdAt &&
    dayAt(claimedAt, business.timeZone) !== dayAt(createdAt, business.timeZone);
  if (!(dateInDoubt || isMoved) || ITEM_KINDS[kind].posts.length === 0) return [];
  return [{ kind: 'dateUnknown', key: id, at: createdAt, facts: factsOf(item, member.id) }];
}

export function clockFindings({ isClockBehind, latestAt }: ItemOrder, now: number): Finding[] {
  if (!isClockBehind) return [];
  const key = toIso(latestAt).slice(0, 10);
  return [{ kind: 'serverClock', key, at: latestAt, facts: { serverTime: toIso(now) } }];
}
