import { doubtAboutBundlePast, NO_MONEY, previewOf, type Money } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ArchivedBanner, DeleteButton } from '@/components/catalog/archive-controls';
import { BundleItemsCard } from '@/components/catalog/bundle-items-card';
import { usePastQuestion } from '@/components/catalog/past-question';
import { PhotoField } from '@/components/catalog/photo-field';
import { MoneyField, TextField, useZodForm } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { Card, toast } from '@/components/ui';
import { useCostCheck } from '@/hooks/catalog/use-cost-check';
import { useFormat } from '@/hooks/language/use-format';
import type { DetailProps } from '@/navigation/types';
import {
  bundleForm,
  bundlePatch,
  bundleValuesOf,
  type BundleValues,
} from '@/services/catalog/edits';
import { costingOver } from '@/services/catalog/lookups';
import { attachPhoto, newId, submit } from '@/stores/outbox';
import { records, useBundle } from '@/stores/records';
import { useReadOnly } from '@/stores/session';

function costOf(values: BundleValues | undefined): Money {
  const costing = costingOver(records.products.get);
  return previewOf(() => costing.bundleCost(values?.items ?? [])) ?? NO_MONEY;
}

export function BundleFormScreen({ navigation, route }: DetailProps<'BundleForm'>): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const checkCosts = useCostCheck();
  const [question, askAboutPast] = usePastQuestion();
  const bundleId = route.params?.bundleId;
  const [id] = useState(() => bundleId ?? newId());
  const saved = useBundle(bundleId);
  const [opened] = useState(() => saved && bundleValuesOf(saved));
  const form = useZodForm(bundleForm, opened ?? { ...bundleValuesOf({}), price: null });

  async function save(values: BundleValues): Promise<void> {
    const patch = bundlePatch(opened, values);
    const cost = costOf(values);
    const isRepriced = 'price' in patch || 'items' in patch;
    if (isRepriced && !(await checkCosts([{ cost, price: values.price, unit: '' }]))) return;
    const doubt = saved && doubtAboutBundlePast(saved, patch);
    const change = t('catalog.past.change', { before: money(costOf(opened)), after: money(cost) });
    const past = doubt ? await askAboutPast({ ...doubt, change }) : {};
    if (!past) return;
    if (Object.keys(patch).length > 0) await submit('bundle.save', { id, ...patch, ...past });
    if (values.photo) await attachPhoto({ type: 'bundle', id }, values.photo);
    toast(t('catalog.saved', { name: values.name }));
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(opened ? 'catalog.bundles.edit' : 'catalog.bundles.new')}
        subtitle={opened?.name}
        form={form}
        onSubmit={save}
        submitDisabled={useReadOnly()}
      >
        {saved && <ArchivedBanner type="bundle" item={saved} />}
        <Card icon="gift-outline" title={t('catalog.form.basics')}>
          <PhotoField saved={saved} />
          <TextField control={form.control} name="name" label={t('catalog.bundles.name')} />
          <MoneyField control={form.control} name="price" label={t('catalog.form.price')} />
        </Card>
        <BundleItemsCard />
        {saved && <DeleteButton type="bundle" item={saved} onDeleted={navigation.goBack} />}
        {question}
      </FormScreen>
    </FormProvider>
  );
}
