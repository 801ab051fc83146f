import uFuzzy from '@leeoniya/ufuzzy';
import { compareText } from '../collections/compare-text';

/** Text as a search compares it: without letter case, accents or spare spaces. */
export function searchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

const DECIMAL_MARK = '·';

/** Words apart from their punctuation: `Dad’s Teh-Manis 1,5 L` is `dads teh manis 1·5 l`. */
function wordsOf(text: string): string {
  return searchKey(text)
    .replace(/['`‘’]/g, '')
    .replace(/(\d)[.,](?=\d)/g, `$1${DECIMAL_MARK}`)
    .replace(/[ -/:-@[-`{-~‐-‧]+/g, ' ')
    .trim();
}

const joined = (words: string): string => words.replaceAll(' ', '');

interface Searchable {
  name: string;
  sku?: string | null;
  barcode?: string | null;
}

export interface Indexed<Item> {
  item: Item;
  words: string;
  /** The name without its spaces, which people put in and leave out at will. */
  joined: string;
  codes: string;
}

/** Items in order of name, each with the text that a search looks through. */
export function indexByName<Item extends Searchable>(
  items: readonly Item[],
  nameOf = (item: Item): string => item.name,
): Indexed<Item>[] {
  return items
    .map((item) => {
      const words = wordsOf(nameOf(item));
      const sku = item.sku ? joined(wordsOf(item.sku)) : '';
      const barcode = item.barcode ? ` 0${item.barcode.trim().toLowerCase()}` : '';
      return { item, words, joined: joined(words), codes: sku + barcode };
    })
    .sort((a, b) => compareText(a.words, b.words));
}

/** With this many names found as typed, a slip of the finger is unlikely. */
const ENOUGH_FOUND = 6;

/** The indices of the names that have this word, give or take one letter. */
function nearly(names: string[], word: string, among?: number[]): number[] {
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
  return search.filter(names, word, among) ?? [];
}

function misspelt<Item>(index: readonly Indexed<Item>[], words: string[]): Indexed<Item>[] {
  // The longest word narrows the search most. Alone, a short one is a letter away from anything.
  const [longest = '', ...others] = [...words].sort((a, b) => b.length - a.length);
  if (longest.length < 4) return [];
  const names = index.map((entry) => entry.words);
  const found = others.reduce(
    (among, word) => (among.length > 0 ? nearly(names, word, among) : among),
    nearly(names, longest),
  );
  return found.flatMap((at) => index[at] ?? []);
}

/**
 * The likeliest first: the name itself, names that start so, names with every word, those that have
 * them without their spaces or in a code, and last those that are a slip of the finger away.
 */
export function searchIndex<Item extends Searchable>(
  index: readonly Indexed<Item>[],
  typed: string,
): Item[] {
  const phrase = wordsOf(typed);
  if (phrase === '') {
    const items = index.map(({ item }) => item);
    const marks = typed.trim();
    return marks === '' ? items : items.filter(({ name }) => name.includes(marks));
  }
  const [words, whole] = [phrase.split(' '), joined(phrase)];
  const [same, starting, having, hiding]: [Item[], Item[], Item[], Item[]] = [[], [], [], []];
  for (const entry of index) {
    if (entry.joined.startsWith(whole)) (entry.joined === whole ? same : starting).push(entry.item);
    else if (words.every((word) => entry.joined.includes(word) || entry.codes.includes(word))) {
      (words.every((word) => entry.words.includes(word)) ? having : hiding).push(entry.item);
    }
  }
  const found = same.concat(starting, having, hiding);
  if (found.length >= ENOUGH_FOUND) return found;
  return [...new Set([...found, ...misspelt(index, words).map(({ item }) => item)])];
}
