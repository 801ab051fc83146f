import { NUMBER_MARKS, parseMoney, type Money, type Parsed } from '@cashier/core';
import { useState } from 'react';
import { useFormat } from '@/hooks/language/use-format';
import { BACKSPACE, pressKey } from '@/services/sales/cash-entry';

export interface Cash {
  text: string;
  /** The total itself while nothing is entered. */
  tendered: Parsed<Money>;
  type: (text: string) => void;
  press: (key: string) => void;
  /** A note, or with none the exact amount. */
  pick: (amount?: Money) => void;
}

export function useCash(total: Money): Cash {
  const { currency, language, amount } = useFormat();
  const [{ text }, setEntry] = useState({ text: '', wasPicked: false });
  const tendered: Parsed<Money> =
    text.trim() === '' ? { ok: true, value: total } : parseMoney(text, currency, language);
  const plain = (value: Money): string =>
    amount(value).replaceAll(NUMBER_MARKS[language].group, '');

  return {
    text,
    tendered,
    type: (typed) => setEntry({ text: typed, wasPicked: false }),
    pick: (note) => setEntry({ text: note === undefined ? '' : plain(note), wasPicked: true }),
    // After a note, a digit starts a new amount.
    press: (key) =>
      setEntry((entry) => {
        const before = entry.wasPicked && key !== BACKSPACE ? '' : entry.text;
        return { text: pressKey(before, key, currency, language), wasPicked: false };
      }),
  };
}
