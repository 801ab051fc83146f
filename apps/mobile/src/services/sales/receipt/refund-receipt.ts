import { lineAmount, sumMoney, toMoney, type Money, type Refund, type Sale } from '@cashier/core';
import { present, type AmountRow } from '../total-rows';
import { frameOf, receiptLinesOf, type Receipt, type ReceiptContext } from './receipt';

export function refundReceiptOf(sale: Sale, refund: Refund, context: ReceiptContext): Receipt {
  const { cashier, customer, accountNameOf, mark, format, t } = context;
  const row = (label: string, amount: Money): AmountRow => ({ label, value: format.money(amount) });
  const quantities = new Map(refund.lines.map(({ lineId, qty }) => [lineId, qty]));
  const lines = sale.lines.flatMap((line) => {
    const qty = quantities.get(line.id);
    return qty ? [{ ...line, qty }] : [];
  });

  const { amount, service, tax, rounding, method } = refund;
  const subtotal = sumMoney(lines.map(lineAmount));
  const addedTax = sale.taxIncluded ? 0 : tax;
  // Their share of the discount, and whatever else the manager took off or added.
  const adjustment = toMoney(amount - subtotal - service - addedTax - rounding);
  const taxRate = { rate: format.percent(sale.taxRatePct) };
  const steps = present<AmountRow>([
    adjustment !== 0 &&
      row(
        t(adjustment < 0 && sale.discount > 0 ? 'sales.discount.title' : 'sales.refund.adjustment'),
        adjustment,
      ),
    service !== 0 && row(t('sales.service', { rate: format.percent(sale.servicePct) }), service),
    addedTax !== 0 && row(t('sales.tax', taxRate), tax),
    rounding !== 0 && row(t('sales.rounding'), rounding),
  ]);
  const by =
    method === 'credit' ? t('sales.refund.offCredit') : t(`common.paymentMethods.${method}`);

  return {
    ...frameOf(context),
    title: t('sales.refund.named', { number: sale.number }),
    marks: present<string>([
      t('sales.refund.mark'),
      refund.cancelled && t('sales.receipt.voided'),
      mark && t(`sales.receipt.${mark}`),
    ]),
    facts: present<AmountRow>([
      { label: t('sales.refund.ofSale'), value: sale.number },
      { label: t('sales.receipt.time'), value: format.dateTime(refund.createdAt) },
      cashier !== '' && { label: t('sales.receipt.cashier'), value: cashier },
      customer && { label: t('sales.receipt.customer'), value: customer.name },
      { label: t('common.reason'), value: refund.reason },
    ]),
    lines: receiptLinesOf(lines, context),
    totals: present<AmountRow>([
      steps.length > 0 && row(t('sales.subtotal'), subtotal),
      ...steps,
      { ...row(t('sales.refund.total'), amount), isTotal: true },
      sale.taxIncluded && tax !== 0 && row(t('sales.taxIncluded', taxRate), tax),
      row(accountNameOf?.(refund) ?? by, amount),
    ]),
  };
}
