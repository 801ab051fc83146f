import { isWholeMonth, type Period } from '@cashier/core';
import type { Format } from '@/language/format';

export function periodName(period: Period, format: Format): string {
  return isWholeMonth(period) ? format.date(period.from, 'month') : format.period(period);
}

/** One step of a longer period, which has said the year already. */
export function bucketName(bucket: Period, format: Format): string {
  return bucket.from === bucket.to
    ? format.date(bucket.from, 'weekday')
    : periodName(bucket, format);
}
