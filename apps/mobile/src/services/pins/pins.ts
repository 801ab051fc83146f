import {
  approvalText,
  can,
  parseOrRefuse,
  pinField,
  RuleError,
  WRONG_PINS_ALLOWED,
  type Approvable,
  type Approval,
} from '@cashier/core';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { pinSecretKey } from '../auth/sign-ins';
import { blamePassword } from '../auth/wrong-password';
import type { DeviceData } from '../device-data';
import { refusalOf } from '../failure';
import { decode, encode } from '../storage/format';
import { refuseAsFull } from '../storage/storage';
import { takeTurns } from '../turns';

// No slow hash would save 10,000 PINs from someone who can read the storage, so none is used.
const secretSchema = z.object({ key: z.string(), check: z.string() });
const sign = (key: string, text: string): string =>
  bytesToHex(hmac(sha256, utf8ToBytes(key), utf8ToBytes(text)));

export interface PinHolder {
  memberId: string;
  name: string;
  approves: boolean;
  isLocked: boolean;
}

export interface PinKeeper {
  /** The active members who have a PIN on this device. */
  holders(): PinHolder[];
  /** For whoever is signed in with their password. A manager gives it again, and is online. */
  set(pin: string, password?: string): Promise<void>;
  remove(): Promise<void>;
  /** Throws a `RuleError` unless it is the member's PIN. */
  check(memberId: string, pin: string): Promise<unknown>;
  approve(memberId: string, pin: string, record: Approvable): Promise<Approval>;
}

export function createPinKeeper({ signIns, ports, view, installation }: DeviceData): PinKeeper {
  const inTurn = takeTurns();

  function holders(): PinHolder[] {
    const businessId = signIns.current()?.member?.businessId;
    return Object.entries(signIns.pins()).flatMap(([memberId, { wrong, approves }]) => {
      const account = signIns.signInOf(memberId)?.member;
      const member = account && (view.records.members.get(memberId) ?? account);
      if (!member?.active || member.businessId !== (businessId ?? member.businessId)) return [];
      return {
        memberId,
        name: member.displayName,
        approves: approves && can(member.role, 'voidSale'),
        isLocked: wrong >= WRONG_PINS_ALLOWED,
      };
    });
  }

  /** Answers the member's key. */
  const check = (memberId: string, typed: string): Promise<string> =>
    inTurn(async () => {
      const pin = parseOrRefuse(pinField, typed);
      const holder = holders().find((each) => each.memberId === memberId);
      const secret = decode(await ports.secrets.get(pinSecretKey(memberId)), secretSchema);
      if (!holder || holder.isLocked || !secret) throw new RuleError('pin_locked');
      // Counted first, so that closing the app cannot take a guess back.
      await signIns.setWrongPins(memberId, (wrong) => wrong + 1);
      if (sign(secret.key, pin) === secret.check) {
        await signIns.setWrongPins(memberId, () => 0);
        return secret.key;
      }
      const left = WRONG_PINS_ALLOWED - (signIns.pins()[memberId]?.wrong ?? WRONG_PINS_ALLOWED);
      if (left <= 0) throw new RuleError('pin_locked');
      throw new RuleError('wrong_pin', undefined, { left: String(left) });
    });

  function memberByPassword() {
    const signIn = signIns.current();
    if (!signIn?.member?.active || signIn.byPin) throw refusalOf('forbidden');
    return signIn.member;
  }

  return {
    holders,
    check,
    async set(typed, password = '') {
      const pin = parseOrRefuse(pinField, typed);
      const { id, role } = memberByPassword();
      const [key, approves] = [ports.newId(), can(role, 'voidSale')];
      if (approves) {
        await signIns.api.checkPassword({ password }).catch(blamePassword);
        await signIns.api.enrol({ deviceId: installation.id(), key });
      }
      const secret = encode({ key, check: sign(key, pin) });
      await ports.secrets.set(pinSecretKey(id), secret).catch(refuseAsFull);
      await signIns.changePins((pins) => ({ ...pins, [id]: { wrong: 0, approves } }));
    },
    remove: async () => signIns.removePin(memberByPassword().id),
    async approve(by, pin, record) {
      const mayApprove = holders().some(({ memberId, approves }) => memberId === by && approves);
      if (!mayApprove) throw new RuleError('approval_needed');
      const proof = sign(await check(by, pin), approvalText(record));
      return { by, deviceId: installation.id(), proof };
    },
  };
}
