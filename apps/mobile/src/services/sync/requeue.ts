import {
  bundlePayload,
  can,
  categoryPayload,
  localDateAt,
  paymentsPayload,
  productPayload,
  salePayload,
  weekEnding,
  type LocalDate,
  type Product,
  type Sale,
} from '@cashier/core';
import { UNTRIED, type Change, type OutboxItem } from '../outbox/item';
import type { DeviceData } from '../device-data';
import type { Holder } from '../records/cache';
import type { Rows } from '../records/tables';

// Ahead of everything in the outbox, which may void these sales or edit these products.
const ORDER = { sales: -1, corrections: 0 };

/** Only cash is rounded, so such a sale was rung up in cash and has been corrected since. */
const leftCash = ({ rounding, payments }: Sale): boolean =>
  rounding !== 0 && payments.every(({ method }) => method !== 'cash');

/** What the lost sales may have sold, each after its ingredients. Photos went with the backup. */
function lostCatalog(cached: Rows, server: Rows): Change[] {
  const products = new Set<Product>();
  function visit(id: string): void {
    const product = cached.products.get(id);
    if (!product || products.has(product) || server.products.has(id)) return;
    for (const { ingredientId } of product.recipe) visit(ingredientId);
    products.add(product);
  }
  [...cached.products.keys()].forEach(visit);
  const categories = [...cached.categories.values()].filter(({ id }) => !server.categories.has(id));
  const bundles = [...cached.bundles.values()].filter(({ id }) => !server.bundles.has(id));
  return [
    ...categories.map((row): Change => ({
      kind: 'category.save',
      payload: categoryPayload.parse(row),
    })),
    ...[...products].map((row): Change => ({
      kind: 'product.save',
      payload: productPayload.parse({ ...row, photoKey: null }),
    })),
    ...bundles.map((row): Change => ({
      kind: 'bundle.save',
      payload: bundlePayload.parse({ ...row, photoKey: null }),
    })),
  ];
}

/**
 * What a restored server still lacks once the sealed copies are back, as items: the member's sales
 * and voids, others' recent sales on this device, and an owner's new products. They may have been
 * sent by a release that kept no copies, or by a device that is gone.
 */
export function itemsLostByServer(
  device: DeviceData,
  me: Holder,
  server: Rows,
  today: LocalDate,
): OutboxItem[] {
  const { cache, installation, outbox, ports } = device;
  const { businessId } = me;
  const cached = cache.rows();
  const now = new Date(installation.now()).toISOString();
  const item = (memberId: string, order: number, createdAt: string, change: Change): OutboxItem => {
    const id = change.kind === 'sale.create' ? change.payload.id : ports.newId();
    return { id, order, createdAt, memberId, businessId, ...UNTRIED, ...change };
  };

  const weekStart = weekEnding(today).from;
  const isRecent = (sale: Sale): boolean =>
    localDateAt(sale.createdAt, cache.head().utcOffsetMinutes) >= weekStart;
  const isOurs = (sale: Sale): boolean =>
    sale.memberId === me.id || (installation.numbered(sale) && isRecent(sale));
  const sales = [...cached.sales.values()].filter((sale) => sale.businessId === businessId);

  const lostSales = sales
    .filter((sale) => !server.sales.has(sale.id) && isOurs(sale) && !outbox.get(sale.id))
    .flatMap((sale) => {
      const rungUp = leftCash(sale) ? { ...sale, paymentMethod: 'cash', payments: null } : sale;
      const made = item(sale.memberId, ORDER.sales, sale.createdAt, {
        kind: 'sale.create',
        payload: salePayload.parse(rungUp),
      });
      if (!leftCash(sale) || !can(me.role, 'recordMoney')) return [made];
      const payload = paymentsPayload.parse(sale);
      return [made, item(me.id, ORDER.corrections, now, { kind: 'sale.payments', payload })];
    });

  const lostVoids = sales.flatMap(({ id, voidedBy, voidedAt, voidReason }) => {
    const isLost = voidedBy === me.id && server.sales.get(id)?.status !== 'voided';
    if (!isLost || !voidedAt || !voidReason || !can(me.role, 'voidSale')) return [];
    const payload = { id, reason: voidReason };
    return [item(me.id, ORDER.corrections, voidedAt, { kind: 'sale.void', payload })];
  });

  const ownsCache = cache.head().holder?.id === me.id && can(me.role, 'editCatalog');
  const catalog = ownsCache ? lostCatalog(cached, server) : [];
  const first = ORDER.sales - catalog.length;
  return [
    ...catalog.map((change, index) => item(me.id, first + index, now, change)),
    ...lostSales,
    ...lostVoids,
  ];
}
