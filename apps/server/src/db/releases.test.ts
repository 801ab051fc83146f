import { copyFile, readdir, readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { checkBooks } from '../books/check';
import { bookkeeper } from '../testing/bookkeeper';
import { bodyOf, Client } from '../testing/client';
import { PNG } from '../testing/photos';
import { testServer } from '../testing/server';
import { tempStorage } from '../testing/storage';
import { sqliteFile } from './open';

const FOLDER = new URL('../testing/releases/', import.meta.url);
const databases = (await readdir(FOLDER)).filter((name) => name.endsWith('.sqlite'));

/** The moves of one record come in no promised order. */
function inOrder(url, answer) {
  if (url === '/stock-moves') answer.items.sort((a, b) => a.id.localeCompare(b.id));
  return answer;
}

test.each(databases)('the database %s opens whole, and takes a sale', async (name) => {
  const recorded = await readFile(new URL(name.replace('.sqlite', '.json'), FOLDER), 'utf8');
  const { now, signIn, photoKey, answers } = JSON.parse(recorded);
  const storage = await tempStorage('');
  await copyFile(new URL(name, FOLDER), sqliteFile(storage.dataDir));
  const server = await testServer({ storage });
  server.setTime(now);

  const session = bodyOf(await server.send({ method: 'POST', url: '/auth/sign-in', body: signIn }));
  const owner = new Client(server, session, signIn.password);
  // A cursor is opaque.
  delete answers['/sync/pull'].cursor;
  for (const [url, answer] of Object.entries(answers)) {
    expect(inOrder(url, await owner.get(url)), url).toMatchObject(inOrder(url, answer));
  }
  expect((await owner.request('GET', `/media/${photoKey}`)).bytes).toEqual(PNG);
  await bookkeeper(owner).sell([[answers['/sync/pull'].changes.products[0], 1]]);
  expect(await checkBooks(server.database, session.member.businessId)).toEqual([]);
});
