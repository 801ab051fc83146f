import { useFormContext, type UseFormReturn } from 'react-hook-form';
import type { DraftOf } from '@/components/form';
import { entryFields } from '@/components/stock/entry-form';
import { purchaseFields } from '@/services/stock/purchase-form';

export const purchaseForm = purchaseFields.extend(entryFields.shape);

type TypedPurchase = DraftOf<typeof purchaseForm>;

export function usePurchaseForm(): UseFormReturn<TypedPurchase> {
  return useFormContext<TypedPurchase>();
}
