import type { Product } from '@cashier/core';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QuantityField } from '@/components/form';
import { Box } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';

interface TallyFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  product: Pick<Product, 'unit' | 'packs'>;
  onBlur?: () => void;
}

/** A field for each of a product's packs, so that nobody multiplies at the shelf. */
export function PackTallyFields<Values extends FieldValues, Output>({
  control,
  product: { unit, packs },
  onBlur,
}: TallyFieldsProps<Values, Output>): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (packs.length === 0) return null;
  return (
    <Box className="flex-row flex-wrap gap-3">
      {packs.map(({ name, unitSize }, index) => (
        <QuantityField
          key={name}
          control={control}
          name={`packs.${index}` as FieldPath<Values>}
          unit={name}
          onBlur={onBlur}
          label={t('stock.count.packs', { name, qty: format.quantity(unitSize, unit) })}
          className="min-w-32 flex-1"
        />
      ))}
    </Box>
  );
}
