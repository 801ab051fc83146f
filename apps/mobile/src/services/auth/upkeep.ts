import { milliseconds } from 'date-fns/milliseconds';
import { createPurgeWatch } from '../deletion/purged';
import type { DeviceData } from '../device-data';
import { ApiError, ignoreExpected, isUnreachable } from '../failure';
import { createPinRenewal } from '../pins/renewal';
import { endEmptiedSignIns } from './handover';

const ASK_AGAIN_MS = milliseconds({ minutes: 1 });

/** Follows each exchange with the server, and is given what that failed with. */
export type Upkeep = (failure?: unknown) => Promise<void>;

/** Keeps the device in step with who may be on it, and with which businesses still exist. */
export function createUpkeep(device: DeviceData, settled: () => Promise<void>): Upkeep {
  const { signIns, ports } = device;
  const dropPurged = createPurgeWatch(device);
  let askedAt = 0;
  const renewPinSignIns = createPinRenewal(device);

  /** A 403 may be a proxy's, so the sign-in is renewed, which says how its member stands. */
  async function learnStanding(): Promise<void> {
    const signIn = signIns.current();
    const known = signIn?.member;
    if (!known || (!known.active && Math.abs(ports.clock() - askedAt) < ASK_AGAIN_MS)) return;
    askedAt = ports.clock();
    const { member } = await signIns.refresh(signIn);
    if (member?.id !== known.id || member.active !== known.active) {
      await signIns.setMember(signIn, member);
    }
  }

  return async (failure) => {
    await signIns.keepOnlyTillTokens();
    if (isUnreachable(failure)) return;
    const isShutOut = failure instanceof ApiError && failure.status === 403;
    if (isShutOut) await learnStanding().catch(ignoreExpected);
    await renewPinSignIns();
    await settled();
    await dropPurged().catch(ignoreExpected);
    await endEmptiedSignIns(device).catch(ignoreExpected);
  };
}
