import type { Role } from '../business/roles';
import type { Tokens } from './schemas';

/** What a till token may do, whatever its member's own role. */
export const TILL_ROLE: Role = 'cashier';

/** Of 43. What is kept cannot be forged, and what is cut cannot be guessed: over 120 bits each. */
const SIGNATURE_CHARACTERS_KEPT = 22;

/**
 * A till token is an access or refresh token with the second half of its signature cut off. So a
 * device can give up a member's rights without the server, and cannot get them back.
 */
export function tillTokenOf(token: string): string {
  return token.slice(0, token.lastIndexOf('.') + 1 + SIGNATURE_CHARACTERS_KEPT);
}

export function tillTokensOf({ accessToken, refreshToken }: Tokens): Tokens {
  return { accessToken: tillTokenOf(accessToken), refreshToken: tillTokenOf(refreshToken) };
}
