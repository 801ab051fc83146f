import 'fake-indexeddb/auto';
import { describe, expect, test, vi } from 'vitest';
import { database } from '@/testing/android-database';
import { storage as phoneStorage } from './storage.ts';
import { storage as webStorage } from './storage.web';

vi.stubGlobal('navigator', {});

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-file-system', () => import('@/testing/file-system'));
vi.mock('@react-native-async-storage/async-storage', () => import('@/testing/android-database'));

describe.each([
  ['a phone', phoneStorage],
  ['the web', webStorage],
])('storage on %s', (_, storage) => {
  test('writes, lists by prefix and removes', async () => {
    await storage.write([
      ['a/1', '{"n":1}'],
      ['a/2', '{"n":2}'],
      ['ab', '{}'],
      ['a/1', null],
    ]);

    expect(await storage.entries('a/')).toEqual([['a/2', '{"n":2}']]);
    expect([await storage.keys('a/'), await storage.get('a/1')]).toEqual([['a/2'], null]);
    expect(await storage.entries('none/')).toEqual([]);
  });

  test('writes only over the value that is expected', async () => {
    expect(await storage.write([['counter', '1']], ['counter', null])).toBe(true);
    expect(await storage.write([['counter', '9']], ['counter', null])).toBe(false);
    expect(await storage.write([['counter', '2']], ['counter', '1'])).toBe(true);
    expect(await storage.get('counter')).toBe('2');
  });
});

test('a phone stops at the first write that fails', async () => {
  database.hasRoomFor = (key) => key !== 'too-large';
  const writing = phoneStorage.write([
    ['too-large', '{}'],
    ['after', '{}'],
  ]);

  await expect(writing).rejects.toThrow('full');
  expect(await phoneStorage.get('after')).toBeNull();
});

test('on the web, one of two racing writers wins, and other tabs hear of it', async () => {
  const otherTab = new BroadcastChannel('cashier-storage');
  const heard: string[] = [];
  otherTab.onmessage = ({ data }) => heard.push(...data);
  const writes = ['1', '2'].map((value) => webStorage.write([['race', value]], ['race', null]));

  expect(await Promise.all(writes)).toEqual([true, false]);
  await expect.poll(() => heard).toEqual(['race']);
  otherTab.close();
});
