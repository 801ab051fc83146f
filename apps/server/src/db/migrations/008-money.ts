import { sql, type Kysely } from 'kysely';
import type { Engine } from '../database';
import { businessIndexes, type Index } from './business-indexes';
import { businessTable, type Columns } from './business-table';

const ADDED_COLUMNS = {
  businesses: {
    address: "text not null default ''",
    phone: "text not null default ''",
    finalTaxPct: 'double precision not null default 0',
    finalTaxThreshold: 'bigint not null default 500000000',
  },
  sales: { payments: 'text', customerId: 'text', dueDate: 'text' },
  expenses: {
    enteredAt: 'bigint',
    paidFrom: "text not null default 'owner'",
    dueDate: 'text',
    covers: 'text',
    months: 'bigint',
    equipment: 'bigint not null default 0',
    endedOn: 'text',
    lastPartOn: 'text',
  },
};

const MONEY_RECORD: Columns = {
  createdAt: 'bigint',
  arrival: 'bigint',
  enteredAt: 'bigint',
  memberId: 'text',
  replaces: 'text?',
  cancelledAt: 'bigint?',
  cancelledBy: 'text?',
  cancelReason: 'text?',
};

/** Each also has an id and the number of its last change. */
const PULLED_TABLES: Record<string, Columns> = {
  contacts: {
    name: 'text',
    phone: 'text',
    kind: 'text',
    archived: 'bigint',
    wasCustomer: 'bigint',
  },
  moneyAccounts: { name: 'text', method: 'text?', feePct: 'double precision', archived: 'bigint' },
  moneyMoves: {
    ...MONEY_RECORD,
    from: 'text',
    to: 'text',
    amount: 'bigint',
    fee: 'bigint',
    note: 'text',
    dueDate: 'text?',
  },
  moneyCounts: {
    ...MONEY_RECORD,
    accountId: 'text',
    counted: 'bigint',
    asLoss: 'bigint',
    difference: 'bigint',
    isFirst: 'bigint',
  },
  coversAnswers: { covers: 'text?' },
};

const IN_TIME = ['createdAt', 'arrival'];

/** Only a sale that is split between methods is in one of these. */
const PARTLY_PAID_BY = ['cash', 'card', 'transfer', 'ewallet', 'credit'].map((method): Index => [
  'sales',
  `PartlyBy_${method}`,
  IN_TIME,
  `"paymentMethod" <> '${method}' and "payments" like '%"method":"${method}"%'`,
]);

const INDEXES: Index[] = [
  ...Object.keys(PULLED_TABLES).map((table): Index => [table, 'ByChange', ['changeSeq', 'id']]),
  ['moneyMoves', 'ByTime', IN_TIME],
  ['moneyCounts', 'ByTime', IN_TIME],
  ['moneyCounts', 'ByAccount', ['accountId', ...IN_TIME]],
  ['sales', 'WithPayments', IN_TIME, '"payments" is not null'],
  ...PARTLY_PAID_BY,
  ['stockMoves', 'OutOfShortage', ['createdAt'], '"qtyAfter" >= 0 and "qtyAfter" < "qty"'],
  [
    'dayTotals',
    'ButCustomers',
    ['day', 'account', 'topic', 'billions', 'amount'],
    `substr("account", 1, 9) <> 'customer:'`,
  ],
  ['expenses', 'ByLastPart', ['lastPartOn'], '"lastPartOn" is not null'],
];

/** What an expense left out becomes part of it, and it then covers the extra costs. */
async function convertLeftOut(db: Kysely<unknown>): Promise<void> {
  await sql`update "expenses" set "amount" = "amount" + "leftOut", "covers" = 'extra'
    where "leftOut" > 0`.execute(db);
  await db.schema.alterTable('expenses').dropColumn('leftOut').execute();
  await sql`insert into "coversAnswers" ("businessId", "id", "covers", "changeSeq")
    select "businessId", "categoryKey", 'extra', max("changeSeq") from "expenses"
    where "covers" is not null and "deleted" = 0 group by "businessId", "categoryKey"`.execute(db);
}

export async function up(db: Kysely<unknown>, engine: Engine): Promise<void> {
  for (const [table, columns] of Object.entries(ADDED_COLUMNS)) {
    for (const [column, type] of Object.entries(columns)) {
      await sql`alter table ${sql.id(table)} add column ${sql.id(column)} ${sql.raw(type)}`.execute(
        db,
      );
    }
  }
  for (const [table, columns] of Object.entries(PULLED_TABLES)) {
    await businessTable(db, engine, table, ['id'], { id: 'text', ...columns, changeSeq: 'bigint' });
  }
  await businessTable(db, engine, 'dues', ['account', 'dueDate'], {
    account: 'text',
    dueDate: 'text',
    amount: 'bigint',
  });
  await businessIndexes(db, INDEXES);
  await convertLeftOut(db);
}
