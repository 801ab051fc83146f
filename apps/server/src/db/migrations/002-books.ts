import { sql, type Kysely, type SqlBool } from 'kysely';
import type { Engine } from '../database';
import { businessTable } from './business-table';
import { fixPlannerStatistics } from './planner-statistics';

const bigints = (...names: string[]): Record<string, 'bigint'> =>
  Object.fromEntries(names.map((name) => [name, 'bigint']));

const IN_TIME = ['createdAt', 'arrival'];

/** Every filter of a list has an index, so that a page costs the same on any length of history. */
const INDEXES: [table: string, name: string, columns: string[], where?: string][] = [
  ['categories', 'ByChange', ['changeSeq', 'id']],
  ['items', 'ByChange', ['kind', 'changeSeq', 'id']],
  ['recipeUses', 'ByProduct', ['productId']],
  ['stockLevels', 'ByChange', ['changeSeq', 'id']],
  ['stockMoves', 'ByProduct', ['productId', ...IN_TIME]],
  ['stockMoves', 'ByProductType', ['productId', 'type', ...IN_TIME], `"type" <> 'sale'`],
  ['stockMoves', 'ByType', ['type', ...IN_TIME], `"type" <> 'sale'`],
  ['stockMoves', 'ByTerm', ['term', ...IN_TIME], `"type" <> 'sale'`],
  ['stockMoves', 'ByRef', ['refId'], `"type" <> 'sale'`],
  ['stockMoves', 'WithDifference', IN_TIME, '"difference" <> 0'],
  ['sales', 'ByChange', ['changeSeq', 'id']],
  ['sales', 'ByMember', ['memberId', ...IN_TIME]],
  ['sales', 'ByMethod', ['paymentMethod', ...IN_TIME]],
  ['sales', 'ByPrefix', ['numberPrefix', ...IN_TIME]],
  ['sales', 'BySerial', ['numberSerial', ...IN_TIME]],
  ['sales', 'Voided', IN_TIME, '"voidedAt" is not null'],
  ['sales', 'VoidedByMember', ['memberId', ...IN_TIME], '"voidedAt" is not null'],
  ['sales', 'Discounted', IN_TIME, '"discount" <> 0'],
  ['sales', 'Taxed', IN_TIME, '"tax" <> 0'],
  ['saleLines', 'ByItem', ['itemId', ...IN_TIME]],
  ['expenses', 'ByChange', ['changeSeq', 'id']],
  ['expenses', 'ByDate', ['date', 'arrival']],
  ['expenses', 'ByCategory', ['categoryKey', 'date', 'arrival']],
];

async function createCatalog(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await businessTable(db, engine, 'categories', ['id'], {
    id: 'text',
    name: 'text',
    ...bigints('sortOrder', 'changeSeq'),
  });
  await businessTable(db, engine, 'items', ['id'], {
    id: 'text',
    kind: 'text',
    name: 'text',
    ...bigints('costedFrom', 'updatedAt', 'changeSeq'),
    fields: 'text',
  });
  await businessTable(db, engine, 'itemVersions', ['itemId', 'arrival'], {
    itemId: 'text',
    ...bigints('arrival', 'inForceFrom'),
    makeup: 'text',
  });
  await businessTable(db, engine, 'recipeUses', ['ingredientId', 'productId'], {
    ingredientId: 'text',
    productId: 'text',
  });
}

async function createStock(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await businessTable(db, engine, 'stockLevels', ['id'], {
    id: 'text',
    ...bigints('qty', 'avgCost', 'hasReceived', 'shownCost', 'changeSeq'),
    lastMoveAt: 'bigint?',
  });
  await businessTable(db, engine, 'stockMoves', IN_TIME, {
    ...bigints(...IN_TIME),
    id: 'text',
    productId: 'text',
    type: 'text',
    refId: 'text',
    memberId: 'text',
    reason: 'text?',
    countedQty: 'bigint?',
    unitCost: 'bigint?',
    totalCost: 'bigint?',
    term: 'text?',
    ...bigints('qty', 'startingCost', 'extraCost', 'cancelled'),
    ...bigints('qtyAfter', 'avgCostAfter', 'hasReceived', 'bookedValue', 'difference'),
  });
}

async function createTrade(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await businessTable(db, engine, 'sales', IN_TIME, {
    ...bigints(...IN_TIME),
    id: 'text',
    number: 'text',
    numberPrefix: 'text',
    numberSerial: 'text',
    memberId: 'text',
    paymentMethod: 'text',
    taxRatePct: 'double precision',
    ...bigints('subtotal', 'discount', 'tax', 'total', 'tendered', 'cogs', 'extraCost'),
    ...bigints('lineCount', 'receivedAt', 'changeSeq'),
    voidedAt: 'bigint?',
    voidedBy: 'text?',
    voidReason: 'text?',
  });
  await db.schema
    .createIndex('salesById')
    .unique()
    .on('sales')
    .columns(['businessId', 'id'])
    .execute();
  await businessTable(db, engine, 'saleLines', ['arrival', 'position'], {
    ...bigints('arrival', 'position', 'createdAt'),
    id: 'text',
    itemId: 'text',
    name: 'text',
    ...bigints('isBundle', 'isRepeat', 'qty', 'unitPrice', 'tierApplied', 'sales', 'lineCost'),
  });
  await businessTable(db, engine, 'expenses', ['id'], {
    id: 'text',
    date: 'text',
    category: 'text',
    categoryKey: 'text',
    note: 'text',
    memberId: 'text',
    ...bigints('arrival', 'amount', 'leftOut', 'deleted', 'changeSeq'),
  });
}

async function createRollups(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await businessTable(db, engine, 'books', [], {
    ...bigints('arrivals', 'lastEditAt', 'volume', 'voidedVolume'),
  });
  await businessTable(db, engine, 'takings', ['day', 'memberId', 'method'], {
    day: 'text',
    memberId: 'text',
    method: 'text',
    ...bigints('count', 'sales', 'discounts', 'tax', 'cogs', 'extraCosts'),
    ...bigints('voidedCount', 'voidedAmount'),
  });
  await businessTable(db, engine, 'stockFlows', ['day'], {
    day: 'text',
    ...bigints('purchases', 'production', 'sold', 'counts', 'differences', 'extraCosts'),
  });
  await businessTable(db, engine, 'itemTotals', ['itemId', 'day'], {
    itemId: 'text',
    day: 'text',
    ...bigints('qty', 'sales', 'cogs'),
  });
}

export async function up(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await createCatalog(db, engine);
  await createStock(db, engine);
  await createTrade(db, engine);
  await createRollups(db, engine);
  for (const [table, name, columns, where] of INDEXES) {
    const index = db.schema
      .createIndex(table + name)
      .on(table)
      .columns(['businessId', ...columns]);
    await (where ? index.where(sql.raw<SqlBool>(where)) : index).execute();
  }
  const indexed = new Set(INDEXES.map(([table]) => table));
  if (engine === 'sqlite') await fixPlannerStatistics(db, [...indexed]);
}
