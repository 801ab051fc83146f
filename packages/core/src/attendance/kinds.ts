import { z } from 'zod';
import { earlierItemKey, itemKind, keepsMeaning, noRecord, noRecords } from '../changes/kind';
import { dateField, idField, nameField, noteField } from '../input/fields';
import { attendanceKey } from './records';

const markPayload = z.object({
  memberId: idField,
  date: dateField,
  status: z.enum(['leave', 'absent']),
  note: noteField.optional(),
});

const itsClockIn = (_: unknown, memberId: string): string[] => [
  earlierItemKey('attendance.clock_in', memberId),
];

export const attendanceKinds = {
  'attendance.clock_in': itemKind(
    z.object({ offline: z.boolean(), photoKey: nameField.nullish() }),
    {
      needs: 'clockIn',
      changes: noRecord,
      refersTo: noRecords,
      undoes: noRecord,
      redefines: keepsMeaning,
      paid: false,
      posts: [],
    },
  ),
  'attendance.clock_out': itemKind(z.object({ offline: z.boolean() }), {
    needs: 'clockIn',
    changes: noRecord,
    refersTo: itsClockIn,
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: [],
  }),
  'attendance.photo': itemKind(z.object({ date: dateField, photoKey: nameField }), {
    needs: 'clockIn',
    changes: noRecord,
    refersTo: itsClockIn,
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: [],
  }),
  'attendance.mark': itemKind(markPayload, {
    needs: 'markAttendance',
    changes: ({ memberId, date }) => attendanceKey(memberId, date),
    refersTo: noRecords,
    undoes: noRecord,
    redefines: keepsMeaning,
    paid: false,
    posts: [],
  }),
};
