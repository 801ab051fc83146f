import { contactPlace, placeKindOf } from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField, TextField } from '@/components/form';
import { ContactInput } from '@/components/money/contact-input';
import { Card } from '@/components/ui';
import { useIsCramped } from '@/hooks/ui/use-is-cramped';
import { useToday } from '@/stores/session';
import { usePurchaseForm } from './form';

export function InvoiceCard(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { control, setValue } = usePurchaseForm();
  const [supplierId, paidFrom] = useWatch({ control, name: ['supplierId', 'paidFrom'] });
  const isCramped = useIsCramped();
  const isOwed = placeKindOf(paidFrom) === 'supplier';

  function choose(id: string | null): void {
    setValue('supplierId', id, { shouldDirty: true });
    if (id && isOwed) setValue('paidFrom', contactPlace('supplier', id));
  }

  return (
    <Card>
      <ContactInput
        kind="supplier"
        value={supplierId}
        onChange={choose}
        onClear={isOwed ? undefined : () => choose(null)}
      />
      <View className="flex-row flex-wrap gap-3">
        <DateField
          control={control}
          name="date"
          max={today}
          label={t('stock.date')}
          className={isCramped ? 'w-full' : 'min-w-36 flex-[5]'}
        />
        <TextField
          control={control}
          name="reference"
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('purchases.reference')}
          className="min-w-28 flex-[4]"
        />
      </View>
    </Card>
  );
}
