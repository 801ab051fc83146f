import {
  itemFigures,
  periodFigures,
  postingsOf,
  previousPeriod,
  profitFigures,
  saleTakings,
  type Period,
  type Report,
} from '@cashier/core';

function aSale({ sales, cogs }: Record<'sales' | 'cogs', number>): any {
  const nothing = { discount: 0, service: 0, rounding: 0, tax: 0, costCorrection: 0, extraCost: 0 };
  return { ...nothing, cogs, payments: [{ method: 'cash', amount: sales, fee: 0 }] };
}

/** The report of a period in which 10 coffees costing 60,000 sold for 100,000, with rent of 15,000. */
export function aReport(
  period: Period,
  fields: Partial<Record<keyof Report, unknown>> = {},
): Report {
  const day = period.from;
  const sold = { sales: 100_000, cogs: 60_000 };
  const sale = aSale(sold);
  const rent: any = {
    date: day,
    category: 'Sewa',
    amount: 15_000,
    paidFrom: 'owner',
    months: null,
  };
  const postings = postingsOf('sale', sale);
  const totals: any = {
    ...period,
    openingStock: 0,
    days: [{ day, sales: -sold.sales, cogs: sold.cogs, expenses: rent.amount }],
    takings: saleTakings(sale, postings, 2).map((takings) => ({ ...takings, memberId: 'cashier' })),
    totals: [...postings, ...postingsOf('expense', rent)],
  };
  const before = postingsOf('sale', aSale({ sales: 80_000, cogs: 30_000 }));
  return {
    currency: 'IDR',
    ...periodFigures(totals, totals.openingStock),
    ...itemFigures([{ id: 'coffee', name: 'Kopi Susu', qty: 10, ...sold } as any]),
    belowZero: [],
    devices: [],
    previous: { ...profitFigures(previousPeriod(period), before), until: null },
    ...fields,
  } as Report;
}
