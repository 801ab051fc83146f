import { randomUUID } from 'node:crypto';
import { localDateAt, saleTotals } from '@cashier/core';
import { ZONE } from './zone';

export const PASSWORD = 'kopi tubruk 123';

export const newIdentity = (name: string) => `${name}-${randomUUID().slice(0, 8)}@example.com`;

export const today = () => localDateAt(Date.now(), ZONE.offsetMinutes);

/** A signed-up user, who sets a shop up or checks it through the API. */
export async function signUp(url: string, displayName: string, identity = newIdentity('user')) {
  let token = '';
  const request = (method: string, route: string, body?: unknown) =>
    fetch(url + route, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body ? { 'content-type': 'application/json' } : {}),
      },
      body: body ? JSON.stringify(body) : undefined,
    });

  async function call(method: string, route: string, body?: unknown): Promise<any> {
    const reply = await request(method, route, body);
    if (!reply.ok) throw new Error(`${method} ${route}: ${reply.status} ${await reply.text()}`);
    return reply.json();
  }

  /** Pushes one item, which must be accepted, and answers the id of its record. */
  async function push(kind: string, fields: object, createdAt = new Date().toISOString()) {
    const payload = { id: randomUUID(), ...fields };
    const items = [{ id: randomUUID(), kind, createdAt, payload }];
    const [result] = (await call('POST', '/sync/push', { items })).results;
    if (result.status !== 200) throw new Error(`${kind}: ${JSON.stringify(result.error)}`);
    return payload.id;
  }

  const session = await call('POST', '/auth/sign-up', {
    identity,
    password: PASSWORD,
    displayName,
  });
  token = session.accessToken;
  const get = (route: string) => call('GET', route);
  return { identity, recoveryCode: session.recoveryCode, request, call, get, push };
}

export type Account = Awaited<ReturnType<typeof signUp>>;

export async function openShop(url: string, profile: Record<string, unknown> = {}) {
  const account = await signUp(url, 'Pemilik', newIdentity('owner'));
  const { business, member } = await account.call('POST', '/business', {
    name: 'Kedai Kopi',
    type: 'restaurant',
    taxRatePct: 0,
    timeZone: ZONE.name,
    ...profile,
  });
  const owner = { ...account, memberId: member.id as string };
  let salesMade = 0;

  return {
    owner,
    business,

    async hire(role: 'manager' | 'cashier', terms: Record<string, unknown> = {}) {
      const displayName = role === 'manager' ? 'Manajer' : 'Kasir';
      const employee = await signUp(url, displayName, newIdentity(role));
      const invitation = { identity: employee.identity, displayName, role, ...terms };
      const { code } = await owner.call('POST', '/business/invitations', invitation);
      const joined = await employee.call('POST', '/business/join', { code });
      return { ...employee, memberId: joined.member.id as string };
    },

    /** `stock` of it is received at its `purchaseCost`. */
    async addProduct({ stock, ...fields }: Record<string, any>) {
      const id = await owner.push('product.save', fields);
      const delivery = { productId: id, qty: stock, unitCost: fields.purchaseCost ?? 0 };
      if (stock) await owner.push('stock.in', delivery);
      return { id, name: fields.name as string, price: fields.price as number };
    },

    /** A sale of `[product, qty]` pairs, paid exactly. */
    sell(
      items: [{ id: string; name: string; price: number }, number][],
      { by = owner as Account, discount = 0, paymentMethod = 'cash', at = undefined as any } = {},
    ) {
      const lines: any[] = items.map(([{ id, name, price }, qty]) => {
        return { id: randomUUID(), productId: id, name, qty, unitPrice: price, tierApplied: false };
      });
      const { taxRatePct, taxIncluded, servicePct } = business;
      const totals = saleTotals(lines, { kind: 'amount', amount: discount as any }, business);
      const paid = { tendered: totals.total, change: 0 };
      const number = `T-${++salesMade}`;
      const sale = {
        number,
        lines,
        ...totals,
        taxRatePct,
        taxIncluded,
        servicePct,
        paymentMethod,
        ...paid,
      };
      return by.push('sale.create', sale, at);
    },

    /** The product as the server has it now. */
    async product(id: string) {
      const { changes } = await owner.get('/sync/pull');
      return changes.products.find((product: any) => product.id === id);
    },

    report: (from = today(), to = from) => owner.get(`/reports?from=${from}&to=${to}`),
  };
}

export type Shop = Awaited<ReturnType<typeof openShop>>;
