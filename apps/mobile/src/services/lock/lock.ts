import { can } from '@cashier/core';
import { z } from 'zod';
import { isTillItem } from '../auth/till';
import type { DeviceData } from '../device-data';
import { ignoreExpected, isUnreachable } from '../failure';
import type { ValueSpec } from '../storage/values';
import { takeTurns } from '../turns';
import { cipherOf } from './cipher';
import { lockedItem, unlockedItem } from './locked-items';

const heldKeySchema = z.object({ businessId: z.string(), key: z.string() }).nullable();

const HELD_KEY: ValueSpec<z.infer<typeof heldKeySchema>> = {
  name: 'lock-key',
  scope: 'device',
  schema: heldKeySchema,
};

/**
 * Keeps a manager's unsent costs and drafts from whoever has the device next. The key is the
 * business's, and is on the device only while a manager is signed in with their password.
 */
export interface Lock {
  /** Unlocks for a manager. For anyone else it locks, and then forgets the key. */
  follow(): Promise<void>;
  /** The same, once a manager has the key. True if it has just come. */
  followWithKey(): Promise<boolean>;
}

export function createLock({ signIns, outbox, values, ports }: DeviceData): Lock {
  const inTurn = takeTurns();

  function managedBusinessId(): string | undefined {
    const member = signIns.current()?.member;
    return member?.active && can(member.role, 'seeBooks') ? member.businessId : undefined;
  }

  async function lockOrUnlock(): Promise<void> {
    const held = values.read(HELD_KEY, undefined);
    if (!held) return managedBusinessId() ? undefined : values.dropDrafts();
    const cipher = cipherOf(held.key, ports.newId);
    if (held.businessId === managedBusinessId()) {
      await outbox.rewrite((item) => (item.locked ? unlockedItem(item, cipher) : item));
      return values.unlockDrafts(cipher.unlock);
    }
    await outbox.rewrite((item) =>
      item.businessId === held.businessId && !isTillItem(item) ? lockedItem(item, cipher) : item,
    );
    await values.lockDrafts(cipher.lock);
    await values.write(HELD_KEY, undefined, null);
  }

  const follow = (): Promise<void> => inTurn(lockOrUnlock).catch(ignoreExpected);

  async function fetchKey(businessId: string): Promise<void> {
    const signIn = signIns.current();
    if (!signIn) return;
    const key = await signIns.apiOf(signIn).lockKey();
    await inTurn(() => values.write(HELD_KEY, undefined, { businessId, key }));
  }

  return {
    follow,

    async followWithKey() {
      await follow();
      const businessId = managedBusinessId();
      if (!businessId || values.read(HELD_KEY, undefined)) return false;
      // A refusal is left for the pull to explain.
      await fetchKey(businessId).catch((error: unknown) =>
        isUnreachable(error) ? Promise.reject(error) : ignoreExpected(error),
      );
      await follow();
      return Boolean(values.read(HELD_KEY, undefined));
    },
  };
}
