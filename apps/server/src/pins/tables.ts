import type { ApprovedAct, Money } from '@cashier/core';

export interface ApprovalRow {
  businessId: string;
  /** The act and its record, since one sale can have two. */
  id: string;
  act: ApprovedAct;
  createdAt: number;
  saleId: string;
  number: string;
  amount: Money;
  memberId: string;
  approvedBy: string;
  deviceId: string;
}

export interface PinTables {
  /** The keys with which a device proves a manager's approvals. The PIN never leaves it. */
  enrolments: { businessId: string; deviceId: string; memberId: string; key: string };
  approvals: ApprovalRow;
}
