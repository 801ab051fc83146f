import uFuzzy from '@leeoniya/ufuzzy';
import { compareText } from '../collections/compare-text';
import { memoizeByObject } from '../collections/memoize';
import type { Indexed } from './search-index';

/** The indices of the texts with a word that starts so, give or take one letter. */
function nearly(texts: string[], word: string): number[] {
  const slips = word.length >= 3 ? 1 : 0;
  const search = new uFuzzy({
    intraMode: 1,
    intraChars: '[a-z]',
    interLft: 2,
    compare: compareText,
    intraRules: (part) => {
      const allowed = /\d/.test(part) ? 0 : slips;
      const intraSlice: [number, number] = [word.length >= 5 ? 0 : 1, Infinity];
      return {
        intraSlice,
        intraIns: allowed,
        intraSub: allowed,
        intraTrn: allowed,
        intraDel: allowed,
      };
    },
  });
  return search.filter(texts, word) ?? [];
}

interface Vocabulary {
  words: string[];
  /** For each word, the places in the index of the names that have it. */
  places: number[][];
}

/** A catalogue has far fewer words than names. Worked out once for each index. */
export const vocabularyOf = memoizeByObject((index: readonly Indexed<unknown>[]): Vocabulary => {
  const places = new Map<string, number[]>();
  index.forEach((entry, at) => {
    for (const word of entry.words.match(/[a-z]\S{2,}/g) ?? []) {
      const known = places.get(word);
      if (known) known.push(at);
      else places.set(word, [at]);
    }
  });
  return { words: [...places.keys()], places: [...places.values()] };
});

/** The items whose names have these words, each give or take one letter. */
export function misspelt<Item>(index: readonly Indexed<Item>[], words: string[]): Item[] {
  // Alone, a short word is a letter away from anything.
  const first = words.find((word) => word.length >= 4 && /^[a-z]/.test(word));
  if (first === undefined) return [];
  const vocabulary = vocabularyOf(index);
  const places = new Set(
    nearly(vocabulary.words, first).flatMap((at) => vocabulary.places[at] ?? []),
  );
  let found = [...places].sort((a, b) => a - b).flatMap((at) => index[at] ?? []);
  for (const word of words.filter((other) => other !== first)) {
    const among = found;
    found = nearly(
      among.map((entry) => entry.words),
      word,
    ).flatMap((at) => among[at] ?? []);
  }
  return found.map(({ item }) => item);
}
