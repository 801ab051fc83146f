import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { BasicsCard } from '@/components/product-form/basics-card';
import { CodesCard } from '@/components/product-form/codes-card';
import { PriceCard } from '@/components/product-form/price-card';
import { RecipeCard } from '@/components/product-form/recipe-card';
import { StockCard } from '@/components/product-form/stock-card';
import { TiersCard } from '@/components/product-form/tiers-card';
import { confirm, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { DetailProps } from '@/navigation/types';
import {
  productForm,
  productPatch,
  productValuesOf,
  type ProductValues,
} from '@/services/catalog/edits';
import { attachPhoto, newId, submit } from '@/stores/outbox';
import { useProduct } from '@/stores/records';
import { useReadOnly } from '@/stores/session';

export function ProductFormScreen({ navigation, route }: DetailProps<'ProductForm'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { productId, barcode } = route.params ?? {};
  const [id] = useState(() => productId ?? newId());
  const saved = useProduct(productId);
  const [opened] = useState(() => saved && productValuesOf(saved));
  const form = useZodForm(productForm, opened ?? { ...productValuesOf({ barcode }), price: null });

  async function mayStopTracking(): Promise<boolean> {
    if (!saved?.trackStock || saved.stockQty === 0) return true;
    return confirm({
      tone: 'warn',
      title: t('catalog.form.untrack.title'),
      message: t('catalog.form.untrack.message', {
        qty: format.quantity(saved.stockQty, saved.unit),
      }),
      confirmLabel: t('catalog.form.untrack.confirm'),
    });
  }

  async function save(values: ProductValues): Promise<void> {
    const patch = productPatch(opened, values);
    if (patch.trackStock === false && !(await mayStopTracking())) return;
    if (Object.keys(patch).length > 0) await submit('product.save', { id, ...patch });
    if (values.trackStock && values.openingQty && !saved?.hasMoves) {
      const count = { countedQty: values.openingQty, reason: t('stock.moves.opening') };
      await submit('stock.adjust', { id: newId(), productId: id, ...count });
    }
    if (values.photo) await attachPhoto({ type: 'product', id }, values.photo);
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
        <BasicsCard saved={saved} />
        <PriceCard id={id} saved={saved} />
        <StockCard saved={saved} />
        <RecipeCard id={id} saved={saved} />
        <TiersCard id={id} />
        <CodesCard id={id} />
      </FormScreen>
    </FormProvider>
  );
}
