import type { Product } from '@cashier/core';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QuantityField } from '@/components/form';
import { BesideField, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';

interface TallyFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  product: Pick<Product, 'name' | 'unit' | 'packs'>;
  onBlur?: () => void;
}

/** A field for each of a product's packs, so that nobody multiplies at the shelf. */
export function PackTallyFields<Values extends FieldValues, Output>({
  control,
  product,
  onBlur,
}: TallyFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {product.packs.map(({ name, unitSize }, index) => (
        <BesideField
          key={name}
          field={
            <QuantityField
              hideLabel
              control={control}
              name={`packs.${index}` as FieldPath<Values>}
              unit={name}
              label={t('stock.sheet.countOf', { name: `${product.name}, ${name}` })}
              onBlur={onBlur}
            />
          }
        >
          <Text variant="small" tone="second">
            {t('stock.count.packs', { name, qty: format.quantity(unitSize, product.unit) })}
          </Text>
        </BesideField>
      ))}
    </>
  );
}
