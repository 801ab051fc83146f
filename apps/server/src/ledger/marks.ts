import { compareMoments, type Moment } from '@cashier/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { bulkInsert, prepared } from '../db/prepared';
import { findNextMove } from '../stock/move-store';
import { isUnchanged } from './ledgers';
import { momentOf, standing, type At } from './moments';
import type { MarkRow, MarkScope } from './tables';

const MOST_HELD = 32;
const FAR_MOVES = 500;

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
  firstRow(db, 'reworkMarks').select('itemId').where('businessId', '=', p.businessId),
);

/** Finds a row if the marked products have hundreds of later moves. */
export const findFarMove = prepared((db, p: { businessId: string }) =>
  db
    .selectFrom('reworkMarks as mark')
    .crossJoin('stockMoves as move')
    .select('move.arrival')
    .where('mark.businessId', '=', p.businessId)
    .whereRef('move.businessId', '=', 'mark.businessId')
    .whereRef('move.productId', '=', 'mark.itemId')
    .whereRef('move.createdAt', '>', 'mark.createdAt')
    .limit(sql.lit(1))
    .offset(sql.lit(FAR_MOVES)),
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

  /** Most marks are worked straight after they are added, and need never be stored. */
  private held: MarkRow[] | undefined;
  /** While marks are held: the first stored one, null for none, undefined until it is read. */
  private firstStored: Moment | null | undefined;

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
    const mark = { businessId: this.businessId, createdAt, arrival, scope, itemId };
    if (!this.held) await insertMarks(this.db, [mark]);
    else if (!this.held.some((other) => isUnchanged(other, mark))) this.held.push(mark);
    if (this.held && this.held.length > MOST_HELD) await this.storeHeld();
    this.mayHaveAny = true;
    this.earliestAdded = Math.min(this.earliestAdded, createdAt);
  }

  async follow(scope: MarkScope, itemId: string, { createdAt, arrival }: Moment): Promise<void> {
    const after = { businessId: this.businessId, productId: itemId, createdAt, arrival };
    const next = await nextRecord(this.db, after, scope);
    if (next) await this.add(next, scope, itemId);
  }

  /** `first` and `take` are for `work` alone. What it leaves is stored when it ends. */
  async holding(work: () => Promise<void>): Promise<void> {
    this.held = [];
    await work();
    await this.storeHeld();
    this.held = undefined;
  }

  async first(): Promise<Moment | undefined> {
    if (!this.mayHaveAny) return undefined;
    if (this.firstStored === undefined) {
      const [stored = null] = await findFirstMark(this.db, { businessId: this.businessId });
      this.firstStored = stored;
    }
    const [first] = [this.firstStored ?? [], this.held ?? []].flat().sort(compareMoments);
    this.mayHaveAny = first !== undefined;
    return first && momentOf(first);
  }

  /** Removes and answers all the marks of the first record. */
  async take(at: Moment): Promise<MarkRow[]> {
    const isHere = (mark: Moment): boolean => compareMoments(mark, at) === 0;
    const taken = this.held?.filter(isHere) ?? [];
    this.held = this.held?.filter((mark) => !isHere(mark));
    if (!this.firstStored || !isHere(this.firstStored)) return taken;
    this.firstStored = undefined;
    return [...taken, ...(await deleteMarks(this.db, { businessId: this.businessId, ...at }))];
  }

  private async storeHeld(): Promise<void> {
    this.firstStored = undefined;
    await insertMarks(this.db, this.held?.splice(0) ?? []);
  }
}
