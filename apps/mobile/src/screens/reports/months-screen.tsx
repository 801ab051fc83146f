import { monthOf, twelveMonthsTo, type MonthFigures } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chart, useMeasuredWidth } from '@/components/charts/chart';
import { monthsChart, SERIES_COLORS } from '@/components/charts/report-charts';
import { ProfitDoubt } from '@/components/checks/profit-doubt';
import { ScrollScreen } from '@/components/layout';
import { Awaited } from '@/components/reports/awaited';
import { Legend } from '@/components/reports/legend-row';
import { MonthsTable } from '@/components/reports/months-table';
import { Stepper } from '@/components/reports/stepper';
import { Card, EmptyState, Text } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useReport } from '@/hooks/reports/use-report';
import { useMonths } from '@/hooks/reports/use-statements';
import type { DetailProps } from '@/navigation/types';
import { useToday } from '@/stores/session';

const CHART_HEIGHT = 180;

const hasFigures = ({ sales, expenses, profit }: MonthFigures): boolean =>
  sales !== 0 || expenses !== 0 || profit !== 0;

function MonthsChart({ months }: { months: readonly MonthFigures[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, onLayout] = useMeasuredWidth();
  const profit = months.some((month) => month.profit !== month.netProfit) ? 'profit' : 'netProfit';
  return (
    <Card>
      <Legend
        keys={[
          { color: SERIES_COLORS.sales, label: t('reports.names.sales') },
          { color: SERIES_COLORS.grossProfit, label: t(`reports.names.${profit}`) },
        ]}
      />
      <View onLayout={onLayout}>
        <Chart drawing={monthsChart(months, { width, height: CHART_HEIGHT }, { t, format })} />
      </View>
    </Card>
  );
}

export function MonthsScreen({ route }: DetailProps<'Months'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [last, setLast] = useState(route.params.to);
  const span = twelveMonthsTo(last);
  const read = useMonths(span.to);
  const { fetched } = useReport(span, { quiet: true });
  const first = read.data?.months.findIndex(hasFigures) ?? -1;
  const months = first < 0 ? [] : (read.data?.months.slice(first) ?? []);

  return (
    <ScrollScreen title={t('reports.months.title')} width="content" onRefresh={read.refetch}>
      <Stepper
        title={`${format.date(span.from, 'mediumMonth')} – ${format.date(span.to, 'mediumMonth')}`}
        labels={{ back: t('reports.timeline.earlier'), forward: t('reports.timeline.later') }}
        isLast={span.to >= today}
        onStep={(by) => setLast([monthOf(last, 12 * by).to, today].sort()[0] ?? today)}
      />
      {!read.data && <Awaited read={read} />}
      {read.data && months.length === 0 && (
        <EmptyState icon="calendar-outline" title={t('reports.months.none')} />
      )}
      {months.length > 0 && (
        <>
          {fetched && <ProfitDoubt report={fetched.report} />}
          <MonthsChart months={months} />
          <Text variant="caption" weight="regular" tone="faint" className="px-1">
            {t(span.to >= today ? 'reports.months.running' : 'reports.months.tap')}
          </Text>
          <MonthsTable months={months} span={span} />
        </>
      )}
    </ScrollScreen>
  );
}
