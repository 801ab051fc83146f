import { indexByName, searchIndex, type Quantity } from '@cashier/core';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SheetRow } from '@/components/count-sheet/sheet-row';
import { Screen } from '@/components/layout';
import { ScannerModal } from '@/components/scanner/scanner-modal';
import {
  Banner,
  Button,
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  List,
  SearchField,
  Text,
  toast,
} from '@/components/ui';
import { useProductLookup } from '@/hooks/catalog/use-product-lookup';
import { useFormat } from '@/hooks/language/use-format';
import type { DetailProps } from '@/navigation/types';
import { inCategoryOrder } from '@/services/catalog/categories';
import { haptics } from '@/services/haptics';
import { tookScanFrom, useScans } from '@/services/scanner/scans';
import { countOneMore, useCountSheet } from '@/stores/count-sheet';
import { useCategories, useProductListings } from '@/stores/records';
import { isKnownCode, stockOfCode } from '@/stores/stock-codes';

function LastScan({ productId }: { productId: string }): ReactElement {
  const format = useFormat();
  const { name, unit } = useProductLookup()(productId) ?? {};
  const qty = useCountSheet(({ lines }) => lines[productId]?.countedQty ?? 0) as Quantity;
  return <Banner tone="good" title={format.quantity(qty, unit)} message={name} />;
}

export function CountSheetScreen({ navigation }: DetailProps<'CountSheet'>): ReactElement {
  const { t } = useTranslation();
  const productOf = useProductLookup();
  const categories = inCategoryOrder(useCategories());
  const chosenId = useCountSheet((sheet) => sheet.categoryId);
  const categoryId = categories.find(({ id }) => id === chosenId)?.id ?? null;
  const countedTotal = useCountSheet(({ lines }) => Object.keys(lines).length);
  const [typed, setTyped] = useState('');
  const [isScanning, setScanning] = useState(false);
  const [scan, setScan] = useState<{ productId: string; number: number }>();
  const [focusers] = useState(() => new Map<string, () => void>());
  const isInFront = useIsFocused();

  const tracked = useProductListings().filter(
    ({ trackStock, archived }) => trackStock && !archived,
  );
  const onSheet = tracked.filter((product) => !categoryId || product.categoryId === categoryId);
  const done = useCountSheet(({ lines }) => onSheet.filter(({ id }) => lines[id]).length);
  const found = searchIndex(indexByName(typed ? tracked : onSheet), typed).map(({ id }) => id);
  // What was scanned last comes to the top, where its count can be typed over.
  const ids =
    scan && !typed ? [scan.productId, ...found.filter((id) => id !== scan.productId)] : found;

  function countByCode(code: string): void {
    const scanned = stockOfCode(code);
    const product = scanned && productOf(scanned.productId);
    if (!product) return toast(t('stock.unknownCode', { code }), 'bad');
    haptics.select();
    countOneMore(product, scanned.pack?.name);
    setScan((last) => ({ productId: product.id, number: (last?.number ?? 0) + 1 }));
  }
  useScans({ onCode: countByCode, isKnown: isKnownCode }, isInFront);

  function focusAfter(productId: string): void {
    const next = focusers.get(ids[ids.indexOf(productId) + 1] ?? '');
    if (next) next();
    else Keyboard.dismiss();
  }

  const header = (
    <>
      {categories.length > 0 && (
        <ChipRow>
          {[{ id: null, name: t('common.all') }, ...categories].map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              selected={id === categoryId}
              onPress={() => {
                setScan(undefined);
                useCountSheet.setState({ categoryId: id });
              }}
            />
          ))}
        </ChipRow>
      )}
      <Text variant="small" tone="second">
        {t('stock.sheet.advice')}
      </Text>
    </>
  );
  const empty = tracked.length === 0 ? 'stock.empty' : 'catalog.noMatch';
  return (
    <Screen
      title={t('stock.sheet.title')}
      subtitle={t('stock.sheet.progress', { done, total: onSheet.length })}
      search={
        <SearchField
          placeholder={t('catalog.search')}
          value={typed}
          onChange={setTyped}
          onSubmit={(text) => tookScanFrom(text, setTyped) || focusers.get(ids[0] ?? '')?.()}
          trailing={
            <IconButton
              variant="plain"
              icon="barcode-outline"
              label={t('catalog.form.scan')}
              onPress={() => setScanning(true)}
            />
          }
        />
      }
      footer={
        countedTotal > 0 && (
          <Button
            label={t('stock.sheet.review', { count: countedTotal })}
            onPress={() => navigation.navigate('CountReview')}
          />
        )
      }
    >
      <List
        hasInputs
        items={ids}
        // A row keeps its own text, so it starts afresh when the sheet is changed from elsewhere.
        keyOf={(id) => `${id} ${isInFront} ${id === scan?.productId && scan.number}`}
        renderItem={(id) => {
          const product = productOf(id);
          return product ? <SheetRow {...{ product, focusers }} onNext={focusAfter} /> : <></>;
        }}
        header={tracked.length > 0 && header}
        empty={
          <EmptyState
            icon="clipboard-outline"
            title={t(`${empty}.title`)}
            message={t(`${empty}.message`)}
          />
        }
      />
      <ScannerModal visible={isScanning} onCode={countByCode} onClose={() => setScanning(false)}>
        {scan && <LastScan productId={scan.productId} />}
      </ScannerModal>
    </Screen>
  );
}
