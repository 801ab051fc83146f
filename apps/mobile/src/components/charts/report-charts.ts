import {
  bucketDays,
  currencyDigits,
  itemAmount,
  type Bucket,
  type Grain,
  type ItemSales,
  type LocalDate,
  type PaymentMethod,
  type Quantity,
  type Report,
} from '@cashier/core';
import type { TFunction } from 'i18next';
import type { ColorName } from '@/constants/theme';
import type { Format } from '@/language/format';
import { columnChart, ringChart, type Drawing } from './geometry';

export interface Wording {
  t: TFunction;
  format: Format;
}

export const SERIES_COLORS = { sales: 'line-strong', grossProfit: 'primary' } as const;

export const METHOD_COLORS = {
  cash: 'good',
  card: 'primary',
  transfer: 'accent',
  ewallet: 'warn',
  credit: 'bad',
} as const satisfies Record<PaymentMethod, ColorName>;

export const RANKINGS = {
  qty: { list: 'bestSellers', color: 'accent', score: ({ qty }: ItemSales): number => qty },
  sales: { list: 'bestBySales', color: 'primary', score: ({ sales }: ItemSales): number => sales },
  grossProfit: {
    list: 'bestByProfit',
    color: 'good',
    score: (item: ItemSales): number => itemAmount(item, 'grossProfit'),
  },
} as const;

export type Ranking = keyof typeof RANKINGS;

const SCALES = [
  ['trillion', 1e12],
  ['billion', 1e9],
  ['million', 1e6],
  ['thousand', 1e3],
] as const;

/** `1,5 jt`: an axis's round amount, in major units. */
function shortAmount(amount: number, { t, format }: Wording): string {
  const major = amount / 10 ** currencyDigits(format.currency);
  const [scale, size] = SCALES.find(([, from]) => Math.abs(major) >= from) ?? [undefined, 1];
  const number = format.quantity((major / size) as Quantity);
  return scale ? t(`reports.scale.${scale}`, { number }) : number;
}

export interface Timeline {
  grain: Grain;
  buckets: Bucket[];
}

/** The days that have not come yet are left out. */
export function timelineOf(report: Report, today: LocalDate): Timeline {
  return bucketDays(report.days.filter(({ date }) => date <= today));
}

export function timelineChart(
  { grain, buckets }: Timeline,
  size: { width: number; height: number; marked?: number },
  wording: Wording,
): ReturnType<typeof columnChart> {
  const labelOf = (date: LocalDate): string => {
    if (grain === 'year') return date.slice(0, 4);
    return wording.format.date(date, grain === 'month' ? 'shortMonth' : 'short');
  };
  const columns = buckets.map((bucket) => {
    const profit = itemAmount(bucket, 'grossProfit');
    return {
      label: labelOf(bucket.from),
      bars: [
        { value: bucket.sales, color: SERIES_COLORS.sales },
        { value: profit, color: profit < 0 ? ('bad' as const) : SERIES_COLORS.grossProfit },
      ],
    };
  });
  return columnChart(columns, { ...size, writeTick: (tick) => shortAmount(tick, wording) });
}

export function paymentRing({ paymentBreakdown }: Report, size: number): Drawing {
  return ringChart(
    paymentBreakdown.map(({ method, amount }) => ({ value: amount, color: METHOD_COLORS[method] })),
    size,
  );
}
