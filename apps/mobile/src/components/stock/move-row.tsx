import type { Money } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SendBadge } from '@/components/sync/send-badge';
import { Badge, ListRow, Text, type TextTone } from '@/components/ui';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useCostText } from '@/hooks/catalog/use-cost-text';
import { useFormat } from '@/hooks/language/use-format';
import type { ShownMove } from '@/services/stock/history';
import { useSendState } from '@/stores/overlay';
import { useProduct } from '@/stores/records';
import { MOVE_LOOKS, moveKind, moveLabel, paidFor, signedQuantity } from './move-label';

interface MoveRowProps {
  move: ShownMove;
  /** For a list that mixes products. */
  namesProduct?: boolean;
  /** Shown in place of the quantity, which then goes under it. */
  amount?: Money;
  onPress?: () => void;
}

export function MoveRow({ move, namesProduct, amount, onPress }: MoveRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const costText = useCostText();
  const { name, unit = '' } = useProduct(move.productId) ?? {};
  const who = useMemberName()(move.memberId);
  const { qty, countedQty, qtyAfter, exactAvgCostAfter: average, cancelled, entered } = move;
  const paid = paidFor(move);
  const undoneAs =
    move.type === 'sale' ? 'voided' : entered?.replacedBy ? 'corrected' : 'cancelled';
  const state = useSendState(move.refId);
  const label = moveLabel(move, t);
  const change =
    qty === undefined
      ? countedQty !== null && `= ${format.quantity(countedQty, unit)}`
      : signedQuantity(qty, unit, format);
  const hasEffect = !cancelled && move.type !== 'void';
  const tone: TextTone = !hasEffect ? 'faint' : (amount ?? qty ?? 0) > 0 ? 'good' : 'main';
  const facts = [namesProduct && label, format.dateTime(move.createdAt), who];

  return (
    <ListRow
      {...MOVE_LOOKS[moveKind(move)]}
      title={(namesProduct && name) || label}
      chevron={false}
      onPress={onPress}
      value={amount === undefined ? change || undefined : format.money(amount)}
      valueTone={tone}
      trailing={
        amount !== undefined && (
          <Text tabular variant="small" tone="faint">
            {change}
          </Text>
        )
      }
    >
      <Text variant="caption" weight="regular" tone="faint">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {paid && (
        <Text variant="caption" weight="regular" tone={cancelled ? 'faint' : 'second'}>
          {t('stock.history.paid', {
            each: costText.perUnit(paid.each, unit),
            total: format.money(paid.total),
          })}
        </Text>
      )}
      {move.reason && move.reason !== label ? (
        <Text variant="small" tone="second" numberOfLines={2}>
          {move.reason}
        </Text>
      ) : null}
      {!namesProduct && hasEffect && qtyAfter !== undefined && average !== undefined && (
        <Text tabular variant="caption" tone="second" className="mt-0.5">
          {t('stock.history.after', {
            qty: format.quantity(qtyAfter, unit),
            cost: costText.short(average, unit),
          })}
        </Text>
      )}
      {(cancelled || state) && (
        <View className="mt-1 flex-row flex-wrap gap-1">
          {cancelled && <Badge tone="bad" label={t(`stock.history.${undoneAs}`)} />}
          <SendBadge of={move.refId} />
        </View>
      )}
    </ListRow>
  );
}
