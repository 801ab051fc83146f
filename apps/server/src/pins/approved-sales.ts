import type { Finding } from '@cashier/core';
import type { Item, Push } from '../changes/push-context';
import { isApproved, recordApproval } from './approvals';

export type ApprovableFinding = Finding<'salePrice' | 'saleDiscount'>;

/** Records the approval of each finding that has one, and answers the others. */
export async function leftUnapproved(
  push: Push,
  sales: readonly Item<'sale.create'>[],
  findings: readonly ApprovableFinding[],
): Promise<Finding[]> {
  const left: Finding[] = [];
  for (const finding of findings) {
    const { saleId, number } = finding.facts;
    const sale = sales.find(({ payload }) => payload.id === saleId)?.payload;
    const approval = sale?.approval;
    if (!approval || !(await isApproved(push, { kind: 'sale.create', ...sale }, approval))) {
      left.push(finding);
      continue;
    }
    const act =
      finding.kind === 'salePrice'
        ? ({ act: 'price', amount: finding.facts.difference } as const)
        : ({ act: 'discount', amount: finding.facts.discount } as const);
    await recordApproval(push, saleId, approval, { ...act, saleId, number, createdAt: finding.at });
  }
  return left;
}
