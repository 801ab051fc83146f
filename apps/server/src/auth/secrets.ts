import { createHash, randomInt, timingSafeEqual } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** No 0, O, 1, I or L, which are misread from paper. */
export const READABLE_CHARACTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const CODE_GROUP_LENGTH = 4;

/** Groups of four characters, such as `7KQM-X3TD`. Each group has about 20 bits. */
export function newCode(groups: number): string {
  const character = (): string => READABLE_CHARACTERS.charAt(randomInt(READABLE_CHARACTERS.length));
  const group = (): string => Array.from({ length: CODE_GROUP_LENGTH }, character).join('');
  return Array.from({ length: groups }, group).join('-');
}

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Takes as long wherever the two differ. */
export function isSameSecret(expected: string, given: string): boolean {
  const [left, right] = [Buffer.from(expected), Buffer.from(given)];
  return left.length === right.length && timingSafeEqual(left, right);
}

/** A code is random, so a fast hash is enough. */
export function hashCode(code: string): string {
  return sha256(code.replaceAll('-', ''));
}

/** Argon2id. Keyboards differ in how they compose an accent, so the text is normalised first. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function isPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}
