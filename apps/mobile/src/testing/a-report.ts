import {
  itemFigures,
  periodFigures,
  previousPeriod,
  profitFigures,
  type Period,
  type Report,
} from '@cashier/core';

/** The report of a period in which 10 coffees costing 60,000 sold for 100,000, with rent of 15,000. */
export function aReport(
  period: Period,
  fields: Partial<Record<keyof Report, unknown>> = {},
): Report {
  const day = period.from;
  const nothing = { discounts: 0, tax: 0, extraCosts: 0, voidedCount: 0, voidedAmount: 0 };
  const sold = { sales: 100_000, cogs: 60_000 };
  const totals: any = {
    ...period,
    openingStock: 0,
    takings: [{ day, memberId: 'cashier', method: 'cash', count: 2, ...sold, ...nothing }],
    stockFlows: [],
    spending: [{ day, category: 'Sewa', amount: 15_000 }],
  };
  const before: any = { sales: 80_000, cogs: 30_000, expenses: 0 };
  return {
    currency: 'IDR',
    ...periodFigures(totals, totals.openingStock),
    ...itemFigures([{ id: 'coffee', name: 'Kopi Susu', qty: 10, ...sold } as any]),
    belowZero: [],
    devices: [],
    previous: profitFigures(previousPeriod(period), before),
    ...fields,
  } as Report;
}
