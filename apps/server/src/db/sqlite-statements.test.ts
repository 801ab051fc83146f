import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { execute } from './database';
import { withCachedStatements } from './sqlite-statements';

test('a cached statement follows a change of its table', async () => {
  const { db } = withCachedStatements(new Sqlite(':memory:'));
  const rows = async () => (await sql`select * from shelf`.execute(db)).rows;
  await execute(db, "create table shelf as select 'Gula' as name, 2 as qty");
  expect(await rows()).toEqual([{ name: 'Gula', qty: 2 }]);

  await execute(db, 'alter table shelf rename qty to packs');
  expect(await rows()).toEqual([{ name: 'Gula', packs: 2 }]);
  await execute(db, 'alter table shelf add note');
  expect(await rows()).toEqual([{ name: 'Gula', packs: 2, note: null }]);
  await db.destroy();
});
