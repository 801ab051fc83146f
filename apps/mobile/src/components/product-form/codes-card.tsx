import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TwinWarning } from '@/components/catalog/twin-warning';
import { TextField } from '@/components/form';
import { Card } from '@/components/ui';
import { BarcodeField } from './barcode-field';
import { useDraftForm } from './draft';

export function CodesCard({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { control } = useDraftForm();
  const sku = useWatch({ control, name: 'sku' });
  return (
    <Card icon="barcode-outline" iconTone="neutral" title={t('catalog.form.codes')}>
      <BarcodeField id={id} name="barcode" label={t('catalog.form.barcode')} />
      <TextField
        control={control}
        name="sku"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('catalog.form.sku')}
      />
      <TwinWarning id={id} field="sku" typed={sku} />
    </Card>
  );
}
