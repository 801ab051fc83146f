import { z } from 'zod';
import { carriedFields } from '../catalog/saves';
import { nameField, percentField, shortTextField } from '../input/fields';
import { RuleError } from '../input/problems';
import type { Language } from '../numbers/number-format';
import {
  CONTACT_KINDS,
  isStandardAccount,
  STANDARD_ACCOUNTS,
  type StandardAccount,
} from './places';
import type { MoneyAccount } from './records';

export const contactFields = z.object({
  name: nameField,
  phone: shortTextField.nullable().transform((phone) => phone ?? ''),
  kind: z.enum(CONTACT_KINDS),
  archived: z.boolean(),
});

export const moneyAccountFields = z.object({
  name: nameField,
  method: z.enum(['cash', 'card', 'transfer', 'ewallet']).nullable(),
  feePct: percentField,
  archived: z.boolean(),
});

export type ContactFields = z.output<typeof contactFields>;
export type MoneyAccountFields = Omit<MoneyAccount, 'id' | 'businessId'>;

/** A contact's fields after a `contact.save`; `current` is undefined for a new one. */
export function savedContactFields(
  current: ContactFields | undefined,
  patch: Partial<ContactFields>,
): ContactFields {
  const saved = { ...current, ...carriedFields(patch) };
  const { name, phone = '', kind = 'customer', archived = false } = saved;
  if (name === undefined) throw new RuleError('required', 'name');
  return { name, phone, kind, archived };
}

const UNCHANGED_STANDARD: MoneyAccountFields = {
  name: '',
  method: null,
  feePct: 0,
  archived: false,
};

/** An account's fields after an `account.save`. A standard one takes sales, so it always stays. */
export function savedAccountFields(
  current: MoneyAccountFields | undefined,
  { id, ...patch }: Partial<MoneyAccountFields> & { id: string },
): MoneyAccountFields {
  const isStandard = isStandardAccount(id);
  if (isStandard && patch.archived) throw new RuleError('standard_account', 'archived');
  const saved = { ...(current ?? (isStandard ? UNCHANGED_STANDARD : {})), ...carriedFields(patch) };
  const { name, method = null, feePct = 0, archived = false } = saved;
  if (name === undefined) throw new RuleError('required', 'name');
  return { name, method, feePct, archived };
}

/** The three standard accounts, whether saved or not, and then the added ones. */
export function allMoneyAccounts(
  saved: readonly MoneyAccount[],
  businessId: string,
): MoneyAccount[] {
  return [
    ...STANDARD_ACCOUNTS.map(
      (id) =>
        saved.find((account) => account.id === id) ?? { id, businessId, ...UNCHANGED_STANDARD },
    ),
    ...saved.filter(({ id }) => !isStandardAccount(id)),
  ];
}

const STANDARD_NAMES: Record<StandardAccount, Record<Language, string>> = {
  cash: { en: 'Cash', id: 'Kas tunai' },
  bank: { en: 'Bank', id: 'Bank' },
  ewallet: { en: 'E-wallet', id: 'QRIS' },
};

export function moneyAccountName(
  { id, name }: Pick<MoneyAccount, 'id' | 'name'>,
  language: Language,
): string {
  return name || (isStandardAccount(id) ? STANDARD_NAMES[id][language] : '');
}
