import { idField, type Finding, type ItemKind, type Member, type PushResult } from '@cashier/core';
import type { FastifyBaseLogger } from 'fastify';
import { findBusiness, toBusiness } from '../business/records';
import { execute, type Db } from '../db/database';
import { isOutage } from '../db/outage';
import { rereadMember } from '../http/access';
import { explain } from '../http/errors';
import type { Clock } from '../http/services';
import { beginChange } from '../changes/change-counter';
import type { Push } from '../changes/push-context';
import { acceptedAmong, insertAccepted } from './accepted-items';
import { raiseChecks } from '../checks/raise';
import { clockFindings, dateFindings } from './findings';
import { openItemOrder } from './item-order';
import { applyItems, checkItem, latestTimeOf, type CheckedItem } from './push-items';

/** An item that passed its checks, and the answer that it gets unless its handler refuses. */
interface Waiting {
  item: CheckedItem;
  result: PushResult;
}

export interface PushOutcome {
  results: PushResult[];
  appliedKinds: Set<ItemKind>;
}

interface Sender {
  caller: Member;
  clock: Clock;
  log: FastifyBaseLogger;
}

/** Applies the items in order, each whole or not at all, in the caller's transaction. */
export async function applyPush(
  db: Db,
  { caller, clock, log }: Sender,
  sentItems: { id: string }[],
): Promise<PushOutcome> {
  const { businessId } = caller;
  const change = await beginChange(db, businessId);
  const member = await rereadMember(db, caller);
  const order = await openItemOrder(db, change.business, clock());
  const now = order.isClockBehind ? latestTimeOf(sentItems, clock()) : clock();
  let push: Push = { db, member, now, ...change };
  const findings: Finding[] = [];

  const ids = sentItems.map(({ id }) => idField.safeParse(id).data);
  const validIds = ids.filter((id) => id !== undefined);
  const accepted = new Set<string | undefined>(await acceptedAmong(db, businessId, validIds));
  const appliedKinds = new Set<ItemKind>();

  async function apply(run: Waiting[]): Promise<void> {
    const [first] = run;
    if (!first) return;
    const { kind } = first.item;
    const items = run.map(({ item }) => item);
    await execute(db, 'savepoint items');
    try {
      await applyItems(push, kind, items);
      await insertAccepted(
        db,
        items.map(({ id }) => ({ businessId, id })),
      );
    } catch (error) {
      if (isOutage(error)) throw error;
      await execute(db, 'rollback to items');
      await execute(db, 'release items');
      if (run.length === 1) Object.assign(first.result, explain(error, log));
      else for (const waiting of run) await apply([waiting]);
      return;
    }
    await execute(db, 'release items');
    for (const item of items) {
      accepted.add(item.id);
      order.next(item.createdAt);
      findings.push(...dateFindings(push, item));
    }
    appliedKinds.add(kind);
    if (kind === 'business.update') push = await withCurrentBusiness(push);
  }

  const results: PushResult[] = [];
  const run: Waiting[] = [];
  for (const [index, sent] of sentItems.entries()) {
    const result: PushResult = { id: sent.id, status: 200 };
    results.push(result);
    // A repeat within the push depends on how its first copy fares.
    if (run.some(({ item }) => item.id === ids[index])) await apply(run.splice(0));
    if (accepted.has(ids[index])) continue;
    let item: CheckedItem;
    try {
      item = checkItem(push, sent);
    } catch (error) {
      Object.assign(result, explain(error, log));
      continue;
    }
    if (item.kind !== run[0]?.item.kind || item.kind === 'business.update')
      await apply(run.splice(0));
    run.push({ item, result });
  }
  await apply(run);
  if (appliedKinds.size > 0) findings.push(...clockFindings(order, clock()));
  await raiseChecks(db, businessId, findings);
  await order.save();
  return { results, appliedKinds };
}

async function withCurrentBusiness(push: Push): Promise<Push> {
  const row = await findBusiness(push.db, push.business.id);
  return { ...push, business: row ? toBusiness(row) : push.business };
}
