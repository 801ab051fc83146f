import { toCheck, type Business, type Check, type Finding } from '@cashier/core';
import type { Db } from '../db/database';

async function raisedFindings(db: Db, businessId: string): Promise<Finding[]> {
  const rows = await db
    .selectFrom('checks')
    .select(['kind', 'key', 'at', 'facts'])
    .where('businessId', '=', businessId)
    .execute();
  return rows.map((row) => ({ ...row, facts: JSON.parse(row.facts) as unknown }) as Finding);
}

/** Every entry that the owner has not marked, in no order. */
export async function loadOpenChecks(db: Db, business: Business): Promise<Check[]> {
  const marks = await db
    .selectFrom('checkMarks')
    .select('checkId')
    .where('businessId', '=', business.id)
    .execute();
  const marked = new Set(marks.map(({ checkId }) => checkId));
  const findings = await raisedFindings(db, business.id);
  return findings.map(toCheck).filter(({ id }) => !marked.has(id));
}
