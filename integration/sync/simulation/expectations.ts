import { TABLE_NAMES, type Sale } from '@cashier/core';
import { expect } from 'vitest';
import { keyOf } from '@/services/records/tables';
import { checkBooks } from '../../../apps/server/src/books/check';
import { checksOf, idsOf, MINUTE } from '../support/shop';
import { wrongClockOf } from './mishaps';
import { confirmedShifts } from './shifts';
import { OPENING_STOCK, type World } from './world';

const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

const standingSales = (world: World) =>
  [...world.confirmed]
    .filter(([id]) => !world.idsOf('sale.void').includes(id))
    .map(([, { cart }]) => cart);

export function expectEachSaleOnce(world: World, books: Sale[]): void {
  expect(idsOf(books)).toEqual([...world.confirmed.keys()].sort());
  expect(new Set(books.map(({ number }) => number)).size).toBe(books.length);
  for (const sale of books) {
    const { cart, number, memberId } = world.confirmed.get(sale.id)!;
    const status = world.idsOf('sale.void').includes(sale.id) ? 'voided' : 'completed';
    expect(sale).toMatchObject({ number, memberId, total: cart.total, status });
  }
}

/** A sale is filed within hours of its true time, or the owner is told of it. */
export async function expectDatesKnownOrListed(world: World, books: Sale[]): Promise<void> {
  const listed = (await checksOf(world.owner, 'dateUnknown')).map(({ facts }: any) => facts.saleId);
  const misfiled = books.filter(
    ({ id, createdAt, status }) =>
      status !== 'voided' &&
      !listed.includes(id) &&
      Math.abs(Date.parse(createdAt) - world.confirmed.get(id)!.soldAt) > 4 * 60 * MINUTE,
  );
  expect(misfiled).toEqual([]);
  if (wrongClockOf(world) === 'none') expect(listed).toEqual([]);
}

export async function expectEveryChange(world: World): Promise<void> {
  const { owner, menu, server } = world;
  const { products, contacts } = await owner.pull();
  const sales = standingSales(world);
  const refunds = world.payloadsOf('sale.refund');
  for (const productId of new Set(menu.map(({ takes }) => takes[0]))) {
    const delivered = world.standingDeliveries().filter((move) => move.productId === productId);
    const sold = sales.map(({ id: saleId, lines: [line] }) => {
      const kept = line!.qty - refunds.filter((refund) => refund.saleId === saleId).length;
      const { takes } = menu.find(({ id }) => id === (line!.productId ?? line!.bundleId))!;
      return takes[0] === productId ? kept * takes[1] * (line!.unitSize ?? 1) : 0;
    });
    const opening = productId === world.teaId ? OPENING_STOCK : 0;
    const stockQty = opening + sum(delivered.map(({ qty }) => qty)) - sum(sold);
    expect(products.find(({ id }) => id === productId)).toMatchObject({
      stockQty,
      archived: false,
    });
  }

  const prices = world.payloadsOf('product.save').filter(({ id }) => id === world.teaId);
  expect(products.find(({ id }) => id === world.teaId)?.price).toBe(prices.at(-1)?.price ?? 10_000);

  for (const customerId of world.idsOf('contact.save')) {
    const lent = sales.filter(
      (sale) => sale.customerId === customerId && !world.idsOf('sale.payments').includes(sale.id),
    );
    const paid = world.payloadsOf('money.move').filter(({ from }) => from.endsWith(customerId));
    const owes =
      sum(lent.map(({ payments }) => payments![0]!.amount)) - sum(paid.map(({ amount }) => amount));
    expect(contacts.find(({ id }) => id === customerId)).toMatchObject({ name: 'Bu Sri', owes });
  }

  const deleted = world.idsOf('expense.delete');
  const spent = world.payloadsOf('expense.save').filter(({ id }) => !deleted.includes(id));
  expect(await owner.get('/reports?from=2026-01-01&to=2026-03-31')).toMatchObject({
    collected: sum(sales.map(({ total }) => total)) - sum(refunds.map(({ amount }) => amount)),
    expenses:
      sum(spent.map(({ amount }) => amount)) -
      sum(confirmedShifts(world).map(({ difference }) => difference ?? 0)),
  });
  expect([await checksOf(owner, 'notRestored'), await checksOf(owner, 'standIn')]).toEqual([
    [],
    [],
  ]);
  expect(await checkBooks(server.database, owner.business.id)).toEqual([]);
}

export async function expectTillsEqualServer(world: World): Promise<void> {
  const byKey = (rows: readonly any[]) =>
    Object.fromEntries(rows.filter((row) => !row.deleted).map((row) => [keyOf(row), row]));
  for (const { phone, staff } of world.tills) {
    const server = await staff.at(-1)!.pull();
    for (const from of ['memory', 'storage']) {
      if (from === 'storage') await phone.restart();
      for (const table of TABLE_NAMES) {
        expect(byKey(phone.records[table].list()), `${table} in ${from}`).toEqual(
          byKey(server[table]),
        );
      }
      expect(phone.disk.keys('outbox/')).toEqual([]);
    }
  }
}
