import { gcm } from '@noble/ciphers/aes.js';
import { bytesToHex, bytesToUtf8, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';

export interface Cipher {
  lock(text: string): string;
  /** Undefined for what another key has locked, or what is damaged. */
  unlock(locked: string): string | undefined;
}

/** AES-256-GCM under a key in hex, with a new random id as each text's nonce. */
export function cipherOf(key: string, newId: () => string): Cipher {
  const under = (nonce: string) => gcm(hexToBytes(key), utf8ToBytes(nonce));
  return {
    lock(text) {
      const nonce = newId();
      return `${nonce} ${bytesToHex(under(nonce).encrypt(utf8ToBytes(text)))}`;
    },

    unlock(locked) {
      const [nonce = '', bytes = ''] = locked.split(' ');
      try {
        return bytesToUtf8(under(nonce).decrypt(hexToBytes(bytes)));
      } catch {
        return undefined;
      }
    },
  };
}
