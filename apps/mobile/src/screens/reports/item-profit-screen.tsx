import { rankItems, searchKey, totalOf } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RANKINGS, type Ranking } from '@/components/charts/report-charts';
import { Screen } from '@/components/layout';
import { ItemColumns, ItemProfitCard } from '@/components/reports/item-profit-card';
import { periodName } from '@/components/reports/period-name';
import { RankingControl } from '@/components/reports/ranking-control';
import { useOpenFigure } from '@/components/reports/use-open-figure';
import { EmptyState, List, SearchField, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useItemSales } from '@/hooks/reports/use-report';
import type { DetailProps } from '@/navigation/types';

export function ItemProfitScreen({ route }: DetailProps<'ItemProfit'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { period } = route.params;
  const openFigure = useOpenFigure(period);
  const [ranking, setRanking] = useState<Ranking>('grossProfit');
  const [search, setSearch] = useState('');
  const { data = [], error, isPending, refetch } = useItemSales(period);
  const wanted = searchKey(search);
  const items = rankItems(
    data.filter(({ name }) => searchKey(name).includes(wanted)),
    RANKINGS[ranking].score,
  );

  const totals = items.length > 0 && (
    <>
      <Text variant="small" weight="semibold">
        {t('reports.items.total', { count: items.length })}
      </Text>
      <ItemColumns figures={{ sales: totalOf(items, 'sales'), cogs: totalOf(items, 'cogs') }} />
    </>
  );
  return (
    <Screen
      title={t('reports.items.title')}
      subtitle={periodName(period, format)}
      search={
        <SearchField placeholder={t('reports.items.search')} value={search} onChange={setSearch} />
      }
      footer={totals}
    >
      <List
        items={items}
        keyOf={({ id }) => id}
        header={<RankingControl value={ranking} onChange={setRanking} />}
        renderItem={(item) => (
          <ItemProfitCard
            item={item}
            onPress={() => openFigure({ of: 'sales', term: 'grossProfit', itemId: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon="search-outline"
            title={t('reports.items.none')}
            message={t('reports.items.noneAdvice')}
          />
        }
        loading={isPending}
        error={error}
        onRetry={refetch}
        onRefresh={refetch}
      />
    </Screen>
  );
}
