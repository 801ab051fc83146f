import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow, type Option } from '@/components/ui';
import { inCategoryOrder } from '@/services/catalog/categories';
import { useCategories, type ProductListing } from '@/stores/records';

export type ProductFilter = 'all' | 'low' | 'ingredients' | 'archived' | `category:${string}`;

/** All but the stock level, which a listing does not carry. */
export function passesFilter(product: ProductListing, filter: ProductFilter): boolean {
  if (product.archived) return filter === 'archived';
  if (filter === 'ingredients') return product.isIngredient;
  return filter === 'all' || filter === 'low' || filter === `category:${product.categoryId}`;
}

interface ProductFiltersProps {
  products: readonly ProductListing[];
  value: ProductFilter;
  onChange: (filter: ProductFilter) => void;
}

export function ProductFilters({ products, value, onChange }: ProductFiltersProps): ReactElement {
  const { t } = useTranslation();
  const options: Option<ProductFilter>[] = [
    { value: 'all', label: t('common.all') },
    { value: 'low', label: t('catalog.filters.low'), icon: 'alert-circle-outline' },
    ...inCategoryOrder(useCategories()).map(({ id, name }) => ({
      value: `category:${id}` as const,
      label: name,
    })),
    { value: 'ingredients', label: t('catalog.filters.ingredients'), icon: 'leaf-outline' },
    { value: 'archived', label: t('catalog.filters.archived'), icon: 'archive-outline' },
  ];
  const offered = options.filter(
    (option) => option.value === value || products.some((p) => passesFilter(p, option.value)),
  );
  return (
    <View className="w-full max-w-form self-center px-4 pt-2">
      <ChipRow>
        {offered.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
