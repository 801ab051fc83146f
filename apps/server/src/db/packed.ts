import { sql, type RawBuilder } from 'kysely';

// "The newest row of each item" is one seek for each when it is a scalar subquery, on both engines.
// As a join it takes two, and PostgreSQL may plan it as a scan. A scalar subquery gives only one
// value, so a row's integers travel as text.

export function packed(...columns: string[]): RawBuilder<string> {
  return sql`${sql.join(columns.map(sql.ref), sql` || ' ' || `)}`;
}

export function unpacked(text: string | null): number[] {
  return text === null ? [] : text.split(' ').map(Number);
}
