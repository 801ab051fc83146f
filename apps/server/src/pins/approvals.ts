import { createHmac } from 'node:crypto';
import { approvalText, can, RuleError, type Approvable, type Approval } from '@cashier/core';
import { isSameSecret } from '../auth/secrets';
import { findMember } from '../business/records';
import type { Push } from '../changes/push-context';
import type { ApprovalRow } from './tables';

type Act = Pick<ApprovalRow, 'act' | 'createdAt' | 'saleId' | 'number' | 'amount'>;

function isProvedBy(key: string, record: Approvable, proof: string): boolean {
  return isSameSecret(createHmac('sha256', key).update(approvalText(record)).digest('hex'), proof);
}

/** Whether an active manager, enrolled on that device, has approved this very record. */
export async function isApproved(
  { db, business }: Push,
  record: Approvable,
  { by, deviceId, proof }: Approval,
): Promise<boolean> {
  const manager = await findMember(db, business.id, by);
  if (!manager?.active || !can(manager.role, 'voidSale')) return false;
  const enrolled = await db
    .selectFrom('enrolments')
    .select('key')
    .where((row) => row.and({ businessId: business.id, deviceId, memberId: by }))
    .execute();
  return enrolled.some(({ key }) => isProvedBy(key, record, proof));
}

export async function recordApproval(
  { db, business, member }: Push,
  recordId: string,
  { by, deviceId }: Approval,
  act: Act,
): Promise<void> {
  const who = { memberId: member.id, approvedBy: by, deviceId };
  await db
    .insertInto('approvals')
    .values({ businessId: business.id, id: `${act.act}/${recordId}`, ...act, ...who })
    .onConflict((taken) => taken.doNothing())
    .execute();
}

/** A repeat changes nothing, but it is sealed too, and a restore would apply it unchecked. */
export async function checkRepeat(
  push: Push,
  record: Approvable,
  approval: Approval | null | undefined,
): Promise<void> {
  if (push.isReturned || can(push.member.role, 'voidSale')) return;
  if (approval && (await isApproved(push, record, approval))) return;
  throw new RuleError('approval_refused', 'approval');
}

/** For a void or a refund, which a cashier can send only with an approval that holds. */
export async function takeApproval(
  push: Push,
  record: Approvable,
  approval: Approval | null | undefined,
  act: Act,
): Promise<void> {
  if (!approval) return;
  // What a restore lost was judged when it first arrived.
  if (push.isReturned || (await isApproved(push, record, approval))) {
    return recordApproval(push, record.id, approval, act);
  }
  if (!can(push.member.role, 'voidSale')) throw new RuleError('approval_refused', 'approval');
}
