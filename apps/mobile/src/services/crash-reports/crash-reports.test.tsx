import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';
import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { CrashBoundary } from '@/components/layout/crash-boundary';
import { startCrashReports } from '@/stores/crash-reports';
import { recordSale } from '@/stores/outbox';
import { setServerAddress } from '@/stores/session';
import { syncNow } from '@/stores/sync';
import { renderPart } from '@/testing/render';
import { aProduct, openTestShop } from '@/testing/test-shop';

let mockOnline = false;
jest.mock('@/services/platform/connection', () => ({ isOnline: () => mockOnline }));
jest.mock('expo-constants', () => ({
  expoConfig: jest.requireActual('../../../app.config').default,
}));
// The preset's fetch has no native part to call.
globalThis.fetch = runInThisContext('fetch');

const PRIVATE = /Kopi|Warung|Kasir|example\.com|73519/i;
const EVENT_FIELDS = [
  'dist',
  'environment',
  'event_id',
  'level',
  'platform',
  'release',
  'sdk',
  'tags',
  'timestamp',
];

/** Everything that reached Sentry's address: the URL, the headers and the envelope. */
const received: { raw: string; event: any }[] = [];

// It stands in for Sentry, and for a shop's server that refuses each item in private words.
const standIn = createServer(async (request, response) => {
  const body = await text(request);
  if (request.url!.startsWith('/api/1/envelope/')) {
    const raw = [request.url, ...request.rawHeaders, body].join('\n');
    const [, item, event, ...more] = body.split('\n').map((line) => JSON.parse(line));
    received.push({ raw, event: item.type === 'event' && more.length === 0 ? event : body });
    response.end('{}');
  } else if (request.url === '/sync/push') {
    const error = { code: 'unknown_product', message: 'No Kopi Susu at Warung Kopi' };
    const results = JSON.parse(body).items.map(({ id }) => ({ id, status: 422, error }));
    response.end(JSON.stringify({ results }));
  } else if (request.url === '/devices') {
    response.end('{"prefix":"A"}');
  } else {
    response.writeHead(500).end();
  }
});
let host: string;

async function sentEvents() {
  await Sentry.flush();
  const sent = received.splice(0);
  // Ids and times are random digits, which could spell the price by chance.
  for (const { raw } of sent)
    expect(raw.replace(/[\da-f]{32}|\d{10}\.\d+/g, '')).not.toMatch(PRIVATE);
  return sent.map(({ event }) => event);
}

beforeAll(async () => {
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
  host = `127.0.0.1:${(standIn.address() as any).port}`;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  // As in a release build: in development the SDK asks Metro about each stack.
  (globalThis as any).__DEV__ = false;
  ErrorUtils.setGlobalHandler(() => {});

  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  startCrashReports();
  expect(Sentry.getClient()).toBeUndefined();
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@${host}/1`;
  startCrashReports();
  (globalThis as any).__DEV__ = true;
});

afterAll(async () => {
  await Sentry.close();
  standIn.closeAllConnections();
  standIn.close();
});

test('an unhandled error is sent with its class and stack, and nothing that it quotes', async () => {
  Sentry.setUser({ email: 'owner@example.com' });
  Sentry.setExtra('cart', ['Kopi Susu']);
  Sentry.setTags({ shop: 'Warung Kopi', code: 'Kopi' });
  Sentry.addBreadcrumb({ type: 'http', data: { url: '/sales?number=73519' } });
  const error = new TypeError('No price for\nKopi 1/2 kg\n  at Warung (Kasir/Pagi:73519:1)', {
    cause: new Error('owner@example.com'),
  });
  await ErrorUtils.getGlobalHandler()(error, true);

  const [event, ...more] = await sentEvents();
  expect(more).toEqual([]);
  expect(Object.keys(event).sort()).toEqual([...EVENT_FIELDS, 'exception'].sort());
  expect(event).toMatchObject({ level: 'fatal', sdk: { settings: { infer_ip: 'never' } } });
  expect(event.tags).toEqual({ os: Platform.OS });
  // What `sentry.gradle` files the source maps under.
  const { version, android } = Constants.expoConfig!;
  expect([event.release, event.dist]).toEqual([
    `${android!.package}@${version}+${android!.versionCode}`,
    String(android!.versionCode),
  ]);
  expect(event.exception.values).toContainEqual({
    type: 'TypeError',
    mechanism: { type: 'onerror', handled: false },
    stacktrace: {
      frames: expect.arrayContaining([expect.objectContaining({ lineno: expect.any(Number) })]),
    },
  });
});

test.each([
  ['text', 'Kopi Susu for Kasir Pagi'],
  ['a record', { name: 'Kopi Susu', message: 'Warung', total: 73519 }],
  ['an error named after a product', Object.assign(new Error(), { name: 'Kopi Susu' })],
])('a screen that throws %s is reported without it', async (_, thrown) => {
  function Broken(): never {
    throw thrown;
  }
  await renderPart(
    <CrashBoundary>
      <Broken />
    </CrashBoundary>,
  );
  expect(await sentEvents()).toMatchObject([{ exception: { values: [{ type: 'Error' }] } }]);
});

test('a sale is reported at its fifth failure, by kind and code alone', async () => {
  const product = aProduct({ price: 73_519 });
  await setServerAddress(`http://${host}`);
  await openTestShop({ products: [product] });
  const line = { productId: product.id, name: product.name, qty: 1, unitPrice: 73_519 };
  const paid = { subtotal: 73_519, total: 73_519, tendered: 73_519, change: 0 };
  await recordSale({
    id: randomUUID(),
    lines: [{ id: randomUUID(), ...line, tierApplied: false }],
    ...{ ...paid, discount: 0, taxRatePct: 0, tax: 0, paymentMethod: 'cash' },
  });

  mockOnline = true;
  for (let attempt = 1; attempt <= 4; attempt++) await syncNow();
  expect(await sentEvents()).toEqual([]);
  await syncNow();
  await syncNow();

  const [event, ...more] = await sentEvents();
  expect(more).toEqual([]);
  expect(Object.keys(event).sort()).toEqual([...EVENT_FIELDS, 'fingerprint', 'message'].sort());
  expect(event.tags).toEqual({ os: Platform.OS, kind: 'sale.create', code: 'unknown_product' });
});
