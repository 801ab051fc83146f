import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RANKINGS, type Ranking } from '@/components/charts/report-charts';
import { SegmentedControl } from '@/components/ui';

export function RankingControl(props: {
  value: Ranking;
  onChange: (ranking: Ranking) => void;
}): ReactElement {
  const { t } = useTranslation();
  const rankings = Object.keys(RANKINGS) as Ranking[];
  return (
    <SegmentedControl
      label={t('reports.items.rankBy')}
      options={rankings.map((value) => ({ value, label: t(`reports.items.by.${value}`) }))}
      {...props}
    />
  );
}
