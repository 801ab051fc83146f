import {
  approvalText,
  can,
  RuleError,
  type Approvable,
  type Approval,
  type Bill,
} from '@cashier/core';
import isEqual from 'fast-deep-equal';
import { create } from 'zustand';
import type { PinHolder } from '@/services/pins/pins';
import { device } from './device';
import { useCan } from './session';

export type { PinHolder };

export const { takeOver } = device;
export const { set: setPin, remove: removePin, approve } = device.pins;

const useHolders = create<{ all: PinHolder[] }>(() => ({ all: device.pins.holders() }));

function followHolders(): void {
  const all = device.pins.holders();
  if (!isEqual(all, useHolders.getState().all)) useHolders.setState({ all });
}
device.signIns.onChange(followHolders);
device.session.subscribe(followHolders);

export const usePinHolders = (): PinHolder[] => useHolders(({ all }) => all);

/** Whether the member may do it, by their role or with a manager's PIN on this device. */
export function useCanWithApproval(permission: 'voidSale' | 'changePrice'): boolean {
  const hasApprover = useHolders(({ all }) => all.some(({ approves }) => approves));
  return useCan(permission) || hasApprover;
}

interface Request {
  record: Approvable;
  /** What the manager is agreeing to. */
  message: string;
  answer(approval: Approval | null): void;
}

export const useApprovalRequest = create<{ open: Request | null }>(() => ({ open: null }));

/** Null if nobody gives one. A request still open is answered so, and a double tap acts once. */
export function askApproval(record: Approvable, message: string): Promise<Approval | null> {
  useApprovalRequest.getState().open?.answer(null);
  return new Promise((resolve) => {
    function answer(approval: Approval | null): void {
      useApprovalRequest.setState({ open: null });
      resolve(approval);
    }
    useApprovalRequest.setState({ open: { record, message, answer } });
  });
}

/** For a void or a refund: nothing from a manager, and from anyone else an approval or an error. */
export async function approvalIfNeeded(
  record: Approvable,
  message: string,
): Promise<Approval | undefined> {
  if (can(device.session.getState().member?.role ?? 'cashier', 'voidSale')) return undefined;
  const approval = await askApproval(record, message);
  if (!approval) throw new RuleError('approval_needed');
  return approval;
}

/** A cart gets a new id with each change, and so is approved as it stands. */
export function approvableOf({ saleId: id, subtotal, discount }: Bill): Approvable {
  return { kind: 'sale.create', id, subtotal, discount };
}

const approvedBills = new Map<string, Approval>();
const keyOf = (bill: Bill): string => approvalText(approvableOf(bill));

export const billApprovals = {
  get: (bill: Bill): Approval | undefined => approvedBills.get(keyOf(bill)),
  set: (bill: Bill, approval: Approval): void => void approvedBills.set(keyOf(bill), approval),
  delete: (bill: Bill): void => void approvedBills.delete(keyOf(bill)),
};
