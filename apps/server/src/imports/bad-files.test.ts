import { crc32, deflateRawSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { productsOf, sendList } from '../testing/imports';
import { startServer } from '../testing/server';
import { openShop } from '../testing/shop';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

/** A zip of one entry of zeros, which states the given size. */
function zipOfZeros(size, statedSize) {
  const zeros = Buffer.alloc(size);
  const packed = deflateRawSync(zeros);
  const facts = Buffer.alloc(26);
  facts.writeUInt16LE(8, 4);
  [crc32(zeros), packed.length, statedSize, 1].forEach((n, index) =>
    facts.writeUInt32LE(n, 10 + 4 * index),
  );
  const entry = Buffer.concat([Buffer.from('PK\x03\x04'), facts, Buffer.from('a'), packed]);
  const directory = Buffer.concat([
    Buffer.from('PK\x01\x02\0\0'),
    facts,
    Buffer.alloc(14),
    Buffer.from('a'),
  ]);
  const end = Buffer.from('PK\x05\x06\0\0\0\0\x01\0\x01\0'.padEnd(22, '\0'));
  end.writeUInt32LE(directory.length, 12);
  end.writeUInt32LE(entry.length, 16);
  return Buffer.concat([entry, directory, end]);
}

test.each([
  ['empty_sheet', () => '\n\n'],
  ['unclosed_quote', () => 'Name,Price\nTeh,1\n"Kopi,2\nGula,3'],
  ['unreadable_sheet', () => Buffer.from([1, 0, 2, 0, 3])],
  ['unreadable_sheet', () => zipOfZeros(100_000, 10)],
  ['import_too_large', () => zipOfZeros(10, 300e6)],
  ['import_too_large', () => Buffer.alloc(21 * 2 ** 20, 'a')],
  ['too_many_rows', () => `Name,Price\n${'a,1\n'.repeat(50_001)}`],
])('a bad file is refused as %s, and stores nothing', async (code, fileOf) => {
  const owner = await openShop(server);
  expect((await sendList(owner, fileOf())).body.error.code).toBe(code);
  expect(await productsOf(owner)).toEqual([]);
});

test('an unclosed quote is named by its row', async () => {
  const { body } = await sendList(
    await openShop(server),
    'List\nName,Price\nTeh,1\n"Kopi,2\nGula,3',
  );
  expect(body.error).toMatchObject({ code: 'unclosed_quote', values: { row: '4' } });
});
