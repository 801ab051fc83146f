import { itemAmount, type Bucket, type Report } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chart, useMeasuredWidth } from '@/components/charts/chart';
import { SERIES_COLORS, timelineChart, timelineOf } from '@/components/charts/report-charts';
import { Card } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useToday } from '@/stores/session';
import { LegendRow } from './legend-row';
import { bucketName } from './period-name';
import { Stepper } from './stepper';
import { useOpenFigure } from './use-open-figure';

const CHART_HEIGHT = 180;
const SERIES = ['sales', 'grossProfit'] as const;

function BucketFigures({ bucket }: { bucket: Bucket }): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  const openFigure = useOpenFigure(bucket);
  return SERIES.map((term) => (
    <LegendRow
      key={term}
      color={SERIES_COLORS[term]}
      label={t(`reports.names.${term}`)}
      value={format.money(itemAmount(bucket, term))}
      onPress={() => openFigure({ of: 'sales', term })}
    />
  ));
}

/** One day has no course to draw, so it has no card. */
export function TimelineCard({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, onLayout] = useMeasuredWidth();
  const [chosen, setChosen] = useState<number>();
  const timeline = timelineOf(report, useToday());
  const last = timeline.buckets.length - 1;
  const marked = chosen ?? last;
  const bucket = timeline.buckets[marked];
  if (!bucket || last === 0) return null;

  const chart = timelineChart(timeline, { width, height: CHART_HEIGHT, marked }, { t, format });
  return (
    <Card
      testID="timeline"
      title={t('reports.timeline.title')}
      subtitle={t(`reports.timeline.${timeline.grain}`)}
      icon="bar-chart-outline"
    >
      <View
        testID="timeline-chart"
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => setChosen(chart.columnAt(nativeEvent.locationX))}
      >
        <Chart drawing={chart} />
      </View>
      <View>
        <Stepper
          title={bucketName(bucket, format)}
          labels={{ back: t('reports.timeline.earlier'), forward: t('reports.timeline.later') }}
          isFirst={marked === 0}
          isLast={marked === last}
          onStep={(by) => setChosen(marked + by)}
        />
        <BucketFigures bucket={bucket} />
      </View>
    </Card>
  );
}
