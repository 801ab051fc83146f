import { milliseconds } from 'date-fns/milliseconds';
import type { SignIn } from '../auth/sign-ins';
import type { DeviceData } from '../device-data';
import { ignoreExpected } from '../failure';

const RENEW_EVERY_MS = milliseconds({ hours: 1 });

/**
 * Renews the sign-ins that wait behind a PIN, so that the PIN ends with its sign-in or its member's
 * job. When one sign-in ends they are all asked about: the device may have been signed out.
 */
export function createPinRenewal({ signIns, ports }: DeviceData): () => Promise<void> {
  const renewedAt = new Map<string, number>();
  let wasExpired = false;

  async function renew(signIn: SignIn, memberId: string): Promise<void> {
    const { member } = await signIns.refresh(signIn);
    renewedAt.set(signIn.id, ports.clock());
    if (member?.id !== memberId || !member.active) await signIns.removePin(memberId);
  }

  return async () => {
    if (signIns.isExpired() && !wasExpired) renewedAt.clear();
    wasExpired = signIns.isExpired();
    for (const signIn of signIns.leaving()) {
      const age = Math.abs(ports.clock() - (renewedAt.get(signIn.id) ?? Infinity));
      const memberId = signIn.member?.id ?? '';
      if (!signIns.pins()[memberId] || age < RENEW_EVERY_MS) continue;
      await renew(signIn, memberId).catch(ignoreExpected);
    }
  };
}
