import {
  fromMicros,
  groupBy,
  subtractMoney,
  type Refund,
  type Sale,
  type SaleLine,
} from '@cashier/core';
import type { Db } from '../db/database';
import { findsById } from '../db/find-by-id';
import { prepared, preparedIn } from '../db/prepared';
import { toIso, toIsoOrNull } from '../db/values';
import { loadRefunds, toRefund } from '../refunds/refund-store';
import { storedPayments } from './stored-payments';
import type { SaleLineRow, SaleRow } from './tables';

export const findSale = prepared((db, p: { businessId: string; id: string }) =>
  db.selectFrom('sales').selectAll().where('businessId', '=', p.businessId).where('id', '=', p.id),
);

export const findSales = findsById('sales');

export const findLines = preparedIn((db, arrivals: number[], p: { businessId: string }) =>
  db
    .selectFrom('saleLines')
    .selectAll()
    .where('businessId', '=', p.businessId)
    .where('arrival', 'in', arrivals)
    .orderBy('arrival')
    .orderBy('position'),
);

function toSaleLine(line: SaleLineRow, saleId: string): SaleLine {
  return {
    id: line.id,
    saleId,
    productId: line.isBundle ? null : line.itemId,
    bundleId: line.isBundle ? line.itemId : null,
    name: line.name,
    qty: fromMicros(line.qty),
    unitPrice: line.unitPrice,
    tierApplied: line.tierApplied === 1,
    unit: line.unit,
    unitSize: line.unitSize === null ? null : fromMicros(line.unitSize),
    parentId: line.parentId,
    note: line.note,
    lineCost: line.lineCost,
    costCorrection: line.costCorrection,
  };
}

function toSale(sale: SaleRow, lines: readonly SaleLineRow[], refunds: Refund[]): Sale {
  return {
    id: sale.id,
    businessId: sale.businessId,
    number: sale.number,
    memberId: sale.memberId,
    createdAt: toIso(sale.createdAt),
    receivedAt: toIso(sale.receivedAt),
    lines: lines.map((line) => toSaleLine(line, sale.id)),
    subtotal: sale.subtotal,
    discount: sale.discount,
    servicePct: sale.servicePct,
    service: sale.service,
    taxRatePct: sale.taxRatePct,
    taxIncluded: sale.taxIncluded === 1,
    tax: sale.tax,
    rounding: sale.rounding,
    total: sale.total,
    paymentMethod: sale.paymentMethod,
    payments: storedPayments(sale),
    customerId: sale.customerId,
    dueDate: sale.dueDate,
    shiftId: sale.shiftId,
    tendered: sale.tendered,
    change: subtractMoney(sale.tendered, sale.total),
    status: sale.voidedAt === null ? 'completed' : 'voided',
    voidReason: sale.voidReason,
    voidedAt: toIsoOrNull(sale.voidedAt),
    voidedBy: sale.voidedBy,
    cogs: sale.cogs,
    costCorrection: sale.costCorrection,
    refunds,
  };
}

export async function withLines(db: Db, sales: readonly SaleRow[]): Promise<Sale[]> {
  const businessId = sales[0]?.businessId;
  if (businessId === undefined) return [];
  const arrivals = sales.map(({ arrival }) => arrival);
  const lines = groupBy(await findLines(db, arrivals, { businessId }), 'arrival');
  const refunded = sales.filter(({ refundCount }) => refundCount > 0).map(({ id }) => id);
  const refunds = groupBy((await loadRefunds(db, businessId, refunded)).map(toRefund), 'saleId');
  return sales.map((sale) =>
    toSale(sale, lines.get(sale.arrival) ?? [], refunds.get(sale.id) ?? []),
  );
}

// A page of the largest sales allowed would otherwise hold hundreds of thousands of lines.
const LINES_PER_PAGE = 5000;

/** The sales that fit on a page, of rows that were read with a limit of `size + 1`. */
export function fitPage<Row extends Pick<SaleRow, 'lineCount'>>(
  rows: readonly Row[],
  size: number,
): { sales: Row[]; resumeAfter: Row | undefined } {
  let lines = 0;
  const sales = rows.slice(0, size).filter((sale) => (lines += sale.lineCount) <= LINES_PER_PAGE);
  return { sales, resumeAfter: sales.length < rows.length ? sales.at(-1) : undefined };
}
