import type { Money } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SendBadge } from '@/components/sync/send-badge';
import { Badge, ListRow, Text, type TextTone } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import type { ShownMove } from '@/services/stock/history';
import { useSendState } from '@/stores/overlay';
import { useMember, useProduct } from '@/stores/records';
import { MOVE_LOOKS, moveKind, moveLabel, signedQuantity } from './move-label';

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
  const { name, unit } = useProduct(move.productId) ?? {};
  const who = useMember(move.memberId)?.displayName;
  const { qty, countedQty, qtyAfter, avgCostAfter, cancelled } = move;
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
      {move.reason && move.reason !== label ? (
        <Text variant="small" tone="second" numberOfLines={2}>
          {move.reason}
        </Text>
      ) : null}
      {!namesProduct && hasEffect && qtyAfter !== undefined && avgCostAfter !== undefined && (
        <Text tabular variant="caption" tone="second" className="mt-0.5">
          {t('stock.history.after', {
            qty: format.quantity(qtyAfter, unit),
            cost: format.money(avgCostAfter),
          })}
        </Text>
      )}
      {(cancelled || state) && (
        <View className="mt-1 flex-row flex-wrap gap-1">
          {cancelled && (
            <Badge
              tone="bad"
              label={t(move.type === 'sale' ? 'stock.history.voided' : 'stock.history.cancelled')}
            />
          )}
          <SendBadge of={move.refId} />
        </View>
      )}
    </ListRow>
  );
}
