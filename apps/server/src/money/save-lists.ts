import { can, savedAccountFields, savedContactFields } from '@cashier/core';
import type { Item, Push } from '../changes/push-context';
import { insertOrReplace } from '../db/upsert';
import { toFlag } from '../db/values';
import { Refusal } from '../http/refusal';
import { findContacts, findMoneyAccounts } from './places';
import { toMoneyAccount } from './records';

const writeContacts = insertOrReplace(
  'contacts',
  ['id'],
  ['name', 'phone', 'kind', 'archived', 'wasCustomer', 'changeSeq'],
);

const writeMoneyAccounts = insertOrReplace(
  'moneyAccounts',
  ['id'],
  ['name', 'method', 'feePct', 'archived', 'changeSeq'],
);

export async function saveContact(push: Push, { payload }: Item<'contact.save'>): Promise<void> {
  const { db, business, member, changeSeq } = push;
  const [row] = await findContacts(db, business.id, [payload.id]);
  const current = row && { ...row, archived: row.archived === 1 };
  const fields = savedContactFields(current, payload);
  // A cashier adds customers and edits nobody. The same save again edits nothing.
  if (current && !push.isReturned && !can(member.role, 'recordMoney')) {
    const names = Object.keys(fields) as (keyof typeof fields)[];
    const isRepeat =
      fields.kind === 'customer' && names.every((name) => fields[name] === current[name]);
    if (!isRepeat) throw new Refusal('forbidden');
  }
  const flags = {
    archived: toFlag(fields.archived),
    wasCustomer: toFlag(fields.kind === 'customer' || row?.wasCustomer === 1),
  };
  await writeContacts(db, [
    { businessId: business.id, id: payload.id, ...fields, ...flags, changeSeq },
  ]);
}

export async function saveAccount(push: Push, { payload }: Item<'account.save'>): Promise<void> {
  const { db, business, changeSeq } = push;
  const [row] = await findMoneyAccounts(db, business.id, [payload.id]);
  const fields = savedAccountFields(row && toMoneyAccount(row), payload);
  const archived = toFlag(fields.archived);
  await writeMoneyAccounts(db, [
    { businessId: business.id, id: payload.id, ...fields, archived, changeSeq },
  ]);
}
