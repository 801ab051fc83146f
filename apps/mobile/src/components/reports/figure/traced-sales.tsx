import {
  isLineOf,
  ITEM_COLUMNS,
  ITEM_TERMS,
  itemAmount,
  partOfSale,
  salesBehind,
  type ItemTerm,
  type Sale,
  type SaleFigure,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, SegmentedControl, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useItemSales } from '@/hooks/reports/use-report';
import { useServerList } from '@/hooks/sync/use-server';
import { useAppNavigation } from '@/navigation/hooks';
import { useBundle, useProduct } from '@/stores/records';
import type { TracedProps } from './traced-props';
import { TracedList } from './traced-list';

const LINES_NAMED = 6;

export function TracedSales({ figure, period, amount }: TracedProps<SaleFigure>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const nameOf = useMemberName();
  const { term, itemId, memberId, paymentMethod } = figure;
  const query = salesBehind(figure, period);
  const records = useServerList(['sales', query], (api, cursor) => api.sales({ ...query, cursor }));
  const sold = useItemSales(period, Boolean(itemId)).data?.find(({ id }) => id === itemId);
  const [product, bundle] = [useProduct(itemId), useBundle(itemId)];
  const scope = [
    (product ?? bundle)?.name,
    memberId && nameOf(memberId),
    paymentMethod && t(`common.paymentMethods.${paymentMethod}`),
  ]
    .filter(Boolean)
    .join(' · ');

  const describe = ({ lines, voidReason }: Sale): string =>
    voidReason ??
    lines
      .filter((line) => isLineOf(itemId, line))
      .slice(0, LINES_NAMED)
      .map(({ qty, name }) => `${format.quantity(qty)}× ${name}`)
      .join(', ');

  return (
    <TracedList
      term={term}
      period={period}
      scope={scope || undefined}
      amount={sold ? itemAmount(sold, term as ItemTerm) : amount}
      records={records}
      partOf={(sale) => partOfSale(sale, figure)}
      renderRow={(sale, part) => (
        <ListRow
          chevron
          title={sale.number}
          subtitle={format.dateTime(sale.createdAt, 'short')}
          value={part}
          onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
        >
          <Text variant="small" tone="second" numberOfLines={1}>
            {describe(sale)}
          </Text>
        </ListRow>
      )}
    >
      {itemId && (
        <SegmentedControl
          label={t('reports.figure.shown')}
          options={ITEM_TERMS.map((value) => ({
            value,
            label: t(`reports.names.${ITEM_COLUMNS[value].name}`),
          }))}
          value={term}
          onChange={(next) => navigation.setParams({ figure: { ...figure, term: next } })}
        />
      )}
    </TracedList>
  );
}
