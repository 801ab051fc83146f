// Hermes has no `Intl.PluralRules`, and without it i18next gives every language English's rules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './en';
import { indonesian } from './id';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: english }, id: { translation: indonesian } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React shows text as text. Whatever builds HTML escapes what it inserts.
  interpolation: { escapeValue: false },
});
