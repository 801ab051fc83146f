import { randomUUID } from 'node:crypto';
import type { Sale } from '@cashier/core';
import { onTestFinished } from 'vitest';
import type { Client } from '../../../apps/server/src/testing/client';
import { addStaff, openShop } from '../../../apps/server/src/testing/shop';
import type { Meddler } from './fake-network';
import { startMemoryServer } from './memory-server';
import { phoneOf } from './phone';

export { addStaff, openShop };

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const PNG =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export async function addProduct(owner: Client, fields: object = {}, stock = 0) {
  const product = { id: randomUUID(), name: 'Teh', price: 10_000, purchaseCost: 6000, ...fields };
  await owner.apply('product.save', product);
  if (stock > 0) {
    const delivery = { productId: product.id, qty: stock, unitCost: product.purchaseCost };
    await owner.apply('stock.in', { id: randomUUID(), ...delivery });
  }
  return product;
}

/** A shop with 10 of one product in stock at 6,000, and a phone signed in with this role. */
export async function shopWithPhone(role: 'owner' | 'manager' | 'cashier' = 'owner') {
  const server = await startMemoryServer();
  onTestFinished(() => server.close());
  const owner = await openShop(server);
  const tea = await addProduct(owner, {}, 10);
  const user = role === 'owner' ? owner : await addStaff(owner, role, { shiftStart: '08:00' });
  server.advance(MINUTE);
  return { server, owner, user, tea, phone: await phoneOf(user) };
}

export async function salesInBooks(owner: Client): Promise<Sale[]> {
  const sales: Sale[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = await owner.get(`/sales?cursor=${cursor}`);
    sales.push(...page.items);
    cursor = page.next;
  }
  return sales;
}

export const idsOf = (records: readonly { id: string }[]) => records.map(({ id }) => id).sort();

export const loseReply: Meddler = async (_, deliver) => {
  await deliver();
  throw new TypeError('fetch failed');
};

/** Has the real server refuse one item, by sending it with nothing in it. */
export function spoil(owner: Client, isBad: (item: any) => boolean): Meddler {
  return async ({ body, headers }) => {
    const items = body.items.map((item: any) => (isBad(item) ? { ...item, payload: {} } : item));
    const reply = await owner.server.send({
      method: 'POST',
      url: '/sync/push',
      headers: { authorization: headers.get('authorization')! },
      body: { items },
    });
    return Response.json(reply.body, { status: reply.status });
  };
}

export const checksOf = async (owner: Client, kind: string) =>
  (await owner.get(`/checks?kind=${kind}`)).items;
