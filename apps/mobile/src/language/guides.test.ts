import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { english } from './en';
import { indonesian } from './id';

const textsOf = (strings: object | string): string[] =>
  typeof strings === 'string' ? [strings] : Object.values(strings).flatMap(textsOf);

test.each([
  ['guide.md', english],
  ['panduan.md', indonesian],
])('every label that %s names is in the app', (file, strings) => {
  const guide = readFileSync(new URL(`../../../../docs/${file}`, import.meta.url), 'utf8');
  const labels = [...guide.matchAll(/\*\*(.+?)\*\*/g)].map(([, label]) => label);
  const known = new Set(textsOf(strings));
  expect(labels.length).toBeGreaterThan(50);
  expect(labels.filter((label) => !known.has(label!))).toEqual([]);
});
