import { idField, type Finding, type PushResult, type RescueItem } from '@cashier/core';
import type { Db } from '../db/database';
import { explain } from '../http/errors';
import { Refusal } from '../http/refusal';
import { noteAccepted } from './accepted-items';
import { letWaitingIn } from './bring-back';
import { dateFindings, factsOf } from './findings';
import { beginIntake, rulesOf, type Intake, type Sender } from './intake';
import { earlierSeals } from './push';
import { applyItems, checkItem } from './push-items';
import { authorOrStandIn, makeStandIns } from './stand-ins';
import { wholeOrNot } from '../changes/whole-or-not';

type Sent = Pick<RescueItem, 'id' | 'seller' | 'names'>;

async function rescue(intake: Intake, sent: Sent): Promise<string | undefined> {
  const { id, displayName = '', identity = null } = sent.seller;
  const unknownSeller = { id, displayName, identity, role: 'cashier', shiftStart: null } as const;
  const item = checkItem(intake.push, sent);
  if (!rulesOf(item.kind).paid) throw new Refusal('forbidden');
  const member = await authorOrStandIn(intake.push, unknownSeller);
  const push = { ...intake.push, member };
  await makeStandIns(push, item, sent.names);
  await applyItems(push, item.kind, [item]);
  await noteAccepted(push, [item]);
  const facts = { ...factsOf(item, member.id), rescuedBy: intake.push.member.id };
  const rescued: Finding = { kind: 'rescued', key: item.id, at: item.createdAt, facts };
  return intake.accept(item, member, [rescued, ...dateFindings(push, item)]);
}

/** Books paid sales under their sellers' names for a manager, and lists each for the owner. */
export async function rescueSales(db: Db, sender: Sender, sales: Sent[]): Promise<PushResult[]> {
  const intake = await beginIntake(db, sender, sales);
  const results: PushResult[] = [];
  for (const sent of sales) {
    const id = idField.safeParse(sent.id).data;
    const earlier = await earlierSeals(intake, [id]);
    const result: PushResult = { id: sent.id, status: 200, seal: earlier.get(id) };
    results.push(result);
    if (earlier.has(id)) continue;
    const failure = await wholeOrNot(
      db,
      async () => void (result.seal = await rescue(intake, sent)),
    );
    if (failure) Object.assign(result, explain(failure.error, sender.log));
  }
  await letWaitingIn(intake);
  await intake.finish();
  return results;
}
