import { randomUUID } from 'node:crypto';
import type { Action } from './cafe';
import { pick, type Day, type Deed, type Till } from './day';
import { Purse, SAFE } from './purse';

export const FLOAT = 300_000;
const HOURS = 7;
/** Most counts are right. */
const DIFFERENCES = [0, 0, 0, 0, 0, 0, 0, -500, -2_000, -5_000, 1_000];

/** A cashier's shift from the hour `start`: the float, some ice, the count, and the takings put away. */
export function runDrawer(day: Day, by: Till, start: number, selling: readonly Deed[]): Deed[] {
  const id = day.shiftIds[by];
  const ice = { date: day.date, category: 'Es batu', amount: 15_000, paidFrom: 'cash' };
  const spent: Action = ['expense.save', { id: randomUUID(), shiftId: id, ...ice }];
  const sold = selling.filter(({ hour }) => hour >= start && hour < start + HOURS);
  const drawer = new Purse();
  drawer.follow([spent, ...sold.map(({ action }) => action)], day.date);

  const difference = pick(day, DIFFERENCES);
  const taken = drawer.held('cash') + difference;
  const [from, to] = taken > 0 ? ['cash', SAFE.id] : [SAFE.id, 'cash'];
  const toFloat = { id: randomUUID(), from, to, amount: Math.abs(taken) };
  const end = start + HOURS;
  return [
    { by, hour: start, action: ['shift.open', { id, float: FLOAT }] },
    { by, hour: start + 2, action: spent },
    { by, hour: end - 0.002, action: ['shift.close', { id, counted: FLOAT + taken }] },
    ...(taken === 0
      ? []
      : [{ by: 'manager', hour: end - 0.001, action: ['money.move', toFloat] } satisfies Deed]),
  ];
}
