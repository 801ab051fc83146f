import { indexByName } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BundleRow } from '@/components/catalog/bundle-row';
import { Screen } from '@/components/layout';
import { Button, EmptyState, List, SegmentedControl } from '@/components/ui';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { useProductLookup } from '@/hooks/catalog/use-product-lookup';
import type { DetailProps } from '@/navigation/types';
import { costingOver } from '@/services/catalog/lookups';
import { useBundles } from '@/stores/records';
import { useCan } from '@/stores/session';
import { syncNow } from '@/stores/sync';

export function BundlesScreen({ navigation }: DetailProps<'Bundles'>): ReactElement {
  const { t } = useTranslation();
  const mayEdit = useMayWrite('editCatalog');
  const productOf = useProductLookup();
  const costing = useCan('seeBooks') ? costingOver(productOf) : undefined;
  const bundles = indexByName(useBundles()).map(({ item }) => item);
  const [wantsArchived, setWantsArchived] = useState(false);
  const hasArchived = bundles.some(({ archived }) => archived);
  if (wantsArchived && !hasArchived) setWantsArchived(false);
  const open = (bundleId?: string): void => navigation.navigate('BundleForm', { bundleId });

  return (
    <Screen
      title={t('catalog.bundles.title')}
      footer={mayEdit && <Button icon="add" label={t('catalog.bundles.add')} onPress={open} />}
    >
      <List
        items={bundles.filter(({ archived }) => archived === wantsArchived)}
        keyOf={({ id }) => id}
        renderItem={(bundle) => (
          <BundleRow
            bundle={bundle}
            productOf={productOf}
            costing={costing}
            onPress={mayEdit ? () => open(bundle.id) : undefined}
          />
        )}
        header={
          hasArchived && (
            <SegmentedControl
              label={t('catalog.bundles.title')}
              value={wantsArchived}
              onChange={setWantsArchived}
              options={[
                { value: false, label: t('catalog.bundles.onSale') },
                { value: true, label: t('catalog.filters.archived') },
              ]}
            />
          )
        }
        empty={
          <EmptyState
            icon="gift-outline"
            tone="accent"
            title={t('catalog.bundles.empty.title')}
            message={t('catalog.bundles.empty.message')}
          />
        }
        onRefresh={syncNow}
      />
    </Screen>
  );
}
