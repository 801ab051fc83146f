import { expect, test } from 'vitest';
import { testServer } from '../testing/server';

test("HTTPS is demanded only of those who came by it, and the page may call only Sentry's origin", async () => {
  const server = await testServer({
    trustProxy: 'loopback',
    sentryDsn: 'https://key@crashes.example.com/1',
  });
  const headersFor = async (headers) =>
    (await server.send({ method: 'GET', url: '/health', headers })).headers;
  const plain = await headersFor({});
  expect(plain['strict-transport-security']).toBeUndefined();
  expect(plain['content-security-policy']).not.toContain('upgrade-insecure-requests');
  expect(plain['content-security-policy']).toContain(
    "connect-src 'self' blob: data: https://crashes.example.com;",
  );
  expect(plain['cache-control']).toBe('no-store');
  expect(
    (await headersFor({ 'x-forwarded-proto': 'https' }))['strict-transport-security'],
  ).toContain('max-age');
});
