import { expect, test } from 'vitest';
import { parseServerAddress } from './server-address';

test.each([
  [' HTTPS://Shop.Example.com/ ', 'https://shop.example.com'],
  ['shop.example.com/till/', 'https://shop.example.com/till'],
  ['192.168.1.20:8787', 'http://192.168.1.20:8787'],
  ['http://10.0.0.5', 'http://10.0.0.5'],
  ['localhost:8787', 'http://localhost:8787'],
  ['http://kasir.local:8787', 'http://kasir.local:8787'],
  ['http://[fd00::1]:8787', 'http://[fd00::1]:8787'],
])('%j is %s', (typed, address) => {
  expect(parseServerAddress(typed)).toBe(address);
});

test.each([
  ['  ', 'required'],
  ['two words', 'invalid_server_address'],
  ['ftp://shop.example.com', 'invalid_server_address'],
  ['http://192.168.1.20@shop.example.com', 'invalid_server_address'],
  ['http://shop.example.com', 'insecure_server_address'],
  ['http://192.168.1.20.example.com', 'insecure_server_address'],
  ['http://203.0.113.5', 'insecure_server_address'],
])('%j is refused as %s', (typed, code) => {
  expect(() => parseServerAddress(typed)).toThrow(
    expect.objectContaining({ code, field: 'serverAddress' }),
  );
});
