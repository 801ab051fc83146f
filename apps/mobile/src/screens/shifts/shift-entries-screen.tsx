import { DRAWER, entriesUnder } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { EntryRow } from '@/components/money/entry-row';
import { useShiftName } from '@/components/shifts/shift-row';
import { Card, EmptyState, FigureRow, List } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useShiftReport } from '@/hooks/shifts/use-shift-report';
import type { DetailProps } from '@/navigation/types';

export function ShiftEntriesScreen({ route }: DetailProps<'ShiftEntries'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { shiftId, term } = route.params;
  const { report, error, refetch } = useShiftReport(shiftId);
  const { entries, amount } = entriesUnder(term, report ?? { entries: [] });
  const title = t(`shifts.report.${term}`);
  return (
    <Screen title={title} subtitle={useShiftName(report?.shift)}>
      <List
        items={entries}
        keyOf={({ recordId }) => recordId}
        renderItem={(entry) => (
          <Card flush testID="entry">
            <EntryRow place={DRAWER} entry={{ ...entry, balanceAfter: null }} />
          </Card>
        )}
        header={
          report && (
            <Card>
              <FigureRow strong label={title} value={format.money(amount)} />
            </Card>
          )
        }
        empty={<EmptyState compact icon="list-outline" title={t('shifts.report.nothing')} />}
        loading={!report && !error}
        error={report ? undefined : error}
        onRetry={refetch}
      />
    </Screen>
  );
}
