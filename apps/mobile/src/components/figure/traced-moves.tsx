import { movesBehind, partOfMove, type MoveFigure, type StockMove } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useMemberName } from '@/hooks/use-member-name';
import { useStockOnHand } from '@/hooks/use-report';
import { useServerList } from '@/hooks/use-server';
import { useAppNavigation } from '@/navigation/hooks';
import { useProduct } from '@/stores/records';
import { TracedList } from './traced-list';
import type { TracedProps } from './traced-props';

function MoveRow({ move, part }: { move: StockMove; part: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const nameOf = useMemberName();
  const product = useProduct(move.productId);
  const change = `${move.qty > 0 ? '+' : ''}${format.quantity(move.qty, product?.unit)}`;
  return (
    <ListRow
      chevron
      title={product?.name ?? ''}
      subtitle={`${t(`reports.moves.${move.type}`)} ${change}`}
      value={part}
      onPress={() =>
        move.type === 'sale'
          ? navigation.navigate('SaleDetail', { saleId: move.refId })
          : navigation.navigate('StockHistory', { productId: move.productId })
      }
    >
      <Text variant="small" tone="faint">
        {[format.dateTime(move.createdAt, 'short'), nameOf(move.memberId), move.reason]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </ListRow>
  );
}

export function TracedMoves({ figure, period, amount }: TracedProps<MoveFigure>): ReactElement {
  const { term, productId } = figure;
  const query = movesBehind(figure, period);
  const records = useServerList(['stock-moves', query], (api, cursor) =>
    api.stockMoves({ ...query, cursor }),
  );
  const held = useStockOnHand(query.to ?? period.to, Boolean(productId)).data?.find(
    ({ id }) => id === productId,
  );
  return (
    <TracedList
      term={term}
      period={period}
      scope={useProduct(productId)?.name}
      amount={held?.value ?? amount}
      records={records}
      partOf={(move) => partOfMove(move, figure)}
      renderRow={(move, part) => <MoveRow move={move} part={part} />}
    />
  );
}
