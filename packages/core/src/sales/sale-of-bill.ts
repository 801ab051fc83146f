import { RuleError } from '../input/problems';
import type { Bill, SoldItem } from './bill';
import type { SalePayload } from './payloads';
import { mainMethod } from './payments';
import { settle, type Tender } from './tender';

function linesOf(sold: readonly SoldItem[], newLineId: () => string): SalePayload['lines'] {
  let mainId: string | undefined;
  return sold.map(({ item, isAddOn, ...line }) => {
    const id = newLineId();
    if (!isAddOn) mainId = id;
    return {
      ...line,
      id,
      name: item.name,
      unit: item.unit,
      parentId: isAddOn ? mainId : undefined,
    };
  });
}

/** The sale that a bill becomes, but for its number. */
export function saleOfBill(
  bill: Bill,
  tender: Tender,
  newLineId: () => string,
): Omit<SalePayload, 'number'> {
  const { subtotal, discount, servicePct, service, taxRatePct, taxIncluded, tax } = bill;
  const { rounding, total, payments, tendered, change } = settle(bill, tender);
  if (change < 0) throw new RuleError('cash_short', 'tendered');
  const isPaidPlainly = payments.length === 1 && !payments[0]?.accountId;
  return {
    id: bill.saleId,
    lines: linesOf(bill.sold, newLineId),
    ...{ subtotal, discount, servicePct, service, taxRatePct, taxIncluded, tax, rounding, total },
    paymentMethod: mainMethod(payments),
    payments: isPaidPlainly ? undefined : payments,
    tendered,
    change,
    customerId: tender.customerId,
    dueDate: tender.dueDate,
  };
}
