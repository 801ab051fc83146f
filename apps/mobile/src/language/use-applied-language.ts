import { LANGUAGES, type Language } from '@cashier/core';
import { useLocales, type Locale } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { useLanguageChoice } from '@/stores/language';
import { i18n } from './i18n';

function deviceLanguage(locales: readonly Locale[]): Language {
  // Android before 15 reports Indonesian by its old code.
  const codes = locales.map(({ languageCode }) => (languageCode === 'in' ? 'id' : languageCode));
  return codes.find((code): code is Language => LANGUAGES.some((known) => known === code)) ?? 'en';
}

/** Keeps the app in the chosen language, or else in the device's. */
export function useAppliedLanguage(): void {
  const locales = useLocales();
  const language = useLanguageChoice(({ chosen }) => chosen) ?? deviceLanguage(locales);
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}
