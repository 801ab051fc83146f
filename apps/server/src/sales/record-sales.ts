import {
  itemIdOfLine,
  lineSales,
  movesOfSale,
  NO_MONEY,
  paymentsOf,
  RuleError,
  saleNumberKey,
  stockQtyOf,
  sumCosts,
  toMicros,
  type Moment,
  type Payload,
} from '@cashier/core';
import { noteSold } from '../catalog/item-store';
import { checkCashierSales } from '../checks/cashier-sales';
import type { Db } from '../db/database';
import { bulkInsert, preparedIn } from '../db/prepared';
import { toFlag } from '../db/values';
import type { LedgerPass } from '../ledger/pass';
import { placeMoves } from '../ledger/place-moves';
import { catchUpInPush, workLedgers } from '../ledger/work-ledgers';
import { checkPaymentPlaces } from '../money/places';
import type { Item, Push } from '../changes/push-context';
import { paymentsToStore } from './stored-payments';
import type { SaleLineRow, SaleRow, StoredSale } from './tables';
import { costLines, sourceOfSale } from './work-sale';

type SaleItem = Item<'sale.create'>;
type Line = Payload<'sale.create'>['lines'][number];

const findKnownSales = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db.selectFrom('sales').select('id').where('businessId', '=', p.businessId).where('id', 'in', ids),
);
const insertSales = bulkInsert('sales');
const insertLines = bulkInsert('saleLines');

function checkItemsExist({ catalog }: LedgerPass, lines: readonly Line[]): void {
  lines.forEach((line, index) => {
    const kind = line.bundleId ? 'bundle' : 'product';
    if (!catalog.has(itemIdOfLine(line), kind)) {
      throw new RuleError(`unknown_${kind}`, `lines.${index}.${kind}Id`);
    }
  });
}

/** A sale's rows, before it is costed. */
function rowsOf(push: Push, { payload }: SaleItem, { createdAt, arrival }: Moment): StoredSale {
  const itemIds = payload.lines.map(itemIdOfLine);
  const businessId = push.business.id;
  const soldFor = lineSales(payload);
  const lines = payload.lines.map((line, position): SaleLineRow => ({
    businessId,
    arrival,
    position,
    createdAt,
    id: line.id,
    itemId: itemIdOfLine(line),
    name: line.name,
    isBundle: toFlag(Boolean(line.bundleId)),
    isRepeat: toFlag(itemIds.indexOf(itemIdOfLine(line)) < position),
    qty: toMicros(line.qty),
    unitPrice: line.unitPrice,
    tierApplied: toFlag(line.tierApplied),
    unit: line.unit || null,
    unitSize: line.unitSize ? toMicros(line.unitSize) : null,
    stockQty: line.unitSize ? toMicros(stockQtyOf(line)) : null,
    parentId: line.parentId ?? null,
    note: line.note || null,
    sales: soldFor[position] ?? NO_MONEY,
    lineCost: NO_MONEY,
    costCorrection: NO_MONEY,
  }));
  const { prefix, serial } = saleNumberKey(payload.number);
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
    shiftId: payload.shiftId ?? null,
    tendered: payload.tendered,
    lineCount: lines.length,
    cogs: NO_MONEY,
    costCorrection: NO_MONEY,
    extraCost: NO_MONEY,
    refundCount: 0,
    receivedAt: push.now,
    changeSeq: push.changeSeq,
    voidedAt: null,
    voidedBy: null,
    voidReason: null,
  };
  return { sale, lines };
}

/** Freezes a sale's cost as things stood at its own time, and takes its stock. */
async function costSale(pass: LedgerPass, { sale, lines }: StoredSale): Promise<void> {
  const { costs, costing } = await costLines(pass, sale, lines);
  const cost = sumCosts(costs);
  lines.forEach((line, index) => (line.lineCost = costs[index]?.total ?? NO_MONEY));
  sale.cogs = cost.total;
  sale.extraCost = cost.extraCost;
  await placeMoves(pass, sourceOfSale(sale), movesOfSale(cost), [], costing);
  await noteSold(pass, costing.reached);
  pass.rollups.addSale(sale);
}

async function insertAll(db: Db, sales: readonly StoredSale[]): Promise<void> {
  await insertSales(
    db,
    sales.map(({ sale }) => sale),
  );
  await insertLines(
    db,
    sales.flatMap(({ lines }) => lines),
  );
}

async function withoutRepeats({ db, business }: Push, items: SaleItem[]): Promise<SaleItem[]> {
  const ids = items.map(({ payload }) => payload.id);
  const known = await findKnownSales(db, ids, { businessId: business.id });
  const seen = new Set(known.map(({ id }) => id));
  return items.filter(({ payload }) => !seen.has(payload.id) && seen.add(payload.id));
}

export async function recordSales(push: Push, items: SaleItem[]): Promise<void> {
  const run = (await withoutRepeats(push, items)).sort((a, b) => a.createdAt - b.createdAt);
  if (!run[0]) return;
  async function recordRun(pass: LedgerPass): Promise<void> {
    const costed: StoredSale[] = [];
    await pass.catalog.load(run.flatMap(({ payload }) => payload.lines.map(itemIdOfLine)));
    for (const item of run) {
      await checkPaymentPlaces(push, item.payload);
      const at = pass.newMoment(item.createdAt);
      // A late sale changes the records after it, and so what the next one costs.
      if (pass.marks.mayHaveAny) {
        await insertAll(push.db, costed.splice(0));
        await catchUpInPush(pass, at);
        await pass.catalog.load(item.payload.lines.map(itemIdOfLine));
      }
      checkItemsExist(pass, item.payload.lines);
      const rows = rowsOf(push, item, at);
      await costSale(pass, rows);
      costed.push(rows);
    }
    await insertAll(push.db, costed);
  }
  await workLedgers(push, recordRun, run[0].createdAt);
  await checkCashierSales(push, run);
}
