import { randomUUID } from 'node:crypto';
import { EXPORT_FILES, ITEM_KINDS, tillTokensOf } from '@cashier/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Client } from '../testing/client';
import { importForm } from '../testing/imports';
import { photoForm } from '../testing/photos';
import { readable } from '../testing/readable';
import { startServer } from '../testing/server';
import { addStaff, newIdentity, openShop, PASSWORD } from '../testing/shop';
import { rowsOf, stockedShop } from '../testing/stocked-shop';

// Each row answers: nobody, a cashier, a manager, the owner, a deactivated manager, another owner.
const ANYONE = (status) => Array(6).fill(status);
const USERS = (ok) => [401, ...Array(5).fill(ok)];
const MEMBERS = (ok = 200) => [401, ok, ok, ok, 403, ok];
const MANAGERS = (other = 200) => [401, 403, 200, 200, 403, other];
const OWNER = (ok = 200, other = ok) => [401, 403, 403, ok, 403, other];
const OUR_RECORD = [401, 200, 200, 200, 403, 404];

const OWNERS_FIELDS = /cost"|CostPer|cogs|payNote|"expected"|"difference"/i;
const PERIOD = '?from=2026-01-01&to=2026-01-31';
const profile = { name: 'Toko', type: 'retail', taxRatePct: 0, timeZone: 'UTC' };
const unknown = () => ({ identity: newIdentity(), password: PASSWORD });
const exportOf = (file) => [`GET /exports/${file}`, [MANAGERS(), { query: PERIOD }]];

