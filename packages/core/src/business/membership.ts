import { z } from 'zod';
import {
  codeField,
  currencyField,
  identityField,
  nameField,
  noteField,
  percentField,
  timeOfDayField,
  timeZoneField,
} from '../input/fields';
import { DEFAULT_CURRENCY } from '../numbers/currency';
import { BUSINESS_TYPES, businessSchema, memberSchema } from './records';

export const INVITATION_DAYS = 7;

export const employeeRoleField = z.enum(['manager', 'cashier']);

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
export const withdrawalBody = invitationBody.pick({ identity: true });
export const joinBody = z.object({ code: codeField });

/** An open invitation. The server keeps no code that it could show again. */
export const invitationSchema = z.object({
  identity: z.string(),
  displayName: z.string(),
  role: employeeRoleField,
  shiftStart: z.string().nullable(),
  payNote: z.string(),
  expiresAt: z.string(),
});
export const membershipSchema = z.object({ business: businessSchema, member: memberSchema });

export type Invitation = z.infer<typeof invitationSchema>;
export type Membership = z.infer<typeof membershipSchema>;
