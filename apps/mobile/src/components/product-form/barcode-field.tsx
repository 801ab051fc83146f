import { lookUpCode, matchesBarcode } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form';
import { ScannerModal } from '@/components/scanner/scanner-modal';
import { Banner, IconButton } from '@/components/ui';
import { useShelf } from '@/stores/shelf';
import { useDraftForm } from './draft';

interface BarcodeFieldProps {
  id: string;
  name: 'barcode' | `packs.${number}.barcode`;
  label: string;
}

/** The barcode of the product or of one of its packs, with a warning if another has it too. */
export function BarcodeField({ id, name, label }: BarcodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const shelf = useShelf();
  const { control, setValue } = useDraftForm();
  const [typed, barcode, packs, unit] = useWatch({
    control,
    name: [name, 'barcode', 'packs', 'unit'],
  });
  const [isScanning, setScanning] = useState(false);
  const code = typed?.trim() ?? '';
  const siblings = [
    { field: 'barcode', name: unit, barcode },
    ...packs.map((pack, index) => ({ ...pack, field: `packs.${index}.barcode` })),
  ];
  const other =
    code && lookUpCode(shelf, code).find(({ item }) => item.id !== id && !item.archived);
  const twin = other
    ? [other.item.name, other.item.pack?.name].filter(Boolean).join(', ')
    : code && siblings.find((own) => own.field !== name && matchesBarcode(own.barcode, code))?.name;

  function fill(scanned: string): void {
    setValue(name, scanned, { shouldDirty: true, shouldValidate: true });
    setScanning(false);
  }

  return (
    <>
      <TextField
        control={control}
        name={name}
        autoCapitalize="none"
        autoCorrect={false}
        label={label}
        trailing={
          <IconButton
            variant="plain"
            icon="barcode-outline"
            label={t('catalog.form.scan')}
            onPress={() => setScanning(true)}
          />
        }
      />
      {twin ? (
        <Banner tone="warn" message={t('catalog.form.barcodeTaken', { name: twin })} />
      ) : null}
      <ScannerModal visible={isScanning} onCode={fill} onClose={() => setScanning(false)} />
    </>
  );
}
