import type { Step } from './trade';
import type { World } from './world';

const PIN = '2468';

/** Everyone at a shared till starts with a PIN. */
export async function setPins({ tills }: World): Promise<void> {
  for (const { phone, staff } of tills.filter((till) => till.staff.length > 1)) {
    for (const user of staff) await (await phone.signIn(user)).app.pins.set(PIN, user.password);
  }
}

export const PIN_WORK: Record<string, [weight: number, Step]> = {
  'PIN set': [
    2,
    ({ phone, staff }) => {
      const user = staff.find(({ member }) => member.id === phone.session.member?.id);
      return phone.app.pins.set(PIN, user?.password);
    },
  ],
  'change of cashier': [
    6,
    async (till, world) => {
      const { phone } = till;
      const before = phone.session.member?.id;
      const others = phone.app.pins.holders().filter(({ memberId }) => memberId !== before);
      if (others.length === 0) return void (await phone.signIn(world.chance.pick(till.staff)));
      const wasOffline = phone.network.offline;
      phone.network.offline = true;
      try {
        await phone.app.takeOver(world.chance.pick(others).memberId, PIN);
        world.note(`PIN offline at till ${world.tills.indexOf(till) + 1}`);
        await world.sell(till);
      } finally {
        phone.network.offline = wasOffline;
      }
    },
  ],
};
