import type { Bill } from '../sales/bill';
import { passesDiscountLimit } from './approvals';

/** What a cashier may not charge on their own. */
export function needingApproval(bill: Bill, limitPct: number | null) {
  const repriced = bill.lines.filter(
    ({ cartLine: { price }, item }) =>
      price !== undefined && !item.openPrice && price !== item.price,
  );
  return { repriced, isDiscountLarge: passesDiscountLimit(bill, limitPct) };
}
