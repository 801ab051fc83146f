import { movesBehind, partOfMove, type MoveFigure, type StockMove } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { MoveRow } from '@/components/stock/move-row';
import { MoveSheet } from '@/components/stock/move-sheet';
import { useStockOnHand } from '@/hooks/reports/use-report';
import { useServerList } from '@/hooks/sync/use-server';
import { useProduct } from '@/stores/records';
import { TracedList } from './traced-list';
import type { TracedProps } from './traced-props';

export function TracedMoves({ figure, period, amount }: TracedProps<MoveFigure>): ReactElement {
  const { term, productId } = figure;
  const query = movesBehind(figure, period);
  const records = useServerList(['figure-moves', query], (api, cursor) =>
    api.stockMoves({ ...query, cursor }),
  );
  const held = useStockOnHand(query.to ?? period.to, Boolean(productId)).data?.find(
    ({ id }) => id === productId,
  );
  const [opened, setOpened] = useState<StockMove>();
  const openedProduct = useProduct(opened?.productId);
  return (
    <>
      <TracedList
        term={term}
        period={period}
        scope={useProduct(productId)?.name}
        amount={held?.value ?? amount}
        records={records}
        partOf={(move) => partOfMove(move, figure)}
        renderRow={(move) => (
          <MoveRow
            move={move}
            namesProduct={!productId}
            amount={partOfMove(move, figure)}
            onPress={() => setOpened(move)}
          />
        )}
      />
      {opened && openedProduct && (
        <MoveSheet product={openedProduct} move={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
