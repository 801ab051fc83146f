import { randomUUID } from 'node:crypto';
import {
  NO_MONEY,
  TABLE_NAMES,
  type Business,
  type Changes,
  type Member,
  type Product,
  type Role,
} from '@cashier/core';
import { emptyRows, putRow } from '@/services/records/tables';
import { device } from '@/stores/device';
import { queryClient } from '@/stores/queries';
import { startDevice } from '@/stores/start';

const BUSINESS: Business = {
  id: randomUUID(),
  name: 'Warung Kopi',
  type: 'restaurant',
  currency: 'IDR',
  taxRatePct: 0,
  taxIncluded: false,
  servicePct: 0,
  cashStep: NO_MONEY,
  scaleLabel: '',
  timeZone: 'Asia/Jakarta',
  receiptFooter: '',
  photoKey: null,
  address: '',
  phone: '',
  finalTaxPct: 0,
  finalTaxThreshold: NO_MONEY,
  useShifts: false,
  discountLimitPct: null,
  createdAt: '2026-01-01T00:00:00.000Z',
  deletionRequestedAt: null,
};

// A query kept for later holds a timer, which would keep Jest from ending.
queryClient.setQueryDefaults([], { gcTime: Infinity });

/** Amounts and quantities may be plain numbers. */
export function aProduct(fields: Partial<Record<keyof Product, unknown>> = {}): Product {
  return {
    id: randomUUID(),
    businessId: BUSINESS.id,
    categoryId: null,
    name: 'Kopi Susu',
    sku: null,
    barcode: null,
    unit: 'pcs',
    price: 10_000,
    trackStock: true,
    stockQty: 10,
    lowStockAt: 0,
    hasMoves: true,
    hasReceived: true,
    photoKey: null,
    isIngredient: false,
    sellable: true,
    archived: false,
    updatedAt: BUSINESS.createdAt,
    tiers: [],
    recipe: [],
    openPrice: false,
    favourite: false,
    packs: [],
    choices: [],
    purchaseCost: 6000,
    perQty: 1,
    avgCost: 6000,
    extraCostPerUnit: 0,
    ...fields,
  } as Product;
}

type Shop = Partial<Changes> & { role?: Role; business?: Partial<Business> };

/** Signs a new member in on the app's device, offline, with these records and an empty outbox. */
export async function openTestShop({ role = 'owner', business: profile, ...records }: Shop = {}) {
  const business = { ...BUSINESS, ...profile };
  const user = { id: randomUUID(), identity: `${role}@example.com`, displayName: 'Kasir Pagi' };
  const member: Member = {
    id: randomUUID(),
    businessId: business.id,
    userId: user.id,
    displayName: user.displayName,
    role,
    active: true,
    shiftStart: null,
  };
  const rows = emptyRows();
  putRow(rows, 'businesses', business);
  putRow(rows, 'members', member);
  for (const table of TABLE_NAMES) records[table]?.forEach((row) => putRow(rows, table, row));

  await startDevice();
  await device.historyLoaded();
  await device.signOut();
  await device.outbox.remove(device.outbox.items().map(({ id }) => id));
  device.cache.replace(rows);
  const holder = { id: member.id, businessId: business.id, role };
  device.cache.setHead({ holder, utcOffsetMinutes: 420 });
  await device.signIns.enter({ accessToken: 'access', refreshToken: 'refresh', user, member });
  device.view.refresh();
  return { business, member };
}
