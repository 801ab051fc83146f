import type { Language } from '@cashier/core';
import type { TFunction } from 'i18next';
import { i18n } from '@/language/i18n';
import { useFormat } from './use-format';

export const useLanguage = (): Language => useFormat().language;

/** For tiles and rows: `useTranslation` copies the whole i18next instance for each component. */
export const useRowTranslation = (): TFunction => i18n.getFixedT(useLanguage());
