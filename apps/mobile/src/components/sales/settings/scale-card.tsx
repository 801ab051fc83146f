import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, SwitchField, TextField, type ZodForm } from '@/components/form';
import { Card, type Option } from '@/components/ui';
import type { sellingForm } from './selling-form';

const digitCounts = (...counts: number[]): Option<number>[] =>
  counts.map((value) => ({ value, label: String(value) }));
const [ITEM_DIGITS, VALUE_DIGITS] = [digitCounts(3, 4, 5, 6), digitCounts(4, 5, 6, 7)];

export function ScaleCard({
  form: { control },
}: {
  form: ZodForm<typeof sellingForm>;
}): ReactElement {
  const { t } = useTranslation();
  const [hasScale, carries] = useWatch({ control, name: ['hasScale', 'carries'] });
  return (
    <Card icon="barcode-outline" iconTone="accent" title={t('sales.settings.scale.title')}>
      <SwitchField
        control={control}
        name="hasScale"
        label={t('sales.settings.scale.use')}
        hint={t('sales.settings.scale.hint')}
      />
      {hasScale && (
        <>
          <TextField
            control={control}
            name="prefix"
            inputMode="numeric"
            label={t('sales.settings.scale.prefix')}
          />
          <ChoiceField
            control={control}
            name="itemDigits"
            label={t('sales.settings.scale.itemDigits')}
            hint={t('sales.settings.scale.itemHint')}
            options={ITEM_DIGITS}
          />
          <ChoiceField
            control={control}
            name="carries"
            label={t('sales.settings.scale.carries')}
            options={[
              { value: 'weight', label: t('sales.settings.scale.weight') },
              { value: 'price', label: t('sales.settings.scale.price') },
            ]}
          />
          <ChoiceField
            control={control}
            name="valueDigits"
            label={t(`sales.settings.scale.${carries}Digits`)}
            hint={t('sales.settings.scale.valueHint')}
            options={VALUE_DIGITS}
          />
        </>
      )}
    </Card>
  );
}
