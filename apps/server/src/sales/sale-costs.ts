import { RECENT_DAYS } from '@cashier/core';
import { milliseconds } from 'date-fns';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { isUnchanged } from '../ledger/ledgers';
import { standing, type At } from '../ledger/moments';
import type { SaleLineRow, SaleRow, StoredSale } from './tables';

/** Devices keep no older sale, with a day to spare for any time zone. */
const PULLED_MS = milliseconds({ days: RECENT_DAYS + 1 });

interface Stamp {
  db: Db;
  changeSeq: number;
  now: number;
}

export const findSaleAt = prepared((db, at: At) =>
  db.selectFrom('sales').selectAll().where(standing('=', at)),
);

const writeSaleCost = prepared((db, sale: SaleRow) =>
  db
    .updateTable('sales')
    .set({ costCorrection: sale.costCorrection, extraCost: sale.extraCost })
    .where(standing('=', sale)),
);

const writeLineCost = prepared((db, line: SaleLineRow) =>
  db
    .updateTable('saleLines')
    .set({ costCorrection: line.costCorrection })
    .where('businessId', '=', line.businessId)
    .where('arrival', '=', line.arrival)
    .where('position', '=', line.position),
);

const writeChangeSeq = prepared((db, p: At & { changeSeq: number }) =>
  db.updateTable('sales').set({ changeSeq: p.changeSeq }).where(standing('=', p)),
);

const findLatestSale = prepared((db, p: { businessId: string }) =>
  db
    .selectFrom('sales')
    .select('createdAt')
    .where('businessId', '=', p.businessId)
    .orderBy('createdAt', 'desc')
    .limit(sql.lit(1)),
);

const latestSales = new WeakMap<Stamp, number>();

/** The shop's own sales must say so too, since the server's clock may be days ahead. */
async function isTooOldToPull(stamp: Stamp, sale: At): Promise<boolean> {
  const keptUntil = sale.createdAt + PULLED_MS;
  if (keptUntil >= stamp.now) return false;
  const latest =
    latestSales.get(stamp) ?? (await findLatestSale(stamp.db, sale))[0]?.createdAt ?? keptUntil;
  latestSales.set(stamp, latest);
  return keptUntil < latest;
}

/** Has devices pull a sale again, if it is one that they keep. */
export async function stampSale(stamp: Stamp, sale: At): Promise<void> {
  const { db, changeSeq } = stamp;
  const { businessId, createdAt, arrival } = sale;
  if (await isTooOldToPull(stamp, sale)) return;
  await writeChangeSeq(db, { businessId, createdAt, arrival, changeSeq });
}

/** Stores a sale's corrections, and answers whether any had changed. */
export async function storeSaleCosts(
  stamp: Stamp,
  stored: StoredSale,
  { sale, lines }: StoredSale,
): Promise<boolean> {
  const changed = lines.filter((line, index) => !isUnchanged(stored.lines[index] ?? line, line));
  if (changed.length === 0 && isUnchanged(stored.sale, sale)) return false;
  for (const line of changed) await writeLineCost(stamp.db, line);
  await writeSaleCost(stamp.db, sale);
  await stampSale(stamp, sale);
  return true;
}
