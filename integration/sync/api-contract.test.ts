import { randomUUID } from 'node:crypto';
import type { ItemKind } from '@cashier/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import type { Api } from '@/services/api/api';
import { startServer } from '../../apps/server/src/testing/server';
import { apisOver, startFakeApi } from './support/fake-api';
import { cartOf } from './support/phone';
import { PNG } from './support/shop';

const OWNER = { identity: 'pemilik@example.com', password: 'gula-aren', displayName: 'Pemilik' };
const CASHIER = { identity: 'kasir@example.com', password: 'kopi-susu', displayName: 'Kasir' };
const PROFILE = { name: 'Toko', type: 'retail', taxRatePct: 0, timeZone: 'Asia/Jakarta' } as const;
const TODAY = { from: '2026-01-15', to: '2026-01-15' };

async function startRealApi() {
  const server = await startServer();
  const apiAs = apisOver(await server.listen(), { fetch, isOnline: () => true });
  return { apiAs, close: () => server.close() };
}

function item(kind: ItemKind, payload: object) {
  return { id: randomUUID(), kind, createdAt: '2026-01-15T03:00:00Z', payload };
}

describe.each([
  ['the fake', startFakeApi],
  ['the server over HTTP', startRealApi],
])('%s', (_, start) => {
  async function open() {
    const { apiAs, close } = await start();
    onTestFinished(close);
    const session = await apiAs().signUp(OWNER);
    const api: Api = apiAs(session.accessToken);
    await api.createBusiness(PROFILE);
    return { apiAs, api, session };
  }

  test('signs in, refreshes, recovers and signs out', async () => {
    const { apiAs, api, session } = await open();
    const wrong = api.signIn({ ...OWNER, password: 'salah' });
    await expect(wrong).rejects.toMatchObject({ reason: 'refused', status: 401 });
    const renewed = await api.refresh((await api.signIn(OWNER)).refreshToken);
    expect(renewed.member?.role).toBe('owner');

    await api.signOut(renewed.refreshToken);
    await expect(apiAs(renewed.accessToken).pull(null)).rejects.toMatchObject({ status: 401 });
    const recovered = await api.recover({ ...OWNER, recoveryCode: session.recoveryCode });
    expect(recovered.recoveryCode).not.toBe(session.recoveryCode);
  });

  test('takes a push once, and gives it back in every read', async () => {
    const { api } = await open();
    const tea = { id: randomUUID(), name: 'Teh & Co', price: 10_000 };
    const sale = { ...cartOf(tea, 2), number: 'A-0001' };
    const items = [
      item('product.save', tea),
      item('stock.in', { id: randomUUID(), productId: tea.id, qty: 10, unitCost: 6000 }),
      item('sale.create', sale),
      item('expense.save', {
        id: randomUUID(),
        date: TODAY.to,
        category: 'Air & Gas',
        amount: 500,
      }),
      item('attendance.clock_in', { offline: false }),
      item('product.save', { id: tea.id, price: -1 }),
    ];
    await api.push(items);
    const { results } = await api.push(items);
    expect(results.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 422]);
    expect(results[5]?.error).toMatchObject({ code: 'negative', field: 'price' });

    const { cursor, changes } = await api.pull(null);
    expect(changes.products).toMatchObject([{ stockQty: 8 }]);
    expect((await api.pull(cursor)).changes.products).toEqual([]);
    expect((await api.sales({ memberId: undefined })).items).toEqual([await api.sale(sale.id)]);
    expect((await api.stockMoves({ type: 'sale' })).items).toMatchObject([{ qty: -2 }]);
    expect((await api.expenses({ category: 'Air & Gas' })).items).toMatchObject([{ amount: 500 }]);
    expect((await api.attendance(TODAY)).items).toMatchObject([{ status: 'present' }]);
    expect(await api.report(TODAY)).toMatchObject({ sales: 20_000, netProfit: 7500 });
    expect((await api.itemSales(TODAY)).items).toMatchObject([{ cogs: 12_000 }]);
    expect((await api.stockReport({ on: TODAY.to })).items).toMatchObject([{ value: 48_000 }]);
    expect(Buffer.from(await api.exportFile('sales.csv', TODAY)).toString()).toContain('A-0001');
  });

  test('lets a cashier join and leave, and refuses them the report', async () => {
    const { apiAs, api } = await open();
    const { code } = await api.invite({ ...CASHIER, role: 'cashier' });
    const cashier = apiAs((await api.signUp(CASHIER)).accessToken);
    expect((await cashier.join({ code })).member.role).toBe('cashier');
    await expect(cashier.report(TODAY)).rejects.toMatchObject({ failure: { code: 'forbidden' } });

    await cashier.deleteAccount(CASHIER);
    await expect(api.signIn(CASHIER)).rejects.toMatchObject({ status: 401 });
  });

  test('keeps a photo and a prefix, and starts and cancels a deletion', async () => {
    const { api } = await open();
    const bytes = new Uint8Array(Buffer.from(PNG.split(',')[1]!, 'base64'));
    const { photoKey } = await api.uploadPhoto('product', new Blob([bytes]));
    expect(await api.photo(photoKey)).toEqual(bytes);
    const id = randomUUID();
    expect(await api.registerDevice(id)).toEqual(await api.registerDevice(id));

    expect((await api.requestDeletion()).business.deletionRequestedAt).not.toBeNull();
    expect((await api.cancelDeletion()).business.deletionRequestedAt).toBeNull();
  });
});

test("the fake's switches delay a request, cut it off, and forbid it", async () => {
  const { apiAs, switches, close } = await startFakeApi();
  onTestFinished(close);
  const api = apiAs();

  switches.forbidden = true;
  await expect(api.signUp(OWNER)).rejects.toMatchObject({ reason: 'refused', status: 403 });
  switches.heal();
  switches.delayMs = 50;
  const delayed = api.signUp(OWNER);
  switches.offline = true;
  await expect(delayed).rejects.toMatchObject({ reason: 'offline' });
  switches.heal();
  expect((await api.signUp(OWNER)).user.identity).toBe(OWNER.identity);
});
