import type { Business, Member, User, UtcOffsetMinutes } from '@cashier/core';
import memoizeOne from 'memoize-one';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ignoreExpected } from '../failure';
import { businessOf, type DeviceData } from '../device-data';
import type { Lock } from '../lock/lock';
import { cutCacheFor, tillHolderOf } from '../pins/shared-till';
import { takeTurns } from '../turns';
import { cacheFitsSignIn, dropPrivateData, emptyCache } from './handover';
import { asAdmitted, type SignIn } from './sign-ins';

const RECOVERY_CODE_KEY = 'recovery-code';

export type Phase = 'loading' | 'signed_out' | 'no_business' | 'deactivated' | 'ready';

export interface SessionState {
  phase: Phase;
  user: User | null;
  member: Member | null;
  /** The member has only a cashier's rights, until they give their password. */
  byPin: boolean;
  business: Business | null;
  utcOffsetMinutes: UtcOffsetMinutes;
  /** The business is waiting to be deleted. */
  readOnly: boolean;
  /** A restore has shut the member out until the owner confirms them. */
  unconfirmed: boolean;
  /** The last sign-in ran out. */
  expired: boolean;
  /** Given once by the server, and held until the user has noted it. */
  recoveryCode: string | null;
  serverAddress: string;
}

export interface SessionKeeper {
  state: StoreApi<SessionState>;
  /** Leaves the loading phase, once the stored values are read. */
  begin(): Promise<void>;
  /** Shows the code, across restarts too, until it is replaced by null. */
  holdRecoveryCode(code: string | null): Promise<void>;
  /** Resolves once the cache matches whoever is signed in. */
  settled(): Promise<void>;
}

function phaseOf(signIn: SignIn | null, business: Business | undefined): Phase {
  if (!signIn) return 'signed_out';
  if (!signIn.member) return 'no_business';
  if (!signIn.member.active) return 'deactivated';
  // Until their shop is downloaded, a member is still signing in.
  return business ? 'ready' : 'signed_out';
}

// The same object each time, or every sale would redraw all that shows the member.
const admitted = memoizeOne(asAdmitted<Member>);

function derive(device: DeviceData): Omit<SessionState, 'recoveryCode'> {
  const { signIns, cache, view } = device;
  const signIn = signIns.current();
  const { holder, utcOffsetMinutes } = cache.head();
  const account = signIn?.member;
  const business = account && holder?.id === account.id ? businessOf(device) : undefined;
  return {
    phase: phaseOf(signIn, business),
    user: signIn?.user ?? null,
    member:
      signIn && account && business
        ? admitted(signIn, view.records.members.get(account.id) ?? account)
        : null,
    byPin: Boolean(signIn?.byPin),
    business: business ?? null,
    utcOffsetMinutes,
    unconfirmed: Boolean(account?.unconfirmed),
    readOnly: Boolean(business?.deletionRequestedAt),
    expired: signIns.isExpired(),
    serverAddress: signIns.serverAddress(),
  };
}

export function keepSession(device: DeviceData, lock: Lock): SessionKeeper {
  const { signIns, cache, view } = device;
  const { secrets } = device.ports;
  const inTurn = takeTurns();
  const state = createStore<SessionState>(() => ({
    ...derive(device),
    phase: 'loading',
    recoveryCode: null,
  }));
  const publish = (): void => state.setState(derive(device));

  async function fitCache(outside: boolean): Promise<void> {
    if (cacheFitsSignIn(device)) return publish();
    await device.historyLoaded();
    const tillHolder = tillHolderOf(device);
    if (tillHolder) cutCacheFor(device, tillHolder);
    else await emptyCache(device, signIns.current()?.member);
    publish();
    // The tab where it happened has done the rest, and may have stored a new shop since.
    if (outside) return;
    await cache.save().catch(ignoreExpected);
    await dropPrivateData(device);
  }

  const followSignIn = ({ outside }: { outside: boolean }): Promise<void> =>
    inTurn(async () => {
      await fitCache(outside);
      if (!outside) await lock.follow();
    });

  return {
    state,
    async begin() {
      state.setState({ recoveryCode: await secrets.get(RECOVERY_CODE_KEY).catch(() => null) });
      await followSignIn({ outside: false });
      view.onChange(publish);
      signIns.onChange((change) => void followSignIn(change));
    },
    async holdRecoveryCode(code) {
      const storing = code
        ? secrets.set(RECOVERY_CODE_KEY, code)
        : secrets.remove(RECOVERY_CODE_KEY);
      // On a full disk it is still shown, since the server cannot give it again.
      await storing.catch(() => undefined);
      state.setState({ recoveryCode: code });
    },
    settled: () => inTurn(async () => undefined),
  };
}
