import { randomUUID } from 'node:crypto';
import { sql, type Kysely } from 'kysely';
import type { Engine } from '../database';
import { businessTable } from './business-table';

type Db = Kysely<unknown>;

interface Placed {
  businessId: string;
  createdAt: number;
  arrival: number;
  memberId: string;
  productId: string;
}

/** The move that has its record's id. */
interface OwnMove extends Placed {
  id: string;
  type: 'stock_in' | 'adjust' | 'production';
  reason: string | null;
  qty: number;
  countedQty: number | null;
  unitCost: number | null;
  totalCost: number | null;
}

const PAGE = 1000;

function entryOf({ id, type, productId, reason, unitCost, totalCost, ...move }: OwnMove) {
  const qty = move.qty / 1e6;
  if (type === 'production') return { kind: 'stock.produce', payload: { id, productId, qty } };
  if (type === 'stock_in') {
    const cost = totalCost === null ? { unitCost } : { totalCost };
    return { kind: 'stock.in', payload: { id, productId, qty, ...cost } };
  }
  if (reason === null) return { kind: 'close', payload: { productId } };
  const countedQty = (move.countedQty ?? 0) / 1e6;
  return { kind: 'stock.adjust', payload: { id, productId, countedQty, reason } };
}

async function insertRecord(db: Db, at: Placed, id: string, kind: string, payload: object) {
  const values = [at.businessId, at.createdAt, at.arrival, id, kind, at.memberId, at.createdAt];
  await sql`insert into "stockRecords"
    ("businessId", "createdAt", "arrival", "id", "kind", "memberId", "enteredAt", "payload", "changeSeq")
    values (${sql.join([...values, JSON.stringify(payload)])}, 1)`.execute(db);
}

async function copyRecords(db: Db): Promise<void> {
  for (let after = ['', '']; ;) {
    const { rows } = await sql<OwnMove>`select * from "stockMoves"
      where "type" <> 'sale' and "id" = "refId" and ("businessId", "refId") > (${sql.join(after)})
      order by "businessId", "refId" limit ${sql.lit(PAGE)}`.execute(db);
    for (const move of rows) {
      const { kind, payload } = entryOf(move);
      await insertRecord(db, move, move.id, kind, payload);
      after = [move.businessId, move.id];
    }
    if (rows.length < PAGE) break;
  }
  await sql`update "stockRecords" set ("cancelledAt", "cancelledBy", "cancelReason") = (
    select "createdAt", "memberId", "reason" from "stockMoves"
    where "businessId" = "stockRecords"."businessId" and "refId" = "stockRecords"."id"
      and "type" <> 'sale' and "type" || '' = 'void' limit 1)`.execute(db);
}

/** Turning tracking off left no count where nothing had moved, but a late sale still can. */
async function addMissingCloses(db: Db): Promise<void> {
  const { rows } = await sql<Placed & { makeup: string }>`
    select "version".*, "itemId" as "productId", (select "id" from "members"
      where "businessId" = "version"."businessId" and "role" = 'owner') as "memberId"
    from "itemVersions" as "version" join "stockLevels" as "level"
      on "level"."businessId" = "version"."businessId" and "level"."id" = "itemId"
    where "lastMoveAt" is null order by "version"."businessId", "itemId", "arrival"`.execute(db);
  const isTracked = ({ makeup }: { makeup: string }) => makeup.includes('"trackStock":true');
  for (const [index, version] of rows.entries()) {
    const { businessId, productId } = version;
    const before = rows[index - 1];
    if (before?.businessId !== businessId || before.productId !== productId) continue;
    if (isTracked(before) && !isTracked(version)) {
      await insertRecord(db, version, randomUUID(), 'close', { productId });
    }
  }
}

const INDEXES = [
  ['ByChange', ['changeSeq', 'id']],
  ['ByKind', ['kind', 'createdAt', 'arrival']],
] as const;

/** Release 0.1.0 kept a delivery, a count or a batch only as its moves. */
export async function recordsFromMoves(db: Db, engine: Engine): Promise<void> {
  await businessTable(db, engine, 'stockRecords', ['createdAt', 'arrival'], {
    createdAt: 'bigint',
    arrival: 'bigint',
    id: 'text',
    kind: 'text',
    memberId: 'text',
    enteredAt: 'bigint',
    cancelledAt: 'bigint?',
    cancelledBy: 'text?',
    cancelReason: 'text?',
    replacedBy: 'text?',
    changeSeq: 'bigint',
    payload: 'text',
  });
  await sql`create unique index "stockRecordsById" on "stockRecords" ("businessId", "id")`.execute(
    db,
  );
  for (const [name, columns] of INDEXES) {
    const index = db.schema.createIndex(`stockRecords${name}`).on('stockRecords');
    await index.columns(['businessId', ...columns]).execute();
  }
  await sql`create index "stockRecordsByEntry"
    on "stockRecords" ("businessId", coalesce("cancelledAt", "enteredAt"))`.execute(db);
  await copyRecords(db);
  await addMissingCloses(db);
}
