import { z } from 'zod';
import { idField, refusedAs } from '../input/fields';

// Money is always in a place: a money account, a contact's debt, or one of a few others.

export const STANDARD_ACCOUNTS = ['cash', 'bank', 'ewallet'] as const;
export type StandardAccount = (typeof STANDARD_ACCOUNTS)[number];

export const CONTACT_KINDS = ['customer', 'supplier', 'lender'] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

const OTHER_PLACES = ['owner', 'opening', 'tax', 'income', 'loss'] as const;

/** A money account's id, `customer:<contactId>` and the like, or one of the other places. */
export type Place = string;
export type PlaceKind = 'money' | ContactKind | (typeof OTHER_PLACES)[number];

export const contactPlace = (kind: ContactKind, contactId: string): Place => `${kind}:${contactId}`;

export function isStandardAccount(id: string): id is StandardAccount {
  return STANDARD_ACCOUNTS.some((standard) => standard === id);
}

export function isContactKind(kind: string): kind is ContactKind {
  return CONTACT_KINDS.some((known) => known === kind);
}

export function placeKindOf(place: Place): PlaceKind {
  const [head = ''] = place.split(':');
  if (isContactKind(head)) return head;
  return OTHER_PLACES.find((other) => other === place) ?? 'money';
}

/** The id of the contact or added account that must exist for the place to. */
export function recordOfPlace(place: Place | null | undefined): string | undefined {
  if (!place || isStandardAccount(place)) return undefined;
  const kind = placeKindOf(place);
  if (isContactKind(kind)) return place.slice(kind.length + 1);
  return kind === 'money' ? place : undefined;
}

function placeOfKinds(isAllowed: (kind: PlaceKind) => boolean): z.ZodString {
  return z
    .string({ error: ({ input }) => (input ? 'invalid_place' : 'required') })
    .toLowerCase()
    .refine((place) => place !== '', refusedAs('required'))
    .refine((place) => {
      const id = recordOfPlace(place);
      return isAllowed(placeKindOf(place)) && (id === undefined || idField.safeParse(id).success);
    }, refusedAs('invalid_place'));
}

export const placeField = placeOfKinds(() => true);
export const accountField = placeOfKinds((kind) => kind === 'money');
export const paidFromField = placeOfKinds((kind) => !['tax', 'income', 'loss'].includes(kind));
