import { contactPlace, placeKindOf } from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, TextField } from '@/components/form';
import { ContactInput } from '@/components/money/contact-input';
import { Card, SideBySide } from '@/components/ui';
import { useToday } from '@/stores/session';
import { usePurchaseForm } from './form';

export function InvoiceCard(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { control, setValue } = usePurchaseForm();
  const [supplierId, paidFrom] = useWatch({ control, name: ['supplierId', 'paidFrom'] });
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
      <SideBySide room={144}>
        <DateField control={control} name="date" max={today} label={t('stock.date')} />
        <TextField
          control={control}
          name="reference"
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('purchases.reference')}
        />
      </SideBySide>
    </Card>
  );
}
