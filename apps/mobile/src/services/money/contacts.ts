import {
  byUrgencyOfDebt,
  debtOf,
  indexByName,
  searchIndex,
  type Contact,
  type ContactKind,
} from '@cashier/core';

/** Those of a kind, and any other who has such a debt. */
export function contactsOfKind(contacts: readonly Contact[], kind: ContactKind): Contact[] {
  return contacts.filter((contact) => contact.kind === kind || debtOf(contact, kind).balance !== 0);
}

/** By name or phone, the best match first. With nothing typed, the most urgent debt is. */
export function findContacts(
  contacts: readonly Contact[],
  kind: ContactKind,
  typed: string,
): Contact[] {
  const index = indexByName(contacts.map((contact) => ({ ...contact, sku: contact.phone })));
  const found = searchIndex(index, typed);
  return typed.trim()
    ? found
    : found.sort((a, b) => byUrgencyOfDebt(debtOf(a, kind), debtOf(b, kind)));
}
