import {
  isLineOf,
  type Figure,
  type ListedRefund,
  type Money,
  type Sale,
  type StockMove,
} from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MoveRow } from '@/components/stock/move-row';
import { MoveSheet } from '@/components/stock/move-sheet';
import { ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAppNavigation } from '@/navigation/hooks';
import type { TracedRow } from '@/services/reports/traced-row';
import { useProduct } from '@/stores/records';
import { FigureLink } from './figure-link';
import { PostingRow } from './posting-row';

const LINES_NAMED = 6;

interface PartProps {
  part: Money;
  /** The figure that the row is a part of. */
  within: Figure;
}

function SalePart({ sale, part, within }: PartProps & { sale: Sale }): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const itemId = within.of === 'sales' ? within.itemId : undefined;
  const sold = sale.lines
    .filter((line) => isLineOf(itemId, line))
    .slice(0, LINES_NAMED)
    .map(({ qty, name }) => `${format.quantity(qty)}× ${name}`);
  return (
    <ListRow
      chevron
      title={sale.number}
      subtitle={format.dateTime(sale.createdAt, 'short')}
      value={format.money(part)}
      onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
    >
      <Text variant="small" tone="second" numberOfLines={1}>
        {sale.voidReason ?? sold.join(', ')}
      </Text>
    </ListRow>
  );
}

function RefundPart({ refund, sale, part }: ListedRefund & { part: Money }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <ListRow
      chevron
      title={t('reports.posting.refund', { number: sale.number })}
      subtitle={format.dateTime(refund.createdAt, 'short')}
      value={format.money(part)}
      valueTone="warn"
      onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
    >
      <Text variant="small" tone="second" numberOfLines={1}>
        {refund.reason}
      </Text>
    </ListRow>
  );
}

function MovePart({ move, part, within }: PartProps & { move: StockMove }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const product = useProduct(move.productId);
  const namesProduct = within.of !== 'moves' || !within.productId;
  return (
    <>
      <MoveRow
        move={move}
        namesProduct={namesProduct}
        amount={part}
        onPress={() => setOpen(true)}
      />
      {isOpen && product && (
        <MoveSheet product={product} move={move} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

export function RowOfFigure({ row, within }: { row: TracedRow; within: Figure }): ReactElement {
  switch (row.is) {
    case 'figure':
      return <FigureLink {...row} />;
    case 'sale':
      return <SalePart {...row} within={within} />;
    case 'refund':
      return <RefundPart {...row} />;
    case 'move':
      return <MovePart {...row} within={within} />;
    case 'posting':
      return <PostingRow {...row} />;
  }
}
