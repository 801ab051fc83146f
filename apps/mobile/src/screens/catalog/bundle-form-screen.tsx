import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ArchivedBanner, DeleteButton } from '@/components/catalog/archive-controls';
import { BundleItemsCard } from '@/components/catalog/bundle-items-card';
import { PhotoField } from '@/components/catalog/photo-field';
import { MoneyField, TextField, useZodForm } from '@/components/form';
import { FormScreen } from '@/components/layout';
import { Card, toast } from '@/components/ui';
import type { DetailProps } from '@/navigation/types';
import {
  bundleForm,
  bundlePatch,
  bundleValuesOf,
  type BundleValues,
} from '@/services/catalog/edits';
import { attachPhoto, newId, submit } from '@/stores/outbox';
import { useBundle } from '@/stores/records';
import { useReadOnly } from '@/stores/session';

export function BundleFormScreen({ navigation, route }: DetailProps<'BundleForm'>): ReactElement {
  const { t } = useTranslation();
  const bundleId = route.params?.bundleId;
  const [id] = useState(() => bundleId ?? newId());
  const saved = useBundle(bundleId);
  const [opened] = useState(() => saved && bundleValuesOf(saved));
  const form = useZodForm(bundleForm, opened ?? { ...bundleValuesOf({}), price: null });

  async function save(values: BundleValues): Promise<void> {
    const patch = bundlePatch(opened, values);
    if (Object.keys(patch).length > 0) await submit('bundle.save', { id, ...patch });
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
      </FormScreen>
    </FormProvider>
  );
}
