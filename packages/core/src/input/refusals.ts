import { LIMITS } from './limits';

const MEGABYTE = 1024 * 1024;

/** Every failure of the API other than invalid input: its HTTP status and English text, by code. */
export const REFUSALS = {
  unauthorized: [401, 'Sign in again.'],
  wrong_credentials: [401, 'The identity, password or code is wrong.'],
  forbidden: [403, 'You are not allowed to do this.'],
  read_only: [403, 'The business is read-only while its deletion is pending.'],
  not_found: [404, 'This does not exist.'],
  identity_taken: [409, 'An account with this identity exists already.'],
  already_member: [409, 'This account belongs to a business already.'],
  owner_cannot_leave: [409, "An owner's account is deleted with the business."],
  app_too_old: [409, 'This app is too old for its server. Update the app.'],
  server_too_old: [409, 'The server is too old for this app. Update the server.'],
  business_in_use: [409, 'This business has employees, products or records, so it is not empty.'],
  body_too_large: [413, 'This request is too large. A push is at most 8 MB, other JSON 64 KB.'],
  import_too_large: [413, 'An import is at most 20 MB, and 200 MB unpacked.'],
  import_overtaken: [409, 'Another import began meanwhile. Try again once it has ended.'],
  photo_too_large: [413, `A photo is at most ${LIMITS.photoBytes / MEGABYTE} MB.`],
  photo_quota: [413, "This business's space for photos is full. The server's host can raise it."],
  not_an_image: [415, 'A photo must be a JPEG, PNG or WebP image.'],
  unsupported_type: [415, 'Send JSON, or a multipart form for a photo.'],
  too_many_attempts: [429, 'At most 10 wrong passwords or codes in 15 minutes. Try again later.'],
  too_many_sign_ups: [429, 'At most 100 sign-ups an hour from one address. Try again later.'],
  internal: [500, 'The server failed. Try again.'],
  storage_unavailable: [503, "The server's disk is full or its database is away. Try again."],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof REFUSALS;
