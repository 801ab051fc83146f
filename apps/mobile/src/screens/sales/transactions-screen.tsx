import {
  dayTakings,
  groupBy,
  LIMITS,
  matchesSaleNumber,
  type Sale,
  type SalesQuery,
} from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { DayHeading } from '@/components/sales/history/day-heading';
import { SaleFilters } from '@/components/sales/history/sale-filters';
import { SaleRow } from '@/components/sales/history/sale-row';
import { Takings } from '@/components/sales/history/takings';
import { Banner, EmptyState, List, SearchField, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useSaleHistory } from '@/hooks/sales/use-sale-history';
import { describeError } from '@/language/describe-error';
import { useOpenTab } from '@/navigation/hooks';
import type { DetailProps } from '@/navigation/types';
import { useCan } from '@/stores/session';
import { syncNow } from '@/stores/sync';

export function TransactionsScreen({
  navigation,
  route,
}: DetailProps<'Transactions'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openTab = useOpenTab();
  const seesAll = useCan('seeAllSales');
  const [search, setSearch] = useState('');
  const filter = route.params?.filter ?? {};
  const typed = search.trim().slice(0, LIMITS.nameLength);
  const query = { ...filter, numberPart: typed || undefined };
  const { sales, lastPartialDay, isLoading, isComplete, error, loadMore, retry } =
    useSaleHistory(query);
  const isExact = ({ number }: Sale): number => Number(matchesSaleNumber(number, typed));
  const ordered = typed ? [...sales].sort((a, b) => isExact(b) - isExact(a)) : sales;
  const rows = ordered.map((sale) => ({ sale, day: format.dayOf(sale.createdAt) }));
  const rowsByDay = groupBy(rows, 'day');
  // The total of a list of one day already stands above it.
  const isOneDay =
    (filter.from && filter.from === filter.to) || (isComplete && rowsByDay.size === 1);
  const hasDayTotals = !typed && !isOneDay;
  const narrow = (change: SalesQuery): void =>
    navigation.setParams({ filter: { ...filter, ...change } });

  function headingOf(day: string): ReactElement {
    if (!hasDayTotals) return <DayHeading day={day} />;
    if (lastPartialDay && day <= lastPartialDay) {
      return <DayHeading day={day} onAskTotal={() => narrow({ from: day, to: day })} />;
    }
    const ofDay = (rowsByDay.get(day) ?? []).map(({ sale }) => sale);
    return <DayHeading day={day} takings={dayTakings(ofDay)} />;
  }

  function showAll(): void {
    setSearch('');
    navigation.setParams({ filter: {} });
  }

  const empty = Object.values(query).some(Boolean) ? (
    <EmptyState
      icon="search-outline"
      title={t('sales.history.noMatch.title')}
      action={{ label: t('sales.history.noMatch.action'), variant: 'tinted', onPress: showAll }}
    />
  ) : (
    <EmptyState
      icon="receipt-outline"
      title={t('sales.history.none.title')}
      message={t('sales.history.none.message')}
      action={{ label: t('sales.history.none.action'), onPress: () => openTab('Cashier') }}
    />
  );

  return (
    <Screen
      title={t('sales.history.title')}
      search={
        <SearchField placeholder={t('sales.history.search')} value={search} onChange={setSearch} />
      }
    >
      <SaleFilters filter={filter} onChange={narrow} />
      <List
        items={rows}
        keyOf={({ sale }) => sale.id}
        renderItem={({ sale, day }, index) => (
          <>
            {rows[index - 1]?.day !== day && headingOf(day)}
            <SaleRow sale={sale} />
          </>
        )}
        header={isComplete && sales.length > 0 && <Takings sales={sales} />}
        footer={
          <>
            {error && (
              <Banner
                tone="neutral"
                icon="cloud-offline-outline"
                title={t('sales.history.olderOffline')}
                message={describeError(error, t)}
                action={{ label: t('common.retry'), onPress: retry }}
              />
            )}
            {!seesAll && (
              <Text variant="small" tone="faint" className="pt-2 text-center">
                {t('sales.history.weekOnly')}
              </Text>
            )}
          </>
        }
        empty={isComplete && empty}
        loading={isLoading}
        onEndReached={error ? undefined : loadMore}
        onRefresh={syncNow}
      />
    </Screen>
  );
}
