import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { tempStorage } from '../testing/storage';
import { execute } from './database';
import { SharedCommits } from './shared-commits';
import { openSqlite } from './sqlite';

async function jar() {
  const storage = await tempStorage('');
  const database = openSqlite(join(storage.dataDir, 'jar.sqlite'));
  onTestFinished(() => database.close().then(storage.remove));
  await execute(database.db, 'create table coins (name text unique)');
  const names = async (db) =>
    (await sql`select name from coins order by rowid`.execute(db)).rows.map(({ name }) => name);
  /** What each commit has left in the jar. */
  const commits = [];
  const shared = new SharedCommits(async (work) => {
    const result = await database.write(work);
    commits.push(await database.read(names));
    return result;
  });
  const add = (name, isLong = false) =>
    shared.write(async (db) => {
      await sql`insert into coins values (${name})`.execute(db);
      return name;
    }, isLong);
  return { commits, add };
}

// Or a slow machine could end a commit early.
const stopTheClock = () => {
  const now = vi.spyOn(performance, 'now').mockReturnValue(0);
  onTestFinished(() => now.mockRestore());
};

test('writes that arrive together share a commit, and none is answered before it', async () => {
  stopTheClock();
  const { commits, add } = await jar();
  const answers = ['a', 'b', 'c'].map((name) => add(name).then((got) => [got, commits.length]));
  expect(await Promise.all(answers)).toEqual([
    ['a', 1],
    ['b', 1],
    ['c', 1],
  ]);
  expect(commits).toEqual([['a', 'b', 'c']]);
});

test('one that fails takes no other with it, and none is stored twice', async () => {
  stopTheClock();
  const { commits, add } = await jar();
  const outcomes = await Promise.allSettled(['a', 'b', 'a', 'c'].map((name) => add(name)));
  expect(outcomes.map(({ value, reason }) => value ?? reason.code)).toEqual([
    'a',
    'b',
    'SQLITE_CONSTRAINT_UNIQUE',
    'c',
  ]);
  expect(commits.at(-1)).toEqual(['a', 'b', 'c']);
});

test('long work takes a short write along, and keeps none waiting', async () => {
  stopTheClock();
  const { commits, add } = await jar();
  await Promise.all([add('long', true), add('longer', true), add('sale')]);
  expect(commits).toEqual([
    ['long', 'sale'],
    ['long', 'sale', 'longer'],
  ]);
});