const ROUTES = {
  'GET /health': [ANYONE(200)],
  'GET /openapi.json': [ANYONE(200)],
  'POST /auth/sign-up': [ANYONE(201), { body: () => ({ ...unknown(), displayName: 'Kasir' }) }],
  'POST /auth/sign-in': [ANYONE(401), { body: unknown }],
  'POST /auth/refresh': [ANYONE(401), { body: () => ({ refreshToken: 'x' }) }],
  'POST /auth/sign-out': [ANYONE(204), { body: () => ({ refreshToken: 'x' }) }],
  'POST /auth/recover': [ANYONE(401), { body: () => ({ ...unknown(), recoveryCode: 'X' }) }],
  'POST /business/join': [[401, 409, 409, 409, 422, 409], { body: () => ({ code: 'X' }) }],
  'POST /business/invitations': [
    OWNER(201),
    { body: () => ({ identity: newIdentity(), displayName: 'Kasir', role: 'cashier' }) },
  ],
  'GET /business/invitations': [OWNER()],
  'DELETE /business/invitations': [OWNER(204), { body: unknown }],
  'POST /account/password-check': [USERS(204), { body: unknown }],
  'POST /account/recovery-code': [USERS(200), { body: unknown }],
  'POST /account/password': [
    USERS(204),
    { body: () => ({ password: PASSWORD, newPassword: PASSWORD }) },
  ],
  'POST /devices': [MEMBERS(), { body: () => ({ id: randomUUID() }) }],
  'GET /devices': [OWNER()],
  'DELETE /devices/:id/sign-ins': [
    OWNER(204, 404),
    { url: () => `/devices/${shop.device.id}/sign-ins` },
  ],
  'POST /approvals/enrolments': [
    [401, 403, 204, 204, 403, 204],
    { body: () => ({ deviceId: randomUUID(), key: randomUUID() }) },
  ],
  'GET /approvals': [OWNER()],
  'POST /media': [MEMBERS(201), { body: () => photoForm('selfie') }],
  'GET /media/:photoKey': [OUR_RECORD, { url: () => `/media/${shop.photoKey}` }],
  'POST /sync/push': [MEMBERS(), { body: () => ({ items: [] }) }],
  'GET /sync/pull': [MEMBERS()],
  'POST /sync/pull': [MEMBERS(), { body: () => ({ unsent: [shop.saleId] }) }],
  'POST /sync/lost': [MEMBERS(), { body: () => ({ ids: [shop.saleId] }) }],
  'POST /sync/return': [MEMBERS(), { body: () => ({ seals: ['x'] }) }],
  'GET /sync/lock-key': [MANAGERS()],
  'POST /sync/rescue': [MANAGERS(), { body: () => ({ items: [] }) }],
  'GET /attendance': [MEMBERS(), { query: PERIOD }],
  'GET /sales': [MEMBERS()],
  'GET /sales/:id': [OUR_RECORD, { url: () => `/sales/${shop.saleId}` }],
  'GET /stock-moves': [MANAGERS()],
  'GET /stock-records': [MANAGERS(200), { url: () => '/stock-records?kind=stock.purchase' }],
  'GET /stock-records/:id': [MANAGERS(404), { url: () => `/stock-records/${shop.deliveryId}` }],
  'GET /rework': [MANAGERS()],
  'GET /expenses': [MANAGERS()],
  'GET /refunds': [MANAGERS()],
  'GET /checks': [MANAGERS()],
  'GET /checks/summary': [MANAGERS()],
  'GET /reports': [MANAGERS(), { query: PERIOD }],
  'GET /reports/items': [MANAGERS(), { query: PERIOD }],
  'GET /reports/stock': [MANAGERS(), { query: '?on=2026-01-31' }],
  'GET /reports/balance': [MANAGERS()],
  'GET /reports/cash': [MANAGERS(), { query: PERIOD }],
  'GET /reports/months': [MANAGERS(), { query: '?to=2026-01-31' }],
  'GET /reports/tax': [MANAGERS(), { query: '?year=2026' }],
  'GET /shifts': [MEMBERS()],
  'GET /shifts/:id': [MANAGERS(404), { url: () => `/shifts/${shop.shiftId}` }],
  'GET /reports/shifts': [MANAGERS(), { query: PERIOD }],
  'GET /debts': [MANAGERS()],
  'GET /postings': [MANAGERS(), { query: '?place=cash' }],
  'GET /money-moves': [MANAGERS()],
  'GET /money-counts': [MANAGERS()],
  ...Object.fromEntries(EXPORT_FILES.map(exportOf)),
  'GET /exports/products.xlsx': [MANAGERS()],
  'POST /imports/products': [OWNER(), { body: () => importForm('Name,Price\nTeh,5000') }],
  'GET /imports/progress': [OWNER()],
  'DELETE /business': [OWNER(409), { body: unknown }],
  'POST /business/deletion': [OWNER()],
  'DELETE /business/deletion': [OWNER()],
  'GET /purges/:businessId': [ANYONE(200), { url: () => `/purges/${shop.owner.business.id}` }],
  // Last, since these make an owner of the deactivated manager, and remove two of the callers.
  'POST /business': [[401, 409, 409, 409, 201, 409], { body: () => profile }],
  'DELETE /account': [[401, 204, 204, 409, 409, 409], { body: () => ({ password: PASSWORD }) }],
};

// The other owner gets 422 where the payload names one of our records.
const ITEMS = {
  'business.update': OWNER(),
  'member.update': OWNER(200, 422),
  'category.save': OWNER(),
  'product.save': OWNER(200, 422),
  'bundle.save': OWNER(200, 422),
  'stock.in': MANAGERS(422),
  'stock.purchase': MANAGERS(422),
  'stock.out': MANAGERS(422),
  'stock.adjust': MANAGERS(422),
  'stock.produce': MANAGERS(422),
  'stock.cancel': MANAGERS(422),
  'sale.create': [401, 200, 200, 200, 403, 422],
  'sale.refund': MANAGERS(422),
  'sale.void': MANAGERS(422),
  'expense.save': MANAGERS(),
  'expense.delete': MANAGERS(422),
  'sale.payments': MANAGERS(422),
  'contact.save': MEMBERS(),
  'account.save': OWNER(),
  'money.move': [401, 200, 200, 200, 403, 422],
  'money.count': MANAGERS(422),
  'money.cancel': MANAGERS(422),
  'shift.open': MEMBERS(),
  'shift.float': MANAGERS(422),
  'shift.close': [401, 200, 200, 200, 403, 422],
  'check.mark': OWNER(),
  'attendance.clock_in': MEMBERS(),
  'attendance.clock_out': MEMBERS(),
  'attendance.photo': [401, 200, 200, 200, 403, 422],
  'attendance.mark': MANAGERS(422),
  'attendance.unmark': MANAGERS(422),
};

