import { isWholeMonth, yearOf, type Period, type Report } from '@cashier/core';
import type { TFunction } from 'i18next';
import type { Format } from '@/language/format';

export function periodName(period: Period, format: Format): string {
  const year = Number(period.from.slice(0, 4));
  if (period.from === yearOf(year).from && period.to === yearOf(year).to) return String(year);
  return isWholeMonth(period) ? format.date(period.from, 'month') : format.period(period);
}

/** One step of a longer period, which has said the year already. */
export function bucketName(bucket: Period, format: Format): string {
  return bucket.from === bucket.to
    ? format.date(bucket.from, 'weekday')
    : periodName(bucket, format);
}

/** The period that a report is compared with, which stops as far in as the report's own has come. */
export function previousName(
  { previous }: Report,
  { t, format }: { t: TFunction; format: Format },
): string {
  if (!previous.until) return periodName(previous, format);
  const period = format.period({ from: previous.from, to: format.dayOf(previous.until) });
  return t('reports.trend.until', { period, time: format.time(previous.until) });
}
