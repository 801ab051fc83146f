import {
  debtOf,
  isContactKind,
  placeKindOf,
  recordOfPlace,
  type Money,
  type Place,
} from '@cashier/core';
import { createDraft, type RowSource } from '../records/draft';
import type { Records } from '../records/view';
import { book } from './book';
import type { Booking } from './bookings';

type Change = Pick<Booking, 'postings' | 'at' | 'dueDate'>;

/** What an account holds, or a debt on its usual side; undefined where the device is not told. */
function standingOf(rows: RowSource, place: Place): Money | undefined {
  const kind = placeKindOf(place);
  if (!isContactKind(kind)) return rows.get('balances', place)?.balance;
  const contact = rows.get('contacts', recordOfPlace(place) ?? '');
  return contact && debtOf(contact, kind).balance;
}

/** How a place would stand without the record that is being corrected, and then with the new one. */
export function outcomeFor(
  records: Records,
  place: Place,
  { change, replaced }: { change?: Change; replaced?: Change },
): { before: Money; after: Money } | undefined {
  const draft = createDraft({
    get: (table, key) => records[table].get(key),
    all: (table) => [...records[table].list()],
  } as RowSource);
  if (replaced) book(draft, replaced, -1);
  const before = standingOf(draft, place);
  if (change) book(draft, change, 1);
  const after = standingOf(draft, place);
  return before === undefined || after === undefined ? undefined : { before, after };
}
