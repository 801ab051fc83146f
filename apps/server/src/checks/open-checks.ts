import {
  checkIdOf,
  toCheck,
  type Business,
  type Check,
  type CheckKind,
  type Finding,
} from '@cashier/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { prepared, preparedIn } from '../db/prepared';
import { floatFindings } from '../shifts/findings';
import { belowCost, belowZero, withoutCost, type Finder } from './item-findings';
import { findMarks } from './marks';
import { restoreFindings } from './restore-findings';
import { oddDeliveries } from './odd-deliveries';

const findUnmarked = prepared((db, p: { businessId: string }) =>
  db
    .selectFrom('checks')
    .select(['kind', 'key', 'at', 'facts'])
    .where('businessId', '=', p.businessId)
    .where(
      sql<boolean>`not exists (select 1 from "checkMarks" where "businessId" = "checks"."businessId"
        and "checkId" = "checks"."kind" || '/' || "checks"."key")`,
    ),
);

const findSales = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db
    .selectFrom('sales')
    .select(['id', 'voidedAt'])
    .where('businessId', '=', p.businessId)
    .where('id', 'in', ids),
);

const saleIdOf = ({ facts }: Finding): string[] =>
  'saleId' in facts && facts.saleId ? [facts.saleId] : [];

/** A void puts a sale right, whatever was odd about it. */
async function raisedFindings(db: Db, businessId: string): Promise<Finding[]> {
  const findings = (await findUnmarked(db, { businessId })).map(
    (row) => ({ ...row, facts: JSON.parse(row.facts) as unknown }) as Finding,
  );
  const sales = await findSales(db, findings.flatMap(saleIdOf), { businessId });
  const voided = new Set(sales.filter(({ voidedAt }) => voidedAt !== null).map(({ id }) => id));
  return findings.filter((finding) => !saleIdOf(finding).some((id) => voided.has(id)));
}

/** The kinds that are worked out on reading. The others were raised when their record arrived. */
const FINDERS: [kind: CheckKind, find: Finder][] = [
  ['noCost', withoutCost],
  ['belowCost', belowCost],
  ['belowZero', belowZero],
  ['oddDelivery', oddDeliveries],
  ['oddFloat', (db, { id }, now) => floatFindings(db, id, now)],
  ['restored', (db, { id }) => restoreFindings(db, id)],
];

async function workedFindings(
  db: Db,
  business: Business,
  now: number,
  only?: CheckKind,
): Promise<Finding[]> {
  let findings: Finding[] = [];
  for (const [kind, find] of FINDERS) {
    if (only && kind !== only) continue;
    findings = findings.concat(await find(db, business, now));
  }
  const idOf = ({ kind, key }: Finding): string => checkIdOf(kind, key);
  const marks = await findMarks(db, findings.map(idOf), { businessId: business.id });
  const marked = new Set(marks.map(({ checkId }) => checkId));
  return findings.filter((finding) => !marked.has(idOf(finding)));
}

/** Every entry that the owner has not marked, or those of one kind, in no order. */
export async function loadOpenChecks(
  db: Db,
  business: Business,
  now: number,
  only?: CheckKind,
): Promise<Check[]> {
  const raised = await raisedFindings(db, business.id);
  return [...raised, ...(await workedFindings(db, business, now, only))]
    .filter(({ kind }) => !only || kind === only)
    .map(toCheck);
}
