import { currencyDigits, NUMBER_MARKS, parseMoney, type Language } from '@cashier/core';

export const BACKSPACE = 'backspace';

/** A currency without decimals has no use for a decimal key, and much for thousands. */
export function keypadRows(currency: string, language: Language): string[][] {
  const spare = currencyDigits(currency) === 0 ? '000' : NUMBER_MARKS[language].decimal;
  return [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    [spare, '0', BACKSPACE],
  ];
}

/** A key that would leave something other than an amount does nothing. */
export function pressKey(text: string, key: string, currency: string, language: Language): string {
  if (key === BACKSPACE) return text.slice(0, -1);
  const next = `0${text}${key}`.replace(/^0+(?=\d)/, '');
  const decimals = next.split(NUMBER_MARKS[language].decimal)[1] ?? '';
  const isAmount =
    decimals.length <= currencyDigits(currency) && parseMoney(next, currency, language).ok;
  return isAmount ? next : text;
}
