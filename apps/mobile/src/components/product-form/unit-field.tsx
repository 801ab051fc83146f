import { typingUnits, type Product } from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '@/components/form';
import { Banner, Chip, ChipRow } from '@/components/ui';
import { useDraftForm } from './draft';
import { newPack } from './packs-card';
import { useUnitChange } from './use-unit-change';

const COMMON_UNITS = ['piece', 'kg', 'litre', 'portion'] as const;
const EDITED = { shouldDirty: true, shouldValidate: true };

export function UnitField({ saved }: { saved: Product | undefined }): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useDraftForm();
  const unit = useWatch({ control, name: 'unit' }).trim();
  const readings = useUnitChange(saved)(unit);
  const old = saved?.unit ?? '';
  const converts = typingUnits(old, saved?.packs).some(({ name }) => name === unit);

  function keepOldUnit(): void {
    setValue('unit', old, EDITED);
    if (!converts) setValue('packs', [...getValues('packs'), newPack(unit)], { shouldDirty: true });
  }

  return (
    <View className="gap-1">
      <TextField
        control={control}
        name="unit"
        autoCapitalize="none"
        label={t('catalog.form.unit')}
        hint={t('catalog.form.unitHint')}
      />
      <ChipRow wrap>
        {COMMON_UNITS.map((key) => t(`catalog.units.${key}`)).map((name) => (
          <Chip
            key={name}
            label={name}
            selected={name === unit}
            onPress={() => setValue('unit', name, EDITED)}
          />
        ))}
      </ChipRow>
      {readings && (
        <Banner
          tone="warn"
          title={t('catalog.unitChange.title')}
          message={readings}
          action={{
            label: t(converts ? 'catalog.unitChange.keep' : 'catalog.unitChange.asPack', {
              old,
              unit,
            }),
            onPress: keepOldUnit,
          }}
        />
      )}
    </View>
  );
}
