import { BUNDLES, type Shelf } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui';
import { inCategoryOrder } from '@/services/catalog/categories';
import { useCategories } from '@/stores/records';

interface SectionChipsProps {
  sections: Shelf['sections'];
  chosen: string | undefined;
  onChoose: (section: string | undefined) => void;
}

export function SectionChips({ sections, chosen, onChoose }: SectionChipsProps): ReactElement {
  const { t } = useTranslation();
  const categories = inCategoryOrder(useCategories()).filter(({ id }) => sections.has(id));
  const chips = [
    { id: undefined, name: t('common.all') },
    ...categories,
    ...(sections.has(BUNDLES) ? [{ id: BUNDLES, name: t('sales.bundles') }] : []),
  ];
  if (chips.length === 1) return <View className="h-2.5" />;
  return (
    <View className="px-4 pt-2">
      <ChipRow>
        {chips.map(({ id, name }) => (
          <Chip key={id ?? ''} label={name} selected={id === chosen} onPress={() => onChoose(id)} />
        ))}
      </ChipRow>
    </View>
  );
}
