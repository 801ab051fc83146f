import {
  byUrgencyOfDebt,
  CONTACT_KINDS,
  contactPlace,
  debtOf,
  indexByName,
  negateMoney,
  overdueOn,
  searchIndex,
  totalOf,
  type Contact,
  type ContactKind,
  type Debt,
  type LocalDate,
  type Money,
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

/** What is owed, the overdue part of that, and what was paid ahead, over all these contacts. */
export function debtTotals(
  contacts: readonly Contact[],
  kind: ContactKind,
  today: LocalDate,
): Record<'open' | 'overdue' | 'ahead', Money> {
  const debts = contacts.map((contact) => debtOf(contact, kind));
  return {
    open: totalOf(
      debts.filter(({ balance }) => balance > 0),
      'balance',
    ),
    overdue: overdueOn(
      today,
      debts.flatMap(({ due }) => due),
    ),
    ahead: negateMoney(
      totalOf(
        debts.filter(({ balance }) => balance < 0),
        'balance',
      ),
    ),
  };
}

/** The debts that have a due date, as the server would list them. */
export function datedDebts(contacts: readonly Contact[], today: LocalDate): Debt[] {
  return contacts.flatMap((contact) =>
    CONTACT_KINDS.flatMap((kind) => {
      const { balance, due } = debtOf(contact, kind);
      const [first] = due;
      if (!first) return [];
      const place = contactPlace(kind, contact.id);
      return {
        place,
        name: contact.name,
        balance,
        overdue: overdueOn(today, due),
        dueDate: first.dueDate,
        due: first.amount,
      };
    }),
  );
}
