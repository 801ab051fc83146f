import type { CheckKind, Finding } from '@cashier/core';
import type { Db } from '../db/database';
import { insertOrReplace } from '../db/upsert';

const writeChecks = insertOrReplace('checks', ['kind', 'key'], ['at', 'facts']);

/** Lists these for the owner. One raised again gets the new facts, and stays seen if it was. */
export function raiseChecks(
  db: Db,
  businessId: string,
  findings: readonly Finding[],
): Promise<void> {
  const rows = findings.map(({ kind, key, at, facts }) => {
    return [`${kind} ${key}`, { businessId, kind, key, at, facts: JSON.stringify(facts) }] as const;
  });
  return writeChecks(db, [...new Map(rows).values()]);
}

/** Takes an entry off the list, since what it pointed to has been put right. */
export async function dropCheck(
  db: Db,
  businessId: string,
  { kind, key }: { kind: CheckKind; key: string },
): Promise<void> {
  await db
    .deleteFrom('checks')
    .where('businessId', '=', businessId)
    .where('kind', '=', kind)
    .where('key', '=', key)
    .execute();
}
