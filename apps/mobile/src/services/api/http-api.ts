import {
  attendanceSchema,
  balanceSheetSchema,
  businessSchema,
  cashFlowSchema,
  cashierDifferenceSchema,
  checkSchema,
  checkSummarySchema,
  debtSchema,
  expenseSchema,
  importProgressSchema,
  importResultSchema,
  invitationSchema,
  itemIdsBody,
  itemSalesSchema,
  itemStockSchema,
  listedApprovalSchema,
  listedDeviceSchema,
  listedRefundSchema,
  lockKeySchema,
  membershipSchema,
  moneyCountSchema,
  moneyMoveSchema,
  monthsSchema,
  pageOf,
  postingSchema,
  pullReplySchema,
  pushReplySchema,
  recoverableSessionSchema,
  recoveryCodeSchema,
  reportSchema,
  returnReplySchema,
  reworkSchema,
  saleSchema,
  sessionSchema,
  shiftReportSchema,
  shiftSchema,
  stockMoveSchema,
  stockRecordSchema,
  taxYearSchema,
} from '@cashier/core';
import { z } from 'zod';
import type { Api } from './api';
import { explainMissingRoute, serverTooOld } from './versions';
import { jsonOf, readAttachment, readImage, readNothing } from './answers';
import type { HttpRequest, Send } from './http';

const PHOTO_TIMEOUT_MS = 90_000;
const FILE_TIMEOUT_MS = 600_000;

const businessReply = z.object({ business: businessSchema });
const pullOfAnyVersion = pullReplySchema.or(
  z.object({ cursor: z.string(), apiVersion: z.undefined().optional() }),
);

