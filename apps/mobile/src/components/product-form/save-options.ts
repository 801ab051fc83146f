import type { ProductValues } from '@/services/catalog/edits';
import { changedFields } from '@/services/records/changed-fields';
import { submit } from '@/stores/outbox';
import { records } from '@/stores/records';

const optionsOf = (values: ProductValues | undefined) =>
  values?.choices.flatMap(({ options }) => options) ?? [];

/** An option is a product of its own, which the till offers only with another. */
export async function saveOptions(
  opened: ProductValues | undefined,
  values: ProductValues,
): Promise<void> {
  const before = new Map(optionsOf(opened).map((option) => [option.productId, option]));
  for (const { productId: id, name, price } of optionsOf(values)) {
    const saved = records.products.get(id);
    const was = saved && (before.get(id) ?? saved);
    const patch = changedFields(was && { name: was.name, price: was.price }, { name, price });
    const asNew = saved ? {} : { sellable: false, trackStock: false };
    if (Object.keys(patch).length > 0) await submit('product.save', { id, ...patch, ...asNew });
  }
}
