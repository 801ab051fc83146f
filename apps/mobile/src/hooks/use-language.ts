import type { Language } from '@cashier/core';
import { useSyncExternalStore } from 'react';
import { i18n } from '@/language/i18n';
import { createListeners } from '@/services/listeners';

const changes = createListeners();
i18n.on('languageChanged', () => changes.emit());

const currentLanguage = (): Language => i18n.language as Language;

/** Not from `useTranslation`, which copies the whole i18next instance for each component. */
export function useLanguage(): Language {
  return useSyncExternalStore(changes.add, currentLanguage);
}
