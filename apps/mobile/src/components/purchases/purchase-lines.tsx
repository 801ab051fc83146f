import { averageOf, type Take, type TypingUnit } from '@cashier/core';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProductPicker } from '@/components/catalog/product-picker';
import { QuickProductDialog } from '@/components/catalog/quick-product-dialog';
import { focusField, useErrorText } from '@/components/form';
import { ScannerModal } from '@/components/scanner/scanner-modal';
import { Button, FieldError, IconButton, toast } from '@/components/ui';
import { useScans } from '@/services/scanner/scans';
import type { Results } from '@/services/stock/changes';
import { emptyLine } from '@/services/stock/delivery-lines';
import { isKnownCode, stockOfCode } from '@/stores/stock-codes';
import { useCan } from '@/stores/session';
import { usePurchaseForm } from './form';
import { LineFields } from './line-fields';

type Step = { is: 'picking' | 'scanning' } | { is: 'creating'; name?: string; barcode?: string };

interface PurchaseLinesProps {
  goods: readonly Take[];
  results: Results | undefined;
}

export function PurchaseLines({ goods, results }: PurchaseLinesProps): ReactElement {
  const { t } = useTranslation();
  const mayCreate = useCan('editCatalog');
  const { control, getValues } = usePurchaseForm();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { errors } = useFormState({ control, name: 'lines' });
  const error = useErrorText()(errors.lines?.root ?? errors.lines);
  const [step, setStep] = useState<Step>();
  const [newIndex, setNewIndex] = useState<number>();
  const landed = new Map(
    goods.map(({ productId, qty, value }) => [productId, averageOf(value, qty)]),
  );

  function add(productId: string, typedIn: TypingUnit | null = null): void {
    const lines = getValues('lines');
    // An invoice gives all its costs in the same way.
    const costIs = lines.at(-1)?.costIs ?? 'unitCost';
    setNewIndex(lines.length);
    append({ ...emptyLine(productId), typedIn, costIs, newPrice: null }, { shouldFocus: false });
  }

  function addByCode(code: string): void {
    const found = stockOfCode(code);
    setStep(undefined);
    if (found) add(found.productId, found.pack);
    else if (mayCreate && !isKnownCode(code)) setStep({ is: 'creating', barcode: code });
    else toast(t('stock.unknownCode', { code }), 'bad');
  }
  useScans({ onCode: addByCode, isKnown: isKnownCode }, useIsFocused() && step?.is !== 'creating');

  function goOnFrom(index: number): void {
    if (index + 1 < getValues('lines').length) focusField(control, `lines.${index + 1}.qty`);
    else setStep({ is: 'picking' });
  }

  const close = (): void => setStep(undefined);
  return (
    <View className="gap-2">
      {fields.map(({ id, productId }, index) => (
        <LineFields
          key={id}
          {...{ index, productId }}
          landed={landed.get(productId)}
          usual={results?.get(productId)?.added?.found.average}
          isNew={index === newIndex}
          onRemove={remove}
          onDone={goOnFrom}
        />
      ))}
      <View className="flex-row items-center gap-2">
        <Button
          variant="tinted"
          icon="add"
          label={t('purchases.addLine')}
          onPress={() => setStep({ is: 'picking' })}
          className="flex-1"
        />
        <IconButton
          variant="tinted"
          icon="barcode-outline"
          label={t('catalog.form.scan')}
          onPress={() => setStep({ is: 'scanning' })}
        />
      </View>
      {error && <FieldError>{error}</FieldError>}
      {step?.is === 'picking' && (
        <ProductPicker
          startsTyping
          title={t('purchases.addLine')}
          emptyMessage={t('stock.empty.message')}
          offers={({ trackStock }) => trackStock}
          onPick={add}
          onCreate={mayCreate ? (name) => setStep({ is: 'creating', name }) : undefined}
          onClose={close}
        />
      )}
      {step?.is === 'creating' && <QuickProductDialog {...step} onSaved={add} onClose={close} />}
      <ScannerModal visible={step?.is === 'scanning'} onCode={addByCode} onClose={close} />
    </View>
  );
}
