import { RuleError, type Business, type Membership, type Session } from '@cashier/core';
import type {
  CreateBusinessBody,
  JoinBody,
  PasswordBody,
  RecoverBody,
  SignInBody,
  SignUpBody,
} from '../api/api';
import { parseServerAddress } from '../api/server-address';
import { ApiError, ignoreExpected, toFailure } from '../failure';
import type { DeviceData } from '../device-data';
import type { PinKeeper } from '../pins/pins';
import type { Sync } from '../sync/sync';
import type { SessionKeeper } from './session';

export interface SessionActions {
  signUp(body: SignUpBody): Promise<void>;
  /** Resolves once the member's shop is on the device. */
  signIn(body: SignInBody): Promise<void>;
  /** Puts the member at the till with a cashier's rights. Works offline. */
  takeOver(memberId: string, pin: string): Promise<void>;
  recover(body: RecoverBody): Promise<void>;
  renewRecoveryCode(body: PasswordBody): Promise<void>;
  dismissRecoveryCode(): Promise<void>;
  createBusiness(body: CreateBusinessBody): Promise<void>;
  join(body: JoinBody): Promise<void>;
  /** Works offline. Unsent items still go later, as their own member. */
  signOut(): Promise<void>;
  deleteAccount(body: PasswordBody): Promise<void>;
  leaveEmptyBusiness(body: PasswordBody): Promise<void>;
  requestDeletion(body: PasswordBody): Promise<void>;
  cancelDeletion(): Promise<void>;
  setServerAddress(typed: string): Promise<void>;
}

/** Nothing else forbids a new business. */
function explainClosedServer(error: unknown): never {
  throw toFailure(error).code === 'forbidden' ? new RuleError('server_closed') : error;
}

export function createActions(
  device: DeviceData,
  session: SessionKeeper,
  sync: Sync,
  pins: PinKeeper,
): SessionActions {
  const { signIns, cache, view } = device;
  const { api } = signIns;

  async function signOut(): Promise<void> {
    await signIns.leave();
    await session.settled();
  }

  async function download(): Promise<void> {
    await session.settled();
    try {
      await sync.exchange();
    } catch (error) {
      if (session.state.getState().phase !== 'signed_out') return ignoreExpected(error);
      await signOut();
      throw error;
    }
  }

  async function enter(given: Session & { recoveryCode?: string }): Promise<void> {
    if (given.recoveryCode) await session.holdRecoveryCode(given.recoveryCode);
    await signIns.enter(given);
    await (given.member?.active ? download() : session.settled());
  }

  async function becomeMember(request: Promise<Membership>): Promise<void> {
    const signIn = signIns.current();
    const { member, business } = await request.catch(async (error: unknown) => {
      // An earlier try may have worked, with its reply lost.
      const isRefusal = error instanceof ApiError && error.reason === 'refused';
      const found = isRefusal && signIn ? (await signIns.refresh(signIn)).member : null;
      if (!found?.active) throw error;
      return { member: found, business: undefined };
    });
    if (!signIn) return;
    if (business) {
      await device.historyLoaded();
      const { id, businessId, role } = member;
      cache.setHead({ holder: { id, businessId, role }, cursor: null });
      cache.put('businesses', business);
      view.refresh();
      await cache.save();
    }
    await signIns.setMember(signIn, member);
    await download();
  }

  async function setDeletion(request: () => Promise<{ business: Business }>): Promise<void> {
    await sync.exchange().catch(ignoreExpected);
    cache.put('businesses', (await request()).business);
    view.refresh();
    await sync.runNow();
  }

  return {
    signUp: async (body) => enter(await api.signUp(body)),
    signIn: async (body) => enter(await api.signIn(body)),
    async takeOver(memberId, pin) {
      await pins.check(memberId, pin);
      const signIn = signIns.signInOf(memberId);
      if (!signIn) throw new RuleError('pin_locked');
      await signIns.enterByPin(signIn);
      await session.settled();
      if (session.state.getState().phase === 'signed_out') await download();
    },
    recover: async (body) => enter(await api.recover(body)),
    renewRecoveryCode: async (body) =>
      session.holdRecoveryCode((await api.renewRecoveryCode(body)).recoveryCode),
    dismissRecoveryCode: () => session.holdRecoveryCode(null),
    createBusiness: (body) => becomeMember(api.createBusiness(body)).catch(explainClosedServer),
    join: (body) => becomeMember(api.join(body)),
    signOut,
    async deleteAccount(body) {
      const signIn = signIns.current();
      // What stays unsent after this can only be rescued.
      await sync.runNow();
      await api.deleteAccount(body);
      if (signIn) await signIns.forget(signIn);
      await session.settled();
    },
    async leaveEmptyBusiness(body) {
      const signIn = signIns.current();
      // The server judges whether it is empty, so it must first have what is unsent.
      await sync.exchange();
      await api.leaveEmptyBusiness(body);
      if (signIn) await signIns.setMember(signIn, null);
      await session.settled();
    },
    async requestDeletion(body) {
      await api.checkPassword(body);
      await setDeletion(api.requestDeletion);
    },
    cancelDeletion: () => setDeletion(api.cancelDeletion),
    setServerAddress: async (typed) => signIns.setServerAddress(parseServerAddress(typed)),
  };
}
