import {
  can,
  idField,
  type Finding,
  type Member,
  type PushResult,
  type RescueItem,
  type Role,
} from '@cashier/core';
import type { Db } from '../db/database';
import { explain } from '../http/errors';
import { noteAccepted } from './accepted-items';
import { letWaitingIn } from './bring-back';
import { dateFindings, factsOf } from './findings';
import { beginIntake, rulesOf, type Intake, type Sender } from './intake';
import { earlierSeals } from './push';
import { applyItems, checkItem, type CheckedItem } from './push-items';
import { authorOrStandIn, makeStandIns } from './stand-ins';
import { wholeOrNot } from '../changes/whole-or-not';

type Sent = Pick<RescueItem, 'id' | 'seller' | 'names'>;

/** A sale gets its seller's checks, and a cashier's count must not outrank a manager's. */
function roleFor({ kind }: CheckedItem, author: Member, rescuer: Member): Role {
  const isTheirOwn =
    rulesOf(kind).paid || (kind === 'shift.close' && !can(author.role, 'manageShifts'));
  return isTheirOwn ? author.role : rescuer.role;
}

async function rescue(intake: Intake, sent: Sent): Promise<string | undefined> {
  const { id, displayName = '', identity = null } = sent.seller;
  const unknownSeller = { id, displayName, identity, role: 'cashier', shiftStart: null } as const;
  const item = checkItem(intake.push, sent);
  const author = await authorOrStandIn(intake.push, unknownSeller);
  const member = { ...author, role: roleFor(item, author, intake.push.member) };
  const push = { ...intake.push, member };
  if (rulesOf(item.kind).paid) await makeStandIns(push, item, sent.names);
  await applyItems(push, item.kind, [item]);
  await noteAccepted(push, [item]);
  const facts = { ...factsOf(item, member.id), rescuedBy: intake.push.member.id };
  const rescued: Finding = { kind: 'rescued', key: item.id, at: item.createdAt, facts };
  return intake.accept(item, member, [rescued, ...dateFindings(push, item)]);
}

/** Books what a manager could enter themself under its author's name, and lists it for the owner. */
export async function rescueItems(db: Db, sender: Sender, items: Sent[]): Promise<PushResult[]> {
  const intake = await beginIntake(db, sender, items);
  const results: PushResult[] = [];
  for (const sent of items) {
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
