import type { Money } from '@cashier/core';
import { sql, type RawBuilder } from 'kysely';

/** The sum of an SQL expression that is written in the source: 0 for no rows, on both engines. */
export function sumOf<Sum extends number = Money>(expression: string): RawBuilder<Sum> {
  return sql`cast(coalesce(sum(${sql.raw(expression)}), 0) as bigint)`;
}
