import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import type { Finding, ItemKind, Member, SealedCopy } from '@cashier/core';
import { signingSecret } from '../auth/tokens';
import type { Item } from '../changes/push-context';
import type { Db } from '../db/database';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
// An item is small, and zlib's default tables take longer to set up than it takes to pack.
const PACKING = { level: 1, memLevel: 5, windowBits: 11, chunkSize: 2048 };

export type Author = Pick<Member, 'id' | 'role' | 'displayName' | 'identity' | 'shiftStart'>;

/** An accepted item, with all that it takes to apply it again as it was. */
export interface Copy extends Item<ItemKind> {
  kind: ItemKind;
  author: Author;
  receivedAt: number;
  order: number;
  /** What the owner was told of its arrival. */
  findings: Finding[];
}

export interface KeptCopy extends SealedCopy {
  /** The record that its item changes. */
  key: string;
  order: number;
}

/** A seal shows nothing, and opens only unchanged and for the business that it was made for. */
export interface Sealer {
  seal(businessId: string, copy: Copy): string;
  open(businessId: string, seal: string): Copy | undefined;
  /** For the devices of the business, in hex. It opens no seal. */
  lockKeyOf(businessId: string): string;
}

/** The key comes from the signing secret, which every backup has. */
export async function loadSealer(db: Db): Promise<Sealer> {
  const secret = await signingSecret(db);
  const keyFor = (use: string): Buffer =>
    Buffer.from(hkdfSync('sha256', secret, '', use, KEY_BYTES));
  const key = keyFor('seals 1');
  return {
    lockKeyOf: (businessId) => keyFor(`lock 1 ${businessId}`).toString('hex'),

    seal(businessId, copy) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(businessId));
      const packed = deflateRawSync(JSON.stringify(copy), PACKING);
      const parts = [nonce, cipher.update(packed), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat(parts).toString('base64url');
    },

    open(businessId, seal) {
      const bytes = Buffer.from(seal, 'base64url');
      try {
        const nonce = bytes.subarray(0, NONCE_BYTES);
        const cipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES });
        cipher.setAAD(Buffer.from(businessId)).setAuthTag(bytes.subarray(-TAG_BYTES));
        const parts = [cipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), cipher.final()];
        return JSON.parse(inflateRawSync(Buffer.concat(parts)).toString()) as Copy;
      } catch {
        return undefined;
      }
    },
  };
}
