import { isWholeMonth, type Period } from '@cashier/core';
import type { Format } from '@/language/format';

export function periodName(period: Period, format: Format): string {
  return isWholeMonth(period) ? format.date(period.from, 'month') : format.period(period);
}
