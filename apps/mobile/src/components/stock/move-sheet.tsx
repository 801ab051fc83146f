import type { Money, Product, Quantity } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonDialog } from '@/components/form';
import { Button, FigureRow, Sheet, Text, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { useAppNavigation } from '@/navigation/hooks';
import { canCancel, canCorrect, type ShownMove } from '@/services/stock/history';
import { submit } from '@/stores/outbox';
import { useMember } from '@/stores/records';
import { moveLabel, signedQuantity } from './move-label';

interface MoveSheetProps {
  product: Product;
  move: ShownMove;
  onClose: () => void;
}

/** One move in full, with the ways to undo it. */
export function MoveSheet({ product, move, onClose }: MoveSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const who = useMember(move.memberId)?.displayName;
  const mayMove = useMayWrite('moveStock');
  const [isCancelling, setCancelling] = useState(false);

  const money = (amount?: Money | null) => typeof amount === 'number' && format.money(amount);
  const quantity = (qty?: Quantity | null) =>
    typeof qty === 'number' && format.quantity(qty, product.unit);
  const facts = [
    ['when', format.dateTime(move.createdAt)],
    ['who', who],
    ['counted', quantity(move.countedQty)],
    ['change', move.qty !== undefined && signedQuantity(move.qty, product.unit, format)],
    ['unitCost', money(move.unitCost)],
    ['value', move.term !== null && money(move.bookedValue)],
    ['difference', move.difference !== 0 && money(move.difference)],
    ['qtyAfter', quantity(move.qtyAfter)],
    ['averageAfter', money(move.avgCostAfter)],
  ] as const;

  function correct(): void {
    onClose();
    const params = { productId: product.id, corrected: move };
    if (move.type === 'stock_in') navigation.navigate('StockIn', params);
    else navigation.navigate(move.type === 'adjust' ? 'StockCount' : 'Batch', params);
  }

  function openSale(): void {
    onClose();
    navigation.navigate('SaleDetail', { saleId: move.refId });
  }

  async function cancel(reason: string): Promise<void> {
    await submit('stock.cancel', { id: move.refId, reason });
    toast(t('stock.cancel.done'));
    onClose();
  }

  return (
    <Sheet visible title={moveLabel(move, t)} onClose={onClose}>
      {move.reason ? <Text tone="second">{move.reason}</Text> : null}
      {facts.map(([name, value]) =>
        value ? <FigureRow key={name} label={t(`stock.facts.${name}`)} value={value} /> : null,
      )}
      {move.type === 'sale' && (
        <Button
          variant="tinted"
          icon="receipt-outline"
          label={t('stock.history.openSale')}
          onPress={openSale}
        />
      )}
      {mayMove && canCorrect(move, product) && (
        <Button
          variant="tinted"
          icon="create-outline"
          label={t('stock.correct.action')}
          onPress={correct}
        />
      )}
      {mayMove && canCancel(move) && (
        <Button
          variant="dangerTinted"
          icon="arrow-undo-outline"
          label={t('stock.cancel.action')}
          onPress={() => setCancelling(true)}
        />
      )}
      <ReasonDialog
        visible={isCancelling}
        icon="arrow-undo-outline"
        title={t('stock.cancel.title')}
        message={t(move.type === 'production' ? 'stock.cancel.batch' : 'stock.cancel.message')}
        confirmLabel={t('stock.cancel.confirm')}
        closeLabel={t('stock.cancel.keep')}
        onConfirm={cancel}
        onClose={() => setCancelling(false)}
      />
    </Sheet>
  );
}
