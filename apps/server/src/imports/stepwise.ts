import { setImmediate } from 'node:timers/promises';
import type { Stepwise } from '@cashier/core';
import { TURN_MS } from '../db/giving-way';

export async function givingWay<Result>(work: Stepwise<Result>): Promise<Result> {
  let turnEnd = performance.now() + TURN_MS;
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) return step.value;
    if (performance.now() < turnEnd) continue;
    await setImmediate();
    turnEnd = performance.now() + TURN_MS;
  }
}
