import {
  isBelowCost,
  monthOf,
  multiplyMoney,
  previewOf,
  NO_MONEY,
  type Business,
  type Finding,
} from '@cashier/core';
import { dayAt } from '../business/time-zone';
import type { Db } from '../db/database';
import { loadItemFigures } from '../reports/item-sales';
import { loadStockBelowZero, withNames } from '../reports/stock-on-hand';

// Worked out from the books on each reading, so they go as soon as their cause is put right.
// The key of what can happen again has the month in it, so "seen" holds for that month alone.

const BEFORE_ANY_SALE = '1900-01-02';

export type Finder = (db: Db, business: Business, now: number) => Promise<Finding[]>;

export const withoutCost: Finder = async (db, business, at) => {
  const today = dayAt(at, business.timeZone);
  const items = await loadItemFigures(db, business, { from: BEFORE_ANY_SALE, to: today });
  return (
    await withNames(
      db,
      business.id,
      items.filter(({ uncosted }) => uncosted > 0),
    )
  ).map(({ id, name, uncosted: sales }) => {
    return { kind: 'noCost', key: id, at, facts: { itemId: id, name, sales } };
  });
};

export const belowCost: Finder = async (db, business, at) => {
  const today = dayAt(at, business.timeZone);
  const findings: Finding[] = [];
  for (const period of [monthOf(today), monthOf(today, -1)]) {
    const items = (await loadItemFigures(db, business, period)).filter(isBelowCost);
    for (const { id, name, qty, sales, cogs } of await withNames(db, business.id, items)) {
      const facts = { itemId: id, name, qty, sales, cogs, ...period };
      findings.push({ kind: 'belowCost', key: `${id}/${period.from}`, at, facts });
    }
  }
  return findings;
};

export const belowZero: Finder = async (db, business, at) => {
  const today = dayAt(at, business.timeZone);
  return (await loadStockBelowZero(db, business, today)).map(({ id, name, qty, avgCost }) => {
    const value = previewOf(() => multiplyMoney(avgCost, qty)) ?? NO_MONEY;
    const facts = { productId: id, name, qty, value };
    return { kind: 'belowZero', key: `${id}/${monthOf(today).from}`, at, facts };
  });
};