export function createHttpApi(send: Send): Api {
  const get = <Result>(path: string, query: object, schema: z.ZodType<Result>): Promise<Result> =>
    send({ method: 'GET', path, query, read: jsonOf(schema) });
  const post = <Result>(path: string, body: object, schema: z.ZodType<Result>): Promise<Result> =>
    send({ method: 'POST', path, body, read: jsonOf(schema) });
  const auth = <Result>(path: string, body: object, read: HttpRequest<Result>['read']) =>
    send({ method: 'POST', path: `/auth/${path}`, body, anonymous: true, read });
  const command = (method: 'POST' | 'DELETE', path: string, body?: object) =>
    send({ method, path, body, read: readNothing });
  const deletion = (method: 'POST' | 'DELETE') =>
    send({ method, path: '/business/deletion', read: jsonOf(businessReply) });
  const download = (file: string, query: object) =>
    send({
      method: 'GET',
      path: `/exports/${file}`,
      query,
      timeoutMs: FILE_TIMEOUT_MS,
      read: readAttachment,
    });

  return {
    signUp: (body) => auth('sign-up', body, jsonOf(recoverableSessionSchema)),
    signIn: (body) => auth('sign-in', body, jsonOf(sessionSchema)),
    refresh: (refreshToken) => auth('refresh', { refreshToken }, jsonOf(sessionSchema)),
    signOut: (refreshToken) => auth('sign-out', { refreshToken }, readNothing),
    recover: (body) => auth('recover', body, jsonOf(recoverableSessionSchema)),
    checkPassword: (body) => command('POST', '/account/password-check', body),
    changePassword: (body) => command('POST', '/account/password', body),
    renewRecoveryCode: (body) => post('/account/recovery-code', body, recoveryCodeSchema),
    deleteAccount: (body) => command('DELETE', '/account', body),

    createBusiness: (body) => post('/business', body, membershipSchema),
    invite: (body) => post('/business/invitations', body, z.object({ code: z.string() })),
    invitations: () => get('/business/invitations', {}, pageOf(invitationSchema)),
    withdrawInvitation: (identity) => command('DELETE', '/business/invitations', { identity }),
    join: (body) => post('/business/join', body, membershipSchema),
    leaveEmptyBusiness: (body) => command('DELETE', '/business', body),
    requestDeletion: () => deletion('POST'),
    cancelDeletion: () => deletion('DELETE'),
    async wasPurged(businessId) {
      const read = jsonOf(z.object({ purged: z.boolean() }));
      const path = `/purges/${businessId}`;
      return (await send({ method: 'GET', path, anonymous: true, read })).purged;
    },
    registerDevice: (id) => post('/devices', { id }, z.object({ prefix: z.string() })),
    devices: () => get('/devices', {}, pageOf(listedDeviceSchema)),
    signOutDevice: (id) => command('DELETE', `/devices/${encodeURIComponent(id)}/sign-ins`),
    enrol: (body) => command('POST', '/approvals/enrolments', body),
    approvals: (cursor) => get('/approvals', { cursor }, pageOf(listedApprovalSchema)),

    uploadPhoto(purpose, file) {
      const body = new FormData();
      body.append('purpose', purpose);
      body.append('file', file);
      const read = jsonOf(z.object({ photoKey: z.string() }));
      return send({ method: 'POST', path: '/media', body, timeoutMs: PHOTO_TIMEOUT_MS, read });
    },
    photo: (photoKey) =>
      send({
        method: 'GET',
        path: `/media/${encodeURIComponent(photoKey)}`,
        timeoutMs: PHOTO_TIMEOUT_MS,
        read: readImage,
      }),

    push: (items, deviceTime) => post('/sync/push', { items, deviceTime }, pushReplySchema),
    async pull(cursor, { sent = [], unsent = [] } = {}) {
      const since = cursor ?? undefined;
      const reply = await (
        sent.length + unsent.length > 0
          ? post('/sync/pull', { since, sent, unsent }, pullOfAnyVersion)
          : get('/sync/pull', { since }, pullOfAnyVersion)
      ).catch(explainMissingRoute);
      if (reply.apiVersion === undefined) throw serverTooOld();
      return reply;
    },
    lockKey: async () => (await get('/sync/lock-key', {}, lockKeySchema)).key,
    lostItems: async (ids) => (await post('/sync/lost', { ids }, itemIdsBody)).ids,
    returnCopies: async (seals) =>
      (await post('/sync/return', { seals }, returnReplySchema)).broughtBack,
    rescue: async (items) => (await post('/sync/rescue', { items }, pushReplySchema)).results,

    sales: (query) => get('/sales', query, pageOf(saleSchema)),
    sale: (id) => get(`/sales/${encodeURIComponent(id)}`, {}, saleSchema),
    stockMoves: (query) => get('/stock-moves', query, pageOf(stockMoveSchema)),
    stockRecords: (query) => get('/stock-records', query, pageOf(stockRecordSchema)),
    stockRecord: (id) => get(`/stock-records/${encodeURIComponent(id)}`, {}, stockRecordSchema),
    expenses: (query) => get('/expenses', query, pageOf(expenseSchema)),
    attendance: (query) => get('/attendance', query, pageOf(attendanceSchema)),
    report: ({ from, to }) => get('/reports', { from, to }, reportSchema),
    balanceSheet: (on) => get('/reports/balance', { on }, balanceSheetSchema),
    cashFlow: ({ from, to }) => get('/reports/cash', { from, to }, cashFlowSchema),
    months: (to) => get('/reports/months', { to }, monthsSchema),
    taxYear: (year) => get('/reports/tax', { year }, taxYearSchema),
    debts: (query) => get('/debts', query, pageOf(debtSchema)),
    postings: (query) => get('/postings', query, pageOf(postingSchema)),
    moneyMoves: (query) => get('/money-moves', query, pageOf(moneyMoveSchema)),
    moneyCounts: (query) => get('/money-counts', query, pageOf(moneyCountSchema)),
    shifts: (query) => get('/shifts', query, pageOf(shiftSchema)),
    shiftReport: (id) => get(`/shifts/${encodeURIComponent(id)}`, {}, shiftReportSchema),
    cashierDifferences: ({ from, to }) =>
      get('/reports/shifts', { from, to }, pageOf(cashierDifferenceSchema)),
    itemSales: (query) => get('/reports/items', query, pageOf(itemSalesSchema)),
    stockReport: (query) => get('/reports/stock', query, pageOf(itemStockSchema)),
    refunds: (query) => get('/refunds', query, pageOf(listedRefundSchema)),
    rework: () => get('/rework', {}, reworkSchema),
    checks: (query) => get('/checks', query, pageOf(checkSchema)),
    checkSummary: () => get('/checks/summary', {}, checkSummarySchema),
    importProducts(file, { apply, columns, decimalMark, language }) {
      const body = new FormData();
      body.append('apply', String(apply));
      if (columns) body.append('columns', JSON.stringify(columns));
      if (decimalMark) body.append('decimalMark', decimalMark);
      body.append('file', file);
      return send({
        method: 'POST',
        path: '/imports/products',
        body,
        headers: { 'Accept-Language': language },
        timeoutMs: FILE_TIMEOUT_MS,
        read: jsonOf(importResultSchema),
      });
    },
    importProgress: async () => (await get('/imports/progress', {}, importProgressSchema)).progress,
    exportProducts: (language) => download('products.xlsx', { language }),
    exportFile: (file, { from, to, language }) => download(file, { from, to, language }),
  };
}
