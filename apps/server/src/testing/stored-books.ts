import { bookkeeper } from './bookkeeper';
import type { Client } from './client';

const PERIOD = 'from=2026-01-01&to=2026-01-15';

/** The same questions that gave `STORED_ANSWERS`. */
export async function answersOf(owner: Client) {
  const { list } = bookkeeper(owner);
  // First, since it waits for a rework and a pull does not.
  const report = await owner.get(`/reports?${PERIOD}`);
  const days = await list(`/attendance?${PERIOD}`);
  return {
    ...(await owner.pull()),
    sales: await list('/sales'),
    stockMoves: await list('/stock-moves'),
    expenses: await list(`/expenses?${PERIOD}`),
    attendance: days.filter(({ status }) => status !== 'absent'),
    report,
  };
}

const pick = (row: any, fields: string) =>
  Object.fromEntries(fields.split(' ').map((field) => [field, row[field]]));
const each = (rows: any[], fields: string) =>
  rows
    .map((row) => pick(row, fields))
    .sort((a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b)));

/** What people entered, and what follows from it by plain sums. No release may change these. */
export function factsOf(answers: any) {
  const { report, sales, stockMoves, expenses } = answers;
  const entered = stockMoves.filter(({ type }: any) => type !== 'void');
  return {
    businesses: each(answers.businesses, 'id name type currency taxRatePct timeZone receiptFooter'),
    members: each(answers.members, 'id userId displayName role active shiftStart payNote'),
    categories: each(answers.categories, 'id name sortOrder'),
    products: each(
      answers.products,
      'id categoryId name sku barcode unit price trackStock stockQty lowStockAt isIngredient sellable archived tiers recipe purchaseCost extraCostPerUnit',
    ),
    bundles: each(answers.bundles, 'id name price archived items'),
    sales: each(
      sales,
      'id number memberId createdAt subtotal discount taxRatePct tax total paymentMethod tendered change status voidReason voidedAt voidedBy',
    ),
    saleLines: each(
      sales.flatMap(({ lines }: any) => lines),
      'id saleId productId bundleId name qty unitPrice tierApplied',
    ),
    stockMoves: each(entered, 'refId productId type qty countedQty memberId createdAt cancelled'),
    expenses: each(
      expenses.map((expense: any) => ({
        ...expense,
        paid: expense.amount + (expense.leftOut ?? 0),
      })),
      'id date category paid note memberId deleted',
    ),
    attendance: each(answers.attendance, 'memberId date status clockIn clockOut offline note'),
    takings: pick(report, 'count discounts sales tax collected voided'),
    payments: each(report.paymentBreakdown, 'method count amount'),
  };
}

export function frozenCostsOf({ sales }: any) {
  return sales.map(({ id, cogs, lines }: any) => [id, cogs, each(lines, 'id lineCost')]);
}
