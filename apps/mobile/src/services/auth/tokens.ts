import { tillTokenOf, tillTokensOf, tokensSchema, type Session, type Tokens } from '@cashier/core';
import type { Send } from '../api/http';
import { createHttpApi } from '../api/http-api';
import { ApiError, refusalOf } from '../failure';
import type { Secrets } from '../ports';
import { decode, encode } from '../storage/format';
import { refuseAsFull } from '../storage/storage';
import { takeTurns } from '../turns';

interface Holder {
  /** Signed out or at the till by PIN, so that only a till token may be stored or sent. */
  isAway(): boolean;
  onExpired(): Promise<void>;
}

export interface Credentials {
  save(tokens: Tokens): Promise<void>;
  /** Replaces a full token by its till token. Works offline. */
  keepOnlyTillToken(): Promise<void>;
  /** Adds the access token, and on a 401 refreshes it once. */
  send: Send;
  refresh(): Promise<Session>;
  /** Ends the sign-in on the server. */
  revoke(): Promise<void>;
  forget(): Promise<void>;
}

function isStaleToken(error: unknown): boolean {
  return (
    error instanceof ApiError && error.reason === 'refused' && error.failure.code === 'unauthorized'
  );
}

/** One sign-in's tokens. They are read for each request, since another tab may replace them. */
export function createCredentials(
  secrets: Secrets,
  signInId: string,
  send: Send,
  { isAway, onExpired }: Holder,
): Credentials {
  const key = `tokens.${signInId}`;
  const api = createHttpApi(send);
  const inTurn = takeTurns();
  let refreshing: Promise<Session> | undefined;

  async function expire(): Promise<never> {
    await onExpired();
    throw refusalOf('unauthorized');
  }

  const stored = async (): Promise<Tokens | undefined> =>
    decode(await secrets.get(key), tokensSchema);
  const write = (tokens: Tokens): Promise<void> =>
    secrets.set(key, encode(tokensSchema.parse(tokens))).catch(refuseAsFull);
  const save = (tokens: Tokens): Promise<void> =>
    inTurn(() => write(isAway() ? tillTokensOf(tokens) : tokens));

  async function renew(): Promise<Session> {
    const { refreshToken } = (await stored()) ?? (await expire());
    try {
      const session = await api.refresh(refreshToken);
      // On a full disk the old refresh token stays, and works while its successor is unused.
      await save(session).catch(() => undefined);
      return session;
    } catch (error) {
      if (!isStaleToken(error)) throw error;
      return (await stored())?.refreshToken === refreshToken ? expire() : renew();
    }
  }

  const refresh = (): Promise<Session> =>
    (refreshing ??= renew().finally(() => (refreshing = undefined)));

  return {
    save,
    refresh,

    keepOnlyTillToken: () =>
      inTurn(async () => {
        const tokens = await stored();
        const cut = tokens && tillTokensOf(tokens);
        if (cut && cut.refreshToken !== tokens.refreshToken) await write(cut);
      }),

    async send(request) {
      const sendWith = ({ accessToken }: Tokens) =>
        send({
          ...request,
          headers: {
            ...request.headers,
            Authorization: `Bearer ${isAway() ? tillTokenOf(accessToken) : accessToken}`,
          },
        });
      try {
        return await sendWith((await stored()) ?? (await expire()));
      } catch (error) {
        if (!isStaleToken(error)) throw error;
      }
      return sendWith(await refresh()).catch((error) =>
        isStaleToken(error) ? expire() : Promise.reject(error),
      );
    },

    async revoke() {
      const tokens = await stored();
      if (!tokens) return;
      await api.signOut(tokens.refreshToken).catch((error) => {
        if (!isStaleToken(error)) throw error;
      });
    },

    forget: () => secrets.remove(key).catch(refuseAsFull),
  };
}
