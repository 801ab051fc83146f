import { DEFAULT_CURRENCY } from '@cashier/core';
import { useMemo } from 'react';
import { createFormat, type Format } from '@/language/format';
import { useSession, useUtcOffset } from '@/stores/session';
import { useLanguage } from './use-language';

export function useFormat(): Format {
  const language = useLanguage();
  const currency = useSession(({ business }) => business?.currency ?? DEFAULT_CURRENCY);
  const utcOffsetMinutes = useUtcOffset();
  return useMemo(
    () => createFormat({ language, currency, utcOffsetMinutes }),
    [language, currency, utcOffsetMinutes],
  );
}
