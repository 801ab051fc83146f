import { z } from 'zod';
import { DEFAULT_CURRENCY } from '../currency';
import { LIMITS } from '../limits';
import {
  currencyField,
  identityField,
  nameField,
  noteField,
  passwordField,
  percentField,
  refusedAs,
  timeOfDayField,
  timeZoneField,
} from './fields';
import { BUSINESS_TYPES, businessSchema, memberSchema } from './records';

/** A password being checked, not chosen: a short one is simply wrong. */
const givenPassword = z
  .string(refusedAs('required'))
  .min(1, refusedAs('required'))
  .max(LIMITS.passwordMaxLength, refusedAs('password_length'));

/** An invitation or recovery code, whatever its letter case, spaces and dashes. */
export const codeField = nameField.toUpperCase().overwrite((code) => code.replace(/[\s-]/g, ''));

export const employeeRoleField = z.enum(['manager', 'cashier']);

export const signUpBody = z.object({
  identity: identityField,
  password: passwordField,
  displayName: nameField,
});
export const signInBody = z.object({ identity: identityField, password: givenPassword });
export const refreshBody = z.object({ refreshToken: z.string(refusedAs('required')) });
export const recoverBody = z.object({
  identity: identityField,
  recoveryCode: codeField,
  password: passwordField,
});
export const deleteAccountBody = z.object({ password: givenPassword });

export const createBusinessBody = z.object({
  name: nameField,
  type: z.enum(BUSINESS_TYPES),
  currency: currencyField.default(DEFAULT_CURRENCY),
  taxRatePct: percentField,
  timeZone: timeZoneField,
});
export const invitationBody = z.object({
  identity: identityField,
  displayName: nameField,
  role: employeeRoleField,
  shiftStart: timeOfDayField.nullish(),
  payNote: noteField.optional(),
});
export const joinBody = z.object({ code: codeField });

export const userSchema = z.object({
  id: z.string(),
  identity: z.string(),
  displayName: z.string(),
});
export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
  member: memberSchema.nullable(),
});
export const recoverableSessionSchema = sessionSchema.extend({ recoveryCode: z.string() });
export const membershipSchema = z.object({ business: businessSchema, member: memberSchema });

export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type RecoverableSession = z.infer<typeof recoverableSessionSchema>;
export type Membership = z.infer<typeof membershipSchema>;
