import { randomUUID } from 'node:crypto';
import { ignoreExpected } from '@/services/failure';
import { dropConnection, refuse, type Meddler } from '../support/fake-network';
import { DAY, HOUR, MINUTE, SECOND } from '../support/shop';
import type { Till, World } from './world';

type Deliver = Parameters<Meddler>[1];
type Fault = (deliver: Deliver, till: Till, world: World) => Promise<Response>;
type Step = (till: Till, world: World) => unknown;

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

const STEPS: Record<string, [weight: number, Step]> = {
  sale: [32, (till, world) => world.sell(till)],
  sync: [32, ({ phone }) => phone.tick()],
  void: [
    4,
    async ({ phone }, { chance, voided }) => {
      const sale = chance.pick(phone.records.sales.list());
      if (!sale) return;
      await phone.app.submit('sale.void', { id: sale.id, reason: 'Batal' });
      voided.add(sale.id);
    },
  ],
  delivery: [
    4,
    async ({ phone }, world) => {
      const delivery = { id: randomUUID(), productId: world.teaId, qty: 5, unitCost: 7000 };
      await phone.app.submit('stock.in', delivery);
      world.delivered += delivery.qty;
    },
  ],
  'new price': [
    3,
    ({ phone }, { chance, teaId }) =>
      phone.app.submit('product.save', { id: teaId, price: 9000 + chance.below(3000) }),
  ],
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
  'skewed clock': [
    3,
    ({ phone }, { chance }) =>
      (phone.clockErrorMs = chance.pick([-2 * DAY, -HOUR, -MINUTE, 0, MINUTE, HOUR, 30 * DAY])),
  ],
  'old token': [2, (_, { server }) => server.advance(20 * MINUTE)],
  'sign-out': [2, ({ phone }) => phone.app.signOut()],
  echo: [2, (_, { echoes }) => echoes.shift()?.()],
  backup: [
    1,
    async (_, world) => {
      if (!world.backup) return void (world.backup = world.server.backUp());
      await world.server.restore(world.backup);
      world.wasRestored = true;
      world.note('restore');
    },
  ],
};

export const MISHAPS = [...Object.keys(NETWORK), ...Object.keys(STEPS), 'restore'];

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
