import { memberSchema, TILL_ROLE, userSchema, type Member, type Session } from '@cashier/core';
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
import { refuseAsFull } from '../storage/storage';
import { isTillItem } from './till';
import { createCredentials, type Credentials } from './tokens';

const signInSchema = z.object({
  id: z.string(),
  /** Its tokens go to this server alone, whatever the address is changed to. */
  server: z.string(),
  user: userSchema,
  member: memberSchema.omit({ identity: true, payNote: true }).nullable(),
  /** Opened with a PIN: it has only a till token, and its member counts as a cashier. */
  byPin: z.boolean().optional(),
});

const pinSchema = z.object({ wrong: z.int(), approves: z.boolean() });

const signInsSchema = z.object({
  serverAddress: z.string().nullable(),
  current: signInSchema.nullable(),
  /** The last sign-in ran out, and nobody has signed in since. */
  expired: z.boolean(),
  /** Signed out, and kept with only a till token, for an outbox or a PIN. */
  leaving: z.array(signInSchema),
  /** By member, for as long as they have a sign-in here. What checks a PIN is with the tokens. */
  pins: z.record(z.string(), pinSchema).optional(),
});

export type SignIn = z.infer<typeof signInSchema>;
type Pins = Record<string, z.infer<typeof pinSchema>>;
type Stored = z.infer<typeof signInsSchema>;

export type SignIns = ReturnType<typeof createSignIns>;

const withCurrentLeaving = ({ current, leaving }: Stored): SignIn[] =>
  current ? [...leaving, current] : leaving;

export const pinSecretKey = (memberId: string): string => `pin.${memberId}`;

/** The member with the role that this sign-in gives them. */
export function asAdmitted<Row extends Pick<Member, 'role'>>(signIn: SignIn, member: Row): Row {
  return signIn.byPin ? { ...member, role: TILL_ROLE } : member;
}

const withTillTokens = (stored: Stored): SignIn[] =>
  stored.current?.byPin ? withCurrentLeaving(stored) : stored.leaving;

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
    if (signIn.member && !signInOf(signIn.member.id)) await removePin(signIn.member.id);
  }

  const pins = (): Pins => record.get().pins ?? {};
  const changePins = (next: (pins: Pins) => Pins): Promise<void> =>
    change((stored) => ({ pins: next(stored.pins ?? {}) }));

  async function removePin(memberId: string): Promise<void> {
    if (!pins()[memberId]) return;
    await changePins(({ [memberId]: removed, ...others }) => others);
    await ports.secrets.remove(pinSecretKey(memberId)).catch(refuseAsFull);
  }

  const setWrongPins = (memberId: string, count: (wrong: number) => number): Promise<void> =>
    changePins((all) => {
      const pin = all[memberId];
      return pin ? { ...all, [memberId]: { ...pin, wrong: count(pin.wrong) } } : all;
    });

  function credentialsOf(signIn: SignIn): Credentials {
    const send = sendTo(signIn.server, ports);
    const found =
      credentials.get(signIn.id) ??
      createCredentials(ports.secrets, signIn.id, send, {
        isAway: () => withTillTokens(record.get()).some(({ id }) => id === signIn.id),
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
    for (const signIn of withTillTokens(record.get())) {
      await credentialsOf(signIn).keepOnlyTillToken().catch(ignoreExpected);
    }
  }

  async function replaceCurrent(next: SignIn | null): Promise<void> {
    await change((stored) => ({
      current: next,
      expired: false,
      leaving: withCurrentLeaving(stored).filter(({ id }) => id !== next?.id),
    }));
    await keepOnlyTillTokens();
  }

  const signInOf = (memberId: string): SignIn | undefined =>
    withCurrentLeaving(record.get()).findLast(({ member }) => member?.id === memberId);

  function signInFor(item: OutboxItem): SignIn | undefined {
    const signIn = signInOf(item.memberId);
    const isHere = signIn?.id === current()?.id;
    if (item.locked || (isHere && !signIn?.member?.active)) return undefined;
    const maySend = (isHere && !signIn?.byPin) || isTillItem(item);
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
      if (member && pins()[member.id]?.wrong) await setWrongPins(member.id, () => 0);
      // The shop has moved. Tokens never follow it, and the old address would hold up each sync.
      const hasMoved = ({ server, member: theirs }: SignIn): boolean =>
        server !== signIn.server && member !== null && theirs?.businessId === member.businessId;
      for (const old of record.get().leaving.filter(hasMoved)) await forget(old, false);
    },
    setMember: (signIn: SignIn, member: Member | null): Promise<void> =>
      change(({ current }) =>
        current?.id === signIn.id
          ? { current: { ...current, member: member && asAdmitted(current, member) } }
          : {},
      ),
    enterByPin(signIn: SignIn): Promise<void> {
      const next = { ...signIn, byPin: true };
      return replaceCurrent({ ...next, member: next.member && asAdmitted(next, next.member) });
    },
    pins,
    changePins,
    setWrongPins,
    removePin,
    leave: (): Promise<void> => replaceCurrent(null),
    async end(signIn: SignIn): Promise<void> {
      await credentialsOf(signIn).revoke();
      await forget(signIn, false);
    },
    forget: (signIn: SignIn): Promise<void> => forget(signIn, false),
  };
}
