import { expect, it } from 'vitest';
import { axisTicks, columnChart, rankBar, ringChart, type Drawing } from './geometry';

const boxes = ({ shapes }: Drawing, color: string) =>
  shapes.flatMap((shape) => (shape.kind === 'rect' && shape.color === color ? [shape] : []));

it.each([
  [[2_750_000], [0, 1e6, 2e6, 3e6]],
  [
    [-30, 120],
    [-50, 0, 50, 100, 150],
  ],
  [[0], [0, 1]],
])('rules an axis for %j at round values', (values, ticks) => {
  expect(axisTicks(values)).toEqual(ticks);
});

it('draws columns to scale from one zero line, a loss hanging under it', () => {
  const columns = [100, 50, -25].map((value) => ({
    label: 'day',
    bars: [{ value, color: 'good' as const }],
  }));
  const chart = columnChart(columns, { width: 300, height: 180, writeTick: String });
  const [full, half, loss] = boxes(chart, 'good');
  expect(full.height).toBeCloseTo(half.height * 2);
  expect(full.height).toBeCloseTo(loss.height * 4);
  expect(full.y + full.height).toBeCloseTo(loss.y);
  expect([0, half.x, 300].map(chart.columnAt)).toEqual([0, 1, 2]);
});

it('draws a loss in a ranking red, and as long as it is large', () => {
  expect(boxes(rankBar(-50, [100, -50], 200, 'good'), 'bad')[0].width).toBe(100);
});

it('draws no broken shape when everything is zero', () => {
  const drawings = [
    columnChart([{ label: 'day', bars: [{ value: 0, color: 'good' }] }], {
      width: 300,
      height: 180,
      writeTick: String,
    }),
    rankBar(0, [0], 200, 'good'),
    ringChart([{ value: 0, color: 'good' }], 100),
  ];
  expect(JSON.stringify(drawings)).not.toMatch(/null|NaN/);
});
