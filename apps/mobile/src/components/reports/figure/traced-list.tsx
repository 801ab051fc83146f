import { sumFigures, type Figure, type Money, type Period } from '@cashier/core';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { periodName } from '@/components/reports/period-name';
import { ReworkBanner } from '@/components/reports/rework-banner';
import { Button, Card, EmptyState, FigureRow, Icon, List, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useRework } from '@/hooks/reports/use-rework';
import type { ServerList } from '@/hooks/sync/use-server';
import type { TracedRow } from '@/services/reports/traced-row';
import { RowOfFigure } from './record-rows';
import { useFigureWords } from './use-figure-words';

interface TracedListProps {
  figure: Figure;
  period: Period;
  /** The figure as its statement has it, which is not worked out from these rows. */
  amount: Money | undefined;
  rows: ServerList<TracedRow>;
  /** In the card of the figure. */
  children?: ReactNode;
}

/** A figure and what it means, over its records and their sum. */
export function TracedList({
  figure,
  period,
  amount,
  rows,
  children,
}: TracedListProps): ReactElement {
  const { name, scope, meaning } = useFigureWords(figure);
  const { t } = useTranslation();
  const format = useFormat();
  const { items, hasMore, isPending, isLoadingMore, error, loadMore } = rows;
  const rework = useRework();
  const [isAddingAll, setAddingAll] = useState(false);
  const sum = items.reduce((soFar, { part }) => sumFigures(soFar, part), sumFigures());
  const isWhole = !isPending && !hasMore && (!error || items.length > 0);
  const shown = amount ?? (isWhole ? sum : undefined);
  const addsUp = isWhole && sum === amount;

  useEffect(() => {
    if (isAddingAll && hasMore && !isLoadingMore && !error) loadMore();
  }, [isAddingAll, hasMore, isLoadingMore, error, loadMore]);

  const header = (
    <>
      <ReworkBanner progress={rework} />
      <Card>
        <View>
          <Text variant="small" weight="medium" tone="second">
            {scope ?? name}
          </Text>
          {shown !== undefined && (
            <Text
              tabular
              testID="figure-amount"
              variant={format.money(shown).length > 16 ? 'title' : 'display'}
              tone={shown < 0 ? 'bad' : 'main'}
            >
              {format.money(shown)}
            </Text>
          )}
        </View>
        <Text variant="small" tone="second">
          {meaning}
        </Text>
        {children}
      </Card>
    </>
  );
  const footer = items.length > 0 && (
    <>
      <View className="flex-row items-center gap-2">
        {addsUp && <Icon name="checkmark-circle" size={22} color="good-ink" />}
        <View className="flex-1">
          <FigureRow
            strong
            testID="figure-sum"
            label={t(hasMore ? 'reports.figure.sumSoFar' : 'reports.figure.sum', {
              count: items.length,
            })}
            note={addsUp ? t('reports.figure.addsUp') : undefined}
            value={format.money(sum)}
          />
        </View>
      </View>
      {hasMore && (
        <Button
          variant="tinted"
          size="small"
          icon="calculator-outline"
          label={t('reports.figure.addAll')}
          busy={isAddingAll && !error}
          onPress={() => {
            setAddingAll(true);
            loadMore();
          }}
        />
      )}
    </>
  );

  return (
    <Screen
      title={name}
      subtitle={
        figure.of === 'balance'
          ? t('reports.figure.on', { date: format.date(period.to) })
          : periodName(period, format)
      }
      footer={footer}
    >
      <List
        items={items}
        keyOf={({ id }) => id}
        header={header}
        renderItem={(item) => (
          <Card flush testID="figure-record">
            <RowOfFigure row={item} within={figure} />
          </Card>
        )}
        empty={
          <EmptyState
            compact
            icon="file-tray-outline"
            title={t('reports.figure.none')}
            message={t('reports.figure.noneAdvice')}
          />
        }
        loading={isPending || isLoadingMore}
        error={error}
        onRetry={rows.refetch}
        onRefresh={rows.refetch}
        onEndReached={loadMore}
      />
    </Screen>
  );
}
