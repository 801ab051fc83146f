import { z } from 'zod';
import { can } from '../business/roles';
import { syncedTable } from '../changes/synced-table';
import type { LocalDate } from '../time/periods';

export const ATTENDANCE_STATUSES = ['present', 'late', 'absent', 'leave'] as const;

export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

const text = z.string();

/** One member's day, which `memberId` and `date` identify. */
export const attendanceSchema = z.object({
  id: text,
  memberId: text,
  date: text,
  status: z.enum(ATTENDANCE_STATUSES),
  clockIn: text.nullable(),
  clockOut: text.nullable(),
  offline: z.boolean(),
  /** A manager has marked it as leave or absence. */
  marked: z.boolean(),
  photoKey: text.nullable(),
  note: text.nullable(),
});

export type Attendance = z.infer<typeof attendanceSchema>;

export function attendanceKey(memberId: string, date: LocalDate): string {
  return `${memberId}/${date}`;
}

export const attendanceTable = syncedTable(attendanceSchema, {
  seenBy: 'seeShop',
  seesRow: ({ memberId }, { id, role }) => memberId === id || can(role, 'seeAllAttendance'),
  dayOf: ({ date }) => date,
  fields: {
    id: 'seeShop',
    memberId: 'seeShop',
    date: 'seeShop',
    status: 'seeShop',
    clockIn: 'seeShop',
    clockOut: 'seeShop',
    offline: 'seeShop',
    marked: 'seeShop',
    photoKey: 'seeShop',
    note: 'seeShop',
  },
});
