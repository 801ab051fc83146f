import type { Report } from '@cashier/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChecksCard } from '@/components/checks/checks-card';
import { ProfitDoubt } from '@/components/checks/profit-doubt';
import { DifferencesCard } from '@/components/shifts/differences-card';
import { Card, EmptyState, ListRow } from '@/components/ui';
import { useTracksStock } from '@/hooks/stock/use-tracks-stock';
import { useIsWide } from '@/hooks/ui/use-is-wide';
import { useAppNavigation, useOpenTab } from '@/navigation/hooks';
import { BestSellersCard } from './best-sellers-card';
import { CashiersCard } from './cashiers-card';
import { Columns } from './columns';
import { HeadlineFigures } from './headline-figures';
import { MoneySection } from './money-section';
import { PaymentsCard } from './payments-card';
import type { Section } from './section-tabs';
import { SpendingCard } from './spending-card';
import { ProfitCard, StockCard } from './statement-cards';
import { StatementsSection } from './statements-section';
import { StockSection } from './stock-section';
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

function StatementsLink({ report: { from, to } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card flush>
      <ListRow
        icon="library-outline"
        title={t('reports.sections.statementsTitle')}
        subtitle={t('reports.sections.statementsHint')}
        onPress={() => navigation.navigate('Statements', { period: { from, to } })}
      />
    </Card>
  );
}

/** With `isAll`, the whole report of a shop that keeps no money accounts or debts. */
function ProfitSection({ report, isAll }: { report: Report; isAll: boolean }): ReactElement {
  const hasSales = report.count + report.refunds.count > 0;
  const hasStock = useTracksStock() || Object.values(report.stockBridge).some(Boolean);
  const cards = {
    checks: <ChecksCard key="checks" />,
    timeline: hasSales ? (
      <TimelineCard key={report.from + report.to} report={report} />
    ) : (
      <NoSalesCard key="none" />
    ),
    profit: <ProfitCard key="profit" report={report} />,
    best: hasSales && <BestSellersCard key="best" report={report} />,
    payments: isAll && hasSales && <PaymentsCard key="payments" report={report} />,
    spending: <SpendingCard key="spending" report={report} />,
    stock: isAll && hasStock && <StockCard key="stock" report={report} />,
    cashiers: isAll && report.cashiers.length > 0 && (
      <CashiersCard key="cashiers" report={report} />
    ),
    differences: isAll && <DifferencesCard key="differences" period={report} />,
    statements: isAll && <StatementsLink key="statements" report={report} />,
  } satisfies Record<string, ReactNode>;
  return (
    <>
      <HeadlineFigures report={report} />
      <ProfitDoubt report={report} />
      {useIsWide() ? (
        <Columns
          left={[cards.profit, cards.spending, cards.stock, cards.cashiers, cards.differences]}
          right={[cards.checks, cards.timeline, cards.best, cards.payments, cards.statements]}
        />
      ) : (
        Object.values(cards)
      )}
    </>
  );
}

export function ReportBody({
  report,
  section,
}: {
  report: Report;
  section: Section | undefined;
}): ReactElement {
  if (section === 'money') return <MoneySection report={report} />;
  if (section === 'stock') return <StockSection report={report} />;
  if (section === 'statements') return <StatementsSection period={report} />;
  return <ProfitSection report={report} isAll={section === undefined} />;
}
