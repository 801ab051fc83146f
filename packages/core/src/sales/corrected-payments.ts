import { z } from 'zod';
import { dateField, idField } from '../input/fields';
import { checkPayments, mainMethod, paymentsField, paymentsOf } from './payments';
import { changeDue } from './pricing';
import type { Sale } from './records';

export const paymentsPayload = z.object({
  id: idField,
  payments: paymentsField,
  customerId: idField.nullish(),
  dueDate: dateField.nullish(),
});

type Paid = 'customerId' | 'dueDate' | 'tendered';

/** How a sale was paid, after a `sale.payments`. Change was given only if there still is cash. */
export function correctedPayments(
  sale: Pick<Sale, Paid | 'total'>,
  correction: z.output<typeof paymentsPayload>,
): Pick<Sale, Paid | 'payments' | 'paymentMethod' | 'change'> {
  const { customerId = sale.customerId, dueDate = sale.dueDate } = correction;
  const { total } = sale;
  checkPayments(correction.payments, { total, customerId });
  const paymentMethod = mainMethod(correction.payments);
  const payments = paymentsOf({ ...correction, paymentMethod, total });
  const tendered = payments.some(({ method }) => method === 'cash') ? sale.tendered : total;
  return {
    payments,
    paymentMethod,
    customerId,
    dueDate,
    tendered,
    change: changeDue(total, tendered),
  };
}
