import type { AttendanceStatus } from '@cashier/core';
import type { Flag } from '../db/values';

export interface AttendanceRow {
  businessId: string;
  id: string;
  memberId: string;
  date: string;
  status: AttendanceStatus;
  clockIn: number | null;
  clockOut: number | null;
  offline: Flag;
  photoKey: string | null;
  note: string | null;
  changeSeq: number;
}

/** What was asked of a member from one moment on, so that an edit does not rejudge the past. */
export interface MemberTermsRow {
  businessId: string;
  memberId: string;
  since: number;
  expected: Flag;
  shiftStart: string | null;
}

export interface AttendanceTables {
  attendance: AttendanceRow;
  memberTerms: MemberTermsRow;
}
