import {
  arrivedLate,
  chargeDifference,
  chargesOf,
  itemIdOfLine,
  passesDiscountLimit,
  priceDifference,
  type Charges,
  type CheckFacts,
  type Finding,
  type PriceList,
} from '@cashier/core';
import type { Item, Push } from '../changes/push-context';
import { preparedIn } from '../db/prepared';
import { toIso } from '../db/values';
import { leftUnapproved, type ApprovableFinding } from '../pins/approved-sales';
import { loadPastPrices } from './past-prices';
import { raiseChecks } from './raise';

type Sale = Item<'sale.create'>;

const findFields = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db
    .selectFrom('items')
    .select(['id', 'fields'])
    .where('businessId', '=', p.businessId)
    .where('id', 'in', ids),
);

const itemIdsOf = (sales: readonly Sale[]): string[] =>
  sales.flatMap(({ payload }) => payload.lines.map(itemIdOfLine));
const earliestOf = (sales: readonly Sale[]): number =>
  Math.min(...sales.map(({ createdAt }) => createdAt));

function about(
  { member }: Push,
  { createdAt, payload: { id, number, total } }: Sale,
): { key: string; at: number; facts: Omit<CheckFacts<'saleLate'>, 'receivedAt'> } {
  return { key: id, at: createdAt, facts: { saleId: id, number, memberId: member.id, total } };
}

function lateSales(push: Push, sales: readonly Sale[]): Finding[] {
  return sales
    .filter(({ createdAt }) => arrivedLate(createdAt, push.now))
    .map((sale) => about(push, sale))
    .map(({ facts, ...when }) => {
      return { kind: 'saleLate', ...when, facts: { ...facts, receivedAt: toIso(push.now) } };
    });
}

function largeDiscounts(push: Push, sales: readonly Sale[]): ApprovableFinding[] {
  const limitPct = push.business.discountLimitPct;
  return sales.flatMap((sale): ApprovableFinding[] => {
    if (limitPct === null || !passesDiscountLimit(sale.payload, limitPct)) return [];
    const { subtotal, discount } = sale.payload;
    const { facts, ...when } = about(push, sale);
    return [{ kind: 'saleDiscount', ...when, facts: { ...facts, subtotal, discount, limitPct } }];
  });
}

// The past is looked up only for a sale that is not at today's prices, which is rare.

async function otherPrices(push: Push, sales: readonly Sale[]): Promise<ApprovableFinding[]> {
  const { db, business } = push;
  const rows = await findFields(db, [...new Set(itemIdsOf(sales))], { businessId: business.id });
  const lists = new Map(rows.map(({ id, fields }) => [id, JSON.parse(fields) as PriceList]));
  const odd = sales.filter(({ payload }) => priceDifference(payload.lines, (id) => lists.get(id)));
  const listAt = await loadPastPrices<PriceList>(db, business.id, itemIdsOf(odd), earliestOf(odd));

  return odd.flatMap((sale): ApprovableFinding[] => {
    const listOf = (id: string) => listAt(id, sale.createdAt) ?? lists.get(id);
    const differs = priceDifference(sale.payload.lines, listOf);
    const { facts, ...when } = about(push, sale);
    return differs ? [{ kind: 'salePrice', ...when, facts: { ...facts, ...differs } }] : [];
  });
}

async function otherCharges(push: Push, sales: readonly Sale[]): Promise<Finding[]> {
  const { db, business } = push;
  const today = JSON.stringify(chargesOf(business));
  const odd = sales.filter(({ payload }) => JSON.stringify(chargesOf(payload)) !== today);
  const ids = odd.map(() => business.id);
  const chargesAt = await loadPastPrices<Charges>(db, business.id, ids, earliestOf(odd));

  return odd.flatMap((sale): Finding[] => {
    const listed = chargesOf(chargesAt(business.id, sale.createdAt) ?? business);
    const difference = chargeDifference(sale.payload, listed);
    const { facts, ...when } = about(push, sale);
    const differs = { difference, listed, charged: chargesOf(sale.payload) };
    return difference > 0 ? [{ kind: 'saleTax', ...when, facts: { ...facts, ...differs } }] : [];
  });
}

/** A paid sale is never refused, so what is odd about a cashier's is shown to the owner. */
export async function checkCashierSales(push: Push, sales: readonly Sale[]): Promise<void> {
  if (push.member.role !== 'cashier') return;
  const approvable = [...(await otherPrices(push, sales)), ...largeDiscounts(push, sales)];
  await raiseChecks(push.db, push.business.id, [
    ...lateSales(push, sales),
    ...(await leftUnapproved(push, sales, approvable)),
    ...(await otherCharges(push, sales)),
  ]);
}
