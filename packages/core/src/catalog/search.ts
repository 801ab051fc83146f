/** Text as a search compares it: without letter case, accents or spare spaces. */
export function searchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** A barcode is text, but a 12-digit UPC is the same code as its 13-digit form with a zero. */
export function barcodeKey(barcode: string): string {
  const code = barcode.replace(/\s/g, '').toUpperCase();
  return /^\d{12}$/.test(code) ? `0${code}` : code;
}

export function matchesBarcode(saved: string | null | undefined, scanned: string): boolean {
  return Boolean(saved) && barcodeKey(saved ?? '') === barcodeKey(scanned);
}

interface Searchable {
  name: string;
  sku?: string | null;
  barcode?: string | null;
}

export interface Indexed<Item> {
  item: Item;
  text: string;
}

/** Items in order of name, each with the text that a search looks through. */
export function indexByName<Item extends Searchable>(items: readonly Item[]): Indexed<Item>[] {
  return items
    .map((item) => {
      const barcode = item.barcode ? barcodeKey(item.barcode) : '';
      return { item, text: searchKey(`${item.name} ${item.sku ?? ''} ${barcode}`) };
    })
    .sort((a, b) => (a.text < b.text ? -1 : Number(a.text > b.text)));
}

/** Items with every typed word in their name, SKU or barcode; names that start so come first. */
export function searchIndex<Item>(index: readonly Indexed<Item>[], typed: string): Item[] {
  const phrase = searchKey(typed);
  const words = phrase.split(' ');
  const starting: Item[] = [];
  const containing: Item[] = [];
  for (const { item, text } of index) {
    if (text.startsWith(phrase)) starting.push(item);
    else if (words.every((word) => text.includes(word))) containing.push(item);
  }
  return starting.concat(containing);
}
