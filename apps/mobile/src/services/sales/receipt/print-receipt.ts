import { sampleBill, saleOfBill, saleRecordOf, type Business } from '@cashier/core';
import { logoDataUri } from '@/services/media/logo';
import { printHtml, shareHtmlAsPdf, type Html } from '@/services/printing';
import type { Paper, PrintOutcome } from '@/services/printing/printing';
import { device } from '@/stores/device';
import { newId } from '@/stores/outbox';
import { usePrinter } from '@/stores/printer';
import { now } from '@/stores/session';
import type { Receipt, ReceiptContext } from './receipt';
import { receiptHeightMm, receiptPage } from './receipt-page';
import { receiptOf } from './sale-receipt';

async function onRoll(receipt: Receipt): Promise<{ page: Html; paper: Paper }> {
  const { paperWidthMm } = usePrinter.getState();
  const logoUri = await logoDataUri(device);
  const paperHeightMm = receiptHeightMm(receipt, paperWidthMm, logoUri !== undefined);
  return {
    page: receiptPage(receipt, paperWidthMm, logoUri),
    paper: { paperWidthMm, paperHeightMm },
  };
}

export async function printReceipt(receipt: Receipt): Promise<PrintOutcome> {
  const { page, paper } = await onRoll(receipt);
  return printHtml(page, { ...paper, fileName: receipt.title });
}

export async function shareReceipt(receipt: Receipt): Promise<void> {
  const { page, paper } = await onRoll(receipt);
  return shareHtmlAsPdf(page, receipt.title, paper);
}

/** Shows how the shop's name, tax and footer come out on the chosen paper. */
export function printSampleReceipt(
  context: Omit<ReceiptContext, 'mark'> & { business: Business },
): Promise<PrintOutcome> {
  const bill = sampleBill(context.t('sales.receipt.sampleItem'), context.business);
  const paid = { ...saleOfBill(bill, { rest: { method: 'cash' } }, newId), number: '0000' };
  const stamp = { businessId: '', memberId: '', createdAt: new Date(now()).toISOString() };
  return printReceipt(receiptOf(saleRecordOf(paid, stamp), { ...context, mark: 'sample' }));
}
