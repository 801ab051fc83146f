import { placeKindOf, totalOf, type LocalDate, type Place } from '@cashier/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PartialBanner } from '@/components/sync/partial-banner';
import { Banner, Box, Button, Card, EmptyState, List, SectionTitle } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useEntries } from '@/hooks/money/use-entries';
import type { Entry } from '@/services/money/entries';
import { useCan } from '@/stores/session';
import { EntryRow } from './entry-row';

const FEWEST_FOLDED = 3;
/** Folded sales never fill the screen, so past this many entries a page is read only when asked for. */
const MOST_READ_UNASKED = 300;

interface Run {
  day: LocalDate;
  entries: [Entry, ...Entry[]];
}

/** A day's sales would bury all else in an account, so those that follow one another join up. */
function runsOf(entries: readonly Entry[], dayOf: (at: string) => LocalDate): Run[] {
  const runs: Run[] = [];
  for (const entry of entries) {
    const [last, day] = [runs.at(-1), dayOf(entry.at)];
    const joins =
      last?.day === day && [last.entries[0], entry].every(({ kind }) => kind === 'sale.create');
    if (joins) last.entries.push(entry);
    else runs.push({ day, entries: [entry] });
  }
  return runs;
}

/** The running entries of an account, or a person's statement, under a header. */
export function EntryList({ place, header }: { place: Place; header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const seesAll = useCan('seeBooks');
  const { items, isPending, isPartial, isLoadingMore, hasMore, error, loadMore, refetch } =
    useEntries(place);
  const readsUnasked = items.length < MOST_READ_UNASKED;
  const [unfolded, setUnfolded] = useState<string[]>([]);
  const staysFolded = ({ entries }: Run): boolean =>
    placeKindOf(place) === 'money' &&
    entries.length >= FEWEST_FOLDED &&
    !entries.some(({ recordId }) => unfolded.includes(recordId));
  const rows = runsOf(items, format.dayOf).flatMap((run): Run[] =>
    staysFolded(run) ? [run] : run.entries.map((entry) => ({ day: run.day, entries: [entry] })),
  );

  function renderRun({ day, entries }: Run, index: number): ReactElement {
    const [newest] = entries;
    const folded = {
      title: t('money.entries.sales', { count: entries.length }),
      onPress: () => setUnfolded([...unfolded, newest.recordId]),
    };
    return (
      <Box className="gap-2">
        {rows[index - 1]?.day !== day && (
          <Box className="pt-1">
            <SectionTitle>{format.date(day, 'full')}</SectionTitle>
          </Box>
        )}
        <Card flush testID="entry">
          <EntryRow
            place={place}
            entry={{ ...newest, amount: totalOf(entries, 'amount') }}
            folded={entries.length > 1 ? folded : undefined}
          />
        </Card>
      </Box>
    );
  }

  return (
    <List
      items={rows}
      keyOf={({ entries }) => entries[0].recordId}
      renderItem={renderRun}
      header={
        <>
          {header}
          {isPartial && seesAll && (
            <PartialBanner message={t('money.entries.partial')} onRetry={refetch} />
          )}
          {!seesAll && <Banner tone="neutral" message={t('money.entries.cashiers')} />}
        </>
      }
      empty={
        !isPartial && <EmptyState compact icon="list-outline" title={t('money.entries.none')} />
      }
      loading={isPending || isLoadingMore}
      error={isPartial ? undefined : error}
      onRetry={refetch}
      onEndReached={readsUnasked ? loadMore : undefined}
      footer={
        hasMore &&
        !readsUnasked &&
        !isLoadingMore && (
          <Button variant="tinted" label={t('money.entries.earlier')} onPress={loadMore} />
        )
      }
      onRefresh={seesAll ? refetch : undefined}
    />
  );
}
