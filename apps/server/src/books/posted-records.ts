import type { PostedExpense, PostedSale } from '@cashier/core';
import type { ExpenseRow } from '../expenses/tables';
import type { SaleRow } from '../sales/tables';

// Stored rows, as core's postings read them. A stock move's row needs no change.

export function postedSale(
  row: Omit<PostedSale, 'isVoided'> & Pick<SaleRow, 'voidedAt'>,
): PostedSale {
  const { paymentMethod, discount, tax, total, cogs, extraCost } = row;
  return { isVoided: row.voidedAt !== null, paymentMethod, discount, tax, total, cogs, extraCost };
}

export function postedExpense({ deleted, category, amount }: ExpenseRow): PostedExpense {
  return { deleted: deleted === 1, category, amount };
}
