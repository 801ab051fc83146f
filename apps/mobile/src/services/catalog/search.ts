import { barcodeKey, searchKey, type Category } from '@cashier/core';

interface Searchable {
  name: string;
  sku?: string | null;
  barcode?: string | null;
}

export interface Indexed<Item> {
  item: Item;
  text: string;
}

/** Items in order of name, each with the text that a search looks in. */
export function indexByName<Item extends Searchable>(items: readonly Item[]): Indexed<Item>[] {
  return items
    .map((item) => {
      const codes = `${item.sku ?? ''} ${barcodeKey(item.barcode ?? '')}`;
      return { item, text: searchKey(`${item.name} ${codes}`) };
    })
    .sort((a, b) => (a.text < b.text ? -1 : Number(a.text > b.text)));
}

/** The items that have every typed word, in any order. */
export function searchIndex<Item>(index: readonly Indexed<Item>[], typed: string): Item[] {
  const words = searchKey(typed).split(' ');
  return index.filter(({ text }) => words.every((w) => text.includes(w))).map(({ item }) => item);
}

export function inCategoryOrder(categories: readonly Category[]): Category[] {
  return [...categories].sort((a, b) => a.sortOrder - b.sortOrder || a.name.localeCompare(b.name));
}
