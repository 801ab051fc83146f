import { expect, test } from 'vitest';
import { collectKeystrokes } from './keystrokes';
import { trackPresentations } from './presentations';

test('a code held in view counts once, and again after it was taken away', () => {
  const isNew = trackPresentations();
  const held = [0, 300, 1000, 2000, 3000].map((ms) => isNew('041234567891', ms));
  expect(held).toEqual([true, false, false, false, false]);
  expect(isNew('0041234567891', 3300)).toBe(false);
  expect(isNew('another', 3300)).toBe(true);
  expect(isNew('041234567891', 5000)).toBe(true);
});

test('a burst of keys that ends in Enter is a scan, and slow typing is not', () => {
  const press = collectKeystrokes();
  const type = (keys, start, pause) => keys.map((key, i) => press(key, start + i * pause)).pop();
  expect(type(['x'], 0, 0)).toBeUndefined();
  const scanned = { code: 'A12', isTooFastForHands: true };
  expect(type(['Shift', 'A', '1', '2', 'Enter'], 1000, 10)).toMatchObject(scanned);
  expect(type(['A', '1', '2', 'Tab'], 1050, 10)).toMatchObject(scanned);
  expect(type(['A', '1', '2', 'Enter'], 2000, 300)).toBeUndefined();
  expect(type(['5', '0', '0', 'Enter'], 4000, 110)).toMatchObject({ isTooFastForHands: false });
});
