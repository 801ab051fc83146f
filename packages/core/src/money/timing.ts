import { compareText } from '../collections/compare-text';
import { localDateAt, type LocalDate } from '../time/periods';
import type { UtcOffsetMinutes } from '../time/utc-offset';
import type { Place } from './places';
import type { PlaceBalance } from './records';

export interface NearCount {
  id: string;
  countedAt: string;
}

/** The latest count of any of these places, if it was on this date or since. */
export function countNear(
  balances: readonly PlaceBalance[],
  places: readonly Place[],
  date: LocalDate,
  utcOffsetMinutes: UtcOffsetMinutes,
): NearCount | undefined {
  return balances
    .flatMap(({ id, countedAt }) =>
      places.includes(id) && countedAt && localDateAt(countedAt, utcOffsetMinutes) >= date
        ? [{ id, countedAt }]
        : [],
    )
    .sort((a, b) => compareText(a.countedAt, b.countedAt))
    .at(-1);
}
