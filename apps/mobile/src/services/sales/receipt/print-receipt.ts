import { sampleBill, type Business } from '@cashier/core';
import { printHtml, shareHtmlAsPdf, type Html } from '@/services/printing';
import type { Paper, PrintOutcome } from '@/services/printing/printing';
import { usePrinter } from '@/stores/printer';
import { now } from '@/stores/session';
import { receiptOf, unpaidSaleOf, type Receipt, type ReceiptContext } from './receipt';
import { receiptHeightMm, receiptPage } from './receipt-page';

function onRoll(receipt: Receipt): { page: Html; paper: Paper } {
  const { paperWidthMm } = usePrinter.getState();
  const paper = { paperWidthMm, paperHeightMm: receiptHeightMm(receipt, paperWidthMm) };
  return { page: receiptPage(receipt, paperWidthMm), paper };
}

export function printReceipt(receipt: Receipt): Promise<PrintOutcome> {
  const { page, paper } = onRoll(receipt);
  return printHtml(page, { ...paper, fileName: receipt.title });
}

export function shareReceipt(receipt: Receipt): Promise<void> {
  const { page, paper } = onRoll(receipt);
  return shareHtmlAsPdf(page, receipt.title, paper);
}

/** Shows how the shop's name, tax and footer come out on the chosen paper. */
export function printSampleReceipt(
  context: Omit<ReceiptContext, 'mark'> & { business: Business },
): Promise<PrintOutcome> {
  const bill = sampleBill(context.t('sales.receipt.sampleItem'), context.business);
  const sale = unpaidSaleOf(bill, '', now());
  return printReceipt(receiptOf(sale, { ...context, mark: 'sample' }));
}
