import { randomUUID as uuid } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { photoForm, PNG } from '../testing/photos';
import { testServer } from '../testing/server';
import { answersOf } from '../testing/stored-books';
import { STORED_ANSWERS, storedClient, storedServer } from '../testing/stored-shop';

// A program written from the API page of release 0.1.0. It builds every body itself, so that no
// helper can change it. If it fails, change the server.

const TODAY = '2026-01-15';
const PERIOD = `from=2026-01-01&to=${TODAY}`;
const password = 'kopi-susu-gula-aren';

function programOf(server) {
  async function call(status, route, session, body = undefined, headers = {}) {
    const [method, url] = route.split(' ');
    const authorization = `Bearer ${session?.accessToken}`;
    const reply = await server.send({ method, url, body, headers: { authorization, ...headers } });
    expect(reply.status, `${route} ${JSON.stringify(reply.body)}`).toBe(status);
    return url.startsWith('/media/') ? reply.bytes : reply.body;
  }
  const signUp = (identity) =>
    call(201, 'POST /auth/sign-up', null, { identity, password, displayName: 'Sari' });

  return {
    call,
    signUp,
    async push(session, kind, payload) {
      server.advance(1000);
      const item = { id: uuid(), kind, createdAt: new Date(server.now).toISOString(), payload };
      const { results } = await call(200, 'POST /sync/push', session, { items: [item, item] });
      expect(results, kind).toMatchObject([item, item].map(({ id }) => ({ id, status: 200 })));
      return payload;
    },
    async openShop() {
      const owner = await signUp('sari@example.com');
      const profile = { name: 'Toko', type: 'retail', taxRatePct: 0, timeZone: 'UTC' };
      const { business } = await call(201, 'POST /business', owner, {
        ...profile,
        currency: 'IDR',
      });
      const job = { displayName: 'Budi', role: 'cashier', shiftStart: '08:00', payNote: 'Harian' };
      const invitation = { identity: '081234567890', ...job };
      const { code } = await call(201, 'POST /business/invitations', owner, invitation);
      const cashier = await signUp(invitation.identity);
      const { member } = await call(200, 'POST /business/join', cashier, { code });
      return { owner, business, cashier, member };
    },
  };
}

test('its accounts, devices, photos and deletions work', async () => {
  const { call, openShop } = programOf(await testServer());
  const { owner, business, cashier } = await openShop();
  const identity = 'sari@example.com';
  const session = {
    accessToken: expect.any(String),
    user: { identity },
    member: { role: 'owner' },
  };

  expect(owner.member).toBeNull();
  expect(await call(200, 'POST /auth/sign-in', null, { identity, password })).toMatchObject(
    session,
  );
  const renewed = await call(200, 'POST /auth/refresh', null, { refreshToken: owner.refreshToken });
  expect(renewed).toMatchObject(session);
  expect(await call(200, 'POST /devices', owner, { id: uuid() })).toHaveProperty('prefix');
  const { photoKey } = await call(201, 'POST /media', owner, photoForm('product'));
  expect(await call(200, `GET /media/${photoKey}`, cashier)).toEqual(PNG);
  expect(await call(200, 'GET /openapi.json')).toHaveProperty('paths');

  const asked = await call(200, 'POST /business/deletion', owner);
  expect(asked.business).toMatchObject({
    id: business.id,
    deletionRequestedAt: expect.any(String),
  });
  const { error } = await call(403, 'POST /media', owner, photoForm('product'));
  expect(error).toMatchObject({ code: 'read_only', message: expect.any(String) });
  await call(200, 'DELETE /business/deletion', owner);
  expect((await call(403, `GET /reports?${PERIOD}`, cashier)).error.code).toBe('forbidden');
  await call(409, 'DELETE /account', owner, { password });
  await call(204, 'DELETE /account', cashier, { password });

  await call(204, 'POST /auth/sign-out', null, { refreshToken: renewed.refreshToken });
  await call(401, 'GET /sync/pull', renewed);
  const recovery = { identity, recoveryCode: owner.recoveryCode, password };
  expect(await call(200, 'POST /auth/recover', null, recovery)).toHaveProperty('recoveryCode');
});

