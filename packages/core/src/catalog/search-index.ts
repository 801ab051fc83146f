import { compareText } from '../collections/compare-text';

/** Text as a search compares it: without letter case, accents or spare spaces. */
export function searchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

const DECIMAL_MARK = '·';

/** Words apart from their punctuation: `Dad’s Teh-Manis 1,5 L` is `dads teh manis 1·5 l`. */
export function searchWordsOf(text: string): string {
  return searchKey(text)
    .replace(/['`‘’]/g, '')
    .replace(/(\d)[.,](?=\d)/g, `$1${DECIMAL_MARK}`)
    .replace(/[!-/:-@[-`{-~‐-‧]/g, ' ')
    .replace(/ {2,}/g, ' ')
    .trim();
}

export const withoutSpaces = (words: string): string => words.split(' ').join('');

// No stored text has this in it.
const BETWEEN = '\0';

/** For a large catalogue, one pass over all the texts is several times quicker than one for each. */
function eachOf(texts: string[], change: (text: string) => string): string[] {
  return change(texts.join(BETWEEN)).split(BETWEEN);
}

export interface Searchable {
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

/** A scanner may give a barcode with one more zero before it. */
const codesOf = ({ sku, barcode }: Searchable): string =>
  `${sku ?? ''}${barcode ? `|0${barcode}` : ''}`;

/** Items in order of name, each with the text that a search looks through. */
export function indexByName<Item extends Searchable>(
  items: readonly Item[],
  nameOf = (item: Item): string => item.name,
): Indexed<Item>[] {
  const words = eachOf(items.map(nameOf), searchWordsOf);
  const sorted = items
    .map((item, at) => ({ item, words: words[at]?.trim() ?? '' }))
    .sort((a, b) => compareText(a.words, b.words));
  const joined = eachOf(
    sorted.map((entry) => entry.words),
    withoutSpaces,
  );
  const codes = eachOf(
    sorted.map(({ item }) => codesOf(item)),
    (text) => withoutSpaces(searchWordsOf(text)),
  );
  return sorted.map(({ item, words }, at) => ({
    item,
    words,
    joined: joined[at] ?? '',
    codes: codes[at] ?? '',
  }));
}