let server, shop, callers, outsider, till;

beforeAll(async () => {
  server = await startServer();
  shop = await stockedShop(server, 'Kedai Rahasia');
  const former = await addStaff(shop.owner, 'manager');
  await shop.owner.apply('member.update', { id: former.member.id, active: false });
  former.member.active = false;
  outsider = await openShop(server);
  await addStaff(outsider, 'cashier');
  const nobody = new Client(server, { ...outsider.session, accessToken: '' }, '');
  const tillSession = { ...shop.owner.session, ...tillTokensOf(shop.owner.session) };
  till = Object.assign(new Client(server, tillSession, ''), { member: shop.owner.member });
  callers = [nobody, shop.cashier, shop.manager, shop.owner, former, outsider];
});
afterAll(() => server.close());

const ourRows = () => rowsOf(server.database.db, shop.owner.business.id);

test('every route and every kind of item has an entry', () => {
  expect(Object.keys(ROUTES).sort()).toEqual([...server.routes].sort());
  expect(Object.keys(ITEMS).sort()).toEqual(Object.keys(ITEM_KINDS).sort());
});

const isOwnAccount = (route) => /^\w+ \/(account|business(\/join)?$)/.test(route);

test.each(Object.entries(ROUTES))(
  "the owner's till token gets no more than a cashier from %s",
  async (route, [[, cashiers], how = {}]) => {
    const [method, pattern] = route.split(' ');
    const url = how.url?.() ?? pattern + (how.query ?? '');
    const { status, bytes } = await till.requestOnce(method, url, how.body?.());
    expect(status).toBe(isOwnAccount(route) ? 403 : cashiers);
    if (url !== '/openapi.json') expect(readable(bytes.toString())).not.toMatch(OWNERS_FIELDS);
  },
);

test("the owner's till token sends only the kinds that a cashier may", async () => {
  const kinds = Object.keys(ITEMS);
  const results = await till.push(kinds.map((kind) => till.item(kind, { id: randomUUID() })));
  expect(kinds.filter((_, index) => results[index].status === 403)).toEqual(
    kinds.filter((kind) => ITEMS[kind][1] === 403),
  );
});

test.each(Object.entries(ITEMS))('who may send %s', async (kind, expected) => {
  const statuses = [];
  for (const caller of callers) {
    const items = [caller.item(kind, await shop.payloads[kind](caller))];
    const before = await ourRows();
    const reply = await caller.requestOnce('POST', '/sync/push', { items });
    const status = reply.body.results?.[0].status ?? reply.status;
    statuses.push(status);
    if (status !== 200 || caller === outsider) expect(await ourRows()).toEqual(before);
  }
  expect(statuses).toEqual(expected);
});

test.each(Object.entries(ROUTES))('who may call %s', async (route, [expected, how = {}]) => {
  const [method, pattern] = route.split(' ');
  const url = how.url?.() ?? pattern + (how.query ?? '');
  const statuses = [];
  for (const caller of callers) {
    const before = await ourRows();
    const reply = await caller.requestOnce(method, url, how.body?.());
    statuses.push(reply.status);
    if (reply.status >= 400 || caller === outsider) expect(await ourRows()).toEqual(before);
    const text = readable(reply.bytes.toString());
    if (caller === outsider)
      expect(text).not.toMatch(
        new RegExp(`Rahasia (flour|bread)|${shop.owner.business.id}|${shop.manager.member.id}`),
      );
    if (caller === shop.cashier && url !== '/openapi.json') expect(text).not.toMatch(OWNERS_FIELDS);
  }
  expect(statuses).toEqual(expected);
});
