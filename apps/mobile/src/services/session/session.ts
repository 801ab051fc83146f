import type { Business, Member, User } from '@cashier/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ignoreExpected } from '../failure';
import { businessOf, type Parts } from '../parts';
import { takeTurns } from '../turns';
import { cacheFitsAccount, dropPrivateData, emptyCache } from './handover';

export type Phase = 'loading' | 'signed_out' | 'no_business' | 'ready';

export interface SessionState {
  phase: Phase;
  user: User | null;
  member: Member | null;
  business: Business | null;
  utcOffsetMinutes: number;
  /** The business is waiting to be deleted. */
  readOnly: boolean;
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
  /** Resolves once the cache matches whoever is signed in. */
  settled(): Promise<void>;
}

function derive(parts: Parts): Omit<SessionState, 'recoveryCode'> {
  const { accounts, cache, view } = parts;
  const signIn = accounts.current();
  const { holder, utcOffsetMinutes } = cache.head();
  const account = signIn?.member;
  const business = account && holder?.id === account.id ? businessOf(parts) : undefined;
  // Until their shop is downloaded, a member is still signing in.
  const phase = business ? 'ready' : signIn && !account ? 'no_business' : 'signed_out';
  return {
    phase,
    user: signIn?.user ?? null,
    member: account && business ? (view.records.members.get(account.id) ?? account) : null,
    business: business ?? null,
    utcOffsetMinutes,
    readOnly: Boolean(business?.deletionRequestedAt),
    expired: accounts.isExpired(),
    serverAddress: accounts.serverAddress(),
  };
}

export function keepSession(parts: Parts): SessionKeeper {
  const { accounts, cache, view } = parts;
  const inTurn = takeTurns();
  const state = createStore<SessionState>(() => ({
    ...derive(parts),
    phase: 'loading',
    recoveryCode: null,
  }));
  const publish = (): void => state.setState(derive(parts));

  const followAccount = ({ outside }: { outside: boolean }): Promise<void> =>
    inTurn(async () => {
      if (cacheFitsAccount(parts)) return publish();
      await parts.historyLoaded();
      emptyCache(parts, accounts.current()?.member);
      publish();
      // The tab where it happened has done the rest, and may have stored a new shop since.
      if (outside) return;
      await cache.save().catch(ignoreExpected);
      await dropPrivateData(parts);
    });

  return {
    state,
    async begin() {
      await followAccount({ outside: false });
      view.onChange(publish);
      accounts.onChange((change) => void followAccount(change));
    },
    settled: () => inTurn(async () => undefined),
  };
}
