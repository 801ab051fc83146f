import { LANGUAGES, type Language } from '@cashier/core';
import { z } from 'zod';
import { createPersistedStore } from './persisted';

/** The language that the user chose on this device, or null to follow the device's own. */
export const useLanguageChoice = createPersistedStore({
  name: 'language',
  schema: z.object({ chosen: z.enum(LANGUAGES).nullable() }),
  initial: { chosen: null },
  scope: 'device',
});

export function chooseLanguage(chosen: Language | null): void {
  useLanguageChoice.setState({ chosen });
}
