import { compareMoments, type Moment } from '@cashier/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { bulkInsert, prepared } from '../db/prepared';
import { findNextMove } from '../stock/move-store';
import { standing, type At } from './moments';
import type { MarkRow, MarkScope } from './tables';

const firstRow = (
  db: Db,
  table: 'reworkMarks' | 'sales' | 'saleLines' | 'stockRecords' | 'stockMoves' | 'refunds',
) =>
  db
    .selectFrom(table as 'reworkMarks')
    .select(['createdAt', 'arrival'])
    .orderBy('createdAt')
    .orderBy('arrival')
    .limit(sql.lit(1));

const RECORD_TABLES = ['sales', 'stockRecords', 'stockMoves', 'refunds'] as const;

const findNextRecords = prepared((db, at: At) =>
  RECORD_TABLES.map((table) =>
    db.selectFrom(firstRow(db, table).where(standing('>', at)).as('next')).selectAll(),
  ).reduce((all, next) => all.unionAll(next)),
);

const findNextLine = prepared((db, at: At & { productId: string }) =>
  firstRow(db, 'saleLines').where(standing('>', at)).where('itemId', '=', at.productId),
);

export const findFirstMark = prepared((db, p: { businessId: string }) =>
  firstRow(db, 'reworkMarks').where('businessId', '=', p.businessId),
);

const deleteMarks = prepared((db, at: At) =>
  db.deleteFrom('reworkMarks').where(standing('=', at)).returningAll(),
);

const insertMarks = bulkInsert('reworkMarks', (insert) =>
  insert.onConflict((conflict) => conflict.doNothing()),
);

/** The first record after a moment that a scope takes in. */
export async function nextRecord(
  db: Db,
  after: At & { productId: string },
  scope: MarkScope,
): Promise<Moment | undefined> {
  const ofProduct = scope === 'item' ? [findNextMove, findNextLine] : [findNextMove];
  const found: Moment[] = [];
  for (const search of scope === 'all' ? [findNextRecords] : ofProduct) {
    found.push(...(await search(db, after)));
  }
  return found.sort(compareMoments)[0];
}

/** The durable list of the records that are still to be worked again, in order of time. */
export class Marks {
  /** False while there can be none, which spares a plain sale the query. */
  mayHaveAny: boolean;
  /** The time of the earliest one that was added here. */
  earliestAdded = Infinity;

  constructor(
    private readonly db: Db,
    private readonly businessId: string,
    hasStored: boolean,
  ) {
    this.mayHaveAny = hasStored;
  }

  async add(
    { createdAt, arrival }: Moment,
    scope: MarkScope = 'record',
    itemId = '',
  ): Promise<void> {
    await insertMarks(this.db, [
      { businessId: this.businessId, createdAt, arrival, scope, itemId },
    ]);
    this.mayHaveAny = true;
    this.earliestAdded = Math.min(this.earliestAdded, createdAt);
  }

  async follow(scope: MarkScope, itemId: string, { createdAt, arrival }: Moment): Promise<void> {
    const after = { businessId: this.businessId, productId: itemId, createdAt, arrival };
    const next = await nextRecord(this.db, after, scope);
    if (next) await this.add(next, scope, itemId);
  }

  async first(): Promise<Moment | undefined> {
    if (!this.mayHaveAny) return undefined;
    const [first] = await findFirstMark(this.db, { businessId: this.businessId });
    this.mayHaveAny = first !== undefined;
    return first;
  }

  /** Removes and answers all the marks of one record. */
  take({ createdAt, arrival }: Moment): Promise<MarkRow[]> {
    return deleteMarks(this.db, { businessId: this.businessId, createdAt, arrival });
  }
}
