import { memberSchema, userSchema, type Member, type Session } from '@cashier/core';
import { z } from 'zod';
import type { Api } from '../api/api';
import { sendTo, type Send } from '../api/http';
import { createHttpApi } from '../api/http-api';
import { ignoreExpected, refusalOf } from '../failure';
import { createListeners } from '../listeners';
import type { OutboxItem } from '../outbox/item';
import type { Ports } from '../ports';
import { createSharedRecord } from '../storage/shared-record';
import { SIGN_IN_STEPS } from '../storage/steps';
import { isTillItem } from './till';
import { createCredentials, type Credentials } from './tokens';

const signInSchema = z.object({
  id: z.string(),
  /** Its tokens go to this server alone, whatever the address is changed to. */
  server: z.string(),
  user: userSchema,
  member: memberSchema.omit({ identity: true, payNote: true }).nullable(),
});

const signInsSchema = z.object({
  serverAddress: z.string().nullable(),
  current: signInSchema.nullable(),
  /** The last sign-in ran out, and nobody has signed in since. */
  expired: z.boolean(),
  /** Signed out, and kept with only a till token, to empty their outboxes. */
  leaving: z.array(signInSchema),
});

export type SignIn = z.infer<typeof signInSchema>;
type Stored = z.infer<typeof signInsSchema>;

export type SignIns = ReturnType<typeof createSignIns>;

const withCurrentLeaving = ({ current, leaving }: Stored): SignIn[] =>
  current ? [...leaving, current] : leaving;

/** Who is signed in on this device, and an `Api` for each of them. */
export function createSignIns(ports: Ports, deviceId: () => string) {
  const record = createSharedRecord<Stored>(
    ports.storage,
    'accounts',
    signInsSchema,
    {
      serverAddress: null,
      current: null,
      expired: false,
      leaving: [],
    },
    SIGN_IN_STEPS,
  );
  const changes = createListeners<{ outside: boolean }>();
  const credentials = new Map<string, Credentials>();
  record.onOutsideChange(() => changes.emit({ outside: true }));

  const current = (): SignIn | null => record.get().current;
  const serverAddress = (): string => record.get().serverAddress ?? ports.defaultServerAddress;

  async function change(fields: (stored: Stored) => Partial<Stored>): Promise<void> {
    await record.update((stored) => signInsSchema.parse({ ...stored, ...fields(stored) }));
    changes.emit({ outside: false });
  }

  async function forget(signIn: SignIn, expired: boolean): Promise<void> {
    await change(({ current, leaving }) => ({
      leaving: leaving.filter(({ id }) => id !== signIn.id),
      ...(current?.id === signIn.id && { current: null, expired }),
    }));
    await credentialsOf(signIn).forget();
    credentials.delete(signIn.id);
  }

  function credentialsOf(signIn: SignIn): Credentials {
    const send = sendTo(signIn.server, ports);
    const found =
      credentials.get(signIn.id) ??
      createCredentials(ports.secrets, signIn.id, send, {
        isAway: () => record.get().leaving.some(({ id }) => id === signIn.id),
        onExpired: () => forget(signIn, true),
      });
    credentials.set(signIn.id, found);
    return found;
  }

  function sendAs(signInOf: () => SignIn | null): Send {
    return async (request) => {
      if (request.anonymous) return sendTo(serverAddress(), ports)(request);
      const signIn = signInOf();
      if (!signIn) throw refusalOf('unauthorized');
      const member = signIn.member && { 'X-Member-Id': signIn.member.id };
      const headers = { ...request.headers, 'X-Device-Id': deviceId(), ...member };
      return credentialsOf(signIn).send({ ...request, headers });
    };
  }

  async function keepOnlyTillTokens(): Promise<void> {
    for (const signIn of record.get().leaving) {
      await credentialsOf(signIn).keepOnlyTillToken().catch(ignoreExpected);
    }
  }

  async function replaceCurrent(next: SignIn | null): Promise<void> {
    await change((stored) => ({
      current: next,
      expired: false,
      leaving: withCurrentLeaving(stored),
    }));
    await keepOnlyTillTokens();
  }

  const signInOf = (memberId: string): SignIn | undefined =>
    withCurrentLeaving(record.get()).findLast(({ member }) => member?.id === memberId);

  function signInFor(item: OutboxItem): SignIn | undefined {
    const signIn = signInOf(item.memberId);
    const maySend = signIn?.id === current()?.id ? signIn?.member?.active : isTillItem(item);
    return maySend ? signIn : undefined;
  }

  return {
    // A sign-out may have been cut short, or made by a release that kept the full token.
    load: (): Promise<void> => record.load().then(keepOnlyTillTokens),
    keepOnlyTillTokens,
    onChange: changes.add,
    current,
    leaving: (): readonly SignIn[] => record.get().leaving,
    isExpired: (): boolean => record.get().expired,
    serverAddress,
    setServerAddress: (address: string): Promise<void> =>
      change(() => ({ serverAddress: address })),

    /** Acts as whoever is signed in at the time of each request. */
    api: createHttpApi(sendAs(current)),
    apiOf: (signIn: SignIn): Api => createHttpApi(sendAs(() => signIn)),
    signInOf,
    /** The sign-in that may send the item now. */
    signInFor,
    refresh: (signIn: SignIn): Promise<Session> => credentialsOf(signIn).refresh(),

    async enter(session: Session): Promise<void> {
      const { user, member } = session;
      const signIn = { id: ports.newId(), server: serverAddress(), user, member };
      await credentialsOf(signIn).save(session);
      await replaceCurrent(signIn);
      // The shop has moved. Tokens never follow it, and the old address would hold up each sync.
      const hasMoved = ({ server, member: theirs }: SignIn): boolean =>
        server !== signIn.server && member !== null && theirs?.businessId === member.businessId;
      for (const old of record.get().leaving.filter(hasMoved)) await forget(old, false);
    },
    setMember: (signIn: SignIn, member: Member | null): Promise<void> =>
      change(({ current }) =>
        current?.id === signIn.id ? { current: { ...current, member } } : {},
      ),
    leave: (): Promise<void> => replaceCurrent(null),
    async end(signIn: SignIn): Promise<void> {
      await credentialsOf(signIn).revoke();
      await forget(signIn, false);
    },
    forget: (signIn: SignIn): Promise<void> => forget(signIn, false),
  };
}
