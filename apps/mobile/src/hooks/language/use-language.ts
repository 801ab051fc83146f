import type { Language } from '@cashier/core';
import type { TFunction } from 'i18next';
import memoizeOne from 'memoize-one';
import { i18n } from '@/language/i18n';
import { useFormat } from './use-format';

export const useLanguage = (): Language => useFormat().language;

const MOST_REMEMBERED = 1000;

const rememberingT = memoizeOne((language: Language): TFunction => {
  const translate = i18n.getFixedT(language) as (key: string, values?: object) => string;
  const texts = new Map<string, string>();
  return ((key: string, values?: object): string => {
    const asked = values ? key + JSON.stringify(values) : key;
    const text = texts.get(asked) ?? translate(key, values);
    if (texts.size >= MOST_REMEMBERED) texts.clear();
    texts.set(asked, text);
    return text;
  }) as TFunction;
});

/**
 * For what each sale draws. `useTranslation` copies the whole i18next instance for each component,
 * and works each text out again.
 */
export const useQuickTranslation = (): TFunction => rememberingT(useLanguage());
