import { sumFigures, type Money } from '@cashier/core';
import { sql, type RawBuilder } from 'kysely';

// A total must take any number of records and be exact again when they are voided, which 64 bits
// cannot promise. So it is kept in two columns, and neither ever carries into the other.

const BILLION = 1_000_000_000;

export interface SplitAmount {
  billions: number;
  amount: number;
}

export function split(total: bigint): SplitAmount {
  const billions = total / BigInt(BILLION);
  return { billions: Number(billions), amount: Number(total - billions * BigInt(BILLION)) };
}

export function joined({ billions, amount }: SplitAmount): bigint {
  return BigInt(billions) * BigInt(BILLION) + BigInt(amount);
}

const whole = (billions: string, amount: string): RawBuilder<number> =>
  sql.raw(`cast(${billions} as double precision) * ${BILLION} + ${amount}`);

/** A row's total, and the sum of a group's. Each is exact up to 2^53, and near past that. */
export const rowTotal = whole('"billions"', '"amount"');
export const groupTotal = whole('coalesce(sum("billions"), 0)', 'coalesce(sum("amount"), 0)');

export function totalWhere(condition: RawBuilder<unknown>): RawBuilder<number> {
  return sql`coalesce(sum(${rowTotal}) filter (where ${condition}), 0)`;
}

export function asFigures<Row extends { amount: number }>(
  rows: Row[],
): (Row & { amount: Money })[] {
  for (const row of rows) row.amount = sumFigures(row.amount);
  return rows as (Row & { amount: Money })[];
}
