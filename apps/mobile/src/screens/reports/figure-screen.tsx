import { dailyTermOf, figureAmount } from '@cashier/core';
import type { ReactElement } from 'react';
import { TracedDays } from '@/components/reports/figure/traced-days';
import { TracedExpenses } from '@/components/reports/figure/traced-expenses';
import { TracedMoves } from '@/components/reports/figure/traced-moves';
import { TracedSales } from '@/components/reports/figure/traced-sales';
import { TracedStock } from '@/components/reports/figure/traced-stock';
import { TracedSum } from '@/components/reports/figure/traced-sum';
import { useReport } from '@/hooks/reports/use-report';
import type { DetailProps } from '@/navigation/types';

const MOST_SALES_LISTED = 50;

/** The records behind one figure of a report. */
export function FigureScreen({ route }: DetailProps<'Figure'>): ReactElement {
  const { figure, period } = route.params;
  const { fetched, refetch } = useReport(period);
  const dailyTerm = period.from < period.to && dailyTermOf(figure);
  if (dailyTerm && fetched && fetched.report.count > MOST_SALES_LISTED) {
    return <TracedDays term={dailyTerm} report={fetched.report} refetch={refetch} />;
  }

  const shared = { period, amount: fetched && figureAmount(fetched.report, figure) };
  switch (figure.of) {
    case 'sales':
      return <TracedSales figure={figure} {...shared} />;
    case 'expenses':
      return <TracedExpenses figure={figure} {...shared} />;
    case 'stock':
      return <TracedStock figure={figure} {...shared} />;
    case 'moves':
      return <TracedMoves figure={figure} {...shared} />;
    case 'figures':
      return <TracedSum figure={figure} {...shared} />;
  }
}
