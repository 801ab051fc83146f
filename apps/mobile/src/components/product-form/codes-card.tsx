import { matchesBarcode } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form';
import { ScannerModal } from '@/components/scanner/scanner-modal';
import { Banner, Card, IconButton } from '@/components/ui';
import { useProductListings } from '@/stores/records';
import { useDraftForm } from './draft';

export function CodesCard({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useDraftForm();
  const barcode = useWatch({ control, name: 'barcode' }) ?? '';
  const [isScanning, setScanning] = useState(false);
  const twin = useProductListings().find(
    (other) => other.id !== id && !other.archived && matchesBarcode(other.barcode, barcode),
  );

  function fill(code: string): void {
    setValue('barcode', code, { shouldDirty: true, shouldValidate: true });
    setScanning(false);
  }

  return (
    <Card icon="barcode-outline" iconTone="neutral" title={t('catalog.form.codes')}>
      <TextField
        control={control}
        name="barcode"
        autoCapitalize="none"
        autoCorrect={false}
        label={t('catalog.form.barcode')}
        trailing={
          <IconButton
            variant="plain"
            icon="scan-outline"
            label={t('catalog.form.scan')}
            onPress={() => setScanning(true)}
          />
        }
      />
      {twin && <Banner tone="warn" message={t('catalog.form.barcodeTaken', { name: twin.name })} />}
      <TextField
        control={control}
        name="sku"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('catalog.form.sku')}
      />
      <ScannerModal visible={isScanning} onCode={fill} onClose={() => setScanning(false)} />
    </Card>
  );
}
