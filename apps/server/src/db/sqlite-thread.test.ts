import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { tempStorage } from '../testing/storage';
import { execute } from './database';
import { isOutage } from './outage';
import { openSqlite } from './sqlite';
import { SqliteThread } from './sqlite-thread';

async function folder() {
  const storage = await tempStorage('');
  onTestFinished(() => storage.remove());
  return storage.dataDir;
}

test('a reading aside keeps its snapshot, cannot write, and outlives a failure', async () => {
  const database = openSqlite(join(await folder(), 'shelf.sqlite'));
  const rows = async (db) => (await sql`select * from shelf`.execute(db)).rows;
  await execute(database.db, `create table shelf as select 'Gula' as [a "name"], 2 as qty`);

  const seen = await database.readAside(async (db) => {
    const before = await rows(db);
    await database.write((writer) => execute(writer, 'update shelf set qty = 1'));
    return [before, await rows(db)];
  });
  expect(seen).toEqual(Array(2).fill([{ 'a "name"': 'Gula', qty: 2 }]));
  await expect(database.readAside((db) => execute(db, 'delete from shelf'))).rejects.toMatchObject({
    code: 'SQLITE_READONLY',
  });
  expect(await database.readAside(rows)).toMatchObject([{ qty: 1 }]);
  await database.close();
});

test('a thread that cannot start fails its statements, and the next one tries again', async () => {
  const file = join(await folder(), 'late.sqlite');
  const thread = new SqliteThread(file, []);
  const outcomes = await Promise.allSettled([thread.run('select 1'), thread.run('select 2')]);
  expect(outcomes.map(({ reason }) => isOutage(reason))).toEqual([true, true]);

  await openSqlite(file).close();
  expect(await thread.run('select ? as sum', [3])).toEqual([{ sum: 3 }]);
  await thread.stop();
});
