import { arrivedLate, type Finding } from '@cashier/core';
import type { Item, Push } from '../changes/push-context';
import { raiseChecks } from './raise';

/** A paid sale is never refused, so what is odd about a cashier's is shown to the owner. */
export async function checkCashierSales(
  { db, business, member, now }: Push,
  sales: readonly Item<'sale.create'>[],
): Promise<void> {
  if (member.role !== 'cashier') return;
  const late = sales
    .filter(({ createdAt }) => arrivedLate(createdAt, now))
    .map(({ createdAt, payload: { id, number, total } }): Finding => {
      const receivedAt = new Date(now).toISOString();
      const facts = { saleId: id, number, memberId: member.id, total, receivedAt };
      return { kind: 'saleLate', key: id, at: createdAt, facts };
    });
  await raiseChecks(db, business.id, late);
}
