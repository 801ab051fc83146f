import {
  formatAmount,
  formatMoney,
  formatPercent,
  formatQuantity,
  localDateAt,
  wallClockAt,
  type Language,
  type LocalDate,
  type Money,
  type Period,
  type Quantity,
  type UtcOffsetMinutes,
} from '@cashier/core';
import { format as formatDate } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { enGB } from 'date-fns/locale/en-GB';
import { id } from 'date-fns/locale/id';

const LOCALES = { id, en: enGB };

const DATE_PATTERNS = {
  /** 6 Jan 2027 */
  medium: 'd MMM yyyy',
  /** 6 January 2027 */
  long: 'd MMMM yyyy',
  /** 6 Jan */
  short: 'd MMM',
  /** Wed, 6 Jan */
  weekday: 'EEE, d MMM',
  /** Wednesday, 6 January 2027 */
  full: 'EEEE, d MMMM yyyy',
  /** January 2027 */
  month: 'MMMM yyyy',
  /** Jan 2027 */
  mediumMonth: 'MMM yyyy',
  /** Jan 27 */
  shortMonth: 'MMM yy',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;
type Instant = string | number;

interface FormatSettings {
  language: Language;
  currency: string;
  utcOffsetMinutes: UtcOffsetMinutes;
}

export interface Format extends FormatSettings {
  money: (amount: Money) => string;
  /** Without the currency's symbol. */
  amount: (amount: Money) => string;
  quantity: (qty: Quantity, unit?: string) => string;
  count: (count: number) => string;
  percent: (percent: number) => string;
  date: (date: LocalDate, style?: DateStyle) => string;
  period: (period: Period) => string;
  /** The shop's day on which an instant falls. */
  dayOf: (instant: Instant) => LocalDate;
  /** From `HH:mm`. */
  clock: (time: string) => string;
  time: (instant: Instant) => string;
  dateTime: (instant: Instant, style?: DateStyle) => string;
}

/** Writes figures in the user's language, and instants by the shop's clock. */
export function createFormat(settings: FormatSettings): Format {
  const { language, currency, utcOffsetMinutes } = settings;
  const date: Format['date'] = (day, style = 'medium') =>
    formatDate(parseISO(day), DATE_PATTERNS[style], { locale: LOCALES[language] });
  const dayOf: Format['dayOf'] = (instant) => localDateAt(instant, utcOffsetMinutes);
  const clock: Format['clock'] = (text) => (language === 'id' ? text.replace(':', '.') : text);
  // Cut from the text: as a Date, an hour that the device's own zone skips would move.
  const time: Format['time'] = (instant) =>
    clock(wallClockAt(instant, utcOffsetMinutes).slice(11, 16));

  return {
    ...settings,
    date,
    dayOf,
    clock,
    time,
    money: (amount) => formatMoney(amount, currency, language),
    amount: (amount) => formatAmount(amount, currency, language),
    quantity: (qty, unit) => formatQuantity(qty, language) + (unit ? ` ${unit}` : ''),
    count: (count) => formatQuantity(count as Quantity, language),
    percent: (percent) => formatPercent(percent, language),
    dateTime: (instant, style) => `${date(dayOf(instant), style)}, ${time(instant)}`,
    period: ({ from, to }) => {
      if (from === to) return date(to);
      const isOneYear = from.slice(0, 4) === to.slice(0, 4);
      return `${date(from, isOneYear ? 'short' : 'medium')} – ${date(to)}`;
    },
  };
}
