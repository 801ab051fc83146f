import { z } from 'zod';
import { isCurrency } from '../numbers/currency';
import type { Money } from '../numbers/money';
import { isExactQuantity, type Quantity } from '../numbers/quantity';
import { LIMITS } from './limits';
import { RuleError, toProblemCode, type ProblemCode } from './problems';

/** A check's message is its problem code, so that the form and the server word it alike. */
export function refusedAs(code: ProblemCode): { error: ProblemCode; abort: true } {
  return { error: code, abort: true };
}

function missingOr(code: ProblemCode): { error: (issue: { input?: unknown }) => ProblemCode } {
  return { error: ({ input }) => (input === undefined || input === null ? 'required' : code) };
}

/** The first problem that a schema found, with the path of its field (`tiers.0.minQty`). */
export function toRuleError(error: z.ZodError): RuleError {
  const issue = error.issues[0];
  return new RuleError(toProblemCode(issue?.message ?? ''), issue?.path.join('.') || undefined);
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw toRuleError(result.error);
  return result.data;
}

// PostgreSQL cannot hold NUL, and half a surrogate pair has no UTF-8 form.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

const textField = z
  .string(missingOr('invalid'))
  .trim()
  .refine((text) => !UNSTORABLE.test(text), refusedAs('unreadable_text'));

export const shortTextField = textField.max(LIMITS.nameLength, refusedAs('name_too_long'));
export const nameField = shortTextField.min(1, refusedAs('required'));
export const noteField = textField.max(LIMITS.noteLength, refusedAs('note_too_long'));
export const reasonField = noteField.min(1, refusedAs('required'));

export const idField = z.guid(missingOr('invalid')).toLowerCase();

// A brand exists only in types, so a checked number is branded by its schema's type alone.
type BrandedNumber<Brand extends number> = z.ZodType<Brand, number>;

const amount = z
  .number(missingOr('not_a_number'))
  .min(0, refusedAs('negative'))
  .max(LIMITS.amount, refusedAs('amount_too_large'))
  .int(refusedAs('too_many_decimals'));

export const moneyField = amount as unknown as BrandedNumber<Money>;
export const positiveMoneyField = moneyField.refine((n) => n > 0, refusedAs('not_positive'));
/** A figure in a reply, which may be negative or a sum past the limit on input. */
export const moneyFigure = z.int() as unknown as BrandedNumber<Money>;

const quantity = z
  .number(missingOr('not_a_number'))
  .min(0, refusedAs('negative'))
  .max(LIMITS.quantity, refusedAs('quantity_too_large'))
  .refine(isExactQuantity, refusedAs('too_many_decimals'));

export const quantityField = quantity as unknown as BrandedNumber<Quantity>;
export const positiveQuantityField = quantityField.refine((n) => n > 0, refusedAs('not_positive'));
export const quantityFigure = z.number() as unknown as BrandedNumber<Quantity>;

export const percentField = z
  .number(missingOr('not_a_number'))
  .min(0, refusedAs('invalid_percentage'))
  .max(100, refusedAs('invalid_percentage'))
  .refine((n) => Math.round(n * 100) / 100 === n, refusedAs('invalid_percentage'));

// Date libraries read the years 0 to 99 as 1900 to 1999, and no shop's books go back so far.
export const dateField = z.iso
  .date(missingOr('invalid_date'))
  .refine((date) => date >= '1900' && date < '3000', refusedAs('invalid_date'));

export const instantField = z.iso
  .datetime({ offset: true, ...missingOr('invalid_date') })
  .refine((instant) => instant >= '1900', refusedAs('invalid_date'));

/** `HH:mm`; `8.00`, as Indonesians write it, is the same time. */
export const timeOfDayField = textField
  .overwrite((time) => time.replace('.', ':').replace(/^\d:/, '0$&'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, refusedAs('invalid_time'));

export const currencyField = textField
  .toUpperCase()
  .refine(isCurrency, refusedAs('unknown_currency'));

/** Only its shape: the server checks that the zone exists, since Hermes rejects real ones. */
export const timeZoneField = nameField.regex(/^[a-z][\w+/-]*$/i, refusedAs('invalid_time_zone'));

/** An email address in lower case, or a phone number without its punctuation. */
export const identityField = nameField
  .toLowerCase()
  .overwrite((identity) =>
    identity.includes('@') ? identity : identity.replace(/[\s().\-‐-―]/g, ''),
  )
  .regex(/^([^\s@]+@[^\s@.]+(\.[^\s@.]+)+|\+?\d{6,15})$/, refusedAs('invalid_identity'));

/** An invitation or recovery code, whatever its letter case, spaces and dashes. */
export const codeField = nameField.toUpperCase().overwrite((code) => code.replace(/[\s-]/g, ''));

export const passwordField = z
  .string(missingOr('invalid'))
  .min(LIMITS.passwordMinLength, refusedAs('password_length'))
  .max(LIMITS.passwordMaxLength, refusedAs('password_length'));

/** Refuses a long list by its length, before the time is spent on checking each entry. */
export function listOf<Entry extends z.ZodType>(
  entry: Entry,
  most: number,
  code: ProblemCode,
): z.ZodType<z.output<Entry>[], z.input<Entry>[]> {
  const sized = z.array(z.any(), missingOr('invalid')).max(most, refusedAs(code));
  return sized.pipe(z.array(entry));
}

/** A check that marks the second entry with the same `key`. */
export function distinctBy<Key extends string>(key: Key, code: ProblemCode) {
  return (entries: readonly Record<Key, unknown>[], context: z.RefinementCtx): void => {
    const seen = new Set<unknown>();
    entries.forEach((entry, index) => {
      if (seen.has(entry[key])) {
        context.addIssue({ code: 'custom', message: code, path: [index, key] });
      }
      seen.add(entry[key]);
    });
  };
}
