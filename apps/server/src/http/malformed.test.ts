import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { checkBooks } from '../books/check';
import { seededRandom } from '../testing/bookkeeper';
import { holdChores, testServer } from '../testing/server';
import { newIdentity, PASSWORD, signUp } from '../testing/shop';
import { rowsOf, stockedShop } from '../testing/stocked-shop';
import { encodeCursor } from './cursor';

const TRIES = 30;
const ODD_TEXT = [
  '',
  ' ',
  '\0',
  'a\ud800',
  "'; --",
  '%',
  '__proto__',
  'x'.repeat(1001),
  '12.000',
  '2026-02-30',
  '0000-01-01',
  '1900-01-01',
  '2999-12-31',
  '1900-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59Z',
  randomUUID(),
];
const ODD_VALUES = [
  ...ODD_TEXT,
  undefined,
  null,
  true,
  0,
  -1,
  0.1234567,
  1e-7,
  1e9,
  1e13,
  2 ** 53,
  1e308,
  [],
  [null],
  [[]],
  {},
  { id: {} },
];

function spoiler(seed) {
  const random = seededRandom(seed);
  const pick = (list) => list[Math.floor(random() * list.length)];
  /** The value with one part of it, at any depth, replaced. */
  function spoil(value) {
    const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
    if (keys.length === 0 || random() < 0.1) return pick(ODD_VALUES);
    const key = pick(keys);
    return Object.assign(structuredClone(value), { [key]: spoil(value[key]) });
  }
  return { pick, spoil };
}

test('a spoilt item of any kind is stored whole or not at all', { timeout: 180_000 }, async () => {
  // The worker would change rows between two looks at them.
  holdChores();
  const server = await testServer();
  const { owner, payloads, books } = await stockedShop(server);
  const { spoil } = spoiler(1);
  const rows = () => rowsOf(server.database.db, owner.business.id);
  for (const [kind, payloadOf] of Object.entries(payloads)) {
    let item, before;
    for (let tries = 0; tries < TRIES; tries++) {
      item ??= owner.item(kind, await payloadOf(owner));
      before ??= await rows();
      const spoilt = tries % 5 ? { ...item, payload: spoil(item.payload) } : spoil(item);
      const reply = await owner.request('POST', '/sync/push', { items: [spoilt] });
      const status = reply.body.results?.[0].status ?? reply.status;
      expect([200, 422], JSON.stringify(spoilt)).toContain(status);
      if (status === 200) item = before = undefined;
      else expect(await rows(), JSON.stringify(spoilt)).toEqual(before);
    }
  }
  expect(await checkBooks(server.database, owner.business.id)).toEqual([]);
  await Promise.all([owner.pull(), books.report()]);
});

test('no route answers a spoilt request with a fault', { timeout: 180_000 }, async () => {
  const server = await testServer();
  const { owner, today } = await stockedShop(server);
  const newcomer = await signUp(server);
  const { pick, spoil } = spoiler(2);
  const { paths } = await owner.get('/openapi.json');
  const cursors = [
    ...ODD_VALUES,
    ...ODD_VALUES.map((odd) => [odd, 'a']),
    ...ODD_VALUES.map((odd) => [1, odd]),
  ].map((value) => encodeCursor(value ?? null));
  const oddText = () => encodeURIComponent(pick(ODD_TEXT).toWellFormed());
  const valid = () => ({
    ...{ identity: newIdentity(), password: PASSWORD + 'x', displayName: 'Kasir', role: 'cashier' },
    ...{
      name: 'Toko',
      type: 'retail',
      taxRatePct: 0,
      timeZone: 'UTC',
      id: randomUUID(),
      items: [],
    },
  });

  for (const [path, methods] of Object.entries(paths)) {
    for (const [method, { parameters = [], requestBody }] of Object.entries(methods)) {
      const fields = Object.keys(requestBody?.content['application/json'].schema.properties ?? {});
      const names = parameters.map(({ name }) => name);
      const caller = ['/business', '/business/join'].includes(path) ? newcomer : owner;
      for (let tries = 0; tries < (fields.length + names.length ? TRIES : 3); tries++) {
        const query = { from: today, to: today, on: today };
        if (tries % 2) query.cursor = query.since = pick(cursors);
        else query[pick(names)] = oddText();
        const url = `${path.replace(/{\w+}/, oddText)}?${Object.entries(query)
          .map((pair) => pair.join('='))
          .join('&')}`;
        const json = JSON.stringify(
          spoil(Object.fromEntries(fields.map((field) => [field, valid()[field] ?? 'X']))),
        );
        const body = method === 'get' ? undefined : tries % 10 ? json : json?.slice(0, -1);
        const reply = await caller.request(method.toUpperCase(), url, body, {
          'content-type': 'application/json',
        });
        const what = `${method} ${url} ${body}`;
        expect
          .soft([200, 201, 204, 401, 403, 404, 409, 413, 415, 422, 429], what)
          .toContain(reply.status);
        if (reply.status >= 400) expect.soft(reply.body.error?.code, what).toBeTypeOf('string');
      }
    }
  }
});
