import { idField, type ItemKind, type PushResult } from '@cashier/core';
import type { Db } from '../db/database';
import { explain } from '../http/errors';
import { acceptedAmong, noteAccepted } from './accepted-items';
import { letWaitingIn } from './bring-back';
import { dateFindings } from './findings';
import { beginIntake, type Intake, type Sender } from './intake';
import { applyItems, checkItem, type CheckedItem } from './push-items';
import { copiesOf } from './recent-copies';
import { wholeOrNot } from '../changes/whole-or-not';

/** An item that passed its checks, and the answer that it gets unless its handler refuses. */
interface Waiting {
  item: CheckedItem;
  result: PushResult;
}

export interface PushOutcome {
  results: PushResult[];
  appliedKinds: Set<ItemKind>;
}

/** Which of these items were accepted before, each with its seal if there is one to give. */
export async function earlierSeals(
  { push: { db, business }, isDevice }: Intake,
  ids: readonly (string | undefined)[],
): Promise<Map<string | undefined, string | undefined>> {
  const validIds = ids.filter((id) => id !== undefined);
  const accepted = await acceptedAmong(db, business.id, validIds);
  const copies = isDevice ? await copiesOf(db, business.id, accepted) : [];
  return new Map([
    ...accepted.map(({ id }) => [id, undefined] as const),
    ...copies.map(({ id, seal }) => [id, seal] as const),
  ]);
}

/**
 * Applies the items in order, each whole or not at all, in the caller's transaction. With
 * `expectsNoRefusal` it sets no savepoints, and throws the first refusal that would need one.
 */
export async function applyPush(
  db: Db,
  sender: Sender,
  sentItems: { id: string }[],
  expectsNoRefusal: boolean,
): Promise<PushOutcome> {
  const intake = await beginIntake(db, sender, sentItems);
  const ids = sentItems.map(({ id }) => idField.safeParse(id).data);
  const accepted = await earlierSeals(intake, ids);
  const appliedKinds = new Set<ItemKind>();

  async function apply(run: Waiting[]): Promise<void> {
    const [first] = run;
    if (!first) return;
    const { push } = intake;
    const { kind } = first.item;
    const items = run.map(({ item }) => item);
    async function work(): Promise<undefined> {
      await applyItems(push, kind, items);
      await noteAccepted(push, items);
    }
    const failure = await (expectsNoRefusal ? work() : wholeOrNot(db, work));
    if (failure) {
      if (run.length === 1) Object.assign(first.result, explain(failure.error, sender.log));
      else for (const waiting of run) await apply([waiting]);
      return;
    }
    for (const { item, result } of run) {
      result.seal = intake.accept(item, push.member, dateFindings(push, item));
      accepted.set(item.id, result.seal);
    }
    appliedKinds.add(kind);
    if (kind === 'business.update') await intake.followBusiness();
  }

  const results: PushResult[] = [];
  const run: Waiting[] = [];
  for (const [index, sent] of sentItems.entries()) {
    const result: PushResult = { id: sent.id, status: 200 };
    results.push(result);
    // A repeat within the push depends on how its first copy fares.
    if (run.some(({ item }) => item.id === ids[index])) await apply(run.splice(0));
    if (accepted.has(ids[index])) {
      result.seal = accepted.get(ids[index]);
      continue;
    }
    let item: CheckedItem;
    try {
      item = checkItem(intake.push, sent);
    } catch (error) {
      Object.assign(result, explain(error, sender.log));
      continue;
    }
    if (item.kind !== run[0]?.item.kind || item.kind === 'business.update')
      await apply(run.splice(0));
    run.push({ item, result });
  }
  await apply(run);
  await letWaitingIn(intake);
  await intake.finish();
  return { results, appliedKinds };
}
