import { randomUUID } from 'node:crypto';
import type { ItemKind } from '@cashier/core';
import type { Till, World } from './world';

export type Step = (till: Till, world: World) => unknown;

const stockedProducts = ({ menu }: World) => new Set(menu.map(({ takes }) => takes[0]));

/** Two different corrections of one sale can rightly be refused, so each sale gets one kind. */
function saleFor(kind: ItemKind, till: Till, world: World): string | undefined {
  const others = world.changes.filter((change) => kind !== 'sale.void' || change.kind !== kind);
  const taken = new Set(others.map(({ payload }) => payload.saleId ?? payload.id));
  const free = [...world.confirmed.keys()].filter((id) => !taken.has(id));
  return world.pickShown(free, till.phone.records.sales);
}

/** What people do at a till. The app refuses what their role does not allow. */
export const TRADE: Record<string, [weight: number, Step]> = {
  sale: [32, (till, world) => world.sell(till)],
  void: [
    4,
    async (till, world) => {
      const id = saleFor('sale.void', till, world);
      if (id) await world.submit(till, 'sale.void', { id, reason: 'Batal' });
    },
  ],
  refund: [
    3,
    async (till, world) => {
      const saleId = saleFor('sale.refund', till, world);
      if (!saleId) return;
      const { id: lineId, unitPrice: amount } = world.confirmed.get(saleId)!.cart.lines[0]!;
      const lines = [{ lineId, qty: 1, restock: true }];
      const refund = { id: randomUUID(), saleId, lines, amount, method: 'cash', reason: 'Retur' };
      await world.submit(till, 'sale.refund', refund);
    },
  ],
  'corrected payment': [
    2,
    async (till, world) => {
      const id = saleFor('sale.payments', till, world);
      if (!id) return;
      const payments = [{ method: 'ewallet', amount: world.confirmed.get(id)!.cart.total }];
      await world.submit(till, 'sale.payments', { id, payments });
    },
  ],
  'corrected delivery': [
    2,
    async (till, world) => {
      const wrong = world.standingDeliveries().at(-1);
      if (!wrong || !till.phone.records.products.get(wrong.productId)) return;
      await world.submit(till, 'stock.in', {
        ...wrong,
        id: randomUUID(),
        qty: 7,
        replaces: wrong.id,
      });
    },
  ],
  delivery: [
    4,
    async (till, world) => {
      const productId = world.pickShown(stockedProducts(world), till.phone.records.products);
      const unitCost = 3000 + world.chance.below(4000);
      if (productId)
        await world.submit(till, 'stock.in', { id: randomUUID(), productId, qty: 5, unitCost });
    },
  ],
  'new price': [
    3,
    (till, world) =>
      world.submit(till, 'product.save', {
        id: world.teaId,
        price: 9000 + world.chance.below(3000),
      }),
  ],
  'new product': [
    4,
    async (till, world) => {
      const cake = { id: randomUUID(), name: 'Kue', price: 5000, purchaseCost: 2000 };
      await world.submit(till, 'product.save', cake);
      world.menu.push({ ...cake, takes: [cake.id, 1] });
    },
  ],
  expense: [
    3,
    (till, world) =>
      world.submit(till, 'expense.save', {
        id: randomUUID(),
        date: '2026-01-15',
        category: 'Gas',
        amount: 1 + world.chance.below(9000),
      }),
  ],
  'deleted expense': [
    1,
    async (till, world) => {
      const id = world.pickShown(world.idsOf('expense.save'), till.phone.records.expenses);
      if (id) await world.submit(till, 'expense.delete', { id });
    },
  ],
  'new customer': [
    2,
    (till, world) => world.submit(till, 'contact.save', { id: randomUUID(), name: 'Bu Sri' }),
  ],
  instalment: [
    2,
    async (till, world) => {
      const customerId = world.pickShown(world.idsOf('contact.save'), till.phone.records.contacts);
      const move = { id: randomUUID(), from: `customer:${customerId}`, to: 'cash', amount: 500 };
      if (customerId) await world.submit(till, 'money.move', move);
    },
  ],
};
