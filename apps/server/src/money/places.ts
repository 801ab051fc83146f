import {
  contactPlace,
  placeKindOf,
  recordOfPlace,
  RuleError,
  type Payment,
  type Place,
} from '@cashier/core';
import type { Push } from '../changes/push-context';
import type { Db } from '../db/database';
import { findsById } from '../db/find-by-id';

export const findContacts = findsById('contacts');
export const findMoneyAccounts = findsById('moneyAccounts');

/** Refuses a place whose contact or account the business lacks. An archived one still serves. */
export async function checkPlace(
  { db, business }: Pick<Push, 'db' | 'business'>,
  place: Place | null | undefined,
  field: string,
): Promise<void> {
  const id = recordOfPlace(place);
  if (!place || id === undefined) return;
  const isAccount = placeKindOf(place) === 'money';
  const found = await (isAccount ? findMoneyAccounts : findContacts)(db, business.id, [id]);
  if (found.length === 0)
    throw new RuleError(isAccount ? 'unknown_account' : 'unknown_contact', field);
}

export async function checkPaymentPlaces(
  push: Push,
  {
    customerId,
    payments,
  }: {
    customerId?: string | null;
    payments?: readonly Partial<Pick<Payment, 'accountId'>>[] | null;
  },
): Promise<void> {
  if (customerId) await checkPlace(push, contactPlace('customer', customerId), 'customerId');
  for (const [index, { accountId }] of payments?.entries() ?? []) {
    await checkPlace(push, accountId, `payments.${index}.accountId`);
  }
}

/** The names of the contacts, or of the money accounts that have one, by id. */
export async function loadNames(
  db: Db,
  businessId: string,
  table: 'contacts' | 'moneyAccounts',
): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom(table)
    .select(['id', 'name'])
    .where('businessId', '=', businessId)
    .execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
}
