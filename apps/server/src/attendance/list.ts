import {
  blankDay,
  can,
  datesIn,
  groupBy,
  shiftDate,
  type Attendance,
  type LocalDate,
  type Membership,
  type Page,
  type Period,
} from '@cashier/core';
import { dayAt } from '../business/time-zone';
import type { Db } from '../db/database';
import { toAttendance } from './records';
import type { MemberTermsRow } from './tables';

const DAYS_PER_PAGE = 31;

interface Duty extends Period {
  memberId: string;
}

/** The finished days on any part of which a member was expected at work. `terms` is in time order. */
function dutiesOf(terms: MemberTermsRow[], timeZone: string, now: number): Duty[] {
  const yesterday = shiftDate(dayAt(now, timeZone), -1);
  return [...groupBy(terms, 'memberId').values()].flatMap((history) =>
    history.flatMap(({ memberId, since, expected }, index) => {
      const until = dayAt(history[index + 1]?.since ?? now, timeZone);
      const duty = { memberId, from: dayAt(since, timeZone), to: earlier(until, yesterday) };
      return expected && duty.from <= duty.to ? [duty] : [];
    }),
  );
}

function earlier(a: LocalDate, b: LocalDate): LocalDate {
  return a < b ? a : b;
}

function later(a: LocalDate, b: LocalDate): LocalDate {
  return a > b ? a : b;
}

/** Newest first, whole days to a page. `next` is the latest earlier day that has an entry. */
export async function listAttendance(
  db: Db,
  { business, member }: Membership,
  period: Period,
  now: number,
): Promise<Page<Attendance>> {
  const whose = can(member.role, 'seeAllAttendance') ? {} : { memberId: member.id };
  const visible = { businessId: business.id, ...whose };
  const records = db
    .selectFrom('attendance')
    .where((row) => row.and(visible))
    .where((row) => row('clockIn', 'is not', null).or('marked', '=', 1));
  const terms = await db
    .selectFrom('memberTerms')
    .selectAll()
    .where((row) => row.and(visible))
    .orderBy('since')
    .execute();
  const duties = dutiesOf(terms, business.timeZone, now);

  async function latestEntry(upTo: LocalDate): Promise<LocalDate | undefined> {
    const record = await records
      .select('date')
      .where('date', '<=', upTo)
      .orderBy('date', 'desc')
      .limit(1)
      .executeTakeFirst();
    const latest = duties
      .filter(({ from }) => from <= upTo)
      .map(({ to }) => earlier(to, upTo))
      .reduce(later, record?.date ?? '');
    return latest >= period.from ? latest : undefined;
  }

  const to = await latestEntry(period.to);
  if (!to) return { items: [], next: null };
  const from = later(period.from, shiftDate(to, 1 - DAYS_PER_PAGE));

  const absences = datesIn({ from, to }).flatMap((date) =>
    duties
      .filter((duty) => duty.from <= date && date <= duty.to)
      .map(({ memberId }) => blankDay(memberId, date)),
  );
  const stored = await records
    .selectAll()
    .where('date', '>=', from)
    .where('date', '<=', to)
    .execute();
  const days = new Map([...absences, ...stored.map(toAttendance)].map((day) => [day.id, day]));
  return {
    items: [...days.values()].sort(
      (a, b) => b.date.localeCompare(a.date) || a.memberId.localeCompare(b.memberId),
    ),
    next: (await latestEntry(shiftDate(from, -1))) ?? null,
  };
}
