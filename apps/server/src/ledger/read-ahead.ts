import { sql } from 'kysely';
import type { Database } from '../db/database';
import { prepared } from '../db/prepared';

const MOVES_AT_A_TIME = 400;

/** Asks for a column of each row, so that its page is read. Answers how far that went. */
const touchSales = prepared((db, p: { businessId: string; productId: string; after: number }) =>
  db
    .selectFrom(
      db
        .selectFrom('stockMoves')
        .select(['businessId', 'createdAt', 'arrival', 'qty'])
        .where('businessId', '=', p.businessId)
        .where('productId', '=', p.productId)
        .where('createdAt', '>', p.after)
        .orderBy('createdAt')
        .limit(sql.lit(MOVES_AT_A_TIME))
        .as('move'),
    )
    .select(sql<number | null>`max("createdAt")`.as('last'))
    .select(
      sql`max("qty") + max((select "lineCount" from "sales" where "businessId" = "move"."businessId"
        and "createdAt" = "move"."createdAt" and "arrival" = "move"."arrival"))
      + max((select max("isBundle") from "saleLines"
        where "businessId" = "move"."businessId" and "arrival" = "move"."arrival"))`.as('touched'),
    ),
);

/**
 * A product's sales lie all over the file, and a year-old page is seldom in the system's cache.
 * This has another thread wait for the disk, a few slices ahead of the rework.
 */
export class ReadAhead {
  private readonly readTo = new Map<string, number>();
  private isReading = false;

  constructor(
    private readonly database: Database,
    private readonly businessId: string,
  ) {}

  follow(productId: string, from: number): void {
    const after = Math.max(from, this.readTo.get(productId) ?? from);
    if (this.isReading || after === Infinity) return;
    this.isReading = true;
    const { businessId } = this;
    void this.database
      .readAside((db) => touchSales(db, { businessId, productId, after }))
      // The rework meets the same fault, and reports it.
      .catch(() => [])
      .then(([read]) => {
        this.readTo.set(productId, read?.last ?? Infinity);
        this.isReading = false;
      });
  }
}