test('each of its kinds is taken with every field, and each of its reads finds them', async () => {
  const server = await testServer();
  const { call, push, openShop } = programOf(server);
  const { owner, cashier, member } = await openShop();
  const save = (kind, fields, by = owner) => push(by, kind, { id: uuid(), ...fields });
  const photo = async (by, purpose) => call(201, 'POST /media', by, photoForm(purpose));
  const now = () => new Date(server.now).toISOString();

  const business = await push(owner, 'business.update', {
    ...{ name: 'Warung', type: 'restaurant', currency: 'IDR', taxRatePct: 10 },
    ...{ timeZone: 'Asia/Jakarta', receiptFooter: 'Terima kasih' },
  });
  const job = { displayName: 'Budi S', role: 'cashier', active: true, shiftStart: '09:00' };
  const staff = await save('member.update', { id: member.id, ...job, payNote: 'Mingguan' });
  const category = await save('category.save', { name: 'Kue', sortOrder: 3 });
  const flour = await save('product.save', { name: 'Tepung', price: 0, unit: 'kg' });
  const bread = await save('product.save', {
    ...{ name: 'Roti', price: 9000, unit: 'pcs', categoryId: category.id, sku: 'R-1' },
    ...{ barcode: '8991002101234', purchaseCost: 0, extraCostPerUnit: 500, trackStock: true },
    ...{ lowStockAt: 2, isIngredient: false, sellable: true, archived: false },
    ...(await photo(owner, 'product')),
    tiers: [{ minQty: 3, unitPrice: 8000 }],
    recipe: [{ ingredientId: flour.id, qty: 0.25 }],
  });
  const bundle = await save('bundle.save', {
    ...{ name: 'Paket', price: 16_000, archived: false, ...(await photo(owner, 'product')) },
    items: [{ productId: bread.id, qty: 2 }],
  });
  await save('stock.in', { productId: flour.id, qty: 10, totalCost: 120_000, deliveredAt: now() });
  const typo = await save('stock.in', { productId: flour.id, qty: 1, unitCost: 99_000 });
  await save('stock.cancel', { id: typo.id, reason: 'Salah' });
  await save('stock.produce', { productId: bread.id, qty: 12, madeAt: now() });
  await save('stock.adjust', {
    productId: flour.id,
    countedQty: 6,
    reason: 'Hitung',
    countedAt: now(),
  });
  const saleOf = (number) => ({
    number,
    lines: [
      { id: uuid(), productId: bread.id, name: 'Roti', qty: 3, unitPrice: 8000, tierApplied: true },
      {
        id: uuid(),
        bundleId: bundle.id,
        name: 'Paket',
        qty: 1,
        unitPrice: 16_000,
        tierApplied: false,
      },
    ],
    ...{ subtotal: 40_000, discount: 5000, taxRatePct: 10, tax: 3500, total: 38_500 },
    ...{ paymentMethod: 'cash', tendered: 50_000, change: 11_500 },
  });
  const sale = await save('sale.create', saleOf('A-0001'), cashier);
  const voided = await save('sale.create', saleOf('A-0002'));
  await save('sale.void', { id: voided.id, reason: 'Batal' });
  const rent = await save('expense.save', {
    date: TODAY,
    category: 'Sewa',
    amount: 7000,
    note: 'Kios',
  });
  const wages = await save('expense.save', {
    date: TODAY,
    category: 'Gaji',
    amount: 1,
    leftOut: 2,
  });
  await save('expense.delete', { id: wages.id });
  await push(cashier, 'attendance.clock_in', {
    offline: true,
    ...(await photo(cashier, 'selfie')),
  });
  const selfie = await push(cashier, 'attendance.photo', {
    date: TODAY,
    ...(await photo(cashier, 'selfie')),
  });
  await push(cashier, 'attendance.clock_out', { offline: false });
  const leave = { memberId: member.id, date: '2026-01-14', status: 'leave', note: 'Sakit' };
  await push(owner, 'attendance.mark', leave);

  const get = (url) => call(200, `GET ${url}`, owner, undefined, { 'x-device-id': uuid() });
  const listed = async (url) => {
    const { items, next } = await get(url);
    expect(next, url).toBeNull();
    return items;
  };
  const pull = await get('/sync/pull');
  expect(pull).toMatchObject({
    hasMore: false,
    reset: false,
    serverTime: now(),
    utcOffsetMinutes: 420,
  });
  expect((await get(`/sync/pull?since=${pull.cursor}`)).changes.sales).toEqual([]);
  const saved = {
    members: staff,
    categories: category,
    products: bread,
    bundles: bundle,
    sales: sale,
    expenses: rent,
  };
  for (const [table, record] of Object.entries(saved)) {
    expect(
      pull.changes[table].find(({ id }) => id === record.id),
      table,
    ).toMatchObject(record);
  }
  expect(pull.changes.businesses).toMatchObject([business]);

  const filters = `memberId=${member.id}&itemId=${bundle.id}&paymentMethod=cash&number=A-0001`;
  expect(await listed(`/sales?${PERIOD}&${filters}&having=discount`)).toMatchObject([sale]);
  expect(await listed('/sales?status=voided&having=tax')).toMatchObject([{ id: voided.id }]);
  expect(await get(`/sales/${sale.id}`)).toMatchObject({ ...sale, cogs: 17_500 });
  expect(await listed(`/attendance?${PERIOD}`)).toMatchObject([
    { id: `${member.id}/${TODAY}`, status: 'late', clockOut: expect.any(String), ...selfie },
    leave,
  ]);
  expect(
    await listed(`/stock-moves?${PERIOD}&productId=${flour.id}&type=adjust&term=counts`),
  ).toMatchObject([{ qtyAfter: 6, avgCostAfter: 12_000, bookedValue: -12_000, difference: 0 }]);
  expect(await listed(`/expenses?${PERIOD}&category=Sewa`)).toMatchObject([rent]);
  expect(await get(`/reports?${PERIOD}`)).toMatchObject({
    sales: 35_000,
    cogs: 17_500,
    netProfit: 10_500,
  });
  expect(await listed(`/reports/items?${PERIOD}`)).toContainEqual(
    expect.objectContaining({ id: bread.id, qty: 3, sales: 21_000, cogs: 10_500 }),
  );
  expect(await listed(`/reports/stock?on=${TODAY}`)).toContainEqual(
    expect.objectContaining({ id: flour.id, qty: 6, avgCost: 12_000, value: 72_000 }),
  );
  const named = {
    sales: 'A-0001',
    items: 'Roti',
    expenses: 'Kios',
    stock: 'Tepung',
    journal: 'revenue:sales',
  };
  for (const [file, cell] of Object.entries(named)) {
    expect(parse(await get(`/exports/${file}.csv?${PERIOD}`)).flat(), file).toContain(cell);
  }
  expect(await get(`/exports/books.journal?${PERIOD}`)).toContain('revenue:sales');
});

/** Each field as `sales.lines.qty`. */
function fieldsOf(value, path = ''): string[] {
  if (Array.isArray(value)) return value.flatMap((entry) => fieldsOf(entry, path));
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([name, inner]) => [
    path + name,
    ...fieldsOf(inner, `${path}${name}.`),
  ]);
}

test('every field that 0.1.0 answered for the stored shop is still answered', async () => {
  const answered = new Set(fieldsOf(await answersOf(storedClient(await storedServer(), 'owner'))));
  // These may be empty now, and `leftOut` has become part of an expense's amount.
  const mayBeGone = /^report\.(belowCost|withoutCost)\.|^expenses\.leftOut$/;
  const lost = fieldsOf(STORED_ANSWERS.stored).filter((field) => !answered.has(field));
  expect([...new Set(lost)].filter((field) => !mayBeGone.test(field))).toEqual([]);
});
