import type { CreateIndexBuilder, Kysely } from 'kysely';
import type { Engine } from '../database';
import { businessTable, plainTable } from './business-table';

function index(db: Kysely<unknown>, table: string, columns: string[]): CreateIndexBuilder {
  return db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns);
}

async function createAccounts(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await plainTable(db, engine, 'settings', ['name'], { name: 'text', value: 'text' });
  await plainTable(db, engine, 'users', ['id'], {
    id: 'text',
    identity: 'text',
    displayName: 'text',
    passwordHash: 'text',
    recoveryHash: 'text',
  });
  await index(db, 'users', ['identity']).unique().execute();
  await plainTable(db, engine, 'sessions', ['id'], {
    id: 'text',
    userId: 'text',
    generation: 'bigint',
    expiresAt: 'bigint',
  });
  await index(db, 'sessions', ['userId']).execute();
  await plainTable(db, engine, 'attempts', ['key'], {
    key: 'text',
    count: 'bigint',
    expiresAt: 'bigint',
  });
}

async function createBusinesses(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await plainTable(db, engine, 'businesses', ['id'], {
    id: 'text',
    name: 'text',
    type: 'text',
    currency: 'text',
    taxRatePct: 'double precision',
    timeZone: 'text',
    receiptFooter: 'text',
    createdAt: 'bigint',
    deletionRequestedAt: 'bigint?',
    changeSeq: 'bigint',
    profileChangeSeq: 'bigint',
  });
  await businessTable(db, engine, 'members', ['id'], {
    id: 'text',
    userId: 'text?',
    identity: 'text?',
    displayName: 'text',
    role: 'text',
    active: 'bigint',
    shiftStart: 'text?',
    payNote: 'text',
    changeSeq: 'bigint',
  });
  await index(db, 'members', ['userId']).unique().execute();
  await businessTable(db, engine, 'invitations', ['identity'], {
    identity: 'text',
    codeHash: 'text',
    displayName: 'text',
    role: 'text',
    shiftStart: 'text?',
    payNote: 'text',
    expiresAt: 'bigint',
  });
  await index(db, 'invitations', ['identity']).execute();
}

async function createSync(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await businessTable(db, engine, 'acceptedItems', ['id'], { id: 'text' });
  await businessTable(db, engine, 'changeMarks', ['changeSeq'], {
    changeSeq: 'bigint',
    mark: 'bigint',
  });
  await businessTable(db, engine, 'devices', ['id'], {
    id: 'text',
    prefix: 'text',
    lastSyncAt: 'bigint',
    lastSoldAt: 'bigint?',
  });
  await index(db, 'devices', ['businessId', 'prefix']).unique().execute();
  await businessTable(
    db,
    engine,
    'photos',
    ['key'],
    {
      key: 'text',
      purpose: 'text',
      memberId: 'text',
      contentType: 'text',
      bytes: 'binary',
    },
    { rowid: true },
  );
}

async function createAttendance(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await businessTable(db, engine, 'attendance', ['memberId', 'date'], {
    id: 'text',
    memberId: 'text',
    date: 'text',
    status: 'text',
    shiftStart: 'text?',
    clockIn: 'bigint?',
    clockOut: 'bigint?',
    offline: 'bigint',
    photoKey: 'text?',
    note: 'text?',
    changeSeq: 'bigint',
  });
  await index(db, 'attendance', ['businessId', 'changeSeq', 'id']).execute();
  await index(db, 'attendance', ['businessId', 'date']).execute();
  await businessTable(db, engine, 'memberTerms', ['memberId', 'since'], {
    memberId: 'text',
    since: 'bigint',
    expected: 'bigint',
  });
}

export async function up(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await createAccounts(db, engine);
  await createBusinesses(db, engine);
  await createSync(db, engine);
  await createAttendance(db, engine);
}
