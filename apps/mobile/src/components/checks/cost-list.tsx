import { missingCosts, searchKey } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner, EmptyState, List, Text } from '@/components/ui';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { useChecksOf, useIsFree } from '@/hooks/checks/use-checks';
import { useBundles, useProducts } from '@/stores/records';
import { CostRow } from './cost-row';
import type { TypedCosts } from './typed-costs';

interface CostListProps {
  typed: TypedCosts;
  search: string;
  firstItemId: string | undefined;
  /** Saved here, though the server's list may still have them. */
  savedIds: readonly string[];
}

export function CostList({ typed, search, firstItemId, savedIds }: CostListProps): ReactElement {
  const { t } = useTranslation();
  const mayEdit = useMayWrite('editCatalog');
  const isFree = useIsFree();
  const sold = useChecksOf('noCost');
  const catalog = { products: useProducts(), bundles: useBundles() };
  const saved = new Set(savedIds);
  const all = missingCosts(
    catalog,
    sold.items.map(({ facts }) => facts),
    firstItemId,
  ).filter(({ product }) => !saved.has(product.id));
  const wanted = searchKey(search);
  const rows = wanted ? all.filter(({ product }) => searchKey(product.name).includes(wanted)) : all;

  function focusAfter(index: number): void {
    const next = rows.slice(index + 1).find(({ product }) => typed.inputs.get(product.id));
    if (next) typed.inputs.get(next.product.id)?.focus();
    else Keyboard.dismiss();
  }

  const advice = mayEdit ? (
    <Text variant="small" tone="second">
      {t('checks.costs.advice')}
    </Text>
  ) : (
    <Banner message={t('checks.costs.askOwner')} />
  );
  return (
    <List
      hasInputs
      items={sold.isPending ? [] : rows}
      keyOf={({ product }) => product.id}
      header={rows.length > 0 && advice}
      renderItem={({ product, sales }, index) => (
        <CostRow
          {...{ product, sales, mayEdit, typed }}
          isFree={isFree(product.id)}
          onNext={() => focusAfter(index)}
        />
      )}
      empty={
        all.length > 0 ? (
          <EmptyState icon="search-outline" title={t('checks.costs.noMatch')} />
        ) : (
          <EmptyState icon="checkmark-done-outline" tone="good" title={t('checks.costs.none')} />
        )
      }
      loading={sold.isPending}
    />
  );
}
