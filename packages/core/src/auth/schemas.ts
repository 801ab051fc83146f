import { z } from 'zod';
import { memberSchema } from '../business/records';
import { codeField, identityField, nameField, passwordField, refusedAs } from '../input/fields';
import { LIMITS } from '../input/limits';

/** A password being checked, not chosen: a short one is simply wrong. */
const givenPassword = z
  .string(refusedAs('required'))
  .min(1, refusedAs('required'))
  .max(LIMITS.passwordMaxLength, refusedAs('password_length'));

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
/** For what a token alone must not do, since the phone may be in other hands. */
export const passwordBody = z.object({ password: givenPassword });
export const changePasswordBody = passwordBody.extend({ newPassword: passwordField });

export const userSchema = z.object({
  id: z.string(),
  identity: z.string(),
  displayName: z.string(),
});
export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export const sessionSchema = tokensSchema.extend({
  user: userSchema,
  member: memberSchema.nullable(),
});
export const recoveryCodeSchema = z.object({ recoveryCode: z.string() });
export const recoverableSessionSchema = sessionSchema.extend(recoveryCodeSchema.shape);

export type User = z.infer<typeof userSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type RecoverableSession = z.infer<typeof recoverableSessionSchema>;
