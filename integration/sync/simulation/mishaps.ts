import { ignoreExpected } from '@/services/failure';
import type { Client } from '../../../apps/server/src/testing/client';
import { dropConnection, refuse, type Meddler } from '../support/fake-network';
import { addStaff, DAY, HOUR, MINUTE, SECOND } from '../support/shop';
import { PIN_WORK } from './pins';
import { SHIFT_WORK } from './shifts';
import { TRADE, type Step } from './trade';
import type { Till, World } from './world';

type Deliver = Parameters<Meddler>[1];
type Fault = (deliver: Deliver, till: Till, world: World) => Promise<Response>;

const NETWORK: Record<string, [weight: number, Fault]> = {
  none: [60, (deliver) => deliver()],
  'lost request': [6, async () => dropConnection()],
  'lost reply': [8, (deliver) => deliver().then(dropConnection)],
  repeat: [4, async (deliver) => (await Promise.all([deliver(), deliver()]))[1]],
  'late request': [3, async (deliver, _, { echoes }) => (echoes.push(deliver), dropConnection())],
  '5xx': [4, async () => refuse('storage_unavailable')],
  '5xx after the commit': [3, (deliver) => deliver().then(() => refuse('internal'))],
  '401': [5, async () => refuse('unauthorized')],
  'killed in flight': [2, (deliver, { phone }) => (phone.kill(), deliver().then(dropConnection))],
  'sale in flight': [
    5,
    async (deliver, till, world) => {
      const reply = await deliver();
      await world.sell(till);
      return reply;
    },
  ],
};

/** The owner, from a laptop whose own changes no till keeps a copy of. */
async function setActive({ owner }: World, { member }: Client, active: boolean): Promise<void> {
  await owner.send('member.update', { id: member.id, active });
}

// With both kinds of clock wrong at once no date can be known, so a seed has one kind or none.
export const wrongClockOf = ({ seed }: World) => (['server', 'phones', 'none'] as const)[seed % 3];

const STEPS: Record<string, [weight: number, Step]> = {
  ...TRADE,
  ...SHIFT_WORK,
  ...PIN_WORK,
  sync: [36, ({ phone }) => phone.tick()],
  signal: [5, ({ phone }, { chance }) => (phone.network.offline = chance.below(3) === 0)],
  restart: [3, ({ phone }) => phone.kill()],
  'killed in a write': [
    6,
    ({ phone }, { chance }) => {
      let writesLeft = chance.below(8);
      phone.disk.beforeWrite = () => writesLeft-- === 0 && phone.kill();
    },
  ],
  'full disk': [1, ({ phone }) => phone.disk.fill()],
  'wrong clock': [
    4,
    (till, world) => {
      const skewMs = world.chance.pick([-2 * DAY, -HOUR, -MINUTE, 0, MINUTE, HOUR, 30 * DAY]);
      const wrong = wrongClockOf(world);
      if (wrong === 'phones') till.skewMs = skewMs;
      world.setClocks(wrong === 'server' ? skewMs : 0);
      world.note(`wrong clock: ${wrong}`);
    },
  ],
  'old token': [2, (_, { server }) => server.advance(20 * MINUTE)],
  'sign-out': [2, ({ phone }) => phone.app.signOut()],
  'new member': [
    1,
    async ({ phone, staff }, { owner }) => {
      staff.push(await addStaff(owner, 'cashier'));
      await phone.signIn(staff.at(-1)!);
    },
  ],
  deactivation: [
    2,
    ({ staff }, world) => setActive(world, world.chance.pick(staff), world.chance.below(2) === 0),
  ],
  rescue: [2, ({ phone }) => phone.app.sync.rescue(phone.unsent.map(({ id }) => id))],
  echo: [2, (_, { echoes }) => echoes.shift()?.()],
  backup: [
    2,
    async (_, world) => {
      const { backup, chance, server } = world;
      if (!backup || chance.below(4) === 0) return void (world.backup = server.backUp());
      const how = chance.pick(['readable', 'unreadable', 'by hand'] as const);
      await server.restore(backup, how);
      world.note(`restore: ${how}`);
    },
  ],
};

export const MISHAPS = [
  ...Object.keys(NETWORK),
  ...Object.keys(STEPS),
  'shift closed offline',
  ...[2, 3].map((till) => `PIN offline at till ${till}`),
  ...['readable', 'unreadable', 'by hand'].map((how) => `restore: ${how}`),
  ...['server', 'phones'].map((wrong) => `wrong clock: ${wrong}`),
];

function draw<Action>(world: World, table: Record<string, [number, Action]>): Action {
  const name = world.chance.weighted(Object.entries(table).map(([key, [weight]]) => [weight, key]));
  world.note(name);
  return table[name]![1];
}

export function disturbNetwork(world: World, till: Till): void {
  till.phone.network.meddle = (_, deliver) => draw(world, NETWORK)(deliver, till, world);
}

/** One thing happens at one till. The app may refuse it, but may not fail in any other way. */
export async function step(world: World): Promise<void> {
  const till = world.chance.pick(world.tills);
  const { phone } = till;
  world.server.advance(world.chance.below(20) * SECOND);
  try {
    if (!phone.isAlive) await phone.restart();
    if (phone.session.phase !== 'ready') await phone.signIn(world.chance.pick(till.staff));
    await draw(world, STEPS)(till, world);
  } catch (error) {
    ignoreExpected(error);
  }
}
