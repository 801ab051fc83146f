import { checkIdOf, toCheck, type Business, type Check, type Finding } from '@cashier/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { prepared, preparedIn } from '../db/prepared';
import { itemFindings } from './item-findings';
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

async function workedFindings(db: Db, business: Business, now: number): Promise<Finding[]> {
  const findings = [
    ...(await itemFindings(db, business, now)),
    ...(await oddDeliveries(db, business.id, now)),
    ...(await restoreFindings(db, business.id)),
  ];
  const idOf = ({ kind, key }: Finding): string => checkIdOf(kind, key);
  const marks = await findMarks(db, findings.map(idOf), { businessId: business.id });
  const marked = new Set(marks.map(({ checkId }) => checkId));
  return findings.filter((finding) => !marked.has(idOf(finding)));
}

/** Every entry that the owner has not marked, in no order. */
export async function loadOpenChecks(db: Db, business: Business, now: number): Promise<Check[]> {
  const raised = await raisedFindings(db, business.id);
  return [...raised, ...(await workedFindings(db, business, now))].map(toCheck);
}
