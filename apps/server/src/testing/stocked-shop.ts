import { randomUUID } from 'node:crypto';
import type { ItemKind } from '@cashier/core';
import { sql } from 'kysely';
import { dayAt } from '../business/time-zone';
import type { Db } from '../db/database';
import { businessTables } from '../deletion/erase';
import { bookkeeper, recipeOf, salePayloadOf } from './bookkeeper';
import type { Client, Target } from './client';
import { addPhoto } from './photos';
import { addStaff, newIdentity, openShop } from './shop';

/** A shop with a record of every sort, and a valid payload for each kind of item. */
export async function stockedShop(server: Target, name = 'Warung Kopi') {
  return stockShop(await openShop(server, { name }));
}

/** The same, in a shop that is open already. */
export async function stockShop(owner: Client) {
  const { server } = owner;
  const { name } = owner.business;
  const manager = await addStaff(owner, 'manager', { payNote: `${name} pays weekly` });
  const cashier = await addStaff(owner, 'cashier');
  const books = bookkeeper(owner);
  const today = dayAt(server.now, owner.business.timeZone);

  const device = { id: randomUUID() };
  await owner.post('/devices', device);
  await owner.post('/business/invitations', {
    identity: newIdentity(),
    displayName: name,
    role: 'cashier',
  });
  const photoKey = await addPhoto(owner, 'product');
  const categoryId = await books.record('category.save', { name: `${name} drinks` });
  const flour = await books.product({ name: `${name} flour`, categoryId, photoKey });
  const bread = await books.product({
    name: `${name} bread`,
    trackStock: true,
    recipe: recipeOf([flour, 0.25]),
  });
  const bundle = await books.bundle(15_000, [[bread, 2]]);
  const deliveryId = await books.stockIn(flour, 10, 6000);
  await books.makeBatch(bread, 4);
  const saleId = await books.sell([[bundle, 1]]);
  await books.record('expense.save', {
    date: today,
    category: 'Sewa',
    amount: 5000,
    covers: 'extra',
  });
  const customerId = await books.record('contact.save', { name: `${name} regular` });
  const accountId = await books.record('account.save', { name: `${name} savings` });
  const customer = `customer:${customerId}`;
  await books.moveMoney('opening', customer, 7000, { dueDate: today });
  await books.countMoney(accountId, 9000);
  const shiftId = await books.record('shift.open', { float: 50_000 });
  await books.sell([[flour, 1]], { shiftId });
  await manager.apply('attendance.clock_in', {
    offline: false,
    photoKey: await addPhoto(manager, 'selfie'),
  });

  const id = () => ({ id: randomUUID() });
  const isStaff = (client: Client) =>
    client.member?.businessId === owner.business.id && client.member.active;
  async function clockIn(client: Client): Promise<void> {
    if (isStaff(client)) await client.send('attendance.clock_in', { offline: false });
  }
  /** Each prepares what its item needs, so that only the sender's standing can refuse it. */
  const payloads: Record<ItemKind, (sender: Client) => object | Promise<object>> = {
    'business.update': () => ({ name, taxRatePct: 11, timeZone: 'Asia/Jakarta', currency: 'IDR' }),
    'member.update': () => ({
      id: cashier.member.id,
      shiftStart: '08:00',
      payNote: 'Daily',
      active: true,
    }),
    'category.save': () => ({ ...id(), name: 'Snacks', sortOrder: 2 }),
    'product.save': () => ({
      ...id(),
      name: 'Roti',
      price: 9000,
      categoryId,
      purchaseCost: 1,
      tiers: [{ minQty: 5, unitPrice: 8000 }],
      recipe: recipeOf([flour, 0.5]),
    }),
    'bundle.save': () => ({
      ...id(),
      name: 'Paket',
      price: 9000,
      items: [{ productId: flour.id, qty: 1 }],
    }),
    'stock.in': () => ({
      ...id(),
      productId: flour.id,
      qty: 2,
      unitCost: 7000,
      deliveredAt: new Date(server.now).toISOString(),
    }),
    'stock.adjust': () => ({ ...id(), productId: flour.id, countedQty: 8, reason: 'Count' }),
    'stock.produce': () => ({ ...id(), productId: bread.id, qty: 1 }),
    'stock.purchase': () => ({
      ...id(),
      lines: [{ productId: flour.id, qty: 2, totalCost: 14_000 }],
      discount: 500,
      freight: 1000,
    }),
    'stock.out': () => ({ ...id(), productId: flour.id, qty: 1, use: 'waste', note: 'Spilt' }),
    'stock.cancel': async () => ({ id: await books.stockIn(flour, 1, 6000), reason: 'Mistyped' }),
    'sale.create': () =>
      salePayloadOf([
        [flour, 2],
        [bundle, 1],
      ]),
    'sale.void': async () => ({ id: await books.sell([[flour, 1]]), reason: 'Mistake' }),
    'sale.refund': async () => {
      const sale = salePayloadOf([[flour, 2]]);
      await books.record('sale.create', sale);
      const lines = [{ lineId: sale.lines[0]!.id, qty: 1, restock: true }];
      return { ...id(), saleId: sale.id, lines, amount: 10_000, method: 'cash', reason: 'Damp' };
    },
    'expense.save': () => ({ ...id(), date: today, category: 'Sewa', amount: 1000, note: 'Rent' }),
    'expense.delete': async () => ({ id: await books.spend(1000) }),
    'sale.payments': async () => ({
      id: await books.sell([[flour, 1]]),
      payments: [{ method: 'credit', amount: flour.price }],
      customerId,
    }),
    'contact.save': () => ({ ...id(), name: 'Bu Sari', phone: '0812', kind: 'customer' }),
    'account.save': () => ({ ...id(), name: 'GoFood', method: 'ewallet', feePct: 20 }),
    'money.move': () => ({ ...id(), from: customer, to: accountId, amount: 1000, note: 'Cicil' }),
    'money.count': () => ({ ...id(), accountId, counted: 5000, asLoss: true }),
    'money.cancel': async () => ({
      id: await books.moveMoney('owner', 'cash', 1),
      reason: 'Mistyped',
    }),
    'shift.open': () => ({ ...id(), float: 200_000, deviceId: device.id }),
    'shift.float': () => ({ id: shiftId, float: 60_000 }),
    'shift.close': async (sender) => ({
      id: await bookkeeper(isStaff(sender) ? sender : cashier).record('shift.open', {
        float: 200_000,
      }),
      counted: 195_000,
      note: 'Short',
    }),
    'check.mark': () => ({ ids: [`saleLate/${saleId}`], mark: 'seen' }),
    'attendance.clock_in': () => ({ offline: true }),
    'attendance.clock_out': async (sender) => (await clockIn(sender), { offline: false }),
    'attendance.photo': async (sender) => {
      await clockIn(sender);
      return {
        date: today,
        photoKey: await addPhoto(isStaff(sender) ? sender : manager, 'selfie'),
      };
    },
    'attendance.unmark': () => ({ memberId: cashier.member.id, date: '2026-01-02' }),
    'attendance.mark': () => ({
      memberId: cashier.member.id,
      date: '2026-01-02',
      status: 'leave',
      note: 'Ill',
    }),
  };

  return {
    owner,
    manager,
    cashier,
    books,
    today,
    flour,
    deliveryId,
    saleId,
    shiftId,
    photoKey,
    device,
    payloads,
  };
}

/** A business's rows by table, less the count of changes, which a refused push also advances. */
export async function rowsOf(db: Db, businessId: string): Promise<Record<string, string[]>> {
  const profile = await db
    .selectFrom('businesses')
    .selectAll()
    .where('id', '=', businessId)
    .execute();
  const all: Record<string, string[]> = {
    businesses: profile.map((row) => JSON.stringify({ ...row, changeSeq: 0 })),
  };
  for (const table of await businessTables(db)) {
    const { rows } =
      await sql`select * from ${sql.table(table)} where "businessId" = ${businessId}`.execute(db);
    all[table] = rows.map((row) => JSON.stringify(row)).sort();
  }
  all.changeMarks = all.changeMarks!.filter((row) => JSON.parse(row).changeSeq === 1);
  return all;
}
