import { z } from 'zod';
import {
  earlierItemKey,
  itemKind,
  keepsMeaning,
  noRecord,
  noRecords,
  type KindRules,
} from '../changes/kind';
import { dateField, idField, nameField, noteField } from '../input/fields';
import { attendanceKey } from './records';

const dayPayload = z.object({ memberId: idField, date: dateField });
const markPayload = dayPayload.extend({
  status: z.enum(['leave', 'absent']),
  note: noteField.optional(),
});

const itsClockIn = (_: unknown, memberId: string): string[] => [
  earlierItemKey('attendance.clock_in', memberId),
];

const markRules: KindRules<z.output<typeof dayPayload>> = {
  needs: 'markAttendance',
  changes: ({ memberId, date }) => attendanceKey(memberId, date),
  refersTo: noRecords,
  undoes: noRecord,
  redefines: keepsMeaning,
  paid: false,
  posts: [],
};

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
  'attendance.mark': itemKind(markPayload, markRules),
  'attendance.unmark': itemKind(dayPayload, markRules),
};
