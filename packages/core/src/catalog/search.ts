import { misspelt } from './misspellings';
import { searchWordsOf, withoutSpaces, type Indexed, type Searchable } from './search-index';

/** With this many names found as typed, a slip of the finger is unlikely. */
const ENOUGH_FOUND = 6;

/** Not one or two digits, which every barcode has somewhere. */
const PART_OF_A_CODE = /\D|\d{3}/;

function hasAll(text: string, words: readonly string[]): boolean {
  for (const word of words) if (!text.includes(word)) return false;
  return true;
}

/**
 * The likeliest first: the name itself, names that start so, names with every word, those that have
 * them without their spaces or in a code, and last those that are a slip of the finger away.
 */
export function searchIndex<Item extends Searchable>(
  index: readonly Indexed<Item>[],
  typed: string,
): Item[] {
  const phrase = searchWordsOf(typed);
  if (phrase === '') {
    const items = index.map(({ item }) => item);
    const marks = typed.trim();
    return marks === '' ? items : items.filter(({ name }) => name.includes(marks));
  }
  // The longest word rules out the most.
  const words = phrase.split(' ').sort((a, b) => b.length - a.length);
  const [longest = ''] = words;
  const whole = withoutSpaces(phrase);
  const searchesCodes = PART_OF_A_CODE.test(whole);
  const [same, starting, having, hiding]: [Item[], Item[], Item[], Item[]] = [[], [], [], []];
  for (const { item, words: name, joined, codes } of index) {
    if (!joined.includes(longest) && !(searchesCodes && codes.includes(longest))) continue;
    if (joined.startsWith(whole)) (joined === whole ? same : starting).push(item);
    else if (hasAll(name, words)) having.push(item);
    else if (hasAll(searchesCodes ? `${joined} ${codes}` : joined, words)) hiding.push(item);
  }
  const found = same.concat(starting, having, hiding);
  return found.length >= ENOUGH_FOUND ? found : [...new Set([...found, ...misspelt(index, words)])];
}
