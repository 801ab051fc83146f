import type { Money, Product, Quantity } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FigureRow, Sheet, Text } from '@/components/ui';
import { useCostText } from '@/hooks/catalog/use-cost-text';
import { useFormat } from '@/hooks/language/use-format';
import { useAppNavigation } from '@/navigation/hooks';
import type { ShownMove } from '@/services/stock/history';
import { useStockRecord } from '@/stores/records';
import { moveLabel, paidFor, signedQuantity } from './move-label';
import { RecordActions } from './record-actions';
import { RecordFacts } from './record-facts';
import { RecordState } from './record-state';

export function MoveFigures({ move, unit }: { move: ShownMove; unit: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const costText = useCostText();
  const { exactAvgCostAfter: average } = move;
  const paid = paidFor(move);
  const money = (amount?: Money | null) => typeof amount === 'number' && format.money(amount);
  const quantity = (qty?: Quantity | null) => typeof qty === 'number' && format.quantity(qty, unit);
  const facts = [
    ['counted', quantity(move.countedQty)],
    ['change', move.qty !== undefined && signedQuantity(move.qty, unit, format)],
    ['unitCost', paid ? costText.short(paid.each, unit) : money(move.unitCost)],
    ['value', paid ? money(paid.total) : move.term !== null && money(move.bookedValue)],
    ['unentered', move.unentered !== 0 && money(move.unentered)],
    ['difference', move.difference !== 0 && money(move.difference)],
    ['qtyAfter', quantity(move.qtyAfter)],
    ['averageAfter', average !== undefined && costText.short(average, unit)],
  ] as const;
  return (
    <>
      {facts.map(([name, value]) =>
        value ? <FigureRow key={name} label={t(`stock.facts.${name}`)} value={value} /> : null,
      )}
    </>
  );
}

interface MoveSheetProps {
  product: Product;
  move: ShownMove;
  onClose: () => void;
}

/** One move in full, with the ways to put it right. */
export function MoveSheet({ product, move, onClose }: MoveSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const held = useStockRecord(move.entered?.id);
  const record = held ?? move.entered;
  // One that the server refused never stood: Sync is where it is tried again or discarded.
  const stands = held !== undefined || (move.qtyAfter !== undefined && !move.cancelled);
  const isPurchase = record?.kind === 'stock.purchase';

  function openWhole(): void {
    onClose();
    if (isPurchase) navigation.navigate('StockRecord', { id: move.refId });
    else navigation.navigate('SaleDetail', { saleId: move.refId });
  }

  return (
    <Sheet visible title={moveLabel(move, t)} onClose={onClose}>
      {record && <RecordState record={record} />}
      {move.reason ? <Text tone="second">{move.reason}</Text> : null}
      <RecordFacts createdAt={move.createdAt} memberId={move.memberId} entered={record} />
      <MoveFigures move={move} unit={product.unit} />
      {(move.type === 'sale' || isPurchase) && (
        <Button
          variant="tinted"
          icon="receipt-outline"
          label={t(isPurchase ? 'stock.history.openPurchase' : 'stock.history.openSale')}
          onPress={openWhole}
        />
      )}
      {record && stands && !isPurchase && <RecordActions record={record} onLeave={onClose} />}
    </Sheet>
  );
}
