import type { Language } from '@cashier/core';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation().t('common.languageCode') as Language;
}
