// Hermes has no `Intl.PluralRules`, and without it i18next gives every language English's rules.
import 'intl-pluralrules';
import { formatQuantity, type Language, type Quantity } from '@cashier/core';
import { createInstance, type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './en';
import { indonesian } from './id';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const COUNTS = new Set(['count', 'done', 'total', 'left']);

/** Writes `3.000 produk` as every other figure is written, which a phone's `Intl` may not. */
const counts: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format: (value, _format, language, options) =>
    typeof value === 'number' && COUNTS.has(options?.interpolationkey)
      ? formatQuantity(value as Quantity, language as Language)
      : value,
};

export const i18n = createInstance();

void i18n
  .use(counts)
  .use(initReactI18next)
  .init({
    resources: { en: { translation: english }, id: { translation: indonesian } },
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React shows text as text. Whatever builds HTML escapes what it inserts.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
