import type { AttendanceStatus } from '@cashier/core';
import type { Flag } from '../db/values';

export interface AttendanceRow {
  businessId: string;
  id: string;
  memberId: string;
  date: string;
  status: AttendanceStatus;
  /** The shift that the clock-in was judged by. */
  shiftStart: string | null;
  clockIn: number | null;
  clockOut: number | null;
  offline: Flag;
  marked: Flag;
  photoKey: string | null;
  note: string | null;
  changeSeq: number;
}

/** What is expected of a member from one moment on, so that an edit does not rejudge the past. */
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
