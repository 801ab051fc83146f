import { ignoreExpected } from '@/services/failure';
import { isPaid } from '@/services/outbox/item';
import type { Client } from '../../../apps/server/src/testing/client';
import { signUp } from '../../../apps/server/src/testing/shop';
import { MINUTE } from '../support/shop';
import type { Till, World } from './world';

/** Makes a member active again, or invites them again if a restore has lost their account. */
async function takeBack({ owner, server }: World, user: Client): Promise<void> {
  const { status } = await owner.send('member.update', { id: user.member.id, active: true });
  if (status === 200) return;
  const { identity, displayName } = user.session.user;
  const { code } = await owner.post('/business/invitations', {
    identity,
    displayName,
    role: 'cashier',
  });
  const account = await signUp(server, identity, displayName);
  Object.assign(user, await account.post('/business/join', { code }), { session: account.session });
}

async function syncAs(world: World, till: Till, user: Client): Promise<void> {
  const { phone } = till;
  await phone.sync();
  const { member, byPin } = phone.session;
  if (member?.id !== user.member.id || byPin) await phone.signIn(user).catch(ignoreExpected);
  if (till.unconfirmed) await world.sell(till);
  await phone.app.sync.retryAll();
}

/**
 * The faults stop. The owner goes round the tills and rescues what is stranded, and then each
 * member signs in at theirs. Nothing is ever discarded.
 */
export async function calmDown(world: World): Promise<void> {
  for (const echo of world.echoes.splice(0)) await echo();
  for (const till of world.tills) {
    till.phone.network.heal();
    till.phone.disk.beforeWrite = undefined;
    till.skewMs = 0;
  }
  world.setClocks(0);
  for (const till of world.tills) {
    const { phone } = till;
    if (!phone.isAlive) await phone.restart();
    await syncAs(world, till, world.owner);
    await phone.app.sync.rescue(phone.unsent.filter(isPaid).map(({ id }) => id));
  }
  for (const user of new Set(world.tills.flatMap(({ staff }) => staff)))
    await takeBack(world, user);
  // Signing in to a lost account has counted as wrong passwords.
  world.server.advance(20 * MINUTE);
  for (let round = 0; round < 2; round++) {
    for (const till of world.tills) for (const user of till.staff) await syncAs(world, till, user);
  }
  for (const till of world.tills.filter(({ phone }) => phone.unsent.length > 0)) {
    await syncAs(world, till, world.owner);
    const { phone } = till;
    const orphans = phone.unsent.filter(({ memberId }) => !phone.app.signIns.signInOf(memberId));
    await phone.app.sync.rescue(orphans.map(({ id }) => id));
    await syncAs(world, till, till.staff.at(-1)!);
  }
  // A report waits for the rework, which may change what a till has just pulled.
  await world.owner.get('/reports/balance');
  for (const { phone } of world.tills) await phone.sync();
}
