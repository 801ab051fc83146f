import { itemAmount, type Report } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RANKINGS, type Ranking } from '@/components/charts/report-charts';
import { Button, Card } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useAppNavigation } from '@/navigation/hooks';
import { RankedBars } from './ranked-bars';
import { RankingControl } from './ranking-control';
import { useOpenFigure } from './use-open-figure';

export function BestSellersCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const openFigure = useOpenFigure(report);
  const [ranking, setRanking] = useState<Ranking>('qty');
  const { list, color, score } = RANKINGS[ranking];
  const term = ranking === 'qty' ? 'sales' : ranking;

  const rows = report[list].map((item) => ({
    id: item.id,
    label: item.name,
    score: score(item),
    value: ranking === 'qty' ? format.quantity(item.qty) : format.money(itemAmount(item, term)),
    onPress: () => openFigure({ of: 'sales', term, itemId: item.id }),
  }));
  return (
    <Card
      testID="best-sellers"
      title={t('reports.items.best')}
      icon="trophy-outline"
      iconTone="warn"
    >
      <RankingControl value={ranking} onChange={setRanking} />
      <RankedBars rows={rows} color={color} />
      <Button
        variant="tinted"
        size="small"
        icon="list-outline"
        label={t('reports.items.title')}
        onPress={() =>
          navigation.navigate('ItemProfit', { period: { from: report.from, to: report.to } })
        }
      />
    </Card>
  );
}
