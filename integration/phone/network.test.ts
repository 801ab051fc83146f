import { afterEach, expect, test, vi } from 'vitest';
import { sendTo } from '@/services/api/http';
import { createHttpApi } from '@/services/api/http-api';
import { checkConnection, isOnline, lookForServer } from '@/services/platform/connection';
import { FAKE_ADDRESS } from '../sync/support/fake-network';
import { shopWithPhone } from '../sync/support/shop';

vi.mock('expo-network', () => ({ getNetworkStateAsync: async () => ({ isConnected: false }) }));

const DAY = { from: '2026-03-01', to: '2026-03-01' } as never;
const PART = new TextEncoder().encode('date,total\n2026-03-01,1');
const OUR_HEADERS = { 'content-type': 'image/png', 'content-disposition': 'attachment' };

const apiAnswering = (response: () => object) =>
  createHttpApi(
    sendTo(FAKE_ADDRESS, { fetch: async () => response() as Response, isOnline: () => true }),
  );
const portal = () => new Response('<h1>Log in</h1>', { headers: { 'content-type': 'text/html' } });

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test("a Wi-Fi portal's page is no export, no photo and no confirmation", async () => {
  const api = apiAnswering(portal);
  const calls = [
    api.exportFile('sales.csv', DAY),
    api.photo('key'),
    api.signOut('token'),
    api.deleteAccount({ password: 'secret' }),
  ];

  expect(await Promise.allSettled(calls)).toMatchObject(
    calls.map(() => ({ reason: { reason: 'server' } })),
  );
});

// As in Expo's `NativeResponse.kt`, which marks a body as completed after its connection has failed.
test.each([
  [
    'while it is read',
    (stream: ReadableStreamDefaultController) => stream.error(new Error('EOF')),
    {},
  ],
  [
    'before it is read',
    (stream: ReadableStreamDefaultController) => stream.close(),
    { 'content-length': '900' },
  ],
])('a download that is cut off %s is not taken for the whole', async (_, pull, length) => {
  const api = apiAnswering(() => ({
    ok: true,
    headers: new Headers({ ...OUR_HEADERS, ...length }),
    arrayBuffer: async () => PART.buffer,
    body: new ReadableStream({ start: (stream) => stream.enqueue(PART), pull }),
  }));

  await expect(api.exportFile('sales.csv', DAY)).rejects.toMatchObject({ name: 'ApiError' });
  await expect(api.photo('key')).rejects.toMatchObject({ name: 'ApiError' });
});

test('a body that never ends, and ignores the abort, times out', async () => {
  vi.useFakeTimers();
  const api = apiAnswering(() => ({ ok: true, text: () => new Promise(() => undefined) }));
  const failed = vi.fn();
  api.pull(null).catch(failed);
  await vi.runAllTimersAsync();

  expect(failed.mock.calls).toMatchObject([[{ reason: 'timeout' }]]);
});

test('a phone that reports no connection is online while its own server answers', async () => {
  const { network } = (await shopWithPhone()).phone;
  async function isOnlineWith(fetch: unknown) {
    vi.stubGlobal('fetch', fetch);
    await checkConnection();
    await lookForServer(FAKE_ADDRESS);
    return isOnline();
  }

  expect(await isOnlineWith(network.fetch)).toBe(true);
  expect(await isOnlineWith(async () => portal())).toBe(false);
  network.offline = true;
  expect(await isOnlineWith(network.fetch)).toBe(false);
});
