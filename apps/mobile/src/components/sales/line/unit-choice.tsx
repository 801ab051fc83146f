import type { ShelfItem } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, FieldFrame } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';

interface UnitChoiceProps {
  product: ShelfItem;
  chosen: ShelfItem;
  onChoose: (item: ShelfItem) => void;
}

/** Loose, or in one of the product's packs. */
export function UnitChoice({ product, chosen, onChoose }: UnitChoiceProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { pack } = chosen;
  const contents = pack && `1 ${pack.name} = ${format.quantity(pack.unitSize, product.unit)}`;
  return (
    <FieldFrame label={t('sales.line.unit')} hint={contents ?? undefined} className="gap-0">
      <ChipGroup label={t('sales.line.unit')}>
        {[product, ...product.packs].map((item, index) => (
          <Chip
            key={index}
            role="radio"
            label={item.unit}
            note={format.amount(item.price)}
            selected={item.pack?.name === pack?.name}
            onPress={() => onChoose(item)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
