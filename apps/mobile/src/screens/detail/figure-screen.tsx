import { figureAmount } from '@cashier/core';
import type { ReactElement } from 'react';
import { TracedExpenses } from '@/components/figure/traced-expenses';
import { TracedMoves } from '@/components/figure/traced-moves';
import { TracedSales } from '@/components/figure/traced-sales';
import { TracedStock } from '@/components/figure/traced-stock';
import { TracedSum } from '@/components/figure/traced-sum';
import { useReport } from '@/hooks/use-report';
import type { DetailProps } from '@/navigation/types';

/** The records behind one figure of a report. */
export function FigureScreen({ route }: DetailProps<'Figure'>): ReactElement {
  const { figure, period } = route.params;
  const { reading } = useReport(period);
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
