import {
  lineSales,
  multiplyMoney,
  NO_MONEY,
  ONE_UNIT,
  paymentsOf,
  RuleError,
  saleNumberKey,
  stockQtyOf,
  stockTakes,
  sumMoney,
  toMicros,
  totalOf,
  type Payload,
} from '@cashier/core';
import { checkAmount, workLedgers, type LedgerPass } from '../books/ledger-pass';
import { checkCashierSales } from '../checks/cashier-sales';
import { bulkInsert, preparedIn } from '../db/prepared';
import { toFlag } from '../db/values';
import { checkPaymentPlaces } from '../money/places';
import { issueStock } from '../stock/movements';
import type { Item, Push } from '../changes/push-context';
import { paymentsToStore } from './stored-payments';
import type { SaleLineRow, SaleRow } from './tables';

type SaleItem = Item<'sale.create'>;
type Line = Payload<'sale.create'>['lines'][number];

const findKnownSales = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db.selectFrom('sales').select('id').where('businessId', '=', p.businessId).where('id', 'in', ids),
);
const insertSales = bulkInsert('sales');
const insertLines = bulkInsert('saleLines');

const itemIdOf = (line: Line): string => line.productId ?? line.bundleId ?? '';

function checkItemsExist({ catalog }: LedgerPass, lines: readonly Line[]): void {
  lines.forEach((line, index) => {
    const kind = line.bundleId ? 'bundle' : 'product';
    if (!catalog.has(itemIdOf(line), kind)) {
      throw new RuleError(`unknown_${kind}`, `lines.${index}.${kind}Id`);
    }
  });
}

/** Costs a sale as things stood at its own time, and takes its stock. */
async function costSale(
  pass: LedgerPass,
  { payload, createdAt }: SaleItem,
): Promise<{ sale: SaleRow; lines: SaleLineRow[] }> {
  const { catalog, push } = pass;
  await checkPaymentPlaces(push, payload);
  checkItemsExist(pass, payload.lines);
  const itemIds = payload.lines.map(itemIdOf);
  const costing = await pass.costingAt(createdAt, itemIds);
  const usages = payload.lines.map((line) => {
    const items = line.bundleId
      ? catalog.bundleItemsAt(line.bundleId, createdAt)
      : [{ productId: itemIdOf(line), qty: ONE_UNIT }];
    return { line, items, qty: stockQtyOf(line) };
  });

  const businessId = push.business.id;
  const arrival = pass.nextArrival();
  const soldFor = lineSales(payload);
  const lines = usages.map(({ line, items, qty }, position): SaleLineRow => ({
    businessId,
    arrival,
    position,
    createdAt,
    id: line.id,
    itemId: itemIdOf(line),
    name: line.name,
    isBundle: toFlag(Boolean(line.bundleId)),
    isRepeat: toFlag(itemIds.indexOf(itemIdOf(line)) < position),
    qty: toMicros(line.qty),
    unitPrice: line.unitPrice,
    tierApplied: toFlag(line.tierApplied),
    unit: line.unit || null,
    unitSize: line.unitSize ? toMicros(line.unitSize) : null,
    stockQty: line.unitSize ? toMicros(qty) : null,
    parentId: line.parentId ?? null,
    note: line.note || null,
    sales: soldFor[position] ?? NO_MONEY,
    lineCost: multiplyMoney(costing.bundleCost(items), qty),
  }));
  const { prefix, serial } = saleNumberKey(payload.number);
  const extras = usages.map(({ items, qty }) => multiplyMoney(costing.bundleExtraCost(items), qty));
  const sale: SaleRow = {
    businessId,
    createdAt,
    arrival,
    id: payload.id,
    number: payload.number,
    numberPrefix: prefix,
    numberSerial: serial,
    memberId: push.member.id,
    paymentMethod: payload.paymentMethod,
    servicePct: payload.servicePct ?? 0,
    taxRatePct: payload.taxRatePct,
    taxIncluded: toFlag(payload.taxIncluded ?? false),
    subtotal: payload.subtotal,
    discount: payload.discount,
    service: payload.service ?? NO_MONEY,
    tax: payload.tax,
    rounding: payload.rounding ?? NO_MONEY,
    total: payload.total,
    payments: paymentsToStore(paymentsOf(payload)),
    customerId: payload.customerId ?? null,
    dueDate: payload.dueDate ?? null,
    tendered: payload.tendered,
    lineCount: lines.length,
    cogs: checkAmount(totalOf(lines, 'lineCost'), 'lines'),
    extraCost: sumMoney(extras),
    receivedAt: push.now,
    changeSeq: push.changeSeq,
    voidedAt: null,
    voidedBy: null,
    voidReason: null,
  };

  const takes = stockTakes(usages, (productId) => catalog.productAt(productId, createdAt));
  issueStock(pass, takes, costing, { at: createdAt, type: 'sale', refId: sale.id });
  pass.rollups.addSale(sale, lines);
  return { sale, lines };
}

/** A pass only goes forward, so a sale that is older than the one before it starts another. */
function ascendingRuns(items: readonly SaleItem[]): SaleItem[][] {
  const runs: SaleItem[][] = [];
  let previous = Infinity;
  for (const item of items) {
    if (item.createdAt < previous) runs.push([]);
    runs.at(-1)?.push(item);
    previous = item.createdAt;
  }
  return runs;
}

async function withoutRepeats({ db, business }: Push, items: SaleItem[]): Promise<SaleItem[]> {
  const ids = items.map(({ payload }) => payload.id);
  const known = await findKnownSales(db, ids, { businessId: business.id });
  const seen = new Set(known.map(({ id }) => id));
  return items.filter(({ payload }) => !seen.has(payload.id) && seen.add(payload.id));
}

export async function recordSales(push: Push, items: SaleItem[]): Promise<void> {
  for (const run of ascendingRuns(await withoutRepeats(push, items))) {
    await workLedgers(push, run[0]?.createdAt ?? push.now, async (pass) => {
      await pass.catalog.load(run.flatMap(({ payload }) => payload.lines.map(itemIdOf)));
      const costed = [];
      for (const item of run) costed.push(await costSale(pass, item));
      await insertSales(
        push.db,
        costed.map(({ sale }) => sale),
      );
      await insertLines(
        push.db,
        costed.flatMap(({ lines }) => lines),
      );
    });
    await checkCashierSales(push, run);
  }
}
