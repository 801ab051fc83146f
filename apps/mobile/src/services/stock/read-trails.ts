import {
  localDateAt,
  shiftDate,
  type LocalDate,
  type StockMove,
  type UtcOffsetMinutes,
} from '@cashier/core';
import type { Api } from '../api/api';
import { readAllPages } from '../api/pages';
import { trailOfMoves, type Trails } from './past-moves';

function movesSince(api: Api, productId: string, from: LocalDate): Promise<StockMove[]> {
  return readAllPages((cursor) => api.stockMoves({ productId, from, without: 'sales', cursor }));
}

/** The days at whose start the stock must be known, for a change at these times. */
export function daysAround(
  times: readonly number[],
  utcOffsetMinutes: UtcOffsetMinutes,
): LocalDate[] {
  const days = times.flatMap((time) => [time, time + 1]);
  return [...new Set(days.map((time) => localDateAt(time, utcOffsetMinutes)))].sort();
}

/** Sales change no average, so only the last move before each of the days is read of them. */
export async function readTrails(
  api: Api,
  productIds: readonly string[],
  days: readonly LocalDate[],
): Promise<Trails> {
  const trails = productIds.map(async (productId) => {
    const [since, ...earlier] = await Promise.all([
      movesSince(api, productId, days[0] ?? ''),
      ...days.map(async (day) => {
        const { items } = await api.stockMoves({ productId, to: shiftDate(day, -1) });
        return items.slice(0, 1);
      }),
    ]);
    const moves = new Map([...earlier.flat(), ...since].map((move) => [move.id, move]));
    const lastOfDays = [...moves.values()].filter((move) => !since.includes(move));
    const newestFirst = [...lastOfDays, ...since].sort(
      (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
    );
    return [productId, trailOfMoves(newestFirst)] as const;
  });
  return new Map(await Promise.all(trails));
}
