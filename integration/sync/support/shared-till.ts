import { shopWithPhone } from './shop';

const ANI = '1111';
export const BOSS = '9876';

/** One phone on which a cashier and the owner have PINs. The owner is signed in by password. */
export async function sharedTill() {
  const { user: ani, ...shop } = await shopWithPhone('cashier');
  const { phone, owner } = shop;
  await phone.app.pins.set(ANI);
  await phone.signIn(owner);
  await phone.app.pins.set(BOSS, owner.password);
  await phone.sync();
  const approve = (kind, record) =>
    phone.app.pins.approve(owner.member.id, BOSS, { kind, ...record });
  return { ...shop, ani, approve, toAni: () => phone.app.takeOver(ani.member.id, ANI) };
}
