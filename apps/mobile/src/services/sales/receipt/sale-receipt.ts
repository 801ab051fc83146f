import { addMoney, negateMoney, type Money, type Sale } from '@cashier/core';
import { present, totalRowsOf, type AmountRow } from '../total-rows';
import {
  frameOf,
  methodLabelOf,
  receiptLinesOf,
  type Receipt,
  type ReceiptContext,
} from './receipt';

function paidRowsOf({ payments, change }: Sale, context: ReceiptContext): AmountRow[] {
  const { customer, format, t } = context;
  const row = (label: string, amount: Money): AmountRow => ({ label, value: format.money(amount) });
  const cash = payments.find(({ method }) => method === 'cash');
  const owes = payments.some(({ method }) => method === 'credit') ? customer?.owes : undefined;
  return present<AmountRow>([
    ...payments.map((payment) =>
      row(
        methodLabelOf(payment, context),
        payment === cash ? addMoney(payment.amount, change) : payment.amount,
      ),
    ),
    cash && (change > 0 || payments.length === 1) && row(t('sales.change'), change),
    owes !== undefined && owes > 0 && row(t('sales.receipt.owedNow'), owes),
    owes !== undefined && owes < 0 && row(t('sales.credit.depositLeft'), negateMoney(owes)),
  ]);
}

export function receiptOf(sale: Sale, context: ReceiptContext): Receipt {
  const { cashier, customer, mark, format, t } = context;
  const isVoided = sale.status === 'voided';
  return {
    ...frameOf(context),
    title: t('sales.receipt.named', { number: sale.number }),
    marks: present<string>([
      isVoided && t('sales.receipt.voided'),
      mark && t(`sales.receipt.${mark}`),
    ]),
    facts: present<AmountRow>([
      { label: t('sales.receipt.number'), value: sale.number },
      { label: t('sales.receipt.time'), value: format.dateTime(sale.createdAt) },
      cashier !== '' && { label: t('sales.receipt.cashier'), value: cashier },
      customer && { label: t('sales.receipt.customer'), value: customer.name },
      sale.dueDate ? { label: t('sales.credit.dueDate'), value: format.date(sale.dueDate) } : null,
      isVoided && { label: t('common.reason'), value: sale.voidReason ?? '' },
    ]),
    lines: receiptLinesOf(sale.lines, context),
    totals: [...totalRowsOf(sale, format, t), ...paidRowsOf(sale, context)],
  };
}
