import { CLOCK_SLACK_MS, isItemKind, ITEM_KINDS, keysNeededBy, parseOrRefuse } from '@cashier/core';
import { noteUnannouncedRestore } from '../backup/restores';
import { dropCheck, raiseChecks } from '../checks/raise';
import type { Db } from '../db/database';
import { explain } from '../http/errors';
import { acceptedAmong, noteAccepted } from './accepted-items';
import { factsOf } from './findings';
import { beginIntake, keyOfCopy, rulesOf, type Intake, type Sender } from './intake';
import { applyItems } from './push-items';
import { recentCopiesOf } from './recent-copies';
import { appliedTo, noteReturned, waitingAfter, waitingFor } from './returned-copies';
import type { Copy, KeptCopy } from './seals';
import { authorOrStandIn, makeStandIns } from './stand-ins';
import { wholeOrNot } from '../changes/whole-or-not';

type Opened = Copy & { seal: string };

const inOrder = (a: { order: number }, b: { order: number }): number => a.order - b.order;

/** A seal that does not open is damaged or forged, and is passed over. */
function openAll({ sealer, push }: Intake, copies: readonly { seal: string }[]): Opened[] {
  const opened = [...new Set(copies.map(({ seal }) => seal))].flatMap((seal) => {
    const copy = sealer.open(push.business.id, seal);
    return copy && isItemKind(copy.kind) ? { ...copy, seal } : [];
  });
  return opened.sort(inOrder);
}

/** Applies an item as its author, with the rights and at the time that it first arrived with. */
async function replay(intake: Intake, copy: Copy, isReturned: boolean): Promise<void> {
  const { id, kind, createdAt, author, receivedAt: now } = copy;
  const { role, shiftStart } = author;
  const member = { ...(await authorOrStandIn(intake.push, author)), role, shiftStart };
  const push = { ...intake.push, member, now, isReturned };
  const item = { id, createdAt, payload: parseOrRefuse(ITEM_KINDS[kind].payload, copy.payload) };
  if (rulesOf(kind).paid) await makeStandIns(push, item);
  await applyItems(push, kind, [item]);
}

/** A clock that was ahead or behind can number a lost item after one that was made since the restore. */
function wasOvertaken({ clock }: Intake, lost: Copy, pushed: Copy): boolean {
  const cameLater =
    pushed.receivedAt > lost.receivedAt || lost.receivedAt > clock() + CLOCK_SLACK_MS;
  return pushed.order <= lost.order && pushed.createdAt > lost.createdAt && cameLater;
}

/** Devices return in any order. So that the latest edit still stands, those after this go again. */
async function replayLater(intake: Intake, copy: Copy, recent: readonly KeptCopy[]): Promise<void> {
  const { db, business } = intake.push;
  const key = rulesOf(copy.kind).changes(copy.payload);
  if (!key) return;
  const returned = await appliedTo(db, business.id, key);
  const ofRecord = recent.filter((each) => each.key === key);
  const later = openAll(
    intake,
    [...returned, ...ofRecord].filter(({ order }) => order > copy.order),
  );
  const overtaking = openAll(intake, ofRecord).filter((each) => wasOvertaken(intake, copy, each));
  for (const each of [...later, ...overtaking]) {
    const isReturned = returned.some(({ id }) => id === each.id);
    await wholeOrNot(db, () => replay(intake, each, isReturned));
  }
}

/** False if it is refused. It then waits for the records that it needs, on the owner's list. */
async function bringBack(intake: Intake, copy: Opened): Promise<boolean> {
  const { db, business } = intake.push;
  const { id, kind, payload, createdAt: at, author, order, seal } = copy;
  const isIn = (await acceptedAmong(db, business.id, [id])).length > 0;
  const failure = isIn ? undefined : await wholeOrNot(db, () => replay(intake, copy, true));
  const kept = { id, key: keyOfCopy(copy), order, seal };
  intake.order.pass(order);
  if (failure) {
    const facts = {
      ...factsOf(copy, author.id),
      failure: explain(failure.error, intake.log).error,
    };
    await raiseChecks(db, business.id, [{ kind: 'notRestored', key: id, at, facts }]);
    await noteReturned(
      intake.push,
      kept,
      keysNeededBy(rulesOf(kind), { payload, memberId: author.id }),
    );
    return false;
  }
  await dropCheck(db, business.id, { kind: 'notRestored', key: id });
  await noteReturned(intake.push, kept, null);
  if (isIn) return false;
  await noteAccepted(intake.push, [copy]);
  await raiseChecks(db, business.id, copy.findings);
  return true;
}

/** Answers with the keys of the items that came back, one for each. */
async function bringAllBack(intake: Intake, copies: readonly Opened[]): Promise<string[]> {
  const { db, business } = intake.push;
  const recent = copies.length > 0 ? await recentCopiesOf(db, business.id) : [];
  const keys: string[] = [];
  for (const copy of copies) {
    if (!(await bringBack(intake, copy))) continue;
    await replayLater(intake, copy, recent);
    await intake.followBusiness();
    keys.push(keyOfCopy(copy));
  }
  return keys;
}

/** Tries again each returned copy that waits for a record which has now changed. */
export async function letWaitingIn(intake: Intake): Promise<void> {
  const { db, business } = intake.push;
  for (let keys: ReadonlySet<string> = intake.changed; keys.size > 0;) {
    const waiting = await waitingFor(db, business.id, keys);
    keys = new Set(await bringAllBack(intake, openAll(intake, waiting)));
  }
}

/** Applies the sealed copies that a device hands to a restored server, and counts those that were. */
export async function returnCopies(
  db: Db,
  sender: Sender,
  seals: readonly string[],
): Promise<number> {
  const intake = await beginIntake(db, sender, []);
  const copies = openAll(
    intake,
    seals.map((seal) => ({ seal })),
  );
  const ids = copies.map(({ id }) => id);
  const accepted = new Set(
    (await acceptedAmong(db, sender.caller.businessId, ids)).map(({ id }) => id),
  );
  const lost = copies.filter(({ id }) => !accepted.has(id));
  if (lost[0]) await noteUnannouncedRestore(intake.push, lost[0].receivedAt);
  const keys = await bringAllBack(intake, lost);
  // A cancel can make room for an item that does not name it, as for a second refund of a line.
  const undoing = lost.find(({ kind, payload }) => rulesOf(kind).undoes(payload));
  const later = undoing ? await waitingAfter(db, sender.caller.businessId, undoing.order) : [];
  keys.push(...(await bringAllBack(intake, openAll(intake, later))));
  for (const key of keys) intake.changed.add(key);
  await letWaitingIn(intake);
  await intake.finish();
  return keys.length;
}
