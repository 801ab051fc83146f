import type { BusinessType, Invitation, Money, Role } from '@cashier/core';
import type { Flag } from '../db/values';

export interface BusinessRow {
  id: string;
  name: string;
  type: BusinessType;
  currency: string;
  taxRatePct: number;
  taxIncluded: Flag;
  servicePct: number;
  cashStep: Money;
  scaleLabel: string;
  useShifts: Flag;
  discountLimitPct: number | null;
  timeZone: string;
  receiptFooter: string;
  photoKey: string | null;
  address: string;
  phone: string;
  finalTaxPct: number;
  finalTaxThreshold: Money;
  createdAt: number;
  deletionRequestedAt: number | null;
  /** Counts the changes to anything in the business. */
  changeSeq: number;
  /** The change that last touched this record itself. */
  profileChangeSeq: number;
  /** The place of the latest outbox item in the order of all of them. */
  lastOrder?: number | null;
}

export interface MemberRow {
  businessId: string;
  id: string;
  userId: string | null;
  /** The account of one who has moved to another business, so that its deletion reaches here. */
  formerUserId: string | null;
  identity: string | null;
  displayName: string;
  role: Role;
  active: Flag;
  /** Shut out by a restore that could not tell whether they still work here. */
  unconfirmed: Flag;
  shiftStart: string | null;
  payNote: string;
  changeSeq: number;
}

export type Position = Pick<
  MemberRow,
  'businessId' | 'displayName' | 'role' | 'shiftStart' | 'payNote'
>;

export interface BusinessTables {
  businesses: BusinessRow;
  members: MemberRow;
  /** Hashed, so that it answers a device that knows the id, and is no trace of the business. */
  purgedBusinesses: { idHash: string };
  invitations: {
    businessId: string;
    identity: string;
    codeHash: string;
    displayName: string;
    role: Invitation['role'];
    shiftStart: string | null;
    payNote: string;
    expiresAt: number;
  };
}
