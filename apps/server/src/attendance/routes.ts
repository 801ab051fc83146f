import { attendanceSchema, dateField, pageOf, periodListQuery } from '@cashier/core';
import { membershipOf } from '../http/access';
import { decodeCursor, encodeCursor } from '../http/cursor';
import type { App, Services } from '../http/services';
import { listAttendance } from './list';

export function attendanceRoutes(app: App, { database, clock }: Services): void {
  app.get(
    '/attendance',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Attendance by day, absences included',
        querystring: periodListQuery,
        response: { 200: pageOf(attendanceSchema) },
      },
    },
    async (request) => {
      const { from, to, cursor } = request.query;
      const resumeAt = cursor ? decodeCursor(dateField, cursor) : to;
      const period = { from, to: resumeAt < to ? resumeAt : to };
      const { items, next } = await database.read((db) =>
        listAttendance(db, membershipOf(request), period, clock()),
      );
      return { items, next: next && encodeCursor(next) };
    },
  );
}
