import {
  bucketDays,
  currencyDigits,
  itemAmount,
  type Bucket,
  type CashFlow,
  type Grain,
  type ItemSales,
  type LocalDate,
  type MonthFigures,
  type PaymentMethod,
  type Quantity,
  type Report,
} from '@cashier/core';
import type { TFunction } from 'i18next';
import type { ColorName } from '@/constants/theme';
import type { Format } from '@/language/format';
import { columnChart, ringChart, type Column, type Drawing } from './geometry';

export interface Wording {
  t: TFunction;
  format: Format;
}

export const SERIES_COLORS = { sales: 'line-strong', grossProfit: 'primary' } as const;

export const FLOW_COLORS = { moneyIn: 'good', moneyOut: 'bad' } as const;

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

interface Timeline {
  grain: Grain;
  buckets: Bucket[];
}

/** The days that have not come yet are left out. */
export function timelineOf(report: Report, today: LocalDate): Timeline {
  return bucketDays(
    report.days.filter(({ date }) => date <= today),
    ['sales', 'cogs'],
  );
}

interface ChartSize {
  width: number;
  height: number;
  marked?: number;
}

function overTime<Step extends { from: LocalDate }>(
  { grain, buckets }: { grain: Grain; buckets: readonly Step[] },
  barsOf: (bucket: Step) => Column['bars'],
  size: ChartSize,
  wording: Wording,
): ReturnType<typeof columnChart> {
  const labelOf = (date: LocalDate): string => {
    if (grain === 'year') return date.slice(0, 4);
    return wording.format.date(date, grain === 'month' ? 'shortMonth' : 'short');
  };
  const columns = buckets.map((bucket) => ({ label: labelOf(bucket.from), bars: barsOf(bucket) }));
  return columnChart(columns, { ...size, writeTick: (tick) => shortAmount(tick, wording) });
}

const profitWithin = (sales: number, profit: number): Column['bars'] => [
  { value: sales, color: SERIES_COLORS.sales },
  { value: profit, color: profit < 0 ? 'bad' : SERIES_COLORS.grossProfit },
];

export function timelineChart(
  timeline: Timeline,
  size: ChartSize,
  wording: Wording,
): ReturnType<typeof columnChart> {
  const barsOf = (bucket: Bucket) => profitWithin(bucket.sales, itemAmount(bucket, 'grossProfit'));
  return overTime(timeline, barsOf, size, wording);
}

export function monthsChart(
  buckets: readonly MonthFigures[],
  size: ChartSize,
  wording: Wording,
): Drawing {
  return overTime(
    { grain: 'month', buckets },
    ({ sales, profit }) => profitWithin(sales, profit),
    size,
    wording,
  );
}

/** Money in above the line and money out below it. One day has no course to draw. */
export function cashChart(
  { days }: CashFlow,
  today: LocalDate,
  size: ChartSize,
  wording: Wording,
): Drawing | undefined {
  const steps = bucketDays(
    days.filter(({ date }) => date <= today),
    ['moneyIn', 'moneyOut'],
  );
  if (steps.buckets.length < 2) return undefined;
  return overTime(
    steps,
    ({ moneyIn, moneyOut }) => [
      { value: moneyIn, color: FLOW_COLORS.moneyIn },
      { value: -moneyOut, color: FLOW_COLORS.moneyOut },
    ],
    size,
    wording,
  );
}

export function paymentRing({ paymentBreakdown }: Report, size: number): Drawing {
  return ringChart(
    paymentBreakdown.map(({ method, amount }) => ({ value: amount, color: METHOD_COLORS[method] })),
    size,
  );
}
