import { compareText, monthOf, type MoneyCount, type MoneyMove } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { useEntryAbout } from '@/components/money/use-entry-about';
import { MonthStepper } from '@/components/reports/stepper';
import { PartialBanner } from '@/components/sync/partial-banner';
import { SendBadge } from '@/components/sync/send-badge';
import { Badge, Card, EmptyState, List, ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useServerRead } from '@/hooks/sync/use-server';
import type { DetailProps } from '@/navigation/types';
import { readAllPages } from '@/services/api/pages';
import { useOverlay } from '@/stores/overlay';
import { useToday } from '@/stores/session';

function RecordRow({ record }: { record: MoneyMove | MoneyCount }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isMove = 'amount' in record;
  const described = isMove
    ? { kind: 'money.move', move: record }
    : { kind: 'money.count', count: record };
  const { icon, tone, title, note, open } = useEntryAbout()({ recordId: record.id, ...described });
  const mark = t(record.cancelReason === null ? 'money.record.replaced' : 'money.record.cancelled');
  return (
    <Card flush testID="money-record">
      <ListRow
        icon={icon}
        tone={record.cancelled ? 'neutral' : tone}
        title={title}
        value={format.money(isMove ? record.amount : record.counted)}
        valueTone={record.cancelled ? 'faint' : 'main'}
        trailing={record.cancelled ? <Badge label={mark} /> : <SendBadge of={record.id} />}
        onPress={open}
      >
        <Text variant="caption" weight="regular" tone="faint" numberOfLines={2}>
          {[format.date(format.dayOf(record.at), 'short'), note].filter(Boolean).join(' · ')}
        </Text>
      </ListRow>
    </Card>
  );
}

/** A month's moves and counts, with those that were cancelled or corrected. */
export function HistoryScreen({ route, navigation }: DetailProps<'MoneyHistory'>): ReactElement {
  const { t } = useTranslation();
  const { dayOf } = useFormat();
  const today = useToday();
  const overlay = useOverlay();
  const month = monthOf(route.params?.month ?? today);
  const { data, isPending, refetch } = useServerRead(
    ['money-history', month.from],
    async (api) => ({
      moves: await readAllPages((cursor) => api.moneyMoves({ ...month, cursor })),
      counts: await readAllPages((cursor) => api.moneyCounts({ ...month, cursor })),
    }),
  );
  const isPartial = !data && !isPending;
  const shown = [
    ...overlay.over('moneyMoves', data?.moves ?? []),
    ...overlay.over('moneyCounts', data?.counts ?? []),
  ]
    .filter(({ at }) => dayOf(at) >= month.from && dayOf(at) <= month.to)
    .sort((a, b) => compareText(b.at, a.at) || Number(a.cancelled) - Number(b.cancelled));
  return (
    <Screen title={t('money.history.title')}>
      <List
        items={shown}
        keyOf={({ id }) => id}
        renderItem={(record) => <RecordRow record={record} />}
        header={
          <>
            <MonthStepper
              month={month}
              isLast={month.to >= today}
              onChange={({ from }) => navigation.setParams({ month: from })}
            />
            {isPartial && <PartialBanner message={t('money.entries.partial')} onRetry={refetch} />}
          </>
        }
        empty={!isPartial && <EmptyState icon="time-outline" title={t('money.history.none')} />}
        loading={isPending}
        onRefresh={refetch}
      />
    </Screen>
  );
}
