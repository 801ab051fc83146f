import { dailyTermOf, figureAmount } from '@cashier/core';
import type { ReactElement } from 'react';
import { TracedDays } from '@/components/figure/traced-days';
import { TracedExpenses } from '@/components/figure/traced-expenses';
import { TracedMoves } from '@/components/figure/traced-moves';
import { TracedSales } from '@/components/figure/traced-sales';
import { TracedStock } from '@/components/figure/traced-stock';
import { TracedSum } from '@/components/figure/traced-sum';
import { useReport } from '@/hooks/use-report';
import type { DetailProps } from '@/navigation/types';

const MOST_SALES_LISTED = 50;

/** The records behind one figure of a report. */
export function FigureScreen({ route }: DetailProps<'Figure'>): ReactElement {
  const { figure, period } = route.params;
  const { reading, refetch } = useReport(period);
  const dailyTerm = period.from < period.to && dailyTermOf(figure);
  if (dailyTerm && reading && reading.report.count > MOST_SALES_LISTED) {
    return <TracedDays term={dailyTerm} report={reading.report} refetch={refetch} />;
  }

  const shared = { period, amount: reading && figureAmount(reading.report, figure) };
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
