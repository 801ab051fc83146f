import { ONE_UNIT } from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QuantityField } from '@/components/form';
import { Folded } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useDraftForm, useTypedPacks } from './draft';

/** The quantity that the purchase cost is for, or that the recipe makes. */
export function PerQtyField({ of }: { of: 'cost' | 'recipe' }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = useDraftForm();
  const [perQty, unit] = useWatch({ control, name: ['perQty', 'unit'] });
  const packs = useTypedPacks();
  const label = t(`catalog.perQty.${of}`);
  return (
    <Folded title={label} summary={format.quantity(ONE_UNIT, unit)} isForcedOpen={perQty !== 1}>
      <QuantityField
        hideLabel
        selectTextOnFocus
        name="perQty"
        {...{ control, unit, packs, label }}
      />
    </Folded>
  );
}
