import { LIMITS } from '@cashier/core';
import { expect, test } from 'vitest';
import { english } from './en';
import { i18n } from './i18n';
import { indonesian } from './id';

function flatten(texts, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

/** The placeholders of each key. Indonesian has one plural form, so `_one` is left out. */
function placeholdersByKey(texts) {
  const entries = flatten(texts).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(
    entries.map(([key, text]) => {
      const names = [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name);
      // Core writes the limits into its English, and a translation is handed them.
      const given = names.filter((name) => !(key.startsWith('problems.') && name in LIMITS));
      return [key, [...new Set(given)].sort()];
    }),
  );
}

test('neither language lacks a key or a placeholder', () => {
  expect(placeholdersByKey(indonesian)).toEqual(placeholdersByKey(english));
});

test('every English plural has both of its forms', () => {
  const keys = flatten(english).map(([key]) => key);
  const stems = (suffix) =>
    keys
      .filter((key) => key.endsWith(suffix))
      .map((key) => key.slice(0, -suffix.length))
      .sort();
  expect(stems('_one')).toEqual(stems('_other'));
});

test('no text is empty', () => {
  const empty = [...flatten(english), ...flatten(indonesian)].filter(([, text]) => !text.trim());
  expect(empty).toEqual([]);
});

test.each([
  ['id', 'imports.apply', { count: 3000 }, 'Impor 3.000 produk'],
  ['en', 'stock.sheet.progress', { done: 1200, total: 3000 }, '1,200 of 3,000 counted'],
  ['en', 'imports.notes.row', { row: 1200 }, 'Row 1200'],
])('counts are grouped, and other numbers are not: %s %s', (lng, key, values, text) => {
  expect(i18n.t(key, { lng, ...values })).toBe(text);
});
