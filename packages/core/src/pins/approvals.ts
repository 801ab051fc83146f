import { z } from 'zod';
import { idField, moneyFigure, nameField } from '../input/fields';
import { percentOf, type Money } from '../numbers/money';

const APPROVED_ACTS = ['void', 'refund', 'price', 'discount'] as const;
export type ApprovedAct = (typeof APPROVED_ACTS)[number];

/** The record that a manager agrees to, with the figures that they are shown. */
export type Approvable = { id: string } & (
  | { kind: 'sale.void' }
  | { kind: 'sale.create'; subtotal: Money; discount: Money }
  | { kind: 'sale.refund'; saleId: string; amount: Money; method: string }
);

/** `proof` is the HMAC-SHA256, in hex, of `approvalText` under the key that `by` enrolled there. */
export const approvalField = z.object({ by: idField, deviceId: idField, proof: nameField });
export type Approval = z.infer<typeof approvalField>;

export function approvalText(record: Approvable): string {
  const named = `${record.kind} ${record.id}`;
  if (record.kind === 'sale.void') return named;
  return record.kind === 'sale.create'
    ? `${named} ${record.subtotal} ${record.discount}`
    : `${named} ${record.saleId} ${record.amount} ${record.method}`;
}

export const enrolmentBody = z.object({ deviceId: idField, key: idField });
export type Enrolment = z.infer<typeof enrolmentBody>;

export const claimsApproval = (payload: unknown): boolean =>
  Boolean((payload as { approval?: unknown } | null | undefined)?.approval);

export const listedApprovalSchema = z.object({
  id: z.string(),
  act: z.enum(APPROVED_ACTS),
  createdAt: z.string(),
  saleId: z.string(),
  number: z.string(),
  /** What was voided, given back, taken off, or charged otherwise. */
  amount: moneyFigure,
  memberId: z.string(),
  approvedBy: z.string(),
  deviceId: z.string(),
  devicePrefix: z.string().nullable(),
});
export type ListedApproval = z.infer<typeof listedApprovalSchema>;

/** The limit is rounded as a discount is, so one typed as the limit's percentage is within it. */
export function passesDiscountLimit(
  { subtotal, discount }: { subtotal: Money; discount: Money },
  limitPct: number | null,
): boolean {
  return limitPct !== null && discount > percentOf(subtotal, limitPct);
}
