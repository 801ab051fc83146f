import { productKind, type Product } from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { typedItems } from '@/components/catalog/component-lines';
import { QuantityField, SwitchField } from '@/components/form';
import { Banner, Card } from '@/components/ui';
import { recipeOf } from '@/services/catalog/edits';
import { useDraftForm } from './draft';

export function StockCard({ saved }: { saved: Product | undefined }): ReactElement {
  const { t } = useTranslation();
  const { control } = useDraftForm();
  const [trackStock, unit, lines] = useWatch({ control, name: ['trackStock', 'unit', 'items'] });
  const kind = productKind({ trackStock, recipe: recipeOf(typedItems(lines)) });
  return (
    <Card icon="layers-outline" iconTone="warn" title={t('stock.title')}>
      <SwitchField control={control} name="trackStock" label={t('catalog.form.trackStock')} />
      <Banner
        title={t(`catalog.kinds.${kind}.name`)}
        message={t(`catalog.kinds.${kind}.meaning`)}
      />
      {trackStock && !saved?.hasMoves && (
        <QuantityField
          emptyIsZero
          control={control}
          name="openingQty"
          unit={unit}
          label={t('stock.moves.opening')}
          hint={t('catalog.form.openingHint')}
        />
      )}
      {trackStock && (
        <QuantityField
          emptyIsZero
          control={control}
          name="lowStockAt"
          unit={unit}
          label={t('catalog.form.lowStockAt')}
          hint={t('catalog.form.lowStockHint')}
        />
      )}
    </Card>
  );
}
