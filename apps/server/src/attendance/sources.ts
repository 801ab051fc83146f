import { can } from '@cashier/core';
import { sql } from 'kysely';
import { recentRows, type PullSources } from '../changes/pull-source';
import { toAttendance } from './records';

export const attendanceSources = {
  async attendance(window) {
    const { member, recent } = window;
    const whose = can(member.role, 'seeAllAttendance') ? sql`true` : sql`"memberId" = ${member.id}`;
    const { rows, next } = await recentRows(
      window,
      'attendance',
      sql<boolean>`date >= ${recent.date} and ${whose}`,
    );
    return { records: rows.map(toAttendance), next };
  },
} satisfies PullSources;
