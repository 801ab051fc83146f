import { sql, type RawBuilder } from 'kysely';

/** The number of the business's change that is under way, for SQL that has no `Push` at hand. */
export function currentChange(businessId: string): RawBuilder<number> {
  return sql`(select "changeSeq" from "businesses" where "id" = ${businessId})`;
}
