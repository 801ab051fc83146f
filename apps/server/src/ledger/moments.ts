import type { Moment } from '@cashier/core';
import { sql, type RawBuilder } from 'kysely';
import { DAWN_OF_TIME, END_OF_TIME } from '../books/counters';

export const FIRST_MOMENT: Moment = { createdAt: DAWN_OF_TIME, arrival: 0 };
export const LAST_MOMENT: Moment = { createdAt: END_OF_TIME, arrival: 0 };

/** A business, and a moment in its books. */
export type At = Moment & { businessId: string };

export const momentOf = ({ createdAt, arrival }: Moment): Moment => ({ createdAt, arrival });

/** Arrivals are whole numbers, so nothing stands between the two. */
export const justBefore = ({ createdAt, arrival }: Moment): Moment => ({
  createdAt,
  arrival: arrival - 1,
});

/** A business's rows that stand before, at or after a moment, as one range of an index. */
export function standing(relation: '<' | '=' | '>', at: At): RawBuilder<boolean> {
  return sql`"businessId" = ${at.businessId}
    and ("createdAt", "arrival") ${sql.raw(relation)} (${at.createdAt}, ${at.arrival})`;
}
