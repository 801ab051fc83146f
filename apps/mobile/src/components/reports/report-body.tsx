import type { Report } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChecksCard } from '@/components/checks/checks-card';
import { ProfitDoubt } from '@/components/checks/profit-doubt';
import { Card, EmptyState } from '@/components/ui';
import { useIsWide } from '@/hooks/ui/use-is-wide';
import { useOpenTab } from '@/navigation/hooks';
import { BestSellersCard } from './best-sellers-card';
import { CashiersCard } from './cashiers-card';
import { HeadlineFigures } from './headline-figures';
import { PaymentsCard } from './payments-card';
import { SpendingCard } from './spending-card';
import { ProfitCard, StockCard } from './statement-cards';
import { TimelineCard } from './timeline-card';

function NoSalesCard(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Card>
      <EmptyState
        compact
        icon="bar-chart-outline"
        title={t('reports.noSales.title')}
        message={t('reports.noSales.message')}
        action={{
          label: t('reports.noSales.sell'),
          variant: 'tinted',
          onPress: () => openTab('Cashier'),
        }}
      />
    </Card>
  );
}

export function ReportBody({ report }: { report: Report }): ReactElement {
  const hasSales = report.count > 0;
  const cards = {
    warnings: <ChecksCard />,
    timeline: hasSales ? (
      <TimelineCard key={report.from + report.to} report={report} />
    ) : (
      <NoSalesCard />
    ),
    profit: <ProfitCard report={report} />,
    bestSellers: hasSales && <BestSellersCard report={report} />,
    payments: hasSales && <PaymentsCard report={report} />,
    spending: <SpendingCard report={report} />,
    cashiers: report.cashiers.length > 0 && <CashiersCard report={report} />,
    stock: <StockCard report={report} />,
  };
  return (
    <>
      <HeadlineFigures report={report} />
      <ProfitDoubt report={report} />
      {useIsWide() ? (
        <View className="flex-row items-start gap-4">
          <View className="flex-1 gap-4">
            {cards.profit}
            {cards.spending}
            {cards.stock}
            {cards.cashiers}
          </View>
          <View className="flex-1 gap-4">
            {cards.warnings}
            {cards.timeline}
            {cards.bestSellers}
            {cards.payments}
          </View>
        </View>
      ) : (
        <>
          {cards.warnings}
          {cards.timeline}
          {cards.profit}
          {cards.bestSellers}
          {cards.payments}
          {cards.spending}
          {cards.stock}
          {cards.cashiers}
        </>
      )}
    </>
  );
}
