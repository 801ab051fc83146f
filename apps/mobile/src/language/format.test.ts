import { expect, test } from 'vitest';
import { createFormat } from './format';

const jakarta = (language) => createFormat({ language, currency: 'IDR', utcOffsetMinutes: 420 });

test("an instant is shown by the shop's clock, in the user's language", () => {
  expect(jakarta('id').dateTime('2026-07-31T17:05:00Z')).toBe('1 Agt 2026, 00.05');
  expect(jakarta('en').dateTime('2026-07-31T16:59:00Z')).toBe('31 Jul 2026, 23:59');
});

test('a period names its first year only when that differs', () => {
  const { period } = jakarta('en');
  expect(period({ from: '2026-03-01', to: '2026-03-01' })).toBe('1 Mar 2026');
  expect(period({ from: '2026-03-01', to: '2026-03-07' })).toBe('1 Mar – 7 Mar 2026');
  expect(period({ from: '2025-12-29', to: '2026-01-04' })).toBe('29 Dec 2025 – 4 Jan 2026');
});
