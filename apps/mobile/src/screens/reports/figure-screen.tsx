import { figureAmount, ITEM_COLUMNS, ITEM_TERMS } from '@cashier/core';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TracedList } from '@/components/reports/figure/traced-list';
import { SegmentedControl } from '@/components/ui';
import { useServerList, useServerRead } from '@/hooks/sync/use-server';
import type { DetailProps } from '@/navigation/types';
import { amountOf, rowsBehind } from '@/services/reports/trace';
import { covers, useKeptReports } from '@/stores/reports';

/** The records behind one figure of a report. */
export function FigureScreen({ route, navigation }: DetailProps<'Figure'>): ReactElement {
  const { t } = useTranslation();
  const { figure, period } = route.params;
  const enabled = useIsFocused();
  const kept = useKeptReports(({ readings }) => readings.find((read) => covers(read, period)));
  const stated = useServerRead(['figure', figure, period], (api) => amountOf(api, figure, period), {
    enabled,
  });
  const rows = useServerList(
    ['figure', figure, period],
    (api, cursor) => rowsBehind(api, figure, period, cursor),
    { enabled },
  );
  const amount =
    stated.data ?? (stated.isError ? kept && figureAmount(kept.report, figure) : undefined);
  const refetch = (): Promise<unknown> => Promise.all([stated.refetch(), rows.refetch()]);

  return (
    <TracedList {...{ figure, period, amount }} rows={{ ...rows, refetch }}>
      {figure.of === 'sales' && figure.itemId && (
        <SegmentedControl
          label={t('reports.figure.shown')}
          options={ITEM_TERMS.map((value) => ({
            value,
            label: t(`reports.names.${ITEM_COLUMNS[value].name}`),
          }))}
          value={figure.term}
          onChange={(term) => navigation.setParams({ figure: { ...figure, term } })}
        />
      )}
    </TracedList>
  );
}
