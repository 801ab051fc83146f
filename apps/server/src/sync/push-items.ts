import {
  can,
  instantField,
  isAllowedWhileReadOnly,
  isItemKind,
  ITEM_KINDS,
  onDayOfEntry,
  parseOrRefuse,
  permissionFor,
  pushItemSchema,
  RuleError,
  type ItemKind,
  type Payload,
} from '@cashier/core';
import { dayAt } from '../business/time-zone';
import { Refusal } from '../http/refusal';
import { HANDLERS } from './handlers';
import { overStandIns } from '../changes/yielding';
import type { Handler, Item, Push } from '../changes/push-context';

export interface CheckedItem extends Item<ItemKind> {
  kind: ItemKind;
  /** The time that it was sent with, which may lie in the future. */
  claimedAt: number;
  dateInDoubt: boolean;
}

/** Everything that can be judged without the database. */
export function checkItem({ business, member, now }: Push, sent: unknown): CheckedItem {
  const { id, kind, createdAt, dateInDoubt = false, payload } = parseOrRefuse(pushItemSchema, sent);
  if (!isItemKind(kind)) throw new RuleError('unknown_kind', 'kind');
  if (!can(member.role, permissionFor({ kind, payload, createdAt })))
    throw new Refusal('forbidden');
  if (business.deletionRequestedAt && !isAllowedWhileReadOnly(kind, payload)) {
    throw new Refusal('read_only');
  }
  const item = {
    id,
    kind,
    createdAt: Math.min(Date.parse(createdAt), now),
    claimedAt: Date.parse(createdAt),
    dateInDoubt,
    payload: parseOrRefuse(ITEM_KINDS[kind].payload, payload),
  };
  if (kind !== 'expense.save') return item;
  const days = {
    was: dayAt(item.claimedAt, business.timeZone),
    is: dayAt(item.createdAt, business.timeZone),
  };
  return { ...item, payload: onDayOfEntry(item.payload as Payload<'expense.save'>, days) };
}

export async function applyItems(
  push: Push,
  kind: ItemKind,
  items: Item<ItemKind>[],
): Promise<void> {
  const handler = HANDLERS[kind] as Handler<ItemKind>;
  const real = await overStandIns(push, kind, items);
  if ('applyRun' in handler) return handler.applyRun(push, real);
  for (const item of real) await handler.applyOne(push, item);
}

/** What stands in for a clock that cannot be believed: the latest time that the items give. */
export function latestTimeOf(sentItems: readonly object[], floor: number): number {
  const times = sentItems.map(
    (sent) => 'createdAt' in sent && instantField.safeParse(sent.createdAt).data,
  );
  return Math.max(floor, ...times.map((time) => (time ? Date.parse(time) : floor)));
}
