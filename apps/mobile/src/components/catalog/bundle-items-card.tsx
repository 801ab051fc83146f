import { previewOf } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorText, type DraftOf } from '@/components/form';
import { Button, Card, FieldError, FigureRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useProductLookup } from '@/hooks/catalog/use-product-lookup';
import type { bundleForm, BundleValues } from '@/services/catalog/edits';
import { costingOver } from '@/services/catalog/lookups';
import { ComponentLines, typedItems } from './component-lines';
import { MarginBanner } from './margin-banner';
import { ProductPicker } from './product-picker';

export function BundleItemsCard(): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { control } = useFormContext<DraftOf<typeof bundleForm>>();
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const [price, lines] = useWatch({ control, name: ['price', 'items'] });
  const { errors } = useFormState({ control, name: 'items' });
  const error = useErrorText()(errors.items?.root ?? errors.items);
  const [isPicking, setPicking] = useState(false);
  const costing = costingOver(useProductLookup());
  const items = typedItems(lines);
  const cost = previewOf(() => costing.bundleCost(items));

  return (
    <Card icon="layers-outline" iconTone="accent" title={t('catalog.bundles.items')}>
      <ComponentLines
        rows={fields}
        items={items}
        costing={costing}
        total={cost}
        onRemove={remove}
      />
      <Button
        variant="tinted"
        icon="add"
        label={t('catalog.bundles.addItem')}
        onPress={() => setPicking(true)}
      />
      {error && <FieldError>{error}</FieldError>}
      {items.length > 0 && cost !== undefined && (
        <>
          <FigureRow
            strong
            testID="component-cost"
            label={t('catalog.bundles.cost')}
            value={money(cost)}
          />
          <MarginBanner price={price as BundleValues['price'] | null} cost={cost} />
        </>
      )}
      {isPicking && (
        <ProductPicker
          title={t('catalog.bundles.addItem')}
          emptyMessage={t('catalog.bundles.noProducts')}
          offers={({ id }) => !items.some(({ productId }) => productId === id)}
          onPick={(productId) => append({ productId, qty: 1 }, { shouldFocus: false })}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
