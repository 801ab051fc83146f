import type { ColorName } from '@/constants/theme';

// Charts as plain shapes, which the screen and the PDF each draw in their own way.

export type Shape = { color: ColorName } & (
  | { kind: 'rect'; x: number; y: number; width: number; height: number; radius: number }
  | { kind: 'arc'; path: string; thickness: number }
  | { kind: 'text'; x: number; y: number; text: string; anchor: 'start' | 'middle' | 'end' }
);

export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}

export const LABEL_SIZE = 11;
const LETTER_WIDTH = 6.6;
const BAR_HEIGHT = 8;
const RING_THICKNESS = 18;
const RING_GAP = 0.004;

const widest = (labels: readonly string[]): number =>
  Math.max(0, ...labels.map(({ length }) => length * LETTER_WIDTH));

/** Round values that take in zero and every one of `values`. */
export function axisTicks(values: readonly number[]): number[] {
  const low = Math.min(0, ...values);
  const high = Math.max(0, ...values);
  const rough = Math.max(1, (high - low) / 4);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((times) => times * power >= rough) ?? 10);
  const first = Math.floor(low / step);
  const last = Math.max(first + 1, Math.ceil(high / step));
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

export interface Column {
  label: string;
  /** Each is drawn over the one before it, as a part of it. */
  bars: { value: number; color: ColorName }[];
}

interface ColumnOptions {
  width: number;
  height: number;
  writeTick: (value: number) => string;
  marked?: number;
}

export function columnChart(
  columns: readonly Column[],
  { width, height, writeTick, marked }: ColumnOptions,
): Drawing & { columnAt: (x: number) => number } {
  const ticks = axisTicks(columns.flatMap(({ bars }) => bars.map(({ value }) => value)));
  const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
  const plot = { left: widest(ticks.map(writeTick)) + 12, top: 8, bottom: height - 22 };
  const slot = (width - plot.left) / columns.length;
  const barWidth = Math.min(36, slot * 0.7);
  const yOf = (value: number): number =>
    plot.bottom - ((value - low) / (high - low)) * (plot.bottom - plot.top);
  const labelWidth = widest(columns.map(({ label }) => label));
  const labelEvery = Math.ceil((labelWidth + 6) / slot);

  const grid = ticks.flatMap((tick): Shape[] => [
    {
      kind: 'rect',
      x: plot.left,
      y: yOf(tick),
      width: width - plot.left,
      height: 0.75,
      radius: 0,
      color: tick === 0 ? 'line-strong' : 'line',
    },
    {
      kind: 'text',
      x: plot.left - 6,
      y: yOf(tick) + 4,
      text: writeTick(tick),
      anchor: 'end',
      color: 'ink-faint',
    },
  ]);
  const mark: Shape[] =
    marked === undefined
      ? []
      : [
          {
            kind: 'rect',
            x: plot.left + marked * slot,
            y: 0,
            width: slot,
            height: plot.bottom + 4,
            radius: 4,
            color: 'primary-tint',
          },
        ];
  const drawn = columns.flatMap(({ label, bars }, index): Shape[] => {
    const middle = plot.left + (index + 0.5) * slot;
    const shapes = bars.map(({ value, color }): Shape => ({
      kind: 'rect',
      x: middle - barWidth / 2,
      y: yOf(Math.max(0, value)),
      width: barWidth,
      height: Math.abs(yOf(value) - yOf(0)),
      radius: Math.min(3, barWidth / 4),
      color,
    }));
    if (index % labelEvery !== 0 || middle + labelWidth / 2 > width + 2) return shapes;
    return [
      ...shapes,
      { kind: 'text', x: middle, y: height - 4, text: label, anchor: 'middle', color: 'ink-faint' },
    ];
  });

  return {
    width,
    height,
    shapes: [...mark, ...grid, ...drawn],
    columnAt: (x) => Math.max(0, Math.min(columns.length - 1, Math.floor((x - plot.left) / slot))),
  };
}

/** One bar of a ranking, as long as its share of the largest among `all`. A loss is red. */
export function rankBar(
  value: number,
  all: readonly number[],
  width: number,
  color: ColorName,
): Drawing {
  const longest = Math.max(...all.map(Math.abs));
  const track = {
    kind: 'rect',
    x: 0,
    y: 0,
    width,
    height: BAR_HEIGHT,
    radius: BAR_HEIGHT / 2,
  } as const;
  const length = value === 0 ? 0 : Math.max(BAR_HEIGHT / 2, (Math.abs(value) / longest) * width);
  return {
    width,
    height: BAR_HEIGHT,
    shapes: [
      { ...track, color: 'sunken' },
      { ...track, width: length, color: value < 0 ? 'bad' : color },
    ],
  };
}

/** A ring of shares, clockwise from the top. */
export function ringChart(
  parts: readonly { value: number; color: ColorName }[],
  size: number,
): Drawing {
  const radius = (size - RING_THICKNESS) / 2;
  const point = (turn: number): string => {
    const angle = turn * 2 * Math.PI;
    return `${(size / 2 + radius * Math.sin(angle)).toFixed(2)} ${(size / 2 - radius * Math.cos(angle)).toFixed(2)}`;
  };
  // In two halves, since one arc cannot end where it began.
  const arc = (from: number, to: number, color: ColorName): Shape => {
    const halves = [(from + to) / 2, to].map((turn) => `A${radius} ${radius} 0 0 1 ${point(turn)}`);
    return {
      kind: 'arc',
      path: `M${point(from)}${halves.join('')}`,
      thickness: RING_THICKNESS,
      color,
    };
  };

  const shown = parts.filter(({ value }) => value > 0);
  const whole = shown.reduce((sum, { value }) => sum + value, 0);
  let reached = 0;
  const shapes = shown.map(({ value, color }) => {
    const from = reached;
    reached += value / whole;
    const gap = shown.length > 1 ? Math.min(RING_GAP, value / whole / 4) : 0;
    return arc(from + gap, reached - gap, color);
  });
  return { width: size, height: size, shapes: whole > 0 ? shapes : [arc(0, 1, 'sunken')] };
}
