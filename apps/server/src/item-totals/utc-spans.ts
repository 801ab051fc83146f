import { millisecondsInDay } from 'date-fns/constants';
import type { Span } from '../books/paging';

export const utcDay = (start: number): Span => ({ start, end: start + millisecondsInDay });

export function utcMonthAt(at: number): Span {
  const date = new Date(at);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth()];
  return { start: Date.UTC(year, month), end: Date.UTC(year, month + 1) };
}
