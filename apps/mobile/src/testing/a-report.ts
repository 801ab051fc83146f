import {
  itemFigures,
  periodFigures,
  postingsOf,
  previousPeriod,
  profitFigures,
  takingsOf,
  type Period,
  type Report,
} from '@cashier/core';

/** The report of a period in which 10 coffees costing 60,000 sold for 100,000, with rent of 15,000. */
export function aReport(
  period: Period,
  fields: Partial<Record<keyof Report, unknown>> = {},
): Report {
  const day = period.from;
  const sold = { sales: 100_000, cogs: 60_000 };
  const sale: any = { paymentMethod: 'cash', total: sold.sales, cogs: sold.cogs };
  Object.assign(sale, { discount: 0, tax: 0, extraCost: 0 });
  const rent: any = { category: 'Sewa', amount: 15_000 };
  const postings = [...postingsOf('sale', sale), ...postingsOf('expense', rent)];
  const totals: any = {
    ...period,
    openingStock: 0,
    takings: takingsOf(sale, 2).map((takings) => ({ ...takings, memberId: 'cashier' })),
    totals: postings.map((posting) => ({ ...posting, day })),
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
