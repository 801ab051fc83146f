// Writes this version's sample database and what the API answers from it, for `releases.test.ts`.
// Run with `npx tsx`. The files of a version that has been released must never change.
import { rm, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { version } from '../../../../package.json';
import { startServer } from './server';
import { stockedShop } from './stocked-shop';
import { tempStorage } from './storage';

const base = fileURLToPath(new URL(`releases/${version}`, import.meta.url));
const server = await startServer({ storage: await tempStorage('') });
const { owner, payloads, today, photoKey } = await stockedShop(server);
for (const [kind, payloadOf] of Object.entries(payloads)) {
  server.advance(1000);
  await owner.apply(kind as keyof typeof payloads, await payloadOf(owner));
}

const period = `from=2026-01-01&to=${today}`;
const answers: Record<string, unknown> = {};
for (const url of ['/sync/pull', '/stock-moves', `/reports?${period}`, `/attendance?${period}`]) {
  answers[url] = await owner.get(url);
}
const signIn = { identity: owner.session.user.identity, password: owner.password };
await writeFile(`${base}.json`, JSON.stringify({ now: server.now, signIn, photoKey, answers }));

const { db } = server.database;
await db.deleteFrom('settings').where('name', '=', 'signingSecret').execute();
await rm(`${base}.sqlite`, { force: true });
await sql`vacuum into ${`${base}.sqlite`}`.execute(db);
await server.close();
