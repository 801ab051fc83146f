import {
  CODE_NAMES,
  expenseCategoryName,
  isContactKind,
  moneyAccountName,
  placeKindOf,
  recordOfPlace,
  type Business,
  type Code,
  type Language,
  type Page,
  type Period,
  type Place,
} from '@cashier/core';
import type { Database, Db } from '../db/database';
import { loadNames } from '../money/places';

export interface ExportScope {
  database: Database;
  business: Business;
  period: Period;
  /** Null in a file for programs, which keeps codes and categories as they are stored. */
  language: Language | null;
}

/** A list in pages. Each is its own short read, so a slow download holds nothing open. */
export type Pages<Row> = (scope: ExportScope) => AsyncGenerator<Row[]>;

export async function* pagesOf<Row>(
  { database, period }: ExportScope,
  read: (db: Db, query: Period & { cursor?: string }) => Promise<Page<Row>>,
): AsyncGenerator<Row[]> {
  let cursor: string | undefined;
  do {
    const page = await database.read((db) => read(db, { ...period, cursor }));
    yield page.items;
    cursor = page.next ?? undefined;
  } while (cursor);
}

export interface Words {
  code(code: Code): string;
  category(category: string): string;
  place(place: Place): string;
  /** Of a member or a contact. */
  name(id: string | null): string;
}

export async function loadWords({ database, business, language }: ExportScope): Promise<Words> {
  const names = await database.read(async (db) => {
    const members = db
      .selectFrom('members')
      .select(['id', 'displayName'])
      .where('businessId', '=', business.id);
    return new Map([
      ...(await members.execute()).map(({ id, displayName }) => [id, displayName] as const),
      ...(await loadNames(db, business.id, 'contacts')),
      ...(await loadNames(db, business.id, 'moneyAccounts')),
    ]);
  });
  const name: Words['name'] = (id) => names.get(id ?? '') ?? '';
  const code: Words['code'] = (word) => (language ? CODE_NAMES[word][language] : word);
  return {
    name,
    code,
    category: (category) => (language ? expenseCategoryName(category, language) : category),
    place(place) {
      const kind = placeKindOf(place);
      if (kind === 'money')
        return moneyAccountName({ id: place, name: name(place) }, language ?? 'en');
      return isContactKind(kind) ? name(recordOfPlace(place) ?? null) : code(kind);
    },
  };
}
