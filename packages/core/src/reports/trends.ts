import { differenceInHours } from 'date-fns/differenceInHours';
import { groupBy } from '../collections/group-by';
import { sharePercent, subtractMoney, sumFigures, type Money } from '../numbers/money';
import type { LocalDate, Period } from '../time/periods';
import type { Report } from './schemas';

export type Grain = 'day' | 'week' | 'month' | 'year';

export interface Bucket extends Period {
  sales: Money;
  cogs: Money;
}

/** The change since `before`, or null where there was nothing to compare with. */
export function trendPercent(now: Money, before: Money): number | null {
  return sharePercent(subtractMoney(now, before), before);
}

function grainFor(dayCount: number): Grain {
  if (dayCount <= 45) return 'day';
  if (dayCount <= 140) return 'week';
  return dayCount <= 1100 ? 'month' : 'year';
}

/** Days in steps few enough to draw, with their amounts added up. A week is counted from the first day. */
export function bucketDays<Key extends string>(
  days: readonly ({ date: LocalDate } & Record<Key, Money>)[],
  amounts: readonly Key[],
): { grain: Grain; buckets: (Period & Record<Key, Money>)[] } {
  const grain = grainFor(days.length);
  const keyed = days.map((day, index) => {
    const { date } = day;
    const keys = {
      day: date,
      week: Math.floor(index / 7),
      month: date.slice(0, 7),
      year: date.slice(0, 4),
    };
    return { day, key: keys[grain] };
  });
  const buckets = [...groupBy(keyed, 'key').values()].map((group) => {
    const sums = amounts.map((name) => [name, sumFigures(...group.map(({ day }) => day[name]))]);
    const period = { from: group[0]?.day.date ?? '', to: group.at(-1)?.day.date ?? '' };
    return { ...period, ...(Object.fromEntries(sums) as Record<Key, Money>) };
  });
  return { grain, buckets };
}

/** The selling devices that had not synced for an hour when the report was read. */
export function silentDevices(report: Pick<Report, 'devices'>, readAt: number): Report['devices'] {
  return report.devices.filter(({ lastSyncAt }) => differenceInHours(readAt, lastSyncAt) >= 1);
}
