import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { BasicsCard } from '@/components/product-form/basics-card';
import { CodesCard } from '@/components/product-form/codes-card';
import { ExtraCards } from '@/components/product-form/extra-cards';
import { PriceCard } from '@/components/product-form/price-card';
import { RecipeCard } from '@/components/product-form/recipe-card';
import { StockCard } from '@/components/product-form/stock-card';
import { TiersCard } from '@/components/product-form/tiers-card';
import { useProductSave } from '@/components/product-form/use-product-save';
import { toast } from '@/components/ui';
import type { DetailProps } from '@/navigation/types';
import { productForm, productValuesOf, type ProductValues } from '@/services/catalog/edits';
import { newId } from '@/stores/outbox';
import { records, useProduct } from '@/stores/records';
import { useReadOnly } from '@/stores/session';

export function ProductFormScreen({ navigation, route }: DetailProps<'ProductForm'>): ReactElement {
  const { t } = useTranslation();
  const { productId, barcode } = route.params ?? {};
  const [id] = useState(() => productId ?? newId());
  const saved = useProduct(productId);
  const valuesOf = (product: Parameters<typeof productValuesOf>[0]) =>
    productValuesOf(product, records.products.get);
  const [opened] = useState(() => saved && valuesOf(saved));
  const form = useZodForm(productForm, opened ?? { ...valuesOf({ barcode }), price: null });
  const [question, trySave] = useProductSave(id, saved, opened);

  async function save(values: ProductValues): Promise<void> {
    if (!(await trySave(values))) return;
    toast(t('catalog.saved', { name: values.name }));
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(opened ? 'catalog.edit' : 'catalog.new')}
        subtitle={opened?.name}
        form={form}
        onSubmit={save}
        submitDisabled={useReadOnly()}
      >
        <BasicsCard id={id} saved={saved} />
        <PriceCard id={id} saved={saved} />
        <StockCard saved={saved} />
        <RecipeCard id={id} saved={saved} />
        <TiersCard id={id} />
        <CodesCard id={id} />
        <ExtraCards id={id} />
        {question}
      </FormScreen>
    </FormProvider>
  );
}
